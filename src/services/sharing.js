import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { EXPORT_DIRECTORY } from './fileCache';

const FILE_TYPES = {
    '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    '.png': { mimeType: 'image/png', UTI: 'public.png' },
    '.svg': { mimeType: 'image/svg+xml', UTI: 'public.svg-image' },
    '.zip': { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

// On a full iPhone, `file.write(bytes, { append: true })` raises an Objective-C exception, which ends the app.
function appendBytes(file, bytes) {
    const handle = file.open(FileMode.Append);
    try {
        handle.writeBytes(bytes);
    } finally {
        handle.close();
    }
}

/** Starts an empty file. It stays in the cache after `share`, because the receiving app may read it later. */
function createExport(fileName) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
    file.create({ intermediates: true, overwrite: true });
    return {
        append: (bytes) => appendBytes(file, bytes),
        share: () => shareAsync(file.uri, FILE_TYPES[file.extension]),
        remove() {
            // The system may have emptied the cache.
            if (file.exists) {
                file.delete();
            }
        },
    };
}

export function createSharing() {
    return {
        createExport,

        async shareFile(fileName, bytes) {
            const file = createExport(fileName);
            file.append(bytes);
            await file.share();
        },
    };
}

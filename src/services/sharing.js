import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const FILE_TYPES = {
    '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    '.png': { mimeType: 'image/png', UTI: 'public.png' },
    '.svg': { mimeType: 'image/svg+xml', UTI: 'public.svg-image' },
};

export function createSharing() {
    return {
        /** The file stays in the cache directory, because the receiving app may read it after the sheet closes. */
        async shareFile(fileName, bytes) {
            const file = new File(Paths.cache, 'exports', fileName);
            file.create({ intermediates: true, overwrite: true });
            file.write(bytes);
            await shareAsync(file.uri, FILE_TYPES[file.extension]);
        },
    };
}

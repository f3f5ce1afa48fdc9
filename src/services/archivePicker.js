import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

// On Android, mail and cloud apps report a ZIP file under any of these.
const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

/** Resolves to the picked asset of expo-document-picker, or to null when the user cancels. */
export async function pickZipAsset() {
    const { assets } = await getDocumentAsync({ type: ZIP_MIME_TYPES, base64: false });
    return assets?.[0] ?? null;
}

function openPickedFile({ uri }) {
    // The picker has copied the user's file to this uri in the cache directory.
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
        size: handle.size,
        async read(offset, length) {
            handle.offset = offset;
            return handle.readBytes(length);
        },
        close() {
            handle.close();
            file.delete();
        },
    };
}

export function createArchivePicker() {
    return {
        /** Resolves to `{ size, read(offset, length), close() }`, or to null when the user cancels. */
        async pickArchive() {
            const asset = await pickZipAsset();
            return asset && openPickedFile(asset);
        },
    };
}

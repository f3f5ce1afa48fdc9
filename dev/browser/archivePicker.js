import { pickZipAsset } from '../../src/services/archivePicker';

function openPickedFile({ file, uri }) {
    return {
        size: file.size,
        read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: () => URL.revokeObjectURL(uri),
    };
}

/** Reads the picked file as a Blob, because the browser has no file system. */
export function createBrowserArchivePicker() {
    return {
        async pickArchive() {
            const asset = await pickZipAsset();
            return asset && openPickedFile(asset);
        },
    };
}

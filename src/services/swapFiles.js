import { File, FileMode, Paths } from 'expo-file-system';

function openUnlinkedFile() {
    const file = new File(Paths.cache, 'history.swap');
    file.create({ overwrite: true });
    const handle = file.open(FileMode.ReadWrite);
    // The handle keeps the content, and the system frees it when the handle closes, also after a crash.
    file.delete();
    return handle;
}

/** Synchronous temporary storage for data that does not fit in memory. */
export function createSwapFiles() {
    return {
        /** The file is created by the first `write`, which throws when the device is full. */
        open() {
            let handle = null;
            return {
                write(offset, bytes) {
                    handle ??= openUnlinkedFile();
                    handle.offset = offset;
                    handle.writeBytes(bytes);
                },
                read(offset, byteCount) {
                    handle.offset = offset;
                    return handle.readBytes(byteCount);
                },
                close: () => handle?.close(),
            };
        },
    };
}

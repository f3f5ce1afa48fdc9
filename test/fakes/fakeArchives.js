/** What archivePicker.pickArchive resolves to when the user picks a file that holds `bytes`. */
export function createPickedArchive(bytes) {
    return {
        size: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close() {},
    };
}

/** An export reaches `shareFile` when it is shared. `exportNames` holds those that have not been removed. */
export function createFakeSharing() {
    const shareFile = jest.fn(async () => {});
    const exportNames = new Set();

    function createExport(fileName) {
        const chunks = [];
        exportNames.add(fileName);
        return {
            append: (bytes) => chunks.push(bytes),
            share: () => shareFile(fileName, new Uint8Array(Buffer.concat(chunks))),
            remove: () => exportNames.delete(fileName),
        };
    }

    return { createExport, exportNames, shareFile };
}

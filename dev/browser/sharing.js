async function downloadFile(fileName, blobParts) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(blobParts));
    link.download = fileName;
    link.click();
}

/** Downloads the file in place of opening a share sheet. */
export function createBrowserSharing() {
    return {
        createExport(fileName) {
            const blobs = [];
            return {
                append: (bytes) => blobs.push(new Blob([bytes])),
                share: () => downloadFile(fileName, blobs),
                remove: () => blobs.splice(0),
            };
        },

        shareFile: (fileName, bytes) => downloadFile(fileName, [bytes]),
    };
}

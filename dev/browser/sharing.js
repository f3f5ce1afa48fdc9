/** Downloads the file in place of opening a share sheet. */
export function createBrowserSharing() {
    return {
        async shareFile(fileName, bytes) {
            const link = document.createElement('a');
            link.href = URL.createObjectURL(new Blob([bytes]));
            link.download = fileName;
            link.click();
        },
    };
}

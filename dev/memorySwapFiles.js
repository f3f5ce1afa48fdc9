/** Swap files for the browser and Jest, which have no synchronous file access. A read must match an earlier write. */
export function createMemorySwapFiles() {
    return {
        open() {
            const bytesByOffset = new Map();
            return {
                write: (offset, bytes) => bytesByOffset.set(offset, bytes),
                read: (offset) => bytesByOffset.get(offset),
                close: () => bytesByOffset.clear(),
            };
        },
    };
}

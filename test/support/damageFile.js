const getMiddleIndex = (bytes) => Math.floor(bytes.length / 2);

export const zeroMiddleBlock = (bytes) => bytes.slice().fill(0, getMiddleIndex(bytes), getMiddleIndex(bytes) + 512);
export const truncateFile = (bytes) => bytes.slice(0, getMiddleIndex(bytes));

/** Applies `damageBytes` to each file of the fake media store whose path ends with `fileName`. */
export function damageFiles({ mediaStore: { files } }, fileName, damageBytes = zeroMiddleBlock) {
    for (const [path, bytes] of files) {
        if (path.endsWith(fileName)) {
            files.set(path, damageBytes(bytes));
        }
    }
}

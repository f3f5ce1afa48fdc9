// Locates entries through the central directory. fflate's streaming Unzip searches the data for ZIP signatures
// instead, and compressed pixels contain one by chance about once in 1.4 GB.
import { Inflate, strFromU8 } from 'fflate';
import { DamagedDataError } from '../../utilities/damagedDataError';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_HEADER = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16_000_000;
const STORED_METHOD = 0;

function hasHeader(bytes, offset, { signature, length }) {
    const firstWord = bytes[offset] | (bytes[offset + 1] << 8) | (bytes[offset + 2] << 16) | (bytes[offset + 3] << 24);
    return firstWord === signature && offset + length <= bytes.length;
}

function parseHeader(bytes, offset, headerType) {
    if (!hasHeader(bytes, offset, headerType)) {
        throw new DamagedDataError(`The ZIP header with signature 0x${headerType.signature.toString(16)} is missing`);
    }
    const view = new DataView(bytes.buffer, bytes.byteOffset + offset, headerType.length);
    return { getUint16: (index) => view.getUint16(index, true), getUint32: (index) => view.getUint32(index, true) };
}

/** In this module, `file` is `{ size, read(offset, length) }`. */
export async function isZipFile(file) {
    return hasHeader(await file.read(0, LOCAL_HEADER.length), 0, LOCAL_HEADER);
}

async function readEndHeader(file) {
    const tailLength = Math.min(file.size, END_HEADER.length + MAX_COMMENT_BYTES);
    const tail = await file.read(file.size - tailLength, tailLength);
    let offset = tail.length - END_HEADER.length;
    while (offset > 0 && !hasHeader(tail, offset, END_HEADER)) {
        offset -= 1;
    }
    const { getUint16, getUint32 } = parseHeader(tail, offset, END_HEADER);
    return { entryCount: getUint16(10), directoryLength: getUint32(12), directoryOffset: getUint32(16) };
}

/** Resolves to a Map of the entries by path, without those of directories. */
export async function listZipEntries(file) {
    const { entryCount, directoryLength, directoryOffset } = await readEndHeader(file);
    const directory = await file.read(directoryOffset, Math.min(directoryLength, MAX_DIRECTORY_BYTES));
    const entries = new Map();
    let offset = 0;
    for (let index = 0; index < entryCount; index += 1) {
        const { getUint16, getUint32 } = parseHeader(directory, offset, CENTRAL_HEADER);
        const pathStart = offset + CENTRAL_HEADER.length;
        const [pathLength, extraLength, commentLength] = [28, 30, 32].map(getUint16);
        const path = strFromU8(directory.subarray(pathStart, pathStart + pathLength));
        if (!path.endsWith('/')) {
            entries.set(path, {
                method: getUint16(10),
                crc: getUint32(16),
                compressedSize: getUint32(20),
                size: getUint32(24),
                headerOffset: getUint32(42),
            });
        }
        offset = pathStart + pathLength + extraLength + commentLength;
    }
    if (offset !== directoryLength) {
        throw new DamagedDataError(`The ZIP directory has ${offset} bytes of entries; expected ${directoryLength}`);
    }
    return entries;
}

/** Inflates in small steps, so that data that expands beyond `size` is refused early. */
function inflateEntry(compressedBytes, size) {
    const stepBytes = 16 * 1024;
    const bytes = new Uint8Array(size);
    let byteCount = 0;
    const inflater = new Inflate((chunk) => {
        bytes.set(chunk, byteCount);
        byteCount += chunk.length;
    });
    try {
        for (let end = stepBytes; end < compressedBytes.length + stepBytes; end += stepBytes) {
            inflater.push(compressedBytes.subarray(end - stepBytes, end), end >= compressedBytes.length);
        }
    } catch (cause) {
        throw new DamagedDataError(`A ZIP entry does not inflate to its size of ${size} bytes`, { cause });
    }
    return bytes;
}

/** Resolves to the bytes of `entry`, which the caller verifies. */
export async function readZipEntry(file, { method, compressedSize, size, headerOffset }) {
    const { getUint16 } = parseHeader(await file.read(headerOffset, LOCAL_HEADER.length), 0, LOCAL_HEADER);
    const [pathLength, extraLength] = [26, 28].map(getUint16);
    const bytes = await file.read(headerOffset + LOCAL_HEADER.length + pathLength + extraLength, compressedSize);
    return method === STORED_METHOD ? bytes : inflateEntry(bytes, size);
}

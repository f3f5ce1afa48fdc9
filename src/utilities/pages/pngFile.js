import { computeCrc32 } from '../crc32';
import { DamagedDataError } from '../damagedDataError';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;
const HEADER_LENGTH = 33;
// A chunk is its data length, type, data and CRC. All but the data have 4 bytes.
const EMPTY_CHUNK_LENGTH = 12;
const END_CHUNK_TYPE = 0x49454e44;

function createPngView(bytes) {
    if (bytes.length < HEADER_LENGTH || SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
        throw new DamagedDataError('bytes do not start with a PNG header');
    }
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function readPngSize(bytes) {
    const view = createPngView(bytes);
    return { width: view.getUint32(WIDTH_OFFSET), height: view.getUint32(HEIGHT_OFFSET) };
}

/** Throws unless every chunk is complete and matches its CRC. Skia decodes up to the damage without reporting it. */
export function verifyPng(bytes) {
    const view = createPngView(bytes);
    let offset = SIGNATURE.length;
    while (offset + EMPTY_CHUNK_LENGTH <= bytes.length) {
        const end = offset + EMPTY_CHUNK_LENGTH + view.getUint32(offset);
        if (end > bytes.length || computeCrc32(bytes.subarray(offset + 4, end - 4)) !== view.getUint32(end - 4)) {
            break;
        }
        if (view.getUint32(offset + 4) === END_CHUNK_TYPE) {
            return;
        }
        offset = end;
    }
    throw new DamagedDataError(`The PNG of ${bytes.length} bytes has no valid chunk at offset ${offset}`);
}

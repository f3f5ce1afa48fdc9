import { DamagedDataError } from '../damagedDataError';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
// A chunk is its data length, type, data and CRC. All but the data have 4 bytes.
const CHUNK_OVERHEAD = 12;
const END_CHUNK_TYPE = 0x49454e44;
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
        remainder = remainder & 1 ? 0xedb88320 ^ (remainder >>> 1) : remainder >>> 1;
    }
    return remainder;
});

function computeCrc(bytes, start, end) {
    let crc = -1;
    for (let index = start; index < end; index += 1) {
        crc = CRC_TABLE[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
    }
    return ~crc;
}

/**
 * Returns the `{ width, height }` of the PNG in `bytes`, and throws a DamagedDataError unless every chunk is complete
 * and matches its CRC. Skia decodes a damaged PNG up to the damage without reporting it.
 */
export function verifyPng(bytes) {
    if (SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
        throw new DamagedDataError('bytes do not start with the PNG signature');
    }
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    let offset = SIGNATURE.length;
    while (offset + CHUNK_OVERHEAD <= bytes.length) {
        const crcOffset = offset + 8 + view.getUint32(offset);
        if (crcOffset + 4 > bytes.length || computeCrc(bytes, offset + 4, crcOffset) !== view.getInt32(crcOffset)) {
            break;
        }
        if (view.getUint32(offset + 4) === END_CHUNK_TYPE && offset > HEIGHT_OFFSET) {
            return { width: view.getUint32(WIDTH_OFFSET), height: view.getUint32(HEIGHT_OFFSET) };
        }
        offset = crcOffset + 4;
    }
    throw new DamagedDataError(`The PNG of ${bytes.length} bytes has no valid chunk at offset ${offset}`);
}

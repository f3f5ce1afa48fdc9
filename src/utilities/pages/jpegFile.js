import { DamagedDataError } from '../damagedDataError';

const START_OF_IMAGE_MARKER = 0xffd8;
// Baseline, extended and progressive frames.
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
// A frame segment starts with its marker (2 bytes), length (2), precision (1), height (2) and width (2).
const FRAME_HEADER_LENGTH = 9;

export function readJpegSize(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    if (bytes.length < 2 || view.getUint16(0) !== START_OF_IMAGE_MARKER) {
        throw new DamagedDataError('bytes do not start with a JPEG marker');
    }
    for (let offset = 2; offset + FRAME_HEADER_LENGTH <= bytes.length; offset += 2 + view.getUint16(offset + 2)) {
        if (FRAME_MARKERS.includes(view.getUint16(offset))) {
            return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
        }
    }
    throw new DamagedDataError(`The JPEG of ${bytes.length} bytes has no frame header`);
}

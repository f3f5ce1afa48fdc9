import { readColor } from './outlines/materials';

/** Returns the index of the pixel of `map` under a point in working pixels, where `size` is the working size. */
function getPixel({ width, height }, size, x, y) {
    const column = x <= 0 ? 0 : x >= size.width ? width - 1 : ((x * width) / size.width) | 0;
    const row = y <= 0 ? 0 : y >= size.height ? height - 1 : ((y * height) / size.height) | 0;
    return row * width + column;
}

export function sampleColor({ planeMap, fineMap }, { x, y }) {
    return readColor(planeMap, getPixel(planeMap, fineMap, x, y));
}

export function isInMask({ maskMap, fineMap }, { x, y }) {
    const isInPicture = x >= 0 && y >= 0 && x <= fineMap.width && y <= fineMap.height;
    return isInPicture && maskMap.data[4 * getPixel(maskMap, fineMap, x, y)] >= 128;
}

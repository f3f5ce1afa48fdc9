// Directions run clockwise from east.
const STEP_X = [1, 0, -1, 0];
const STEP_Y = [0, 1, 0, -1];
const WEST = 2;

/**
 * Returns the closed contours around the pixels of `map` that are at least `level`, with one sub-pixel point per pixel
 * side. Pixel (0, 0) covers 0-1. Outer contours have a positive signed area, and holes a negative one.
 * `map` is `{ width, height, data }` with one or more values per pixel, of which `channel` is read.
 */
export function traceContours({ width, height, data }, level, channel = 0) {
    const channelCount = data.length / (width * height);
    const hasTracedWestSide = new Uint8Array(width * height);
    const getValue = (x, y) =>
        x >= 0 && y >= 0 && x < width && y < height ? data[channelCount * (y * width + x) + channel] : -Infinity;

    // Walks along pixel sides with the inside on the right. `outward` is the direction from the pixel to its side.
    function traceContour(startX, startY) {
        const points = [];
        let x = startX;
        let y = startY;
        let outward = WEST;
        do {
            if (outward === WEST) {
                hasTracedWestSide[y * width + x] = 1;
            }
            const inside = getValue(x, y);
            const outside = getValue(x + STEP_X[outward], y + STEP_Y[outward]);
            const distance = outside === -Infinity ? 0.5 : (inside - level) / (inside - outside);
            points.push({ x: x + 0.5 + distance * STEP_X[outward], y: y + 0.5 + distance * STEP_Y[outward] });

            const forward = (outward + 1) & 3;
            if (getValue(x + STEP_X[forward], y + STEP_Y[forward]) < level) {
                outward = forward;
                continue;
            }
            x += STEP_X[forward];
            y += STEP_Y[forward];
            if (getValue(x + STEP_X[outward], y + STEP_Y[outward]) >= level) {
                x += STEP_X[outward];
                y += STEP_Y[outward];
                outward = (outward + 3) & 3;
            }
        } while (x !== startX || y !== startY || outward !== WEST);
        return points;
    }

    const contours = [];
    for (let y = 0; y < height; y += 1) {
        let wasInside = false;
        for (let x = 0, offset = channelCount * y * width + channel; x < width; x += 1, offset += channelCount) {
            const isInside = data[offset] >= level;
            if (isInside && !wasInside && !hasTracedWestSide[y * width + x]) {
                contours.push(traceContour(x, y));
            }
            wasInside = isInside;
        }
    }
    return contours;
}

/** The red byte of the ink map at the edge of the ink. */
export const INK_LEVEL = 64;
const SALIENCY_PER_BYTE = 8 / 255;
/** Saliency up to this is ordinary for any ink, and does not count toward a shape's. */
const BASE_SALIENCY = 1.6;
/** Shapes are found and measured on one row in this many. Anything that fits in between is too small to draw. */
const ROW_SPACING = 3;

// A side is `4 * pixel + direction`, with directions clockwise from east.
const EAST = 0;
const WEST = 2;

/** Removes the ink from the outermost pixels, so that every contour closes inside the map. */
function clearBorder({ width, height, data }) {
    data.fill(0, 0, 4 * width).fill(0, 4 * width * (height - 1));
    for (let y = 1; y < height; y += 1) {
        data[4 * (y * width - 1)] = 0;
        data[4 * y * width] = 0;
    }
}

/** Returns the pixel sides that face out of the ink, walking with the ink on the right from `startSide`. */
function traceContour({ width, data }, startSide) {
    const steps = [4, 4 * width, -4, -4 * width];
    const sides = [];
    let offset = startSide & ~3;
    let direction = startSide & 3;
    do {
        sides.push(offset + direction);
        const ahead = offset + steps[(direction + 1) & 3];
        if (data[ahead] < INK_LEVEL) {
            direction = (direction + 1) & 3;
        } else if (data[ahead + steps[direction]] < INK_LEVEL) {
            offset = ahead;
        } else {
            offset = ahead + steps[direction];
            direction = (direction + 3) & 3;
        }
    } while (offset + direction !== startSide);
    return sides;
}

/** Adds the run of ink that starts at `startOffset` to the measures of `shape`, and returns the offset after it. */
function addRun(shape, data, rowOffset, startOffset) {
    let clearCount = 0;
    let ratingSum = 0;
    let saliencySum = 0;
    let offset = startOffset;
    for (; data[offset] >= INK_LEVEL; offset += 4) {
        if (data[offset + 2] < 128) {
            const saliency = data[offset + 1] * SALIENCY_PER_BYTE - BASE_SALIENCY;
            clearCount += 1;
            ratingSum += data[offset];
            saliencySum += saliency > 0 ? saliency : 0;
        }
    }
    shape.area += (ROW_SPACING * (offset - startOffset)) / 4;
    shape.clearArea += ROW_SPACING * clearCount;
    shape.ratingSum += ROW_SPACING * (ratingSum / INK_LEVEL - clearCount);
    shape.saliencySum += ROW_SPACING * saliencySum;
    shape.bounds.left = Math.min(shape.bounds.left, (startOffset - rowOffset) / 4);
    shape.bounds.right = Math.max(shape.bounds.right, (offset - rowOffset) / 4);
    return offset;
}

/**
 * Returns the connected shapes of ink in `inkMap`, whose border it clears. A shape has its `contours` as lists of pixel
 * sides, the outer one first; its bounds and `area`; and sums over its `clearArea`, the part away from the outlines.
 */
export function traceShapes(inkMap) {
    const { width, height, data } = inkMap;
    // By pixel side: 1 + the index of the shape whose contour has it.
    const shapeNumbers = new Uint16Array(data.length);
    const shapes = [];

    function addContour(shapeNumber, startSide) {
        const sides = traceContour(inkMap, startSide);
        for (let index = 0; index < sides.length; index += 1) {
            shapeNumbers[sides[index]] = shapeNumber;
        }
        shapes[shapeNumber - 1].contours.push(sides);
    }

    function visitRun(startOffset, y) {
        // Scanning from the left meets a shape at its outer contour, and a hole at the end of a run.
        if (shapeNumbers[startOffset + WEST] === 0) {
            const bounds = { left: width, right: 0, top: y, bottom: y };
            shapes.push({ contours: [], area: 0, clearArea: 0, ratingSum: 0, saliencySum: 0, bounds });
            addContour(shapes.length, startOffset + WEST);
        }
        const shapeNumber = shapeNumbers[startOffset + WEST];
        const endOffset = addRun(shapes[shapeNumber - 1], data, 4 * y * width, startOffset);
        shapes[shapeNumber - 1].bounds.bottom = y + ROW_SPACING;
        if (shapeNumbers[endOffset - 4 + EAST] === 0) {
            addContour(shapeNumber, endOffset - 4 + EAST);
        }
        return endOffset;
    }

    clearBorder(inkMap);
    for (let y = 1; y < height - 1; y += ROW_SPACING) {
        for (let offset = 4 * y * width, rowEnd = offset + 4 * width; offset < rowEnd; offset += 4) {
            if (data[offset] >= INK_LEVEL) {
                offset = visitRun(offset, y);
            }
        }
    }
    return shapes;
}

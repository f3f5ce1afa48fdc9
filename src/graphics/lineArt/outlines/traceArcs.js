/** The basin beyond the edge of the picture. */
export const OUTSIDE = -1;

const EAST = 0;
const SOUTH = 1;
/** The code of a corner where a boundary turns from south to east. Every closed loop has one. */
const TOP_LEFT_CODE = (1 << EAST) | (1 << SOUTH);
/** By corner code: its lowest set bit, and whether three or more boundaries meet. */
const FIRST_DIRECTION = [-1, 0, 1, 0, 2, 0, 1, 0, 3, 0, 1, 0, 2, 0, 1, 0];
const IS_JUNCTION = FIRST_DIRECTION.map((_, code) => [7, 11, 13, 14, 15].includes(code));

/**
 * Returns the boundaries between basins, from junction to junction. An arc is `{ corners, leftBasin, rightBasin,
 * signedArea }`: `corners` index `cornerMap`, a basin is the index of its lowest pixel, and the signed areas
 * of a basin's arcs add up to its area.
 */
export function traceArcs(cornerMap) {
    const { width: stride, data } = cornerMap;
    const width = stride - 1;
    const height = cornerMap.height - 1;
    const cornerSteps = [1, stride, -1, -stride];
    // For each direction, the corner whose south-east pixel lies to its left. The next entry lies to its right.
    const sideSteps = [-stride, 0, -1, -stride - 1, -stride];
    const tracedBits = new Uint8Array(stride * (height + 1));
    const arcs = [];

    function getBasin(corner) {
        const x = corner % stride;
        const y = (corner - x) / stride;
        const isInside = corner >= 0 && x < width && y < height;
        return isInside ? (y + data[4 * corner + 1] - 128) * width + x + data[4 * corner] - 128 : OUTSIDE;
    }

    function traceArc(start, startDirection) {
        const corners = [start];
        let corner = start;
        let direction = startDirection;
        let signedArea = 0;
        let code;
        tracedBits[start] |= 1 << direction;
        do {
            corner += cornerSteps[direction];
            corners.push(corner);
            if (direction & 1) {
                signedArea += (corner % stride) * (2 - direction);
            }
            const entryBit = 1 << (direction ^ 2);
            code = data[4 * corner + 2];
            tracedBits[corner] |= IS_JUNCTION[code] ? entryBit : code;
            direction = FIRST_DIRECTION[code & ~entryBit];
        } while (!IS_JUNCTION[code] && corner !== start);
        const leftBasin = getBasin(start + sideSteps[startDirection]);
        const rightBasin = getBasin(start + sideSteps[startDirection + 1]);
        arcs.push({ corners, leftBasin, rightBasin, signedArea });
    }

    function traceArcsFrom(corner) {
        const code = data[4 * corner + 2];
        while (code !== tracedBits[corner]) {
            traceArc(corner, FIRST_DIRECTION[code & ~tracedBits[corner]]);
        }
    }

    // A basin that lies wholly inside another has no junction, so its loop starts from a top-left corner.
    const topLeftCorners = [];
    for (let offset = 2, end = data.length; offset < end; offset += 4) {
        const code = data[offset];
        if (code === 0) {
            continue;
        }
        if (IS_JUNCTION[code]) {
            traceArcsFrom(offset >> 2);
        } else if (code === TOP_LEFT_CODE) {
            topLeftCorners.push(offset >> 2);
        }
    }
    topLeftCorners.forEach(traceArcsFrom);
    return arcs;
}

import { findFarthestFromChord, getDistance } from '../../src/graphics/drawing/curves';

function listSegments({ points, width, isClosed }) {
    const ends = isClosed ? [...points.slice(1), points[0]] : points.slice(1);
    return ends.map((end, index) => {
        const { x, y } = points[index];
        return { x, y, end, halfWidth: width / 2, reach: getDistance({ x, y }, end) + width / 2 };
    });
}

/** Returns `getClearance(point)`, the distance from a point to the edge of the nearest of `strokes`. */
export function createClearanceField(strokes) {
    const segments = strokes.flatMap(listSegments);

    return function getClearance({ x, y }) {
        let clearance = Infinity;
        for (const segment of segments) {
            if (Math.max(Math.abs(segment.x - x), Math.abs(segment.y - y)) - segment.reach < clearance) {
                const { distance } = findFarthestFromChord([segment, { x, y }, segment.end], 0, 2);
                clearance = Math.min(clearance, distance - segment.halfWidth);
            }
        }
        return clearance;
    };
}

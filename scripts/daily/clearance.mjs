import { findFarthestFromChord, getBounds } from '../../src/graphics/drawing/curves';

/** Returns `getClearance(point)`, the distance from a point to the edge of the nearest of `strokes`. */
export function createClearanceField(strokes) {
    const boundedStrokes = strokes.map((stroke) => ({ ...stroke, ...getBounds(stroke.points) }));

    return function getClearance(point) {
        let clearance = Infinity;
        for (const { points, width, isClosed, left, top, right, bottom } of boundedStrokes) {
            if (Math.max(left - point.x, point.x - right, top - point.y, point.y - bottom) - width / 2 > clearance) {
                continue;
            }
            for (let index = isClosed ? 0 : 1; index < points.length; index += 1) {
                const { distance } = findFarthestFromChord([points.at(index - 1), point, points[index]], 0, 2);
                clearance = Math.min(clearance, distance - width / 2);
            }
        }
        return clearance;
    };
}

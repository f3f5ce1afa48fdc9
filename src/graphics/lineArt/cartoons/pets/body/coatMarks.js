import { createRange } from '../../../../../utilities/math/series';
import { indexRegion } from '../../../../drawing/clipRegion';
import { getBounds, getDistance, interpolatePoints, resampleCurve } from '../../../../drawing/curves';
import { createEllipse, positionShape } from '../../../../drawing/shapes';
import { closeCurve, createOverlay, parseCurves } from '../../../layers';

/** Marks are tried from the largest of their `radii` down, and are `spacing` times their two radii apart. */
const MARKS = { spots: { radii: [8, 6, 4.4], spacing: 1.9 }, locks: { radii: [9, 6], spacing: 1.3 } };
/** Between the candidates for a mark, and between a mark and a line. */
const STEP = 7;
const GAP = 3;
/** The head hides what lies higher. */
const MIN_Y = 70;
/** In tenths of a mark's radius. */
const LOCKS = {
    straight: 'M-6-9 Q-9 1-5 8 M0-6 Q-2 3 1 11 M6-9 Q5-1 8 6',
    curly: 'M-7-5 C-12 8 6 13 8 2 C9-5 0-6-1-1',
};

/** Returns the `{ x, y, radius }` of each mark for which the Layer of a `body` has room. */
function scatterMarks({ ink, cover }, { radii, spacing }) {
    const linePoints = ink.strokes.flatMap(({ points }) => resampleCurve(points, STEP));
    const { left, right, bottom } = getBounds(cover.flat());
    const { containsPoint } = indexRegion(cover);
    const candidates = createRange(MIN_Y, bottom - 4 * STEP, STEP).flatMap((y) => {
        const nearPoints = linePoints.filter((point) => Math.abs(point.y - y) < 2 * radii[0]);
        const measureClearance = (center) => Math.min(...nearPoints.map((point) => getDistance(point, center)));
        return createRange(left, right, STEP)
            .map((x) => ({ x: x + 2 * Math.sin(y), y: y + 3 * Math.sin(x) }))
            .filter((center) => containsPoint(center))
            .map((center) => ({ ...center, clearance: measureClearance(center) }));
    });
    const marks = [];
    for (const radius of radii) {
        for (const { x, y } of candidates.filter(({ clearance }) => clearance > radius + GAP)) {
            if (marks.every((mark) => getDistance(mark, { x, y }) > spacing * (radius + mark.radius))) {
                marks.push({ x, y, radius });
            }
        }
    }
    return marks;
}

function outlineSpot({ radius, ...center }, index) {
    const dentPoint = (point, order) =>
        interpolatePoints(center, point, 1 + 0.12 * Math.sin(2 * index + (order * Math.PI) / 5));
    return closeCurve(createEllipse(center, radius, 1.1 * radius, 20).map(dentPoint));
}

/** Returns the Layer of the spots on the Layer of a pet's `body`, or else of the locks of fur that Detailed shows. */
export function drawCoatMarks(body, { pattern, coat, isHairless }) {
    if (pattern === 'spots') {
        return createOverlay({ seams: scatterMarks(body, MARKS.spots).map(outlineSpot) });
    }
    const lock = parseCurves(LOCKS[coat] ?? LOCKS.straight);
    const placeLock = ({ radius, ...center }) =>
        lock.map((curve) => positionShape(curve, center, radius / 10, radius / 10));
    return createOverlay({ strands: isHairless ? [] : scatterMarks(body, MARKS.locks).flatMap(placeLock) });
}

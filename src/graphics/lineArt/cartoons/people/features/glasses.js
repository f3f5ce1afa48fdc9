import { createEllipse, positionShape } from '../../../../drawing/shapes';
import { createSuperellipse } from '../../../faces/features/glasses';
import { TYPICAL_SHAPE } from '../../../faces/measuring/detectGlasses';
import { SIDES } from '../../../featureKit/faceSpace';
import { addFlippedCurve, closeCurve, parseCurve, parseCurves } from '../../../layers';

export const PLAIN_GLASSES = { shape: TYPICAL_SHAPE, thickness: 0, isTinted: false };

const LENS = { x: 21.5, y: 1, radiusX: 17.5, radiusY: 13.5 };
const REFLECTIONS = 'M-8 5 L0-6 M0 5 L5-2';

/** Returns the ink of the `glasses` of a likeness, in head space. */
export function drawGlasses({ shape: { squareness }, thickness, isTinted }, pen) {
    const rim = createSuperellipse(createEllipse({ x: 0, y: 0 }, 1, 1, 36), squareness);
    const centers = SIDES.map((side) => ({ x: side * LENS.x, y: LENS.y }));
    const lenses = centers.map((center) => positionShape(rim, center, LENS.radiusX, LENS.radiusY));
    const frame = [
        ...lenses.map(closeCurve),
        parseCurve('M-4-3 Q0-6 4-3'),
        ...addFlippedCurve(parseCurve('M39-3 L49-5')),
    ];
    const listReflections = (center) =>
        parseCurves(REFLECTIONS).flatMap((line) => pen.drawLine(positionShape(line, center, 1), 3 / pen.width));
    return {
        strokes: frame.map((points) => ({ points, width: (1 + 0.7 * thickness) * pen.width, isClosed: false })),
        fills: isTinted ? lenses.map((lens, index) => [lens, ...listReflections(centers[index])]) : [],
    };
}

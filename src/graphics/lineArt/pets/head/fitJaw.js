import { createRange, findBest } from '../../../../utilities/math/series';
import { interpolatePoints } from '../../../drawing/curves';
import { getLastPoint, getMiddlePoint, movePoint } from '../../../drawing/shapes';
import { createLine, omitLine } from '../../anatomy/parts';
import { SIDES } from '../../featureKit/faceSpace';
import { getEye, isFarSide, isFrontView } from '../headSpace';
import { getCorner } from '../lips';

// `roundness` is how far the middle of a jaw usually lies from a straight line, as a share of the way to a right angle,
// and `step` is how much that is varied. A wide jaw also hangs by `sag` of its extra width.
const JAWS = {
    cat: { roundness: 0.42, step: 0.04, sag: 0.2 },
    dog: { roundness: 0.28, step: 0.1, sag: 0.3 },
    pantingDog: { roundness: 0.3, step: 0.05, sag: 0 },
    profile: { roundness: 0.3, step: 0.1, sag: 1 },
};
const CHANGES = createRange(-4, 3).flatMap((width) => createRange(-2, 2).map((roundness) => ({ width, roundness })));
/** The jaw keeps this far from an eye and from the corners of the mouth. */
const CLEARANCE = 5;

/** Returns the point beside an eye that a line on that `side` must not pass inside. */
export function getTemple(head, side) {
    const eye = getEye(head, side);
    return movePoint(eye, eye.radiusX + side * CLEARANCE, 0);
}

/** Returns the first control points of a jaw that ends at `cheekX`, and its entry of JAWS. */
function startJaw({ mouth: { lips, chin, tongue }, isCat, isProfile, turn }, side, cheekX) {
    if (tongue) {
        // From the front, the jaw is also the chin.
        const offsets = isFrontView(turn) ? [0, 1, 2] : [2];
        return { points: offsets.map((offset) => chin[2 + side * offset]), ...JAWS.pantingDog };
    }
    if (isProfile) {
        return { points: [lips[0][2], movePoint(lips[0][2], 8 * side, 7)], ...JAWS.profile };
    }
    if (isCat) {
        const start = movePoint(getMiddlePoint(chin), -12 * turn, 3);
        return { points: [start, movePoint(start, 8 * side, -0.6)], ...JAWS.cat };
    }
    // A hanging lip that reaches nearly as far out as the cheek is itself the lower part of the jaw.
    const lip = lips[SIDES.indexOf(side)];
    return { points: [side * (cheekX - getCorner(lip).x) < 3 * CLEARANCE ? getCorner(lip) : lip[4]], ...JAWS.dog };
}

/** A dog's muzzle hides its far cheek, so that side of the face runs up from behind the nose. */
function outlineFarSide(head, side, end) {
    const { nose, mouth } = head;
    const muzzle = movePoint(nose, side * (nose.radiusX + (mouth.tongue ? 0 : 3)), 0);
    const lipEnd = mouth.tongue ? [] : [getCorner(mouth.lips[SIDES.indexOf(side)])];
    return createLine([...lipEnd, muzzle, getTemple(head, side), end]);
}

/** Returns the line from the mouth over the cheek on one `side` to `end`. */
export function fitJaw(head, side, end, { rateCurve, isOnSubject }) {
    const { nose, mouth, turn, isCat, isProfile, hasLongFur } = head;
    if (isFarSide(side, turn) && (isProfile || !isCat)) {
        return isProfile ? omitLine(createLine([nose, end])) : outlineFarSide(head, side, end);
    }
    const { points, roundness, step, sag } = startJaw(head, side, end.x);
    const start = getLastPoint(points);
    const temple = getTemple(head, side);
    const minWidth = Math.max(side * temple.x, ...mouth.lips.map((lip) => side * getCorner(lip).x + CLEARANCE));
    const cheekY = Math.min(temple.y + 8, start.y - 20);
    const hasCheek = end.y < cheekY - 15;

    function createJaw(change) {
        const cheek = hasCheek
            ? {
                  x: side * Math.max(minWidth, side * end.x + 3 * change.width + (hasLongFur && !isCat ? 9 : 0)),
                  y: cheekY,
              }
            : end;
        const corner = { x: cheek.x, y: start.y + sag * Math.max(0, Math.abs(cheek.x - start.x) - 40) };
        const middle = interpolatePoints(
            interpolatePoints(start, cheek, 0.5),
            corner,
            roundness + step * change.roundness,
        );
        return [...points, middle, cheek, ...(hasCheek ? [end] : [])];
    }

    const rateChange = (change) => rateCurve(createJaw(change)) - 0.006 * (change.width ** 2 + change.roundness ** 2);
    const line = createLine(createJaw(findBest(CHANGES, rateChange).item));
    // The silhouette is the jaw of a profile that has the background in front of its mouth.
    return isProfile && [25, 45].some((depth) => !isOnSubject(movePoint(nose, -12 * side, depth)))
        ? omitLine(line)
        : line;
}

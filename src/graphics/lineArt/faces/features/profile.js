// The nose and the lips of a profile are part of its outline. These shapes lie inside that of profileTemplate.js.
import { getDistance } from '../../../drawing/curves';
import { createArch, createEllipse, createShape, positionShape } from '../../../drawing/shapes';
import { LIP_MIDDLE, LIPS, selectPoints } from '../landmarks';
import { TAPERS, WEIGHTS } from '../lineStyle';

// From the side, an eye is a wedge that is open toward the nose.
const EYE_CORNER = { x: 8, y: -13 };
const UPPER_LID = createArch({ x: 23, y: -17.6 }, EYE_CORNER, { sag: -3.2 });
const LOWER_LID = createArch({ x: 21.5, y: -10 }, EYE_CORNER, { sag: 1.3 });
const IRIS = { x: 18, radius: 5.2, aspect: 0.7 };

// prettier-ignore
const NOSE_WING = createShape([[29.5, 1.5], [27.5, 4], [28.2, 6.8], [30.5, 7.2], [33.5, 6.4]]);
// prettier-ignore
const SMILE_CREASE = createShape([[18.8, 14.8], [16.8, 16.4], [15.8, 19]]);
const SMILE_SAG = 1.6;
/** Seen edge-on, a lens would vanish in the outline, so it is drawn around the eye. */
const LENS = createEllipse({ x: 17, y: -13.5 }, 12, 10);
const HINGE = { x: 5.6, y: -16.5 };
// prettier-ignore
const STUBBLE = createShape([
    [29, 14], [25, 14.5], [24, 34], [24, 40], [19, 37], [18, 43], [13, 39], [10, 43], [7, 36], [2, 39], [0, 32], [-6, 34],
    [-8, 27], [-14, 27], [-15, 20],
]).map(({ x, y }) => createShape([[x, y - 1.3], [x + 0.1, y], [x + 0.5, y + 1.3]]));

const orientShape = (shape, direction) => positionShape(shape, { x: 0, y: 0 }, direction);

export function shapeProfileEye(eye, { profileDirection: direction }) {
    const [upperLid, lowerLid] = [UPPER_LID, LOWER_LID].map((lid) => orientShape(lid, direction));
    return eye.isOpen ? { ...eye, upperLid, lowerLid, iris: { ...IRIS, x: direction * IRIS.x } } : eye;
}

/** Returns the brow as measureBrows would. The template lies too far from the real one to measure that. */
export function describeProfileBrow({ landmarks, visibleSides: [side] }, hasStubble) {
    return { traces: [selectPoints(landmarks, side.browBottom)], thickness: 4.5, strength: hasStubble ? 1 : 0.3 };
}

/** Returns one line from the outline to the corner of a smile, or one for each lip if they are parted. */
export function shapeProfileLips({ landmarks, profileDirection: direction }) {
    const [upper, lower] = [LIPS.innerUpper, LIPS.innerLower].map((lip) => landmarks[lip[LIP_MIDDLE]]);
    const [, corner] = orientShape(SMILE_CREASE, direction);
    const upperLip = createArch(upper, corner, { sag: SMILE_SAG });
    const isParted = getDistance(upper, lower) > 2 * SMILE_SAG;
    return isParted ? [upperLip, createArch(lower, corner, { sag: 2 * SMILE_SAG })] : [upperLip];
}

/** `armEnd` is the result of detectGlassesArm. */
export function drawProfile({ lips, armEnd, hasStubble }, direction, pen) {
    const [hinge] = orientShape([HINGE], direction);
    const glasses = armEnd ? [[hinge, armEnd], orientShape([...LENS, LENS[0]], direction)] : [];
    const lines = [NOSE_WING, SMILE_CREASE, ...(hasStubble ? STUBBLE : [])];
    return {
        strokes: glasses.map((points) => ({ points, width: pen.width, isClosed: false })),
        fills: [
            ...lines.map((line) => pen.drawLine(orientShape(line, direction), WEIGHTS.light)),
            ...lips.map((lip) => pen.drawLine(lip, WEIGHTS.regular, TAPERS.bluntEnds)),
        ],
    };
}

// The mesh does not fit a head that is seen squarely from the side. Such a face is drawn from one template, which
// looks toward positive x.
import { interpolateSpline } from '../../drawing/curves';
import { createArch, createEllipse, createShape, positionShape, reverseCurve } from '../../drawing/shapes';
import { createOutline, createRays } from '../featureKit/rays';
import { drawBrow } from './features/brows';
import { drawEye } from './features/drawEye';
import { WEIGHTS } from './lineStyle';
import { detectProfile } from './measuring/detectProfile';

// prettier-ignore
const FRONT = createShape([
    [25, -58], [30, -44], [33, -28], [31.5, -19], [37, -7], [42.5, 3], [41, 8], [35, 11.5], [37, 19], [34, 23], [35.5, 27],
    [32, 33], [32, 42], [26, 50],
]);
// prettier-ignore
const BACK = createShape([
    [8, 49], [-15, 38], [-28, 24], [-33, 10], [-40, 11], [-48, 2], [-52, -11], [-47, -20], [-38, -19], [-33, -10],
    [-26, -7], [-21, -13], [-17, -24], [-6, -34], [-5, -47], [6, -56],
]);
/** The fold of the ear, the wing of the nose and the mouth. */
// prettier-ignore
const LINES = [
    [[-39, -12], [-44, -14], [-46, -8], [-41, 3]],
    [[31, 1], [28.5, 4.5], [30.5, 8]],
    [[34, 23], [27, 23], [20, 20]],
].map(createShape);
/** Where the detector's keypoints lie. */
const KEYPOINTS = { nose: { x: 44, y: 3 }, ear: { x: -40, y: 3 } };
const [UPPER_LID, LOWER_LID] = [-3.8, 2].map((sag) =>
    createArch({ x: 23.5, y: -17 }, { x: 12, y: -16.5 }, { sag, skew: -0.4, exponent: 0.8 }),
);
const IRIS = { x: 20, radius: 3.7, aspect: 0.7 };
const BROW = { points: createArch({ x: 27, y: -30 }, { x: 9, y: -28 }, { sag: -2.2 }), thickness: 2.6 };
const LENS = createEllipse({ x: 31, y: -16 }, 3.5, 11);
// prettier-ignore
const GLASSES_ARM = createShape([[28, -23.5], [-38, -19]]);

const POINT_SPACING = 2;
const RAY_COUNT = 120;

const orientShape = (shape, direction) => positionShape(shape, { x: 0, y: 0 }, direction);

/** Returns a portrait of the face at the detector's `keypoints`, or null if it is not a clear profile. */
export function measureProfile(picture, { keypoints }, renderer) {
    const profile = detectProfile(picture, keypoints, { front: FRONT, ...KEYPOINTS }, renderer);
    if (!profile) {
        return null;
    }
    const { space, direction, hasGlasses } = profile;
    const points = interpolateSpline(orientShape([...BACK, ...FRONT], direction), POINT_SPACING, true);
    const head = createOutline(createRays(RAY_COUNT), direction > 0 ? points : reverseCurve(points));
    return { isTemplate: true, space, head, profileDirection: direction, hasGlasses };
}

export function drawProfile({ head, profileDirection: direction, hasGlasses }, pen) {
    const eye = {
        direction: -direction,
        isOpen: true,
        upperLid: orientShape(UPPER_LID, direction),
        lowerLid: orientShape(LOWER_LID, direction),
        iris: { ...IRIS, x: direction * IRIS.x },
    };
    const glassesStrokes = [
        { points: orientShape(LENS, direction), width: pen.width, isClosed: true },
        { points: orientShape(GLASSES_ARM, direction), width: pen.width, isClosed: false },
    ];
    return {
        strokes: [
            { points: head.contour, width: pen.outlineWidth, isClosed: true },
            ...(hasGlasses ? glassesStrokes : []),
        ],
        fills: [
            ...drawEye(eye, pen, {}),
            drawBrow({ ...BROW, points: orientShape(BROW.points, direction) }, pen),
            ...LINES.map((line) => pen.drawLine(orientShape(line, direction), WEIGHTS.medium)),
        ],
    };
}

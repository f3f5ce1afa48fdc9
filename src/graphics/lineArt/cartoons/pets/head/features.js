import { mergeInk } from '../../../../drawing/drawing';
import { createEllipse, createShape, movePoint } from '../../../../drawing/shapes';
import { SIDES } from '../../../featureKit/faceSpace';
import { addFlippedCurve, parseCurves } from '../../../layers';
import { drawEyes } from '../../../pets/eyes';
import { drawNose } from '../../../pets/nose';
import { getMuzzle } from './muzzles';

const EYE_X = 22;
/** How far the eyes and the nose move in a full turn. */
export const TURN_SHIFTS = { eyes: 5, nose: 9 };
// These are of the right side.
const BROW = 'M13-17 Q20-23 29-18';
const WHISKERS = 'M22 20 Q42 15 66 18 M23 24 Q44 23 65 30 M22 28 Q40 31 57 41';
const CLOSED_EYE = 'M12 0 Q22 11 33 0';
// prettier-ignore
const WHISKER_ROOTS = createShape([[1.15, 0.85], [1.7, 0.75], [1.5, 1.3]]);
/** In radii of a dog's eye. */
const HIGHLIGHTS = [
    { x: 0.28, y: -0.34, radius: 0.34 },
    { x: -0.34, y: 0.42, radius: 0.15 },
];

/** A dog's eye is dark, with white only at its outer corner. */
function drawDogEye(center, side, pen) {
    const radius = 7.4;
    const createDisk = ({ x, y, radius: share }) =>
        createEllipse(movePoint(center, x * radius, y * radius), share * radius, 1.1 * share * radius, 24);
    const [upperLid, lowerLid] = parseCurves('M-8.5 4 C-9-11 8-12 11 3 M-8.5 4 C-4 10 6 10 11 3').map((curve) =>
        curve.map(({ x, y }) => movePoint(center, side * x, y)),
    );
    return [
        [{ x: 0, y: 0, radius: 1 }, ...HIGHLIGHTS].map(createDisk),
        pen.drawLine(upperLid, 1.5, [0.5, 0.9, 1, 1, 0.5]),
        pen.drawLine(lowerLid, 0.7, [1, 1]),
    ];
}

/** Returns the ink of the eyes, the nose and the whiskers of a pet, in its head space. */
export function drawFeatures(pet, pen) {
    const { isCat, turn, coat, face, posture } = pet;
    const { y, radius } = getMuzzle(pet);
    const nose = { x: turn * TURN_SHIFTS.nose, y, radiusX: radius, radiusY: 0.76 * radius, shift: 0.15 * turn };
    const isAsleep = posture === 'sleeping';
    const eyes = (isAsleep ? [] : SIDES).map((side) => ({
        x: side * EYE_X + turn * TURN_SHIFTS.eyes,
        y: 0,
        radiusX: 11 * side,
        radiusY: 10.6,
        irisLightness: 0.55,
    }));
    const drawPair = (pathData, x, ...style) =>
        parseCurves(pathData)
            .flatMap(addFlippedCurve)
            .map((curve) =>
                pen.drawLine(
                    curve.map((point) => movePoint(point, x, 0)),
                    ...style,
                ),
            );
    const roots = addFlippedCurve(WHISKER_ROOTS)
        .flat()
        .map((root) => [
            createEllipse(movePoint(nose, radius * root.x, radius * root.y), 0.55 * pen.width, 0.55 * pen.width, 10),
        ]);
    const fills = isCat
        ? drawPair(WHISKERS, nose.x, 0.7, [0.5, 1, 0.8, 0.25])
        : [
              ...eyes.flatMap((eye, index) => drawDogEye(eye, SIDES[index], pen)),
              ...(coat === 'shaggy' || face === 'browSpots' ? [] : drawPair(BROW, turn * TURN_SHIFTS.eyes, 1.1)),
              ...(coat === 'shaggy' ? [] : roots),
          ];
    return mergeInk([
        { strokes: [], fills },
        { strokes: [], fills: isAsleep ? drawPair(CLOSED_EYE, turn * TURN_SHIFTS.eyes, 1.8, [0.5, 1, 1, 0.5]) : [] },
        drawEyes({ eyes: isCat ? eyes : [], isCat, turn }, pen),
        drawNose({ nose, isCat, turn }, pen),
    ]);
}

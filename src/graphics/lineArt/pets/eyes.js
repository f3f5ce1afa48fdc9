import { getMean } from '../../../utilities/math/series';
import { intersectContours, subtractContours } from '../../drawing/clipping';
import { mergeInk } from '../../drawing/drawing';
import { createEllipse, movePoint } from '../../drawing/shapes';
import { fitEllipse } from './fitEllipse';
import { fitTemplate } from './headSpace';

// Templates are of the eye on the right, from its inner corner outward. Sizes other than the radii are shares of them.
const DOG_EYE = {
    radiusX: 6.8,
    radiusY: 5.5,
    upperLid: [
        [-1.05, 0.5],
        [-0.7, -0.55],
        [0, -1],
        [0.7, -0.62],
        [1.08, 0.25],
    ],
    lowerLid: [
        [-1.05, 0.5],
        [-0.45, 0.85],
        [0.15, 0.95],
        [0.7, 0.7],
        [1.08, 0.25],
    ],
    brow: [
        [-1.05, -1.45],
        [-0.45, -2.05],
        [0.45, -2],
    ],
    iris: { radiusX: 0.78, radiusY: 1.05 },
    pupil: { radiusX: 0.6, radiusY: 0.78 },
};
const CAT_EYE = {
    radiusX: 9.2,
    radiusY: 7.4,
    upperLid: [
        [-1.05, 0.65],
        [-0.72, -0.42],
        [0, -0.98],
        [0.65, -0.85],
        [1.1, -0.35],
    ],
    lowerLid: [
        [-1.05, 0.65],
        [-0.4, 0.88],
        [0.3, 0.88],
        [0.85, 0.42],
        [1.1, -0.35],
    ],
    brow: null,
    iris: { radiusX: 0.6, radiusY: 0.95 },
    pupil: { radiusX: 0.47, radiusY: 0.78 },
};
/** An eye that is fewer pen widths tall than this has no room for an iris to color. */
const MIN_OPEN_IRIS_HEIGHT = 8;

/** Returns the ellipse of each eye. Both have one height, and `radiusX` is negative for an eye on the left. */
export function measureEyes(patch, { eyes, isCat, isProfile, turn }) {
    const { radiusX, radiusY } = isCat ? CAT_EYE : DOG_EYE;
    const sides = isProfile ? [-Math.sign(turn)] : [-1, 1];
    const widthShares = sides.map((side) => Math.max(0.5, 1 - (side * turn > 0 ? 0.7 : 0.1) * Math.abs(turn)));
    const ellipses = eyes.map((center, index) =>
        fitEllipse(patch, { center, radiusX: radiusX * widthShares[index], radiusY }, { maxShift: 4, maxGrowth: 0.14 }),
    );
    const scale = getMean(ellipses.map((ellipse) => ellipse.radiusY)) / radiusY;
    return ellipses.map(({ center }, index) => ({
        center,
        radiusX: scale * radiusX * widthShares[index] * sides[index],
        radiusY: scale * radiusY,
    }));
}

function drawEye(eye, { isCat, turn }, pen) {
    const design = isCat ? CAT_EYE : DOG_EYE;
    const [upperLid, lowerLid] = [design.upperLid, design.lowerLid].map((template) => fitTemplate(template, eye));
    const opening = [...pen.createCurve(upperLid), ...pen.createCurve(lowerLid).slice(1, -1).reverse()];
    const radiusX = Math.abs(eye.radiusX);
    const gaze = movePoint(eye.center, 0.2 * turn * radiusX - 0.05 * eye.radiusX, -0.1 * eye.radiusY);
    const createDisk = (size) => createEllipse(gaze, size.radiusX * radiusX, size.radiusY * eye.radiusY);

    const hasOpenIris = 2 * eye.radiusY > MIN_OPEN_IRIS_HEIGHT * pen.width;
    const darkPart = hasOpenIris ? design.pupil : design.iris;
    const highlightRadius = Math.min((hasOpenIris ? 0.23 : 0.28) * eye.radiusY, 0.3 * radiusX);
    const highlight = createEllipse(
        movePoint(gaze, 0.35 * darkPart.radiusX * radiusX, -0.24 * eye.radiusY),
        highlightRadius,
        highlightRadius,
        16,
    );
    const fills = [
        subtractContours(intersectContours([createDisk(darkPart)], [opening]), [highlight]),
        pen.drawLine(upperLid, 2.1, [0.5, 0.85, 1, 1, 0.5]),
        ...(design.brow ? [pen.drawLine(fitTemplate(design.brow, eye), 1)] : []),
    ];
    return { strokes: [{ points: opening, width: 1.1 * pen.width, isClosed: true }], fills };
}

export const drawEyes = (head, pen) => mergeInk(head.eyeEllipses.map((eye) => drawEye(eye, head, pen)));

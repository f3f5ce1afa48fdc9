import { getDistance, interpolateSpline } from '../../drawing/curves';
import { createEllipse, getCentroid, movePoint } from '../../drawing/shapes';
import { fitEllipse } from './fitEllipse';
import { fitTemplate, mirrorTemplate } from './headSpace';

const ORIGIN = { x: 0, y: 0 };
const DOG_NOSE = {
    radiusX: 10.5,
    radiusY: 8.2,
    outline: mirrorTemplate([
        [0, -0.95],
        [0.62, -0.82],
        [1, -0.28],
        [0.84, 0.36],
        [0.4, 0.8],
        [0, 1],
    ]),
};
const CAT_NOSE = {
    radiusX: 6.4,
    radiusY: 4.6,
    outline: mirrorTemplate([
        [0, -0.8],
        [0.7, -0.82],
        [1, -0.45],
        [0.6, 0.25],
        [0.2, 0.85],
        [0, 1],
    ]),
};
const DOG_HIGHLIGHT = [
    [-0.5, -0.42],
    [-0.3, -0.63],
    [0.1, -0.68],
    [0.45, -0.52],
    [0.3, -0.36],
    [-0.1, -0.36],
];
const POINT_SPACING = 1.2;
/** A cat's nose that is at least this many pen widths tall is left open, to be colored. */
const MIN_OPEN_NOSE_HEIGHT = 7;

/** Returns the nose's ellipse. */
export function measureNose(patch, { eyes, isCat, isProfile }) {
    const design = isCat ? CAT_NOSE : DOG_NOSE;
    // A long muzzle ends in a large nose.
    const scale = (isProfile ? 0.5 : 0.7) + 0.011 * getDistance(getCentroid(eyes), ORIGIN);
    const expected = {
        center: ORIGIN,
        radiusX: (isProfile ? 0.8 : 1) * scale * design.radiusX,
        radiusY: scale * design.radiusY,
    };
    return fitEllipse(patch, expected, isCat ? { maxShift: 3.5, maxGrowth: 0.1 } : { maxShift: 4.5, maxGrowth: 0.18 });
}

export function drawNose({ nose, isCat }, pen) {
    const createContour = (template) => interpolateSpline(fitTemplate(template, nose), POINT_SPACING, true);
    if (!isCat) {
        return { strokes: [], fills: [[createContour(DOG_NOSE.outline), createContour(DOG_HIGHLIGHT)]] };
    }
    const points = createContour(CAT_NOSE.outline);
    const highlight = createEllipse(
        movePoint(nose.center, 0, -0.35 * nose.radiusY),
        0.36 * nose.radiusX,
        0.2 * nose.radiusY,
        12,
    );
    const isOpen = 2 * nose.radiusY > MIN_OPEN_NOSE_HEIGHT * pen.width;
    return {
        strokes: [{ points, width: 1.2 * pen.width, isClosed: true }],
        fills: isOpen ? [] : [[points, highlight]],
    };
}

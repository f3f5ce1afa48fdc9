import { getRamp, interpolateValues } from '../../../utilities/math/series';
import { subtractContours } from '../../drawing/clipping';
import { mergeInk } from '../../drawing/drawing';
import { bendCurve, createEllipse, createShape, movePoint } from '../../drawing/shapes';
import { placeShape } from './headSpace';

// Shapes are of the eye on the right, from its inner corner outward. `iris` is in radii of the eye, and `pupil` in
// radii of the iris.
// prettier-ignore
const DOG_EYE = {
    upperLid: createShape([[-1.06, 0.5], [-0.76, -0.52], [-0.05, -1], [0.68, -0.66], [1.08, 0.2]]),
    lowerLid: createShape([[-1.06, 0.5], [-0.55, 0.78], [0.1, 0.95], [0.7, 0.7], [1.08, 0.2]]),
    iris: { x: 0.86, y: 1.15 },
    darkPupil: { x: 0.74, y: 0.7 },
    lightPupil: { x: 0.64, y: 0.6 },
};
// prettier-ignore
const CAT_EYE = {
    upperLid: createShape([[-1.08, 0.66], [-0.78, -0.4], [-0.05, -0.97], [0.65, -0.76], [1.1, -0.2]]),
    lowerLid: createShape([[-1.08, 0.66], [-0.55, 0.8], [0.15, 0.95], [0.8, 0.56], [1.1, -0.2]]),
    iris: { x: 0.92, y: 1.35 },
    darkPupil: { x: 0.6, y: 0.6 },
    lightPupil: { x: 0.44, y: 0.57 },
};
// prettier-ignore
const CLOSED_LID = createShape([[-1.05, 0.2], [-0.55, 0.6], [0.1, 0.7], [0.7, 0.42], [1.15, -0.15]]);
const IRIS_LIGHTNESS_RANGE = [0.5, 0.8];
/** An eye that is fewer pen widths tall than this has no room for an iris to color. */
const MIN_DETAILED_HEIGHT = 6.5;
const DISK_POINT_COUNT = 32;

function drawEye(eye, { isCat, turn }, pen) {
    const design = isCat ? CAT_EYE : DOG_EYE;
    const [upperLid, lowerLid] = [design.upperLid, design.lowerLid].map((shape) => placeShape(shape, eye));
    const opening = [...pen.createCurve(upperLid), ...pen.createCurve(lowerLid).slice(1, -1).reverse()];
    const isDetailed = 2 * eye.radiusY > MIN_DETAILED_HEIGHT * pen.width;
    const irisX = design.iris.x * Math.abs(eye.radiusX);
    const irisY = design.iris.y * eye.radiusY;
    const gaze = movePoint(eye, 0.12 * turn * irisX, -0.14 * eye.radiusY);

    const lightShare = getRamp(eye.irisLightness, ...IRIS_LIGHTNESS_RANGE);
    const pupilX = irisX * interpolateValues(design.darkPupil.x, design.lightPupil.x, lightShare);
    const pupilY = irisY * interpolateValues(design.darkPupil.y, design.lightPupil.y, lightShare);
    const iris = isDetailed
        ? [createEllipse(gaze, irisX, irisY, DISK_POINT_COUNT), createEllipse(gaze, pupilX, pupilY, DISK_POINT_COUNT)]
        : [];
    const highlightRadius = isDetailed ? Math.min(0.24 * eye.radiusY, 0.45 * pupilX) : 0.36 * eye.radiusY;
    const highlight = createEllipse(
        movePoint(gaze, 0.32 * pupilX, (isDetailed ? -0.3 : -0.2) * pupilY),
        highlightRadius,
        highlightRadius,
    );
    return {
        strokes: [{ points: opening, width: 1.1 * pen.width, isClosed: true }],
        fills: [
            [...subtractContours([opening], iris), highlight],
            pen.drawLine(bendCurve(upperLid, -0.4 * pen.width), 2, [0.5, 0.85, 1, 1, 0.5]),
        ],
    };
}

function drawClosedEye(eye, pen) {
    return { strokes: [], fills: [pen.drawLine(placeShape(CLOSED_LID, eye), 2.3, [0.35, 0.9, 1, 0.8, 0.3])] };
}

export const drawEyes = (head, pen) =>
    mergeInk(head.eyes.map((eye) => (eye.isClosed ? drawClosedEye(eye, pen) : drawEye(eye, head, pen))));

// A soft toy has beads for eyes, a stitched nose and a smile, often on a muzzle of another fabric.
import { createShape, getCentroid, movePoint, positionShape } from '../../drawing/shapes';
import { drawBead, measureEyes } from './eyes';
import { fitOval } from './fitOval';
import { traceOval } from './oval';
import { outlineToyHead } from './toyHead';
import { measureToyMuzzle } from './toyMuzzle';

const EYE_LIMITS = { maxShift: 6, minRadius: 3.5, maxRadius: 10, minDrawnRadius: 7 };
const NOSE_LIMITS = { maxShift: 12, minRadius: 7, maxRadius: 28 };
const DRAWN_NOSE = { baseRadius: 6, aspect: 0.7 };
/** The right half of the mouth, from the bottom of the nose, in the mouth's half width. */
// prettier-ignore
const LIP = createShape([[0, 0.3], [0.28, 0.56], [0.66, 0.54], [1, 0.2]]);
/** The mouth of a toy without a nose, such as a doll or a snowman, from the middle of its eyes. */
// prettier-ignore
const SMILE = createShape([[-14, 19], [-7.5, 25], [0, 27], [7.5, 25], [14, 19]]);

/** A large nose is drawn smaller, which leaves room for the smile. */
function measureNose(patch, point) {
    const nose = fitOval(patch, point, NOSE_LIMITS);
    const radius = Math.min(nose.radius, DRAWN_NOSE.baseRadius + nose.radius / 2);
    return { ...movePoint(nose, 0, radius - nose.radius), radius, aspect: DRAWN_NOSE.aspect };
}

export function measureToy(patch, parts) {
    const eyes = measureEyes(patch, parts.eyes, EYE_LIMITS);
    const nose = parts.nose && measureNose(patch, parts.nose);
    const muzzle = nose && measureToyMuzzle(patch, nose);
    const { contours = [], region } = muzzle ? outlineToyHead(patch, getCentroid(eyes), muzzle) : {};
    return { eyes, nose, contours, headRegion: region };
}

function traceSmile(eyes, pen) {
    const smile = positionShape(SMILE, getCentroid(eyes), 1, 1);
    return {
        lips: [pen.createCurve(smile)],
        fills: [],
        clearContour: traceOval({ ...getCentroid(smile), radius: 24, aspect: 0.7 }),
    };
}

function traceNoseAndLips(nose, eyes, pen) {
    const noseBottom = movePoint(nose, 0, nose.radius * nose.aspect);
    const mouthRadius = nose.radius + 1.3 * eyes[0].radius;
    const highlight = { ...movePoint(nose, 0, -0.35 * nose.radius), radius: 0.4 * nose.radius, aspect: 0.4 };
    return {
        lips: [-1, 1].map((side) => [
            noseBottom,
            ...pen.createCurve(positionShape(LIP, noseBottom, side * mouthRadius, mouthRadius)),
        ]),
        fills: [[traceOval(nose), traceOval(highlight)]],
        clearContour: traceOval({ ...noseBottom, radius: 1.4 * mouthRadius, aspect: 0.85 }),
    };
}

export function drawToy({ eyes, nose, contours }, pen) {
    const { lips, fills, clearContour } = nose ? traceNoseAndLips(nose, eyes, pen) : traceSmile(eyes, pen);
    const lines = contours.map((points) => [...points, points[0]]);
    return {
        strokes: [...lips, ...lines].map((points) => ({ points, width: pen.outlineWidth, isClosed: false })),
        fills: [...eyes.map(drawBead), ...fills],
        clearContours: [...eyes.map((eye) => traceOval(eye, 1.7)), clearContour],
    };
}

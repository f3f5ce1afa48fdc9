// A bird, a reptile or a fish needs only its eyes. The boundaries outline its beak.
import { drawBead, measureEyes } from './eyes';
import { traceOval } from './oval';

const EYE_LIMITS = { maxShift: 6, minRadius: 4.5, maxRadius: 11, minDrawnRadius: 7.5 };
/** In pen widths. A smaller eye has no room for an iris to color. */
const MIN_IRIS_RADIUS = 5;
const PUPIL_SHARE = 0.62;

export function measureBird(patch, { eyes }) {
    return { eyes: measureEyes(patch, eyes, EYE_LIMITS) };
}

export function drawBird({ eyes }, pen) {
    const pupilShare = eyes[0].radius > MIN_IRIS_RADIUS * pen.width ? PUPIL_SHARE : 1;
    return {
        strokes: eyes.map((eye) => ({ points: traceOval(eye), width: pen.outlineWidth, isClosed: true })),
        fills: eyes.map((eye) => drawBead({ ...eye, radius: pupilShare * eye.radius })),
        clearContours: eyes.map((eye) => traceOval(eye, 1.4)),
    };
}

// The eyes keep the corners, the opening and some of the gaze of the real ones. A child's are drawn larger and rounder.
import { clamp } from '../../../../utilities/clamp';
import { getMean, getRamp, interpolateValues } from '../../../../utilities/math/series';
import { interpolatePoints } from '../../../drawing/curves';
import { createArch } from '../../../drawing/shapes';
import { readEye, shapeClosedEye } from '../../faces/features/shapeEyes';

/** Of an adult and a young child. */
const STYLES = { widening: [0.06, 0.07], addedHeight: [0.9, 3.7], exponent: [0.78, 0.6], irisRadius: [4.7, 6.1] };
/** The share of the opening that lies above the corners. A smile lifts the lower lid. */
const UPPER_SHARES = { resting: 0.64, smiling: 0.8 };

/** Returns the eyes that drawEye.js takes for a `mesh`. `smile` is that of rateSmile. */
export function shapeLargeEyes({ landmarks, visibleSides, youth, yaw }, smile, eyeState) {
    const eyes = visibleSides.map((side) => readEye(side, landmarks));
    if (eyeState !== 'open') {
        return eyes.map((eye) => shapeClosedEye(eye, eyeState === 'laughing'));
    }
    const [widening, addedHeight, exponent, irisRadius] = Object.values(STYLES).map((range) =>
        interpolateValues(...range, getRamp(youth, 0, 0.75)),
    );
    const height =
        1.25 * clamp(Math.max(...eyes.map(({ opening }) => opening)), 3.4, 7.2) + addedHeight * (1 - smile / 5);
    const upperShare = interpolateValues(UPPER_SHARES.resting, UPPER_SHARES.smiling, smile);
    const gaze = interpolateValues(-yaw / 300, getMean(eyes.map((eye) => eye.gaze)), 0.15);
    return eyes.map(({ direction, innerCorner, outerCorner, width }) => {
        const [start, middle, end] = [-widening / 2, 0.47, 1 + widening].map((share) =>
            interpolatePoints(innerCorner, outerCorner, share),
        );
        const radius = Math.max(0.5 * height, Math.min(irisRadius, 0.62 * height));
        return {
            direction,
            isOpen: true,
            upperLid: createArch(start, end, { sag: -upperShare * height, skew: -0.06, exponent }),
            lowerLid: createArch(start, end, { sag: (1 - upperShare) * height, skew: 0.12, exponent }),
            iris: {
                x: middle.x + gaze * width,
                radius: 1.04 * radius,
                aspect: clamp(width / (3.25 * radius), 0.6, 0.95),
            },
        };
    });
}

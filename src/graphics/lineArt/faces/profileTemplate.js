// The mesh distorts a head that is seen from the side, or does not fit it at all. This template, which looks toward
// positive x, stands in for the landmarks that a profile needs.
import { getLength, resampleCurve } from '../../drawing/curves';
import { createArch, createShape, movePoint, positionShape } from '../../drawing/shapes';
import { moveOutward } from '../featureKit/rays';
import { LANDMARK_COUNT, PROFILE_LINE, SIDES } from './landmarks';

/** One point for each of PROFILE_LINE. */
// prettier-ignore
export const FRONT = createShape([
    [26, -49], [31, -38], [32.3, -27], [30.5, -16], [32.3, -8], [37.6, -1.5], [40.6, 3.4], [38.6, 7.8], [32.8, 10.3],
    [34.3, 17], [31.3, 20.5], [31.3, 21], [31.8, 25.3], [28.6, 30], [28, 38], [23.5, 44.8], [14, 47.5],
]);
/** The index in FRONT of the inside of the lower lip. */
const LOWER_LIP_INDEX = 11;
const EYE_CORNERS = createShape([
    [23, -14.5],
    [10, -14.5],
]);

/** The landmarks of each part of SIDES are spread evenly over its curve. */
// prettier-ignore
const CURVES = {
    browTop: [[25, -28], [16, -30], [5, -27]],
    browBottom: [[25, -25], [16, -27], [5, -24]],
    eyeSocket: [[30, -17], [17, -23], [6, -15], [17, -8]],
    noseWing: [[28, 3], [28, 7]],
    cheek: [[22, -4], [4, -3], [16, 8], [2, 12]],
    skinEdge: [[24, -40], [14, -35], [-4, 4], [2, 30], [22, 40]],
};

function createCurves({ tragus, eyeOpening }) {
    const [top, chin] = [FRONT[0], FRONT[FRONT.length - 1]];
    const temple = { x: tragus.x / 2, y: -34 };
    return {
        ...Object.fromEntries(Object.entries(CURVES).map(([name, pairs]) => [name, createShape(pairs)])),
        upperRim: [top, { x: 4, y: top.y }, temple, movePoint(tragus, 3, -14), tragus],
        lowerRim: createArch(tragus, chin, { sag: 19, skew: -0.5, exponent: 0.7 }),
        upperLid: createArch(...EYE_CORNERS, { sag: -0.7 * eyeOpening }),
        lowerLid: createArch(...EYE_CORNERS, { sag: 0.3 * eyeOpening }),
    };
}

/** Lowers the lower lip by `opening`, and the next two points by less. */
const openMouth = (opening) =>
    FRONT.map((point, index) =>
        index < LOWER_LIP_INDEX ? point : movePoint(point, 0, opening * Math.max(0, 1 - (index - LOWER_LIP_INDEX) / 3)),
    );

/**
 * Returns the landmarks, in face space, of a profile that looks toward the sign of x that `direction` has. `traits` are
 * `{ tragus, eyeOpening, mouthOpening, outsets }`.
 */
export function createProfileLandmarks(direction, traits) {
    const landmarks = new Array(LANDMARK_COUNT).fill({ x: 0, y: 0 });
    const setPoints = (indexes, points) => indexes.forEach((index, position) => (landmarks[index] = points[position]));
    const curves = Object.entries(createCurves(traits));
    for (const side of SIDES) {
        const [rim] = side.meridians;
        const tragusIndex = rim.indexOf(side.tragus);
        const parts = { ...side, upperRim: rim.slice(0, tragusIndex + 1), lowerRim: rim.slice(tragusIndex) };
        for (const [name, curve] of curves) {
            setPoints(parts[name], resampleCurve(curve, getLength(curve) / (parts[name].length - 1)));
        }
    }
    setPoints(
        PROFILE_LINE,
        openMouth(traits.mouthOpening).map((point, index) => moveOutward(point, traits.outsets[index])),
    );
    return positionShape(landmarks, { x: 0, y: 0 }, direction);
}

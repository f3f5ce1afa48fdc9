// Each shape is in radii of an upper arm, from a wrist or an ankle, with y along the limb.
import { clamp } from '../../../utilities/clamp';
import { getDirection, getDistance } from '../../drawing/curves';
import { blendCurves, createShape, movePoint } from '../../drawing/shapes';
import { FINGERS, THUMB, WRIST } from '../../subject/hands/joints';
import { createFaceSpace } from '../featureKit/faceSpace';
import { createBodyPart, createCurve } from './bodyPart';

// prettier-ignore
const HAND = {
    outline: createShape([
        [-0.54, -0.2], [-0.58, 0.3], [-0.74, 1], [-0.74, 1.7], [-0.62, 2.08], [-0.42, 2.08],
        [-0.3, 2.36], [-0.06, 2.34],
        [0.1, 2.5], [0.32, 2.34], [0.5, 2.34], [0.66, 2.1], [0.68, 1.5], [0.7, 1.15], [0.95, 1.45], [1.2, 1.5],
        [1.22, 1.2], [0.92, 0.6], [0.6, 0.2], [0.54, -0.2],
    ]),
    fingerLines: [
        [[-0.41, 2.06], [-0.4, 1.3]], [[-0.05, 2.32], [-0.05, 1.4]], [[0.33, 2.32], [0.31, 1.4]],
    ].map(createShape),
};
// prettier-ignore
const FIST = {
    outline: createShape([
        [-0.54, -0.2], [-0.6, 0.3], [-0.78, 0.9], [-0.74, 1.42], [-0.56, 1.6], [-0.38, 1.54], [-0.2, 1.7], [0, 1.62],
        [0.2, 1.74], [0.4, 1.62], [0.58, 1.66], [0.76, 1.48], [0.8, 1.24], [1, 1.1], [0.96, 0.66],
        [0.62, 0.22], [0.54, -0.2],
    ]),
    fingerLines: [
        [[-0.38, 1.52], [-0.38, 1.05]], [[0, 1.6], [0, 1.1]], [[0.4, 1.6], [0.38, 1.1]], [[0.78, 1.22], [0.6, 0.8]],
    ].map(createShape),
};
/** From the front, then from the side. */
// prettier-ignore
const SHOE = {
    outlines: [
        [[-0.72, -0.2], [-0.9, 0.6], [-1.05, 1.4], [-0.7, 1.95], [0, 2.08], [0.7, 1.95],
        [1.05, 1.4], [0.9, 0.6], [0.72, -0.2]],
        [[-0.72, -0.2], [-0.95, 0.5], [-0.92, 1.3], [0, 1.48], [1.4, 1.55], [2.3, 1.42],
        [2.25, 0.75], [1.3, 0.35], [0.72, -0.2]],
    ].map(createShape),
    soles: [
        [[-1, 1.05], [-0.6, 1.52], [0.6, 1.52], [1, 1.05]],
        [[-0.98, 0.92], [0, 1.06], [1.4, 1.14], [2.36, 1.02]],
    ].map(createShape),
    opening: createShape([[0.72, -0.2], [0, 0.05], [-0.72, -0.2]]),
};

/** Returns the space at the `end` of a limb that comes from `start`. */
const createEndSpace = (start, end, scale) => createFaceSpace({ origin: end, down: getDirection(start, end), scale });

function isFist(joints) {
    const [knuckleReach, , , tipReach] = FINGERS[2].map((index) => getDistance(joints[WRIST], joints[index]));
    return tipReach < 1.25 * knuckleReach;
}

/** Returns the part for the hand at the end of `arm`. Unless its joints are known, it is open with the thumb inward. */
export function outlineHand([, elbow, wrist], radius) {
    const { fromPicture, toPicture } = createEndSpace(elbow, wrist, radius);
    const joints = wrist.handJoints?.map(fromPicture);
    const thumbOffset = joints ? joints[THUMB[2]].x - joints[FINGERS[4][0]].x : fromPicture({ x: 0, y: 0 }).x;
    const { outline, fingerLines } = joints && isFist(joints) ? FIST : HAND;
    const placeShape = (shape) => shape.map(({ x, y }) => toPicture({ x: thumbOffset < 0 ? -x : x, y }));
    return createBodyPart(createCurve(placeShape(outline)), {
        ends: ['fixed', 'fixed'],
        clefts: fingerLines.map(placeShape),
    });
}

/** Returns the parts for the sole and the shoe at the end of `leg`. A shoe stands more upright than the shin. */
export function outlineShoe([hip, knee, ankle, toe = movePoint(ankle, Math.sign(hip.x), 0)], radius) {
    const { fromPicture, toPicture } = createEndSpace(movePoint(knee, 0, -2 * radius), ankle, radius);
    const reach = fromPicture(toe).x;
    const placeShape = (shape) => createCurve(shape.map(({ x, y }) => toPicture({ x: reach < 0 ? -x : x, y })));
    const placeView = (views) => placeShape(blendCurves(...views, clamp(Math.abs(reach) / 1.8, 0.25, 1)));
    return [
        createBodyPart(placeView(SHOE.soles), { contour: [], isFine: true }),
        createBodyPart([...placeView(SHOE.outlines), ...placeShape(SHOE.opening).slice(1)]),
    ];
}

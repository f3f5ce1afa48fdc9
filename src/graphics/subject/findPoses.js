// A pose is `{ nose, hips, crown, arms, legs, hands, feet, faceSize, mask }` of one person. Only hands and feet that
// show are listed. A joint is `{ x, y, z, isVisible }`, and z grows with depth.
import { getDirection, getDistance } from '../drawing/curves';
import { getCentroid, movePoint } from '../drawing/shapes';
import { createViewMapper } from '../photo/layers';
import { createSquare, expandRect, getCenter, isInsideRect } from '../photo/rects';

const INPUT_SIZE = { width: 256, height: 256 };
/** A position, a depth, and the logits of being visible and of being in the view. */
const VALUES_PER_JOINT = 5;
/** The model was trained on views that center on the `hips`, with the `crown` above them. */
export const JOINTS = {
    nose: 0,
    eyes: [2, 5],
    ears: [7, 8],
    lips: [9, 10],
    wrists: [15, 16],
    knuckles: [19, 20],
    toes: [31, 32],
    hips: 33,
    crown: 34,
};
/** Of the left side, from the root. The next index is the same joint on the right. */
const LIMBS = { arm: [11, 13, 15], leg: [23, 25, 27, 31] };
const MIN_VISIBILITY_LOGITS = { inside: -0.5, atEdge: 2.7 };
/** In face sizes below the center of the face. */
const USUAL_DEPTHS = { hips: 2.8, tallHips: 4.4, crown: -0.9 };
/** In distances from the hips to the crown. */
const VIEW_SIZE = 2.5;
const MIN_PRESENCE = 0.2;
/** In face sizes. A nose that is farther from the face is somebody else's. */
const MAX_NOSE_DISTANCE = 0.6;
/** Bounds the inference time of a group. */
const MAX_RUN_COUNT = 6;

/** Returns the axis of a child who lies or stands as their head does, then that of an adult who stands. */
function guessAxes({ bounds, keypoints: [leftEye, rightEye, , mouth] }) {
    const faceDown = getDirection(getCentroid([leftEye, rightEye]), mouth);

    function createAxis(down, hipsDepth) {
        const moveDown = (faceCount) =>
            movePoint(getCenter(bounds), faceCount * bounds.width * down.x, faceCount * bounds.width * down.y);
        return { hips: moveDown(hipsDepth), crown: moveDown(USUAL_DEPTHS.crown) };
    }

    // A head tilts more than its body.
    const upright = { x: 0, y: 1 };
    return [
        createAxis(faceDown.y > Math.SQRT1_2 ? upright : faceDown, USUAL_DEPTHS.hips),
        createAxis(upright, USUAL_DEPTHS.tallHips),
    ];
}

/** Resolves to the model's result along an axis: its `presence` (0-1), its `maskMap` and `readPoint(jointIndex)`. */
export async function runPoseModel(runner, layer, { hips, crown }) {
    const view = {
        rect: createSquare(hips, VIEW_SIZE * getDistance(hips, crown)),
        size: INPUT_SIZE,
        angle: (Math.atan2(crown.x - hips.x, hips.y - crown.y) * 180) / Math.PI,
    };
    const { joints, presence, mask } = await runner.runModel('poseLandmarker', [runner.readLayer(layer, view)]);
    const { mapPoint } = createViewMapper(view);

    function readPoint(jointIndex) {
        const [x, y, z, visibilityLogit] = joints.subarray(VALUES_PER_JOINT * jointIndex);
        return { ...mapPoint(x, y), z, visibilityLogit };
    }

    const maskMap = { ...INPUT_SIZE, data: mask, rect: view.rect, angle: view.angle };
    return { presence: presence[0], maskMap, readPoint };
}

/** Resolves to the pose along an axis, or to null if the model finds nobody there, or somebody with another `face`. */
async function fitPose(runner, layer, face, axis) {
    const { presence, maskMap, readPoint } = await runPoseModel(runner, layer, axis);

    function readJoint(index) {
        const { visibilityLogit, ...point } = readPoint(index);
        // The model squeezes legs that the photo cuts off into it, but is then less sure of their feet.
        const isAtEdge = !isInsideRect(expandRect(layer.rect, -face.bounds.width / 2), point);
        const minLogit = isAtEdge ? MIN_VISIBILITY_LOGITS.atEdge : MIN_VISIBILITY_LOGITS.inside;
        return { ...point, isVisible: visibilityLogit > minLogit && isInsideRect(layer.rect, point) };
    }

    const noseDistance = getDistance(readJoint(JOINTS.nose), getCenter(face.bounds));
    if (presence < MIN_PRESENCE || noseDistance > MAX_NOSE_DISTANCE * face.bounds.width) {
        return null;
    }
    const readLimbs = (indexes) => [0, 1].map((side) => indexes.map((index) => readJoint(index + side)));
    return {
        faceSize: face.bounds.width,
        arms: readLimbs(LIMBS.arm),
        legs: readLimbs(LIMBS.leg),
        nose: readJoint(JOINTS.nose),
        hips: readJoint(JOINTS.hips),
        crown: readJoint(JOINTS.crown),
        hands: JOINTS.wrists
            .map((index, side) => ({ wrist: readJoint(index), knuckle: readJoint(JOINTS.knuckles[side]) }))
            .filter(({ wrist }) => wrist.isVisible),
        feet: JOINTS.toes.map(readJoint).filter(({ isVisible }) => isVisible),
        mask: runner.createMask(maskMap),
    };
}

/** Resolves to the poses of those people with `faces` whom the model tells apart. A second fit is more exact. */
export async function findPoses(runner, layer, faces) {
    const poses = [];
    for (const face of faces.length <= MAX_RUN_COUNT ? faces : []) {
        const [usualAxis, tallAxis] = guessAxes(face);
        const firstFit =
            (await fitPose(runner, layer, face, usualAxis)) ?? (await fitPose(runner, layer, face, tallAxis));
        const canRefit = firstFit && 2 * faces.length <= MAX_RUN_COUNT;
        poses.push((canRefit && (await fitPose(runner, layer, face, firstFit))) || firstFit);
    }
    return poses.filter(Boolean);
}

// A pose is `{ hips, hands, feet, mask }` of one person. Only hands and feet that show are listed.
import { getDirection, getDistance } from '../drawing/curves';
import { getCentroid, movePoint } from '../drawing/shapes';
import { createViewMapper } from '../photo/layers';
import { createSquare, expandRect, getCenter, isInsideRect } from '../photo/rects';

const INPUT_SIZE = { width: 256, height: 256 };
/** A position, a depth, and the logits of being visible and of being in the view. */
const VALUES_PER_JOINT = 5;
/** The model was trained on views that center on the `hips`, with the `crown` above them. */
const JOINTS = { nose: 0, wrists: [15, 16], knuckles: [19, 20], toes: [31, 32], hips: 33, crown: 34 };
const MIN_VISIBILITY_LOGITS = { inside: -0.5, atEdge: 2.7 };
/** Bounds the inference time of a group. */
const MAX_RUN_COUNT = 6;

/** A head tilts more than its body, which counts as upright unless the head lies on its side. */
function guessAxis({ bounds, keypoints: [leftEye, rightEye, , mouth] }) {
    const faceDown = getDirection(getCentroid([leftEye, rightEye]), mouth);
    const down = faceDown.y > Math.SQRT1_2 ? { x: 0, y: 1 } : faceDown;
    const moveDown = (faceCount) =>
        movePoint(getCenter(bounds), faceCount * bounds.width * down.x, faceCount * bounds.width * down.y);
    return { hips: moveDown(2.8), crown: moveDown(-0.9) };
}

/** Resolves to the pose along an axis, or to null if the model finds nobody there, or somebody with another `face`. */
async function fitPose(runner, layer, face, { hips, crown }) {
    const view = {
        rect: createSquare(hips, 2.5 * getDistance(hips, crown)),
        size: INPUT_SIZE,
        angle: (Math.atan2(crown.x - hips.x, hips.y - crown.y) * 180) / Math.PI,
    };
    const { joints, presence, mask } = await runner.runModel('poseLandmarker', [runner.readLayer(layer, view)]);
    const { mapPoint } = createViewMapper(view);

    function readJoint(index) {
        const [x, y, , visibilityLogit] = joints.subarray(VALUES_PER_JOINT * index);
        const point = mapPoint(x, y);
        // The model squeezes legs that the photo cuts off into it, but is then less sure of their feet.
        const isAtEdge = !isInsideRect(expandRect(layer.rect, -face.bounds.width / 2), point);
        const minLogit = isAtEdge ? MIN_VISIBILITY_LOGITS.atEdge : MIN_VISIBILITY_LOGITS.inside;
        return { ...point, isVisible: visibilityLogit > minLogit && isInsideRect(layer.rect, point) };
    }

    if (presence[0] < 0.2 || getDistance(readJoint(JOINTS.nose), getCenter(face.bounds)) > 0.6 * face.bounds.width) {
        return null;
    }
    return {
        hips: readJoint(JOINTS.hips),
        crown: readJoint(JOINTS.crown),
        hands: JOINTS.wrists
            .map((index, side) => ({ wrist: readJoint(index), knuckle: readJoint(JOINTS.knuckles[side]) }))
            .filter(({ wrist }) => wrist.isVisible),
        feet: JOINTS.toes.map(readJoint).filter(({ isVisible }) => isVisible),
        mask: runner.createMask({ ...INPUT_SIZE, data: mask, rect: view.rect, angle: view.angle }),
    };
}

/** Resolves to the poses of those people with `faces` whom the model tells apart. A second fit is more exact. */
export async function findPoses(runner, layer, faces) {
    const poses = [];
    for (const face of faces.length <= MAX_RUN_COUNT ? faces : []) {
        const firstFit = await fitPose(runner, layer, face, guessAxis(face));
        const canRefit = firstFit && 2 * faces.length <= MAX_RUN_COUNT;
        poses.push((canRefit && (await fitPose(runner, layer, face, firstFit))) || firstFit);
    }
    return poses.filter(Boolean);
}

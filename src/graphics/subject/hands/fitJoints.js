import { getDirection } from '../../drawing/curves';
import { createViewMapper } from '../../photo/layers';
import { createSquare, getBoundingRect, getCenter, getLongEdge } from '../../photo/rects';
import { MIDDLE_KNUCKLE, WRIST } from './joints';

const INPUT_SIZE = { width: 224, height: 224 };
// The model was trained on crops of this many palm sizes or hand sizes, with the fingers pointing up.
const PALM_CROP_SCALE = 2.6;
const HAND_CROP_SCALE = 1.9;

async function fitInSquare(runner, layer, square, up) {
    const view = { rect: square, size: INPUT_SIZE, angle: (Math.atan2(up.x, -up.y) * 180) / Math.PI };
    const outputs = await runner.runModel('handLandmarker', [runner.readLayer(layer, view)]);
    const { scale, mapPoint } = createViewMapper(view);
    const joints = Array.from({ length: outputs.joints.length / 3 }, (_, index) => {
        const [x, y, z] = outputs.joints.subarray(3 * index);
        return { ...mapPoint(x, y), z: scale * z };
    });
    return { score: outputs.presence[0], bounds: getBoundingRect(joints), joints };
}

/** Resolves to the hand `{ score, bounds, joints }` at a palm. A joint is `{ x, y, z }`, and z grows with depth. */
export function fitJoints(runner, layer, { bounds, wrist, knuckle }) {
    const up = getDirection(wrist, knuckle);
    const { x, y } = getCenter(bounds);
    const center = { x: x + (up.x * bounds.width) / 2, y: y + (up.y * bounds.width) / 2 };
    return fitInSquare(runner, layer, createSquare(center, PALM_CROP_SCALE * bounds.width), up);
}

/** Resolves to a second fit of a hand, whose crop follows its `joints`. */
export function refitJoints(runner, layer, { joints }) {
    const bounds = getBoundingRect(joints);
    const square = createSquare(getCenter(bounds), HAND_CROP_SCALE * getLongEdge(bounds));
    return fitInSquare(runner, layer, square, getDirection(joints[WRIST], joints[MIDDLE_KNUCKLE]));
}

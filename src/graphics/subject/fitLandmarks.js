import { createViewMapper } from '../photo/layers';
import { createSquare, getBoundingRect, getCenter, getLongEdge } from '../photo/rects';
import { LEFT_EYE_CORNER, MESH_POINT_COUNT, REFINED_INDEXES, RIGHT_EYE_CORNER } from './landmarkIndexes';

const INPUT_SIZE = { width: 192, height: 192 };
/** The model was trained on upright crops of this many face sizes. */
const CROP_SCALE = 1.5;

const getAngle = (dx, dy) => (Math.atan2(dy, dx) * 180) / Math.PI;
const getEyeCorners = (landmarks) => [landmarks[LEFT_EYE_CORNER], landmarks[RIGHT_EYE_CORNER]];

function decodeLandmarks(outputs, view) {
    const { scale, mapPoint } = createViewMapper(view);
    const { mesh } = outputs;
    const landmarks = [];
    for (let index = 0; index < MESH_POINT_COUNT; index += 1) {
        const { x, y } = mapPoint(mesh[3 * index], mesh[3 * index + 1]);
        landmarks.push({ x, y, z: scale * mesh[3 * index + 2] });
    }
    for (const [outputName, indexes] of Object.entries(REFINED_INDEXES)) {
        const values = outputs[outputName];
        // The irises are not in the mesh, so they take the depth of their eye's corner.
        const eyeCorner = landmarks[outputName === 'leftIris' ? LEFT_EYE_CORNER : RIGHT_EYE_CORNER];
        indexes.forEach((meshIndex, index) => {
            const { x, y } = mapPoint(values[2 * index], values[2 * index + 1]);
            landmarks[meshIndex] = { x, y, z: (landmarks[meshIndex] ?? eyeCorner).z };
        });
    }
    return landmarks;
}

/**
 * Resolves to `face` with its 478 `landmarks`, its `yaw` in degrees, and `presenceLogit`: the model's confidence that
 * they lie on a face. A second fit is more exact, because its crop follows the landmarks instead of the detection.
 */
export async function fitLandmarks(runner, layer, face) {
    const bounds = face.landmarks ? getBoundingRect(face.landmarks) : face.bounds;
    const [leftEye, rightEye] = face.landmarks ? getEyeCorners(face.landmarks) : face.keypoints;
    const view = {
        rect: createSquare(getCenter(bounds), CROP_SCALE * getLongEdge(bounds)),
        size: INPUT_SIZE,
        angle: getAngle(rightEye.x - leftEye.x, rightEye.y - leftEye.y),
    };
    const outputs = await runner.runModel('faceLandmarker', [runner.readLayer(layer, view)]);
    const landmarks = decodeLandmarks(outputs, view);
    const [left, right] = getEyeCorners(landmarks);
    const yaw = getAngle(Math.hypot(right.x - left.x, right.y - left.y), right.z - left.z);
    return { ...face, landmarks, yaw, presenceLogit: outputs.presenceLogit[0] };
}

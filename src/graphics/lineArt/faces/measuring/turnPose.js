import { createMirroredSpace } from '../../featureKit/mirroredSpace';
import { NOSE_ROOT, NOSE_TIP, orderSides, SIDES } from '../landmarks';

/** How far the skull reaches beyond the ear, seen from the front and from the side. */
const BACK_REACHES = { front: 8, side: 42 };

/** Returns `landmarks` as seen from the front, where the nose lies midway between the ears. */
function turnLandmarks(landmarks) {
    const [left, right] = SIDES.map(({ tragus }) => landmarks[tragus]);
    const width = Math.hypot(right.x - left.x, right.z - left.z);
    const [cosine, sine] = [(right.x - left.x) / width, (right.z - left.z) / width];
    const turnedPoints = landmarks.map(({ x, y, z }) => {
        const [dx, dz] = [x - (left.x + right.x) / 2, z - (left.z + right.z) / 2];
        return { x: dx * cosine + dz * sine, y, z: dz * cosine - dx * sine };
    });
    const shear = turnedPoints[NOSE_TIP].x / turnedPoints[NOSE_TIP].z;
    return turnedPoints.map(({ x, y, z }) => ({ x: x - shear * z, y, z }));
}

/** Returns a result of estimatePose turned to the front. The photo is read through its `photoSpace`. */
export function turnPose({ space, landmarks, yaw, youth }) {
    const [{ direction, tragus }] = orderSides(yaw);
    const midline = landmarks[NOSE_ROOT].x;
    const sideShare = Math.abs(Math.sin((yaw * Math.PI) / 180));
    const photoSpace = createMirroredSpace(space, {
        midline,
        cheek: landmarks[tragus].x - midline,
        back: direction * (BACK_REACHES.front + BACK_REACHES.side * sideShare),
    });
    return { space, photoSpace, landmarks: turnLandmarks(landmarks), yaw: 0, profileDirection: 0, youth };
}

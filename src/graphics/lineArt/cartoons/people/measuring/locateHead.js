import { clamp } from '../../../../../utilities/clamp';
import { getDirection } from '../../../../drawing/curves';
import { getCentroid } from '../../../../drawing/shapes';
import { getCenter } from '../../../../photo/rects';
import { getProfileDirection } from '../../../../subject/faceKeypoints';
import { estimatePose } from '../../../faces/measuring/estimatePose';
import { locateSkull } from '../../../faces/measuring/readFace';
import { createFaceSpace, FACE_SIZE } from '../../../featureKit/faceSpace';

/** How far the nose lies in front of the ears, in face space. */
const NOSE_DEPTH = 60;

function readKeypointPose({ bounds, keypoints }) {
    const [leftEye, rightEye, nose, mouth, ...ears] = keypoints;
    const space = createFaceSpace({
        origin: getCenter(bounds),
        down: getDirection(getCentroid([leftEye, rightEye]), mouth),
        scale: bounds.width / FACE_SIZE,
    });
    const noseX = space.fromPicture(nose).x - space.fromPicture(getCentroid(ears)).x;
    const yaw = (Math.asin(clamp(noseX / NOSE_DEPTH, -1, 1)) * 180) / Math.PI;
    return { space, yaw, profileDirection: getProfileDirection(keypoints), landmarks: null, youth: 0 };
}

/** Returns the result of estimatePose for any detected face, with its `skullX`. Its `landmarks` can be null. */
export function locateHead(detectedFace, picture, renderer) {
    const pose = estimatePose(picture, detectedFace, renderer) ?? readKeypointPose(detectedFace);
    return { ...pose, skullX: locateSkull(pose.yaw) };
}

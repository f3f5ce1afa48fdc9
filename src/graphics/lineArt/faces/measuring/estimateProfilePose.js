import { clamp } from '../../../../utilities/clamp';
import { getDirection, getDistance } from '../../../drawing/curves';
import { getMiddlePoint, positionShape } from '../../../drawing/shapes';
import { getNearEar } from '../../../subject/faceKeypoints';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { CHIN, LIPS, NOSE_ROOT, orderSides, PROFILE_LINE, selectPoints } from '../landmarks';
import { createProfileLandmarks, FRONT } from '../profileTemplate';
import { fitProfile } from './fitProfile';

/** Below this logit the mesh may lie askew on a profile. With a negative one it lies beside the face. */
const MIN_TRUSTED_LOGIT = 14;
/** Without a mesh, a detection is a face only if the template fits this well. */
const MIN_SCORE = 0.2;
const MESH_ANCHORS = [NOSE_ROOT, CHIN];
/** Where the detector's keypoints of the nose and the ear lie in the template. */
const KEYPOINT_ANCHORS = [
    { x: 43, y: 3 },
    { x: -44, y: 3 },
];
const EAR_RADIUS = 4;
const TRAGUS_RANGES = { x: [-48, -28], y: [-10, 8] };
const DEFAULT_OPENINGS = { eyeOpening: 6, mouthOpening: 0 };
const MAX_MOUTH_OPENING = 6;

/** Returns the face space that maps the two `anchors` to the two `points` of the picture. */
function alignSpace(anchors, points) {
    const [from, to] = [getDirection(...anchors), getDirection(...points)];
    const down = { x: from.y * to.x - from.x * to.y, y: from.x * to.x + from.y * to.y };
    const scale = getDistance(...points) / getDistance(...anchors);
    const origin = createFaceSpace({ origin: points[0], down, scale }).toPicture({
        x: -anchors[0].x,
        y: -anchors[0].y,
    });
    return createFaceSpace({ origin, down, scale });
}

function measureOpenings(landmarks, direction, { scale }) {
    const [{ upperLid, lowerLid }] = orderSides(direction);
    const getGap = (...curves) => getDistance(...selectPoints(landmarks, curves.map(getMiddlePoint))) / scale;
    return {
        eyeOpening: getGap(upperLid, lowerLid),
        mouthOpening: Math.min(MAX_MOUTH_OPENING, getGap(LIPS.innerUpper, LIPS.innerLower)),
    };
}

/**
 * Returns `{ space, landmarks, yaw }` of the template on a face that looks toward the sign of x that `direction` has,
 * or null. Its `meshLandmarks` are null unless the mesh lies on the face.
 */
export function estimateProfilePose(picture, { landmarks, keypoints, presenceLogit }, direction, renderer) {
    const [, , nose] = keypoints;
    const ear = getNearEar(keypoints);
    const hasMesh = presenceLogit > 0;
    const [anchors, points] = hasMesh
        ? [MESH_ANCHORS.map((index) => FRONT[PROFILE_LINE.indexOf(index)]), selectPoints(landmarks, MESH_ANCHORS)]
        : [KEYPOINT_ANCHORS, [nose, ear]];
    const firstSpace = alignSpace(positionShape(anchors, { x: 0, y: 0 }, direction), points);
    const isTrusted = presenceLogit > MIN_TRUSTED_LOGIT;
    const { space, score, outsets } = fitProfile(picture, { space: firstSpace, direction, isTrusted }, renderer);
    if (!hasMesh && score < MIN_SCORE) {
        return null;
    }
    const { x, y } = space.fromPicture(ear);
    const traits = {
        ...(hasMesh ? measureOpenings(landmarks, direction, space) : DEFAULT_OPENINGS),
        outsets,
        tragus: { x: clamp(direction * x + EAR_RADIUS, ...TRAGUS_RANGES.x), y: clamp(y, ...TRAGUS_RANGES.y) },
    };
    return {
        space,
        yaw: 90 * direction,
        landmarks: createProfileLandmarks(direction, traits),
        meshLandmarks: hasMesh ? landmarks.map(space.fromPicture) : null,
    };
}

// The detector misses a face that is bowed, turned away, in shadow or behind a hand. The pose of its body still locates
// it.
import { getDistance } from '../drawing/curves';
import { getCentroid } from '../drawing/shapes';
import { createSquare, getArea, getCenter, isInsideRect } from '../photo/rects';
import { redetectFace } from './detectFaces';
import { findHiddenHead, guessCoveredHead } from './findHiddenHead';
import { JOINTS, runPoseModel } from './findPoses';
import { fitLandmarks } from './fitLandmarks';

/** Of the photo. A smaller person who faces away is a part of the scene that they look at. */
const MIN_BACK_SHARE = 0.06;
/** A larger person is mostly a head, into which the model fits a whole body. */
const MAX_POSED_SHARE = 0.6;
const MIN_PRESENCE = 0.9;
/** With this score, a body needs neither a pose nor hair. */
const MIN_SURE_SCORE = 0.55;
/** The size of a face, in distances from the hips to the crown and from the nose to the farther ear. */
const FACE_SIZES = { perAxis: 0.22, perCheek: 1.25 };

const readAxis = ({ readPoint }) => ({ hips: readPoint(JOINTS.hips), crown: readPoint(JOINTS.crown) });

const facesAway = ({ readPoint }) => JOINTS.ears.every((index) => readPoint(index).z < readPoint(JOINTS.nose).z);

/** Returns a detection of detectFaces.js for the head of a pose. */
function locateFace(pose) {
    // The pose lists the person's own left side first.
    const [eyes, ears, lips] = [JOINTS.eyes, JOINTS.ears, JOINTS.lips].map((indexes) =>
        indexes.map(pose.readPoint).reverse(),
    );
    const nose = pose.readPoint(JOINTS.nose);
    const { hips, crown } = readAxis(pose);
    const size = Math.max(
        FACE_SIZES.perAxis * getDistance(hips, crown),
        ...ears.map((ear) => FACE_SIZES.perCheek * getDistance(ear, nose)),
    );
    const keypoints = [...eyes, nose, getCentroid(lips), ...ears];
    return { score: 0, bounds: createSquare(getCentroid(keypoints), size), keypoints };
}

/** Resolves to a guessed detection for a `body` of detectObjects.js, or to null. */
async function guessFace(runner, photo, { bounds: rect, score }) {
    const { x } = getCenter(rect);
    const uprightAxis = { hips: { x, y: rect.y + 0.6 * rect.height }, crown: { x, y: rect.y } };
    const firstPose = await runPoseModel(runner, photo, uprightAxis);
    const pose = await runPoseModel(runner, photo, readAxis(firstPose));
    const isLarge = getArea(rect) >= MIN_BACK_SHARE * getArea(photo.rect);
    const isSure = score > MIN_SURE_SCORE;
    if (pose.presence < MIN_PRESENCE || getArea(rect) > MAX_POSED_SHARE * getArea(photo.rect)) {
        const head = isLarge && (await findHiddenHead(runner, photo, rect));
        return head || (isLarge && isSure ? guessCoveredHead(rect, photo.rect) : null);
    }
    return isLarge || !facesAway(pose) ? locateFace(pose) : null;
}

/** Resolves to the face of a `body` of detectObjects.js, or to null. It `isGuessed` unless a close view shows it. */
export async function findHiddenFace(runner, photo, body) {
    const guess = await guessFace(runner, photo, body);
    if (!guess || !isInsideRect(photo.rect, getCenter(guess.bounds))) {
        return null;
    }
    const detection = (await redetectFace(runner, photo, guess)) ?? { ...guess, isGuessed: true };
    return fitLandmarks(runner, photo, detection);
}

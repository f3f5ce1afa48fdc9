// The detector misses a face that is bowed, turned away, in shadow or behind a hand. The pose of its body still locates
// it.
import { getDistance } from '../drawing/curves';
import { getCentroid } from '../drawing/shapes';
import { createSquare, expandRect, getArea, getCenter, isInsideRect } from '../photo/rects';
import { redetectFace } from './detectFaces';
import { isDuplicate } from './detections';
import { findHiddenHead, guessCoveredHead } from './findHiddenHead';
import { JOINTS, runPoseModel } from './findPoses';
import { fitLandmarks } from './fitLandmarks';

/** Of the photo. A smaller person who faces away alone is a part of the scene that they look at. */
const MIN_BACK_SHARE = 0.04;
/**
 * For a pose to count. A person with more of the photo is mostly a head, into which the model fits a whole body. It also fits
 * one into a large flower that the detector took for a person.
 */
const POSE_LIMITS = { confirmed: { minPresence: 0.9, maxShare: 0.6 }, doubtful: { minPresence: 0.97, maxShare: 0.4 } };
/** With this score, a body needs neither a pose nor hair. */
const MIN_SURE_SCORE = 0.55;
/** The size of a face, in distances from the hips to the crown and from the nose to the farther ear. */
const FACE_SIZES = { perAxis: 0.22, perCheek: 1.25 };
/** In face sizes. The box of a body, and a face that is guessed from it, can be off by this much. */
export const HEAD_MARGIN = 0.4;

const isKnownFace = (face, knownFaces) =>
    knownFaces.some(({ bounds }) => isDuplicate({ bounds: expandRect(bounds, HEAD_MARGIN * bounds.width) }, face));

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

/** Resolves to the second fit of a pose to the body in `rect`. */
async function fitBodyPose(runner, photo, rect) {
    const { x } = getCenter(rect);
    const uprightAxis = { hips: { x, y: rect.y + 0.6 * rect.height }, crown: { x, y: rect.y } };
    return runPoseModel(runner, photo, readAxis(await runPoseModel(runner, photo, uprightAxis)));
}

/** Resolves to a guessed detection for a `body`, or to null. */
async function guessFace(runner, photo, body, knownFaces) {
    const { bounds: rect, score, isConfirmed, hasCompany } = body;
    const share = getArea(rect) / getArea(photo.rect);
    const { minPresence, maxShare } = POSE_LIMITS[isConfirmed ? 'confirmed' : 'doubtful'];
    if (!isConfirmed && share > maxShare) {
        return null;
    }
    const isProminent = hasCompany || share >= MIN_BACK_SHARE;
    const pose = await fitBodyPose(runner, photo, rect);
    const posedFace = pose.presence >= minPresence && share <= maxShare && locateFace(pose);
    // Where two bodies overlap, the model can fit the other one.
    const isPosed = posedFace && !isKnownFace(posedFace, knownFaces);
    if (isPosed && !facesAway(pose)) {
        return posedFace;
    }
    if (!isProminent || !(isPosed || isConfirmed || knownFaces.length > 0)) {
        return null;
    }
    const head = await findHiddenHead(runner, photo, rect, knownFaces);
    if (isPosed) {
        // From behind, the hair tells the size of a head better than the pose does.
        return head && isKnownFace(posedFace, [head]) ? head : posedFace;
    }
    return head ?? (score > MIN_SURE_SCORE && !posedFace ? guessCoveredHead(rect, photo.rect) : null);
}

/** Resolves to the face at a `guess`, which `isGuessed` unless a close view shows it. */
export async function examineGuess(runner, photo, guess) {
    const detection = (await redetectFace(runner, photo, guess)) ?? { ...guess, isGuessed: true };
    return fitLandmarks(runner, photo, detection);
}

/**
 * Resolves to the face of a `body` of detectObjects.js, or to null if it is one of `knownFaces` or cannot be found. The body
 * `isConfirmed` if it is surely a person's, and `hasCompany` if the photo is of several people.
 */
export async function findHiddenFace(runner, photo, body, knownFaces) {
    const guess = await guessFace(runner, photo, body, knownFaces);
    const face =
        guess && isInsideRect(photo.rect, getCenter(guess.bounds)) && (await examineGuess(runner, photo, guess));
    return face && !isKnownFace(face, knownFaces) ? face : null;
}

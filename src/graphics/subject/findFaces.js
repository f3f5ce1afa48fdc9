import { findBest } from '../../utilities/math/series';
import { containsPoint, getDistance } from '../drawing/curves';
import { getCenter, getCorners } from '../photo/rects';
import { detectFaces, redetectFace } from './detectFaces';
import { removeDuplicates } from './detections';
import { getProfileDirection } from './faceKeypoints';
import { fitLandmarks } from './fitLandmarks';
import { containsFace } from './removeSpecks';

/** Bounds the inference time in a crowd. */
const MAX_FACE_COUNT = 16;
// A face needs one of these. The detector gives some pets a middling score, and landmarks do not fit every profile.
export const MIN_PRESENCE_LOGIT = 12;
const MIN_PROFILE_SCORE = 0.8;
/** Landmarks also fit the two dots of a snowman, which the detector scores lower than this. */
const MIN_FITTED_SCORE = 0.62;
/** A pet or a thing that passed for a profile in one view scores less than this in a second one. */
const MIN_CONFIRMING_SCORE = 0.65;
/** A face with less than this share of the largest one's size belongs to the background, unless it is `beside` it. */
const MIN_RELATIVE_FACE_SIZES = { apart: 0.45, beside: 0.28 };

const isCertain = ({ presenceLogit, score, isConfirmed }) =>
    (presenceLogit >= MIN_PRESENCE_LOGIT && score >= MIN_FITTED_SCORE) || score >= MIN_PROFILE_SCORE || isConfirmed;

/** Resolves to `detection` with its landmarks. Either model takes a second look at a doubtful face. */
async function examineFace(runner, layer, detection) {
    const firstFit = await fitLandmarks(runner, layer, detection);
    const isUncertain = firstFit.presenceLogit > 0 && firstFit.presenceLogit < MIN_PRESENCE_LOGIT;
    const face = isUncertain ? await fitLandmarks(runner, layer, firstFit) : firstFit;
    if (isCertain(face) || getProfileDirection(face.keypoints) === 0) {
        return face;
    }
    const closeDetection = await redetectFace(runner, layer, face);
    return closeDetection?.score >= MIN_CONFIRMING_SCORE
        ? fitLandmarks(runner, layer, { ...closeDetection, isConfirmed: true })
        : face;
}

/** A doubtful face is likely real if it has the size of a certain one, and stands apart from all of them. */
function isCompanion({ bounds, presenceLogit }, certainFaces) {
    const others = certainFaces.map((face) => face.bounds);
    return (
        presenceLogit > -MIN_PRESENCE_LOGIT &&
        others.some(({ width }) => Math.abs(width - bounds.width) < width / 4) &&
        others.every((other) => getDistance(getCenter(other), getCenter(bounds)) > other.width)
    );
}

/** Resolves to the faces in `layer` that are not among `knownFaces`, with a first fit of their landmarks. */
export async function findFaces(runner, layer, knownFaces = []) {
    const detections = await detectFaces(runner, layer, knownFaces);
    const faces = [];
    for (const detection of detections.slice(0, MAX_FACE_COUNT - knownFaces.length)) {
        faces.push(await examineFace(runner, layer, detection));
    }
    const certainFaces = [...knownFaces, ...faces].filter(isCertain);
    return removeDuplicates(faces.filter((face) => isCertain(face) || isCompanion(face, certainFaces)));
}

/**
 * `animals` and `people` are the regions that each cover. The face models take some dogs, such as huskies, for people, and
 * the region of a pet can include the face that it touches.
 */
export function excludeAnimalFaces(faces, { animals, people }) {
    const touchesPerson = (bounds) => getCorners(bounds).some((corner) => containsPoint(people, corner));
    const isSurelyHuman = ({ score, presenceLogit, bounds }) =>
        score > MIN_PROFILE_SCORE || (presenceLogit > 17 && touchesPerson(bounds));
    return faces.filter((face) => isSurelyHuman(face) || !containsFace(animals, face));
}

export function selectForegroundFaces(faces) {
    const largest = findBest(faces, ({ bounds }) => bounds.width).item?.bounds;
    return faces.filter(({ bounds, bodyRect }) => {
        const isBeside = getDistance(getCenter(bounds), getCenter(largest)) < 2 * largest.width;
        return bounds.width >= MIN_RELATIVE_FACE_SIZES[isBeside || bodyRect ? 'beside' : 'apart'] * largest.width;
    });
}

import { getDistance } from '../drawing/curves';
import { containsRect, createSquare, getArea, getCenter, intersectRects } from '../photo/rects';
import { detectFaces, redetectFace } from './detectFaces';
import { removeDuplicates } from './detections';
import { getProfileDirection } from './faceKeypoints';
import { fitLandmarks } from './fitLandmarks';
import { MASK_LEVEL } from './modelRunner';

/** Bounds the inference time in a crowd. */
const MAX_FACE_COUNT = 16;
// A face needs one of these. The detector gives some pets a middling score, and landmarks do not fit every profile.
const MIN_PRESENCE_LOGIT = 12;
const MIN_PROFILE_SCORE = 0.8;
/** Landmarks also fit the two dots of a snowman, which the detector scores lower than this. */
const MIN_FITTED_SCORE = 0.62;
/** A pet or a thing that passed for a profile in one view scores less than this in a second one. */
const MIN_CONFIRMING_SCORE = 0.65;
/** A face that is smaller than this share of the largest one belongs to the background. */
const MIN_RELATIVE_FACE_SIZE = 0.45;

// Squares around a person, in face sizes: their size, and how far their center lies below the face.
const BODY_SQUARE = { size: 10, drop: 3 };
const BUST_SQUARE = { size: 3.5, drop: 0.5 };
const PERSON_INPUT_SIZE = 256;
const SAMPLE_SIZE = { width: 24, height: 24 };
// The person model decides where a person is if the coarse mask misses more than these shares of two rects: around
// their bust, and at the photo's bottom edge below it.
const MAX_MISSED_BUST_SHARE = 0.06;
const MAX_MISSED_BOTTOM_SHARE = 0.2;
/** Otherwise it only settles what the other masks are unsure of, because it takes blankets and chairs for clothes. */
const WEIGHTS = { deciding: 0.52, tiebreak: 0.2 };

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

export function isBackgroundFace(face, allFaces) {
    return allFaces.some(({ bounds }) => face.bounds.width < MIN_RELATIVE_FACE_SIZE * bounds.width);
}

function getSquareAround({ bounds }, { size, drop }, photoRect) {
    const { x, y } = getCenter(bounds);
    return intersectRects(photoRect, createSquare({ x, y: y + drop * bounds.width }, size * bounds.width));
}

/** The share of `rect` that is in `referenceMask` and not in `mask`. */
function measureMissedShare(runner, referenceMask, mask, rect) {
    const [expected, actual] = [referenceMask, mask].map(
        (layer) => runner.readLayer(layer, { rect, size: SAMPLE_SIZE }).data,
    );
    let missedCount = 0;
    for (let offset = 0; offset < actual.length; offset += 4) {
        missedCount += expected[offset] >= MASK_LEVEL && actual[offset] < MASK_LEVEL ? 1 : 0;
    }
    return missedCount / getArea(SAMPLE_SIZE);
}

function isPersonMissed(runner, face, personMask, coarseMask) {
    const bustRect = getSquareAround(face, BUST_SQUARE, coarseMask.rect);
    const { height } = face.bounds;
    const bottomRect = { ...bustRect, y: coarseMask.rect.height - height, height };
    return (
        measureMissedShare(runner, personMask, coarseMask, bustRect) > MAX_MISSED_BUST_SHARE ||
        measureMissedShare(runner, personMask, coarseMask, bottomRect) > MAX_MISSED_BOTTOM_SHARE
    );
}

/** Resolves to the masks of the people around `faces`, each with the `weight` that it deserves. */
export async function segmentPeople(runner, photo, faces, coarseMask) {
    const masks = [];
    for (const face of faces) {
        const bodyRect = getSquareAround(face, BODY_SQUARE, photo.rect);
        const bustRect = getSquareAround(face, BUST_SQUARE, photo.rect);
        // Neighbors in a group share one run.
        let mask = masks.find(({ rect }) => containsRect(rect, bustRect));
        if (!mask) {
            mask = {
                ...(await runner.runSegmenter('personSegmenter', photo, bodyRect, PERSON_INPUT_SIZE)),
                weight: WEIGHTS.tiebreak,
            };
            masks.push(mask);
        }
        if (isPersonMissed(runner, face, mask, coarseMask)) {
            mask.weight = WEIGHTS.deciding;
        }
    }
    return masks;
}

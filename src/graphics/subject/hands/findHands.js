import { getMean } from '../../../utilities/math/series';
import { containsPoint, getDistance, interpolatePoints } from '../../drawing/curves';
import { createSquare, getBoundingRect, getCenter, getLongEdge } from '../../photo/rects';
import { removeDuplicates } from '../detections';
import { detectPalms } from './detectPalms';
import { fitJoints, refitJoints } from './fitJoints';

// These bound the inference time in a group.
const MAX_PALM_COUNT = 4;
const MAX_RUN_COUNT = 10;
/** In face sizes. A larger palm is really a head or a torso. */
const MAX_PALM_SIZE = 1.3;
const MIN_POSED_PALM_SIZE = 0.55;
/** A first fit with this score may still reach MIN_SCORE in a second one. */
const MIN_CANDIDATE_SCORE = 0.5;
const MIN_SCORE = 0.82;
/** The model guesses a pose that it cannot see. Two guesses differ by more than this share of the hand's size. */
const MAX_JOINT_SHIFT = 0.14;

const getFaceSize = (faces) => Math.max(...faces.map(({ bounds }) => bounds.width));

function isStable(firstFit, secondFit) {
    const shifts = firstFit.joints.map((joint, index) => getDistance(joint, secondFit.joints[index]));
    return getMean(shifts) < MAX_JOINT_SHIFT * getLongEdge(secondFit.bounds);
}

/** Resolves to the first of up to `runCount` further fits of `hand` that agrees with the one before it, or to null. */
async function refitUntilStable(runner, layer, hand, runCount) {
    const nextFit = await refitJoints(runner, layer, hand);
    if (isStable(hand, nextFit)) {
        return nextFit;
    }
    return runCount > 1 && nextFit.score >= MIN_SCORE ? refitUntilStable(runner, layer, nextFit, runCount - 1) : null;
}

/** The detector misses small hands and those that hold something. Poses locate them, though less exactly. */
function listPosedPalms({ poses, faces }) {
    return poses
        .flatMap(({ hands }) => hands)
        .map(({ wrist, knuckle }) => {
            const size = Math.max(getDistance(wrist, knuckle), MIN_POSED_PALM_SIZE * getFaceSize(faces));
            return { score: 0, bounds: createSquare(interpolatePoints(wrist, knuckle, 0.3), size), wrist, knuckle };
        });
}

function selectPalms(palms, { silhouette, faces }) {
    const maxSize = MAX_PALM_SIZE * getFaceSize(faces);
    const isOnSubject = ({ wrist, knuckle }) => containsPoint(silhouette, wrist) || containsPoint(silhouette, knuckle);
    return removeDuplicates(palms.filter(({ bounds }) => bounds.width < maxSize))
        .filter(isOnSubject)
        .slice(0, MAX_PALM_COUNT);
}

/** Resolves to those hands of the people in `subject` whose pose is certain. See fitJoints.js. */
export async function findHands(runner, layer, subject) {
    if (subject.faces.length === 0) {
        return [];
    }
    const bounds = getBoundingRect(subject.silhouette.flat());
    const detections = await detectPalms(runner, layer, createSquare(getCenter(bounds), getLongEdge(bounds)));
    const palms = selectPalms([...detections, ...listPosedPalms(subject)], subject);
    const firstFits = await Promise.all(palms.map((palm) => fitJoints(runner, layer, palm)));
    // The remaining runs check the least certain hands first.
    const candidates = removeDuplicates(firstFits.filter(({ score }) => score >= MIN_CANDIDATE_SCORE)).reverse();
    const refitCount = MAX_RUN_COUNT - palms.length;
    const hands = candidates.slice(refitCount);
    const runsPerCandidate = refitCount >= 2 * candidates.length ? 2 : 1;
    for (const candidate of candidates.slice(0, refitCount)) {
        hands.push(await refitUntilStable(runner, layer, candidate, runsPerCandidate));
    }
    return removeDuplicates(hands.filter((hand) => hand?.score >= MIN_SCORE));
}

import { getMean } from '../../../utilities/math/series';
import { containsPoint, getDistance } from '../../drawing/curves';
import { createSquare, getBoundingRect, getCenter, getLongEdge } from '../../photo/rects';
import { removeDuplicates } from '../detections';
import { detectPalms } from './detectPalms';
import { fitJoints, refitJoints } from './fitJoints';

// These bound the inference time in a group.
const MAX_PALM_COUNT = 4;
const MAX_FIT_COUNT = 6;
// A hand needs the second score. One whose first fit has the first score gets another fit.
const MIN_CANDIDATE_SCORE = 0.6;
const MIN_SCORE = 0.9;
/** The model guesses a pose that it cannot see. Two guesses differ by more than this share of the hand's size. */
const MAX_JOINT_SHIFT = 0.1;

function isStable(firstFit, secondFit) {
    const shifts = firstFit.joints.map((joint, index) => getDistance(joint, secondFit.joints[index]));
    return getMean(shifts) < MAX_JOINT_SHIFT * getLongEdge(secondFit.bounds);
}

async function findPalms(runner, layer, { silhouette, faces }) {
    const subjectRect = getBoundingRect(silhouette.flat());
    const palms = await detectPalms(runner, layer, createSquare(getCenter(subjectRect), getLongEdge(subjectRect)));
    // The detector takes some heads for fists.
    const faceSize = Math.max(...faces.map(({ bounds }) => bounds.width));
    return removeDuplicates(palms.filter(({ bounds }) => bounds.width < faceSize))
        .filter(({ wrist }) => containsPoint(silhouette, wrist))
        .slice(0, MAX_PALM_COUNT);
}

/** Resolves to those hands of the people in `subject` whose pose is certain. See fitJoints.js. */
export async function findHands(runner, layer, subject) {
    if (subject.faces.length === 0) {
        return [];
    }
    const palms = await findPalms(runner, layer, subject);
    const firstFits = await Promise.all(palms.map((palm) => fitJoints(runner, layer, palm)));
    // The remaining fits check the least certain hands first.
    const candidates = removeDuplicates(firstFits.filter(({ score }) => score >= MIN_CANDIDATE_SCORE)).reverse();
    const refitCount = MAX_FIT_COUNT - palms.length;
    const hands = candidates.slice(refitCount);
    for (const candidate of candidates.slice(0, refitCount)) {
        const secondFit = await refitJoints(runner, layer, candidate);
        if (isStable(candidate, secondFit)) {
            hands.push(secondFit);
        }
    }
    return removeDuplicates(hands.filter(({ score }) => score >= MIN_SCORE));
}

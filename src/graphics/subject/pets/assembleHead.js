import { findBest, sumValues } from '../../../utilities/math/series';
import { getDistance, interpolatePoints } from '../../drawing/curves';
import { arrangeParts, getPenalty } from './arrangeParts';

const MAX_PART_COUNT = 4;
/** Only this many arrangements are worth reading the evidence for the whole head. */
const SHORTLIST_LENGTH = 16;
/** How far a part can be from the expected center, and how close to another part, in face sizes. */
const PART_DISTANCE = { max: 1.6, min: 0.3 };
/** Evidence above this says no more, and must not make up for a missing part. */
const MAX_EVIDENCE = 4;
/** The evidence for a whole head partly repeats that for its parts. */
const HEAD_WEIGHT = 0.7;
/** The nose of a profile usually lies on the subject's outline. */
const OUTLINE_EVIDENCE = 1;
const PENALTIES_BY_PART_COUNT = { 1: 4, 2: 3, 3: 0 };
/** The mean and the standard deviation of the log of a head's size over the size that it appears to have. */
const LOG_SIZE_RATIO = [0, 0.28];

const sumEvidence = (values) => sumValues(values.map((value) => Math.min(value, MAX_EVIDENCE)));

function rateParts({ eyes, nose, penalty }) {
    const parts = nose ? [...eyes, nose] : eyes;
    return sumEvidence(parts.map(({ evidence }) => evidence)) - penalty - PENALTIES_BY_PART_COUNT[parts.length];
}

/** Returns the evidence that the head is of a kind, or in a pose, that shows just these parts. */
function listPoseEvidence({ eyes, nose }, readTrait, isOnSubject) {
    if (!nose) {
        const birdEvidence = readTrait('bird') - Math.max(0, readTrait('cat'));
        return [eyes.length === 1 ? birdEvidence : Math.max(birdEvidence, readTrait('toy'))];
    }
    const mammalEvidence = Math.min(0, -readTrait('bird'));
    if (eyes.length === 2) {
        return [mammalEvidence];
    }
    const isNoseOnOutline = !isOnSubject(interpolatePoints(eyes[0], nose, 1.35));
    return [mammalEvidence, readTrait('profile'), (isNoseOnOutline ? 1 : -1) * OUTLINE_EVIDENCE];
}

function rateHead(head, { readEvidence, estimateSize, isOnSubject }) {
    const { eyes, center, size } = head;
    const readTrait = (name) => readEvidence(name, center);
    const evidence = sumEvidence([
        readTrait('face'),
        readTrait('animal'),
        ...listPoseEvidence(head, readTrait, isOnSubject),
        // A dark nose also looks like an eye.
        ...eyes.map((eye) => Math.min(0, eye.evidence - readEvidence('dogNose', eye))),
    ]);
    return HEAD_WEIGHT * evidence - getPenalty(Math.log(size / estimateSize(center)), LOG_SIZE_RATIO);
}

/** Returns the likeliest head that the parts in `evidence` form near the `expected` one, with its `score`, or null. */
export function assembleHead(evidence, expected) {
    const selectNearby = (parts) =>
        parts
            .filter((part) => getDistance(part, expected.center) < PART_DISTANCE.max * expected.size)
            .slice(0, MAX_PART_COUNT);
    const isApart = (first, second) => getDistance(first, second) > PART_DISTANCE.min * expected.size;
    // The tip of a nose can lie just outside the rough silhouette.
    const canJoin = (eye, nose) => isApart(eye, nose) && evidence.isOnSubject(interpolatePoints(eye, nose, 0.8));
    const eyes = selectNearby(evidence.eyes);

    const shortlist = [null, ...selectNearby(evidence.noses)]
        .flatMap((nose) => {
            const joinedEyes = eyes.filter((eye) => !nose || canJoin(eye, nose));
            const eyeSets = joinedEyes.flatMap((eye) =>
                joinedEyes.map((other) => (other === eye ? [eye] : [eye, other])),
            );
            return eyeSets.map((eyeSet) => arrangeParts(eyeSet, nose, evidence.estimateSize));
        })
        .map((head) => ({ head, partScore: rateParts(head) }))
        .sort((first, second) => second.partScore - first.partScore)
        .slice(0, SHORTLIST_LENGTH);
    const { item, score } = findBest(shortlist, ({ head, partScore }) => partScore + rateHead(head, evidence));
    return item ? { ...item.head, score } : null;
}

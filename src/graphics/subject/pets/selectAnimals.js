import { getDistance } from '../../drawing/curves';

const CONFIDENT_SCORE = 5;
/** The least sum of the best head's `score` and `animalEvidence`. */
const MIN_SUPPORT = { expected: 5.5, other: 13 };
/** Closed eyes, and eyes in black fur, leave a real head with as low a score as this. */
const MIN_SCORE = -2;
/** On what is surely a cat or a dog, a face that is slightly off is better than none. */
const MIN_KNOWN_PET_SCORE = -4;
const MAMMAL_KINDS = ['cat', 'dog', 'hoofed'];
/** The least distance between the centers of two heads, in face sizes. */
const MIN_HEAD_DISTANCE = 1.4;

export const isConfident = ({ score }) => score > CONFIDENT_SCORE;

export const isProbable = ({ score, animalEvidence }) =>
    score > MIN_SCORE && score + animalEvidence > MIN_SUPPORT.expected;

export function isSameHead(first, second) {
    return getDistance(first.center, second.center) < MIN_HEAD_DISTANCE * Math.max(first.size, second.size);
}

/**
 * Returns the examined `heads` to draw. An animal `isExpected` in a subject without people, and on fur. `petKind` is
 * 'dog' or 'cat' if the classifier is sure of it, or else null.
 */
export function selectAnimals(heads, { isExpected, petKind }) {
    const animals = [...heads]
        .sort((first, second) => second.score - first.score)
        .filter((head, _, sortedHeads) => sortedHeads.find((other) => isSameHead(other, head)) === head)
        .filter(({ kind }) => kind !== 'human')
        .filter((head) => !petKind || MAMMAL_KINDS.includes(head.kind) || (head.kind === 'toy' && isConfident(head)))
        .map((head, _, { length }) =>
            petKind && head.nose && (length === 1 || head.kind === 'hoofed' || !isConfident(head))
                ? { ...head, kind: petKind }
                : head,
        );

    function isPlausible({ kind, score, animalEvidence }, index) {
        if (index === 0 && kind === petKind) {
            return score > MIN_KNOWN_PET_SCORE;
        }
        if (index === 0) {
            const minScore = kind === 'dog' || kind === 'cat' ? MIN_SCORE : 0;
            return score > minScore && score + animalEvidence > (isExpected ? MIN_SUPPORT.expected : MIN_SUPPORT.other);
        }
        // A second doubtful head is usually the ear or the paw of the first animal, whereas a group often has one more.
        const groupSize = animals.filter((other) => other.kind === kind && isConfident(other)).length;
        return groupSize > 1 && score > MIN_SCORE;
    }
    return animals.filter((head, index) => isConfident(head) || isPlausible(head, index));
}

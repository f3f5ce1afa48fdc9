import { findBest } from '../../../utilities/math/series';
import { containsPoint, getDistance } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { getCentroid } from '../../drawing/shapes';
import { getRasterSize } from '../../page/pageSize';
import { createSquare, getCenter } from '../../photo/rects';
import { assemblePets } from './assemblePets';
import { CELL_SIZE, measureEvidence, measureMirroredEvidence, MODEL_FACE_SIZE } from './partEvidence';

/** Each long edge finds the faces that are within about a quarter of MODEL_FACE_SIZE at it. */
const SEARCH_LONG_EDGES = [104, 156, 234, 350, 526];
/** Bounds the inference time of a photo without a pet. */
const MAX_REJECTION_COUNT = 2;
/** A first look at a tilted or badly scaled head scores low, so a lower score earns a second look. */
const MIN_CANDIDATE_SCORE = -8;
const MIN_SCORE = 1;
const CONFIDENT_SCORE = 5;
/** How far below an accepted pet a match that is not confident may score. */
const MAX_SCORE_GAP = 10;
const HEAD_VIEW_SIZE = { width: 18 * CELL_SIZE + 1, height: 18 * CELL_SIZE + 1 };
const HEAD_VIEW_ZOOMS = [0.95, 1.15];
/** As a share of a human face's width. */
const HUMAN_HEAD_RADIUS = 0.7;
/** The least distance between the centers of two heads, in face sizes. */
const MIN_HEAD_DISTANCE = 1.4;
const MAX_PART_SPREAD = 0.2;
/** What an estimate gains for each part that another estimate confirms. */
const AGREEMENT_SCORE = 4;

function isSameHead(first, second) {
    return getDistance(first.center, second.center) < MIN_HEAD_DISTANCE * Math.max(first.size, second.size);
}

/** A weak match is plausible as the head of a distinct subject. Anywhere else it is usually a paw, a fold or a leaf. */
function getMinScore({ silhouette, faces, pets }) {
    if (!silhouette || faces.length > 0) {
        return CONFIDENT_SCORE;
    }
    return Math.min(CONFIDENT_SCORE, Math.max(MIN_SCORE, ...pets.map(({ score }) => score - MAX_SCORE_GAP)));
}

/** Resolves to what may be pets at any size, likeliest first. */
async function findCandidates(runner, layer, isOnSubject) {
    const { rect } = layer;
    const candidates = [];
    for (const longEdge of SEARCH_LONG_EDGES) {
        const evidenceMap = await measureEvidence(runner, layer, { rect, size: getRasterSize(rect, longEdge) });
        candidates.push(...assemblePets(evidenceMap, isOnSubject));
    }
    return candidates
        .filter(({ score }) => score > MIN_CANDIDATE_SCORE)
        .sort((first, second) => second.score - first.score);
}

/** Returns the best of several estimates of one pet, with their mean score, and each part averaged where they agree. */
function averageEstimates(estimates) {
    const points = estimates.flatMap(({ eyes, nose }) => [...eyes, nose]);
    const listNearby = (part) =>
        points.filter((point) => getDistance(point, part) < MAX_PART_SPREAD * estimates[0].size);
    const getSupport = ({ eyes, nose, score }) => score + AGREEMENT_SCORE * [...eyes, nose].flatMap(listNearby).length;
    const best = findBest(estimates, getSupport).item;
    const averagePart = (part) => getCentroid(listNearby(part));
    return {
        ...best,
        eyes: best.eyes.map(averagePart),
        nose: averagePart(best.nose),
        score: estimates.reduce((sum, { score }) => sum + score, 0) / estimates.length,
    };
}

/** Looks at a candidate again, upright and at the model's best size. Resolves to its pet, or to null. */
async function examineCandidate(runner, layer, candidate, isOnSubject) {
    const estimates = [candidate];
    for (const zoom of HEAD_VIEW_ZOOMS) {
        const { center, size, angle } = estimates[estimates.length - 1];
        const rect = createSquare(center, (size * HEAD_VIEW_SIZE.width) / (zoom * MODEL_FACE_SIZE));
        const evidenceMap = await measureMirroredEvidence(runner, layer, { rect, size: HEAD_VIEW_SIZE, angle });
        const estimate = assemblePets(evidenceMap, isOnSubject).find((pet) => isSameHead(pet, candidate));
        if (!estimate) {
            return null;
        }
        estimates.push(estimate);
    }
    return averageEstimates(estimates);
}

/**
 * Resolves to the dogs and cats in `layer`, as `{ eyes, nose, center, size, angle, isCat }` (see
 * arrangeParts.js). A pet lies inside `silhouette`, if there is one, and on none of the human `faces`.
 */
export async function findPets(runner, layer, { silhouette, faces }) {
    const isOnFace = (point) =>
        faces.some(({ bounds }) => getDistance(point, getCenter(bounds)) < HUMAN_HEAD_RADIUS * bounds.width);
    const isOnSubject = (point) => !isOnFace(point) && (!silhouette || containsPoint(silhouette, point));
    const pets = [];
    const isNewHead = (head) => !pets.some((pet) => isSameHead(pet, head));
    let rejectionCount = 0;

    for (const candidate of await findCandidates(runner, layer, isOnSubject)) {
        if (rejectionCount < MAX_REJECTION_COUNT && isNewHead(candidate)) {
            const pet = await examineCandidate(runner, layer, candidate, isOnSubject);
            if (pet?.score > getMinScore({ silhouette, faces, pets }) && isNewHead(pet)) {
                pets.push(pet);
            } else {
                rejectionCount += 1;
            }
        }
    }
    return pets;
}

/** `placement` is `{ scale, x, y }`. */
export function transformPet(pet, placement) {
    const [nose, center, ...eyes] = transformPoints([pet.nose, pet.center, ...pet.eyes], placement);
    return { ...pet, eyes, nose, center, size: pet.size * placement.scale };
}

import { containsPoint, getDistance, getRegionArea } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { getRasterSize } from '../../page/pageSize';
import { getArea, getCenter, transformRect } from '../../photo/rects';
import { findPetKind } from '../classes/identifySubject';
import { assembleHead } from './assembleHead';
import { combineEvidence } from './combineEvidence';
import { examineHead, findLyingHeads } from './examineHead';
import { measureEvidence } from './partEvidence';
import { isConfident, isProbable, isSameHead, selectAnimals } from './selectAnimals';

/** Each long edge finds the faces that are within about a third of MODEL_FACE_SIZE at it. */
const SEARCH_LONG_EDGES = [128, 224, 400];
const FINEST_LONG_EDGE = Math.max(...SEARCH_LONG_EDGES);
const MAX_FACES_PER_SIZE = 6;
/** A subject of up to this many squares of a face's size has no room for a second, smaller animal. */
const MAX_BODY_AREA = 18;
/** Bounds the inference time of a photo without an animal. A group allows this many per animal. */
const MAX_DOUBTFUL_COUNT = 2;
const MIN_CANDIDATE_SCORE = -8;
/** After one probable head, a weaker candidate is its ear or its paw. */
const MIN_SECOND_SCORE = -3;
/** A face that is too small to show its parts scores its own evidence, less this. */
const PARTLESS_PENALTY = 3;
/** As a share of a human face's width. */
const HUMAN_HEAD_RADIUS = 0.55;

function isDuplicate(first, second) {
    return getDistance(first.center, second.center) + Math.abs(first.size - second.size) < first.size / 2;
}

/** A candidate has the `evidenceMaps` that already show its parts. */
function createCandidate(face, evidence, evidenceMap) {
    const score = face.evidence - PARTLESS_PENALTY;
    const partless = { center: face, size: evidence.estimateSize(face), angle: 0, score, evidenceMaps: [] };
    const head = assembleHead(evidence, partless);
    return head?.score > partless.score ? { ...head, evidenceMaps: [evidenceMap] } : partless;
}

/** Resolves to what may be heads, likeliest first. It skips the smallest heads if a larger one `fillsSubject`. */
async function findCandidates(runner, layer, { isOnSubject, fillsSubject }) {
    const { rect } = layer;
    const candidates = [];
    for (const longEdge of SEARCH_LONG_EDGES) {
        if (longEdge < FINEST_LONG_EDGE || !candidates.some(fillsSubject)) {
            const evidenceMap = await measureEvidence(runner, layer, { rect, size: getRasterSize(rect, longEdge) });
            const evidence = combineEvidence([evidenceMap], isOnSubject);
            candidates.push(
                ...evidence.faces
                    .slice(0, MAX_FACES_PER_SIZE)
                    .map((face) => createCandidate(face, evidence, evidenceMap)),
            );
        }
    }
    return candidates
        .filter(({ score }) => score > MIN_CANDIDATE_SCORE)
        .sort((first, second) => second.score - first.score)
        .filter((candidate, _, sorted) => sorted.find((other) => isDuplicate(other, candidate)) === candidate);
}

/**
 * Resolves to the heads in `layer` (see arrangeParts.js), each with its `kind`: 'dog', 'cat', 'hoofed', 'toy' or
 * 'bird', which includes reptiles and fish. A head lies inside `silhouette`, if any, and on none of the human `faces`.
 * Beside people, it needs less evidence in the `furRegion`.
 */
export async function findAnimals(runner, layer, { silhouette, faces, furRegion = [], classes }) {
    const isOnFace = (point) =>
        faces.some(({ bounds }) => getDistance(point, getCenter(bounds)) < HUMAN_HEAD_RADIUS * bounds.width);
    const isOnSubject = (point) => !isOnFace(point) && (!silhouette || containsPoint(silhouette, point));
    const subjectArea = silhouette ? getRegionArea(silhouette) : getArea(layer.rect);
    const fillsSubject = (head) => isConfident(head) && MAX_BODY_AREA * head.size ** 2 > subjectArea;
    const heads = [];
    let doubtfulCount = 0;

    for (const candidate of await findCandidates(runner, layer, { isOnSubject, fillsSubject })) {
        const isExplained =
            heads.some((head) => head.score > 0 && isSameHead(head, candidate)) ||
            (candidate.score < 0 && heads.some(fillsSubject)) ||
            (candidate.score < MIN_SECOND_SCORE && heads.length === 1 && isProbable(heads[0]));
        const maxDoubtfulCount = MAX_DOUBTFUL_COUNT * Math.max(1, heads.filter(isConfident).length);
        if (!isExplained && doubtfulCount < maxDoubtfulCount) {
            const head = await examineHead(runner, layer, candidate, isOnSubject);
            heads.push(...(head ? [head] : []));
            doubtfulCount += head && isConfident(head) ? 0 : 1;
        }
    }
    const isExpected =
        silhouette !== null && (faces.length === 0 || heads.some(({ center }) => containsPoint(furRegion, center)));
    if (isExpected && !heads.some(isConfident) && heads.some(isProbable)) {
        heads.push(...(await findLyingHeads(runner, layer, heads.find(isProbable), isOnSubject)));
    }
    const petKind = (isExpected && findPetKind(classes)) || null;
    return selectAnimals(heads, { isExpected, petKind });
}

/** `placement` is `{ scale, x, y }`. */
export function transformHead(head, placement) {
    const [center, ...eyes] = transformPoints([head.center, ...head.eyes], placement);
    const nose = head.nose && transformPoints([head.nose], placement)[0];
    const bodyRect = head.bodyRect && transformRect(head.bodyRect, placement);
    return { ...head, eyes, nose, center, bodyRect, size: head.size * placement.scale };
}

import { getCentroid, movePoint } from '../../drawing/shapes';
import { createSquare } from '../../photo/rects';
import { arrangeParts, TILT_PENALTY_PER_DEGREE } from './arrangeParts';
import { assembleHead } from './assembleHead';
import { combineEvidence } from './combineEvidence';
import { CELL_SIZE, measureEvidence, measureMirroredEvidence } from './partEvidence';

/** Each pass looks at the head twice, the second time mirrored, with a face of this many pixels. */
const FACE_SIZES_BY_PASS = [
    [36, 48],
    [52, 38],
    [42, 58],
];
/** In face sizes. */
const VIEW_WIDTH = 3.2;
/** A first look at a tilted or badly scaled head scores low, so only a lower score than this ends the passes. */
const HOPELESS_SCORE = -6;
/** Either of these makes another pass needless. */
const SUFFICIENT = { score: 14, viewCount: 4 };
/** Views whose size was wrong by more than this log ratio would only blur the later ones. */
const MAX_LOG_SIZE_ERROR = 0.35;
/** Most heads are of dogs and cats, so a person, a toy or a bird needs this much evidence. */
const MIN_KIND_EVIDENCE = 1;
const MIN_PART_EVIDENCE = -0.8;
/** In degrees. The model barely sees a head that is tilted this much. */
const LYING_TILT = 60;
const TRAIT_NAMES = ['longFur', 'tabby'];

function createHeadView({ center, size, angle }, faceSize) {
    const width = CELL_SIZE * Math.round((VIEW_WIDTH * faceSize) / CELL_SIZE) + 1;
    return { rect: createSquare(center, (size * width) / faceSize), size: { width, height: width }, angle };
}

function classifyHead({ eyes, nose, center }, { readEvidence }) {
    const readTrait = (name) => readEvidence(name, center);
    if (readTrait('human') > MIN_KIND_EVIDENCE) {
        return 'human';
    }
    if (eyes.length === 2 && readTrait('toy') > MIN_KIND_EVIDENCE) {
        return 'toy';
    }
    // The tip of a beak looks a little like a nose.
    if (!nose || readTrait('bird') > MIN_KIND_EVIDENCE + Math.max(0, nose.evidence)) {
        return 'bird';
    }
    if (readTrait('hoofed') > 0) {
        return 'hoofed';
    }
    // Hairless cats have little evidence either way, whereas dogs have much.
    const noseEvidence = eyes.length === 2 ? readEvidence('catNose', nose) - readEvidence('dogNose', nose) : 0;
    return readTrait('cat') + noseEvidence / 2 > -MIN_KIND_EVIDENCE ? 'cat' : 'dog';
}

/**
 * Returns the parts of a pet with those that the model missed in their usual proportions, or null: the far eye of a
 * turned head, a dog's eyes in black fur, or a cat's nose.
 */
function inferHiddenParts({ eyes, nose, size }, kind, isOnSubject) {
    if (kind !== 'cat' && kind !== 'dog') {
        return null;
    }
    if (eyes.length === 1) {
        // A true profile has the background in front of its eye.
        const [eye] = eyes;
        const hasFarEye =
            nose.y - eye.y > size / 2 &&
            isOnSubject({ x: nose.x, y: eye.y - size / 4 }) &&
            !isOnSubject({ x: 1.5 * nose.x - 0.5 * eye.x, y: eye.y });
        const bothEyes = [eye, movePoint(eye, 0.8 * (nose.x - eye.x), 0)].sort((first, second) => first.x - second.x);
        return hasFarEye ? arrangeParts(bothEyes, nose) : null;
    }
    if (kind === 'dog' && eyes.every(({ evidence }) => evidence < MIN_PART_EVIDENCE)) {
        return arrangeParts(
            [-1, 1].map((side) => movePoint(nose, 0.5 * side * size, -0.63 * size)),
            nose,
        );
    }
    const [left, right] = eyes;
    const usualNose = movePoint(getCentroid(eyes), 0.6 * (left.y - right.y), 0.6 * (right.x - left.x));
    return kind === 'cat' && nose.evidence < 3 * MIN_PART_EVIDENCE ? arrangeParts(eyes, usualNose) : null;
}

/**
 * Looks at `candidate` again, upright and at the model's best size. Resolves to its head, with `score`, `kind`,
 * `eyeEvidences`, `animalEvidence` and the evidence for each of its breed's `traits`, or to null.
 */
export async function examineHead(runner, layer, candidate, isOnSubject) {
    let head = candidate;
    let evidenceMaps = [...candidate.evidenceMaps];
    let evidence;
    for (const [directSize, mirroredSize] of FACE_SIZES_BY_PASS) {
        const expected = head;
        evidenceMaps.push(
            await measureEvidence(runner, layer, createHeadView(expected, directSize)),
            await measureMirroredEvidence(runner, layer, createHeadView(expected, mirroredSize)),
        );
        evidence = combineEvidence(evidenceMaps, isOnSubject);
        head = assembleHead(evidence, expected);
        if (!head || head.score < HOPELESS_SCORE) {
            return null;
        }
        if (head.score > SUFFICIENT.score || evidenceMaps.length >= SUFFICIENT.viewCount) {
            break;
        }
        if (Math.abs(Math.log(head.size / expected.size)) > MAX_LOG_SIZE_ERROR) {
            evidenceMaps = [];
        }
    }
    const kind = classifyHead(head, evidence);
    return {
        ...head,
        ...inferHiddenParts(head, kind, isOnSubject),
        kind,
        eyeEvidences: head.eyes.map((eye) => eye.evidence),
        animalEvidence: evidence.readEvidence('animal', head.center),
        traits: Object.fromEntries(TRAIT_NAMES.map((name) => [name, evidence.readEvidence(name, head.center)])),
    };
}

/** Looks at a doubtful `head` as if its animal lay on either side. Resolves to the heads that this confirms. */
export async function findLyingHeads(runner, layer, { center, size }, isOnSubject) {
    const heads = [];
    for (const angle of [-LYING_TILT, LYING_TILT]) {
        const head = await examineHead(runner, layer, { center, size, angle, evidenceMaps: [] }, isOnSubject);
        const eyeMargin = head ? Math.min(...head.eyeEvidences) - MIN_PART_EVIDENCE : 0;
        if (eyeMargin > 0 && Math.abs(head.angle - angle) < LYING_TILT / 2) {
            heads.push({ ...head, score: head.score + TILT_PENALTY_PER_DEGREE * LYING_TILT + 2 * eyeMargin });
        }
    }
    return heads;
}

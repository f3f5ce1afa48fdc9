import { createSquare } from '../../photo/rects';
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
/** The score that makes further passes needless, after each pass. */
const SUFFICIENT_SCORES = [14, 7];
/** Views whose size was wrong by more than this log ratio would only blur the later ones. */
const MAX_LOG_SIZE_ERROR = 0.35;
/** With this much evidence of a bird, what looked like a nose is a beak. */
const MIN_BEAK_EVIDENCE = 2;

function createHeadView({ center, size, angle }, faceSize) {
    const width = CELL_SIZE * Math.round((VIEW_WIDTH * faceSize) / CELL_SIZE) + 1;
    return { rect: createSquare(center, (size * width) / faceSize), size: { width, height: width }, angle };
}

function classifyHead({ eyes, nose, center }, { readEvidence }) {
    const readTrait = (name) => readEvidence(name, center);
    if (readTrait('human') > 0) {
        return 'human';
    }
    if (eyes.length === 2 && readTrait('toy') > 0) {
        return 'toy';
    }
    if (!nose || readTrait('bird') > MIN_BEAK_EVIDENCE) {
        return 'bird';
    }
    if (readTrait('hoofed') > 0) {
        return 'hoofed';
    }
    const noseEvidence =
        readEvidence('catNose', nose) - Math.max(readEvidence('dogNose', nose), readEvidence('sideNose', nose));
    return readTrait('cat') + noseEvidence / 2 > 0 ? 'cat' : 'dog';
}

/**
 * Looks at `candidate` again, upright and at the model's best size. Resolves to its head, with `score`, `kind` and
 * `animalEvidence`, or to null.
 */
export async function examineHead(runner, layer, candidate, isOnSubject) {
    let head = candidate;
    let evidenceMaps = [];
    let evidence;
    for (const [passIndex, [directSize, mirroredSize]] of FACE_SIZES_BY_PASS.entries()) {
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
        if (head.score > SUFFICIENT_SCORES[passIndex]) {
            break;
        }
        if (Math.abs(Math.log(head.size / expected.size)) > MAX_LOG_SIZE_ERROR) {
            evidenceMaps = [];
        }
    }
    return {
        ...head,
        kind: classifyHead(head, evidence),
        animalEvidence: evidence.readEvidence('animal', head.center),
    };
}

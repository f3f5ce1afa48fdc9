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
/** Either of these makes another pass needless. */
const SUFFICIENT = { score: 14, viewCount: 4 };
/** Views whose size was wrong by more than this log ratio would only blur the later ones. */
const MAX_LOG_SIZE_ERROR = 0.35;
/** Most heads are of dogs and cats, so a person, a toy or a bird needs this much evidence. */
const MIN_KIND_EVIDENCE = 1;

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
    return {
        ...head,
        kind: classifyHead(head, evidence),
        animalEvidence: evidence.readEvidence('animal', head.center),
    };
}

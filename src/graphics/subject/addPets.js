import { containsPoint } from '../drawing/curves';
import { createSquare, getBoundingRect, getCorners, intersectRects } from '../photo/rects';
import { identifyHeads } from './classes/identifyHeads';
import { findPetKind } from './classes/identifySubject';
import { findSureBreed } from './classes/species';
import { isPet } from './detectObjects';
import { addBodies } from './pets/addBodies';
import { findAnimals } from './pets/findAnimals';
import { guessHead } from './pets/guessHead';

/** Beside more people than this, a pet is too small to draw its face, and the people use up the inference time. */
const MAX_FACES_BESIDE_PETS = 6;
/** In face sizes. */
const BODY_SIZE = 8;

/** Dogs and cats have templates of their own. */
function groupHeads(heads) {
    return {
        pets: heads.filter(isPet).map((head) => ({ ...head, isCat: head.kind === 'cat' })),
        animals: heads.filter((head) => !isPet(head)),
    };
}

/**
 * Resolves to `subject` with its `pets` and its other `animals`, soft toys included. `layers` are the whole photo, then
 * the close-up if there is one.
 */
export async function addPets(runner, layers, subject, probabilities) {
    const [photo, closeUp = photo] = layers;
    const { silhouette, faces, furRegion, objects, isDistinct } = subject;
    if (faces.length > MAX_FACES_BESIDE_PETS) {
        return { ...subject, ...groupHeads([]) };
    }
    // A cutout has no `furRegion`, since the animal segmenter does not see it.
    const canShowFace = faces.length === 0 || furRegion?.length !== 0;

    async function findHeads(layer, area) {
        const heads = addBodies(canShowFace ? await findAnimals(runner, layer, area) : [], objects, photo.rect);
        const identifiedHeads = await identifyHeads(runner, layers, heads, probabilities);
        // Any other animal gets the guessed head of a dog, and its own breed.
        const missedKind =
            isDistinct &&
            identifiedHeads.length === 0 &&
            (findPetKind(subject.classes) ?? (heads.length === 0 && findSureBreed(probabilities) && 'dog'));
        return missedKind
            ? identifyHeads(runner, layers, [guessHead(silhouette, missedKind)], probabilities)
            : identifiedHeads;
    }

    if (isDistinct) {
        return { ...subject, ...groupHeads(await findHeads(closeUp, subject)) };
    }
    const heads = await findHeads(photo, { silhouette: null, faces });
    // A doubtful silhouette is a subject after all if it holds a whole face, as that of a curled-up cat does.
    const isInSilhouette = ({ center, eyes }) =>
        [center, ...eyes].every((point) => containsPoint(silhouette ?? [], point));
    if (heads.length === 0 || heads.some(isInSilhouette)) {
        return { ...subject, ...groupHeads(heads), isDistinct: heads.length > 0 };
    }
    // The segmenter has missed the bodies, or marked only the eyes, so the boundary detector alone will outline them.
    const bodyRect = getBoundingRect(
        heads.flatMap((head) => getCorners(head.bodyRect ?? createSquare(head.center, BODY_SIZE * head.size))),
    );
    return {
        ...subject,
        ...groupHeads(heads),
        isDistinct: true,
        masks: [],
        silhouette: [getCorners(intersectRects(photo.rect, bodyRect))],
    };
}

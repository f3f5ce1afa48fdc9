import { containsPoint } from '../drawing/curves';
import { createSquare, getBoundingRect, getCorners, intersectRects } from '../photo/rects';
import { identifyHeads } from './classes/breeds';
import { findAnimals } from './pets/findAnimals';
import { excludeProps } from './segmentAnimals';

/** Beside more people than this, a pet is too small to draw its face, and the people use up the inference time. */
const MAX_FACES_BESIDE_PETS = 6;
/** In face sizes. */
const BODY_SIZE = 8;

/** Dogs and cats have templates of their own. */
function groupHeads(heads) {
    const isPet = ({ kind }) => kind === 'dog' || kind === 'cat';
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
    const findHeads = async (layer, area) =>
        identifyHeads(runner, layers, await findAnimals(runner, layer, area), probabilities);
    const { silhouette, faces, furRegion, isDistinct } = subject;
    // A cutout has no `furRegion`, since the animal segmenter does not see it.
    const maxFaceCount = furRegion?.length === 0 ? 0 : MAX_FACES_BESIDE_PETS;
    if (faces.length > maxFaceCount) {
        return { ...subject, ...groupHeads([]) };
    }
    if (isDistinct) {
        const subjectWithPets = { ...subject, ...groupHeads(await findHeads(closeUp, subject)) };
        return { ...subjectWithPets, ...excludeProps(runner, subjectWithPets) };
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
        heads.flatMap(({ center, size }) => getCorners(createSquare(center, BODY_SIZE * size))),
    );
    return {
        ...subject,
        ...groupHeads(heads),
        isDistinct: true,
        masks: [],
        silhouette: [getCorners(intersectRects(photo.rect, bodyRect))],
    };
}

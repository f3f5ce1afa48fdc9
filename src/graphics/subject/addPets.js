import { createSquare, getBoundingRect, getCorners, intersectRects, isInsideRect } from '../photo/rects';
import { findPets } from './pets/findPets';

/** Beside more people than this, a pet is too small to draw its face, and the people use up the inference time. */
const MAX_FACES_BESIDE_PETS = 6;
/** In face sizes. */
const BODY_SIZE = 8;

/** The face models take some dogs, such as huskies, for people, but never with confidence. */
const isSurelyHuman = ({ score, presenceLogit }) => score > 0.8 || presenceLogit > 17;

/** Resolves to `subject` with its `pets`. `layers` are the whole photo, then the close-up if there is one. */
export async function addPets(runner, [photo, closeUp = photo], subject) {
    const { silhouette, faces, isDistinct } = subject;
    if (faces.length > MAX_FACES_BESIDE_PETS) {
        return { ...subject, pets: [] };
    }
    if (isDistinct) {
        const pets = await findPets(runner, closeUp, { silhouette, faces: faces.filter(isSurelyHuman) });
        const isOnPet = ({ bounds }) => pets.some(({ center }) => isInsideRect(bounds, center));
        return { ...subject, pets, faces: faces.filter((face) => !isOnPet(face)) };
    }
    const pets = await findPets(runner, photo, { silhouette: null, faces });
    if (pets.length === 0) {
        return { ...subject, pets };
    }
    // The segmenter has missed the pets, or marked only their eyes, so the boundary detector alone will outline them.
    const bodyRect = getBoundingRect(
        pets.flatMap(({ center, size }) => getCorners(createSquare(center, BODY_SIZE * size))),
    );
    return {
        ...subject,
        pets,
        isDistinct: true,
        masks: [],
        silhouette: [getCorners(intersectRects(photo.rect, bodyRect))],
    };
}

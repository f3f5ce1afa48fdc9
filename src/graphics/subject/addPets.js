import { containsPoint } from '../drawing/curves';
import { findPets } from './pets/findPets';

/** Beside more people than this, a pet is too small to draw its face, and the people use up the inference time. */
const MAX_FACES_BESIDE_PETS = 6;

/** Resolves to `subject` with its `pets`. `layers` are the whole photo, then the close-up if there is one. */
export async function addPets(runner, [photo, closeUp = photo], subject) {
    const { silhouette, faces, isDistinct } = subject;
    if (faces.length > MAX_FACES_BESIDE_PETS) {
        return { ...subject, pets: [] };
    }
    if (isDistinct) {
        return { ...subject, pets: await findPets(runner, closeUp, { silhouette, faces }) };
    }
    // A doubtful silhouette is a subject after all if it holds a pet's whole face, as that of a curled-up cat does.
    const pets = await findPets(runner, photo, { silhouette: null, faces });
    const isInSilhouette = ({ nose, eyes }) => [nose, ...eyes].every((point) => containsPoint(silhouette ?? [], point));
    return { ...subject, pets, isDistinct: pets.some(isInSilhouette) };
}

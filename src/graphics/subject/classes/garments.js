import { movePoint } from '../../drawing/shapes';
import { createSquare, getCenter } from '../../photo/rects';
import { classifyRect, sumGroups } from './classifyRect';

export const GARMENT_CLASSES = {
    // Bow tie, cardigan, lab coat, military uniform, suit, trench coat, Windsor tie and groom
    jacket: [457, 474, 617, 652, 834, 869, 906, 982],
    bowTie: [457],
    // Gown, hoopskirt, miniskirt and overskirt
    dress: [578, 601, 655, 689],
    // Abaya, cloak, poncho and stole
    veil: [399, 501, 735, 824],
};
/** In face sizes, from the center of the face. */
const TORSO_SQUARE = { size: 3.2, drop: 1.5 };
/** Bounds the inference time of a group. */
const MAX_FACE_COUNT = 3;

/** Resolves to `faces`, each with the probabilities of the `garments` below it. */
export async function addGarments(runner, layers, faces) {
    const facesWithGarments = [];
    for (const face of faces) {
        const { bounds } = face;
        const rect = createSquare(
            movePoint(getCenter(bounds), 0, TORSO_SQUARE.drop * bounds.width),
            TORSO_SQUARE.size * bounds.width,
        );
        const garments =
            faces.length > MAX_FACE_COUNT ? {} : sumGroups(GARMENT_CLASSES, await classifyRect(runner, layers, rect));
        facesWithGarments.push({ ...face, garments });
    }
    return facesWithGarments;
}

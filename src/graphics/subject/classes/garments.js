import { containsPoint } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { createSquare, getCenter } from '../../photo/rects';
import { isClassified } from './classifyFaces';
import { classifyRect, sumGroups } from './classifyRect';

export const GARMENT_CLASSES = {
    // Bow tie, cardigan, lab coat, military uniform, suit, Windsor tie and groom
    jacket: [457, 474, 617, 652, 834, 906, 982],
    // Fur coat and trench coat
    coat: [568, 869],
    hoodie: [841],
    // Apron and jean
    bib: [411, 608],
    bowTie: [457],
    // Gown, hoopskirt, miniskirt and overskirt
    dress: [578, 601, 655, 689],
    // Abaya, cloak, poncho and stole
    veil: [399, 501, 735, 824],
};
const HAT_CLASSES = {
    // Crash helmet, football helmet and pickelhaube
    helmet: [518, 560, 715],
    // Cowboy hat and sombrero
    brim: [515, 808],
};
/** In face sizes, from the center of the face. */
const SQUARES = { torso: { size: 3.2, drop: 1.5 }, head: { size: 2.6, drop: -0.3 } };
const HAT_DROP = -0.75;
/** Bounds the inference time of a group. */
const MAX_FACE_COUNT = 3;

async function classifyGarments(runner, layers, { bounds }, accessories) {
    const moveDown = (drop) => movePoint(getCenter(bounds), 0, drop * bounds.width);
    const classifySquare = async ({ size, drop }, groups) =>
        sumGroups(groups, await classifyRect(runner, layers, createSquare(moveDown(drop), size * bounds.width)));
    return {
        ...(await classifySquare(SQUARES.torso, GARMENT_CLASSES)),
        ...(containsPoint(accessories, moveDown(HAT_DROP)) && (await classifySquare(SQUARES.head, HAT_CLASSES))),
    };
}

/** Resolves to `faces`, each with the probabilities of its `garments`, and of a hat among the `accessories`. */
export async function addGarments(runner, layers, faces, accessories = []) {
    const facesWithGarments = [];
    for (const face of faces) {
        const garments =
            isClassified(face) && faces.filter(isClassified).length <= MAX_FACE_COUNT
                ? await classifyGarments(runner, layers, face, accessories)
                : {};
        facesWithGarments.push({ ...face, garments });
    }
    return facesWithGarments;
}

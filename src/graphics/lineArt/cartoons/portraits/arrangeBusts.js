// A portrait is drawn from the person's own face mesh and hair mask:
//   measuring/  reads the photo; start at readPortrait.js
//   hair/       draws a hairdo, which hairdo.js describes
// Lengths in this directory are in face space, where a face is about 100 units tall.
import { transformLayer } from '../../../drawing/stackLayers';
import { createPlainFigure, placeFigure } from '../figure';
import { measureOverlap } from '../lineUpFigures';
import { drawHead } from '../people/head';
import { drawStockHead } from '../people/head/drawStockHead';
import { placeHead } from '../people/head/placeHead';
import { drawPet } from '../pets/drawPet';
import { drawBust } from './drawBust';
import { drawPortraitHead } from './drawPortraitHead';
import { planBusts } from './planBusts';

/** See stackFigures.js. The hips of a bust are at its neck. */
const CUT = { depth: 60, maxDepth: 100, minHiddenHeight: 0 };
/** From a neck. Shoulders overlap, but collars do not. */
const CLEARANCES = { person: 54, pet: 34 };
const HAIR_OVERLAP = 6;
/** Its eyes lie at `eyeY` from the lowest neck. */
const PET = { scale: 0.85, eyeY: -22 };

// Both return a member of the row: its `figure` and its `head` alone at x = 0, its `rise` and its `clearance`.

function drawPersonBust({ person, scale, shoulderScale, neckLength, rise }) {
    const bareHead = person.portrait ? drawPortraitHead(person) : drawStockHead(person);
    const { back, front, tilt } = placeHead(drawHead(person, bareHead), person, { neckLength });
    const shoulders = drawBust(person.outfit, shoulderScale).map((layer) => transformLayer(layer, { angle: tilt / 3 }));
    const [figure, head] = [shoulders, []].map((layers) =>
        placeFigure(createPlainFigure([...back, ...layers, ...front]), { y: -rise, scale }),
    );
    return {
        figure,
        head,
        rise,
        clearance: CLEARANCES.person * scale * shoulderScale,
        photoX: person.head.space.origin.x,
    };
}

function drawPetBust(pet) {
    const { layers } = placeFigure(drawPet(pet), { scale: PET.scale });
    const [{ x, y }] = layers.find(({ axis }) => axis).axis;
    const figure = createPlainFigure(placeFigure(createPlainFigure(layers), { x: -x, y: PET.eyeY - y }).layers);
    return { figure, head: figure, rise: -1, clearance: CLEARANCES.pet, photoX: pet.x };
}

/**
 * Returns the `figures` of the heads and shoulders of `people` and `pets`, cheek to cheek, their `cut` and the
 * `drawnPets`.
 */
export function arrangeBusts(people, pets) {
    const drawnPets = pets.map((pet) => ({ ...pet, posture: 'upright', hidesTail: true, hasBall: false }));
    const members = [...planBusts(people).map(drawPersonBust), ...drawnPets.map(drawPetBust)];
    const row = [];
    for (const member of members.sort((first, second) => first.photoX - second.photoX)) {
        const neighbor = row[row.length - 1];
        const measureDistance = () =>
            Math.max(measureOverlap(neighbor.head, member.head) - HAIR_OVERLAP, neighbor.clearance + member.clearance);
        row.push({ ...member, x: neighbor ? neighbor.x + measureDistance() : 0 });
    }
    const figures = row
        .sort((first, second) => second.rise - first.rise)
        .map(({ figure, x }) => placeFigure(figure, { x }));
    return { figures, cut: CUT, drawnPets };
}

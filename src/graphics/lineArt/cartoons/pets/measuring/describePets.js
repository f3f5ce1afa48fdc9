import { clamp } from '../../../../../utilities/clamp';
import { intersectContours } from '../../../../drawing/clipping';
import { getBounds } from '../../../../drawing/curves';
import { BREEDS } from '../../../../subject/classes/breeds';
import { measureBody } from '../../../pets/body/measureBody';
import { findPinkArea } from '../../../pets/measureTongue';
import { applyPetLook } from '../looks';
import { readEars } from './readEars';
import { readMarkings } from './readMarkings';
import { readPosture } from './readPosture';

const MAX_HEAD_TILT = 12;
/** From the nose, in the space of pets/headSpace.js. What starts lower is a red collar. */
const MAX_TONGUE_DISTANCE = 33;

function showsTongue(head) {
    const area = !head.isGuessed && !head.isCat && findPinkArea(head.patch, head, head.edges.isOnSubject);
    return Boolean(area) && getBounds(area.points).top - head.nose.y < MAX_TONGUE_DISTANCE;
}

function describePet(head, look, results, renderer) {
    const { faces, furRegion, silhouette } = results.picture;
    const { isProfile, space } = head;
    const region = faces.length > 0 ? intersectContours(furRegion, silhouette) : silhouette;
    const body = measureBody(head, region, results, renderer);
    const breed = BREEDS[look.breed] ?? { ...head.breed, ears: readEars(head) };
    const pet = {
        ...breed,
        ...readMarkings(body, breed),
        ...readPosture(body),
        x: body.space.origin.x,
        bodyRect: head.bodyRect,
        headSize: space.scale,
        turn: clamp(2 * head.turn, -0.7, 0.7),
        headTilt: isProfile ? -8 * Math.sign(head.turn) : clamp(space.rollDegrees, -MAX_HEAD_TILT, MAX_HEAD_TILT),
        isPanting: showsTongue(head),
    };
    return applyPetLook(pet, look);
}

/**
 * Returns the dogs and cats of the picture from left to right, as drawPet takes them: each has the traits of its breed
 * (see subject/classes/breeds.js), its markings and its posture. `looks` are in the same order.
 */
export function describePets(results, looks, renderer) {
    return [...results.pets]
        .sort((first, second) => first.space.origin.x - second.space.origin.x)
        .map((head, index) => describePet(head, looks[index] ?? {}, results, renderer));
}

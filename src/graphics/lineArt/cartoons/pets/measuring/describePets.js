import { clamp } from '../../../../../utilities/clamp';
import { findBest } from '../../../../../utilities/math/series';
import { intersectContours } from '../../../../drawing/clipping';
import { getBounds } from '../../../../drawing/curves';
import { getBoundingRect, getCenter, getCorners } from '../../../../photo/rects';
import { BREEDS } from '../../../../subject/classes/breeds';
import { measureBody } from '../../../pets/body/measureBody';
import { EYE_DISTANCE } from '../../../pets/headSpace';
import { findPinkArea } from '../../../pets/measureTongue';
import { applyPetLook } from '../looks';
import { readEars } from './readEars';
import { impliesSocks, readMarkings } from './readMarkings';
import { readPosture } from './readPosture';
import { readWhiteMarks } from './readWhiteMarks';

const MAX_HEAD_TILT = 12;
/** From the nose, in the space of pets/headSpace.js. What starts lower is a red collar. */
const MAX_TONGUE_DISTANCE = 33;
const PLAIN_PET = {
    posture: 'sitting',
    rumpSide: 1,
    turn: 0,
    headTilt: 0,
    hasCollar: false,
    hasBall: false,
    isPanting: false,
};

function showsTongue(head) {
    const area = !head.isGuessed && !head.isCat && findPinkArea(head.patch, head, head.edges.isOnSubject);
    return Boolean(area) && getBounds(area.points).top - head.nose.y < MAX_TONGUE_DISTANCE;
}

function describeDogOrCat(head, look, results, renderer) {
    const { faces, furRegion, silhouette } = results.picture;
    const { isProfile, space } = head;
    const region = faces.length > 0 ? intersectContours(furRegion, silhouette) : silhouette;
    const body = measureBody(head, region, results, renderer);
    const breed = BREEDS[look.breed] ?? { ...head.breed, ears: readEars(head) };
    return {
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
}

/** Returns the sign of x on the side of an animal where its `head` is. One that does not show is at its highest point. */
function findHeadSide({ center, bodyRect, isGuessed }, silhouette) {
    const rect = bodyRect ?? getBoundingRect(silhouette.flat());
    const { item: top = center } = findBest(intersectContours(silhouette, [getCorners(rect)]).flat(), ({ y }) => -y);
    return (isGuessed ? top : center).x < getCenter(rect).x ? -1 : 1;
}

/** A look can turn it into a dog or a cat, so it has their fields too. */
function describeOtherAnimal(head, look, results, renderer) {
    const { center, size, bodyRect } = head;
    const marks = readWhiteMarks(head, results, renderer);
    return {
        ...PLAIN_PET,
        ...(BREEDS[look.breed] ?? head.breed),
        ...marks,
        x: center.x,
        bodyRect,
        headSize: size / EYE_DISTANCE,
        rumpSide: -findHeadSide(head, results.picture.silhouette),
        hasSocks: impliesSocks(marks.face),
    };
}

/** Returns a pet of describePets that the photo does not show, to the right of any other `pets` and as large as they are. */
export function createAddedPet(look, pets) {
    const breed = look.breed ?? 'labrador';
    const headSize = pets[0]?.headSize ?? 1;
    const pet = { ...PLAIN_PET, ...BREEDS[breed], x: Number.MAX_SAFE_INTEGER, headSize };
    return applyPetLook({ ...pet, hasSocks: impliesSocks(pet.face) }, { ...look, breed });
}

/**
 * Returns the animals of the picture from left to right, as drawPet takes them: each has the traits of its breed
 * (see subject/classes/breeds.js), its markings and its posture. `looks` are in the same order.
 */
export function describePets(results, looks, renderer) {
    const { pets, animals } = results.picture;
    const dogsAndCats = results.pets
        .filter(({ breed }) => !breed.species)
        .map((head) => ({ head, x: head.space.origin.x, describeAnimal: describeDogOrCat }));
    const others = [...pets, ...animals]
        .filter(({ breed }) => breed?.species)
        .map((head) => ({ head, x: head.center.x, describeAnimal: describeOtherAnimal }));
    return [...dogsAndCats, ...others]
        .sort((first, second) => first.x - second.x)
        .map(({ head, describeAnimal }, index) => {
            const look = looks[index] ?? {};
            const hasBall = index === 0 && Boolean(results.picture.hasPetBall);
            return applyPetLook({ ...describeAnimal(head, look, results, renderer), hasBall }, look);
        });
}

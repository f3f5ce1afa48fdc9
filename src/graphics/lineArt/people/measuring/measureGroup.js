import { clamp } from '../../../../utilities/clamp';
import { getMean, interpolateValues } from '../../../../utilities/math/series';
import { getDistance } from '../../../drawing/curves';
import { FACE_SIZE, SIDES } from '../../featureKit/faceSpace';
import { isBaby, measurePerson } from './measurePerson';
import { readOutfit } from './readOutfit';

/** A face with less than this share of the largest one's size is a bystander's. */
const MIN_FACE_SHARE = 0.55;
/** In face sizes, between the faces of two people who touch. */
const MAX_TOUCHING_DISTANCE = 2.6;
/** How much more mature a person is whose face is higher by one face size. */
const MATURITY_PER_FACE = 0.2;
/** An arm behind a much taller neighbor would show below their torso. */
const MAX_TOUCHING_MATURITY_GAP = 0.2;

/** Who is taller tells more about age than a face does, except for a baby, who may be carried. */
function rankByHeight(people) {
    const standingPeople = people.filter((person) => !isBaby(person));
    const averageOf = (getValue) => getMean(standingPeople.map(getValue));
    const faceSize = FACE_SIZE * averageOf(({ portrait }) => portrait.space.scale);
    return people.map((person) => {
        const rise = (averageOf(({ portrait }) => portrait.space.origin.y) - person.portrait.space.origin.y) / faceSize;
        const expected = clamp(averageOf(({ maturity }) => maturity) + MATURITY_PER_FACE * rise, 0.3, 1);
        return isBaby(person) ? person : { ...person, maturity: interpolateValues(person.maturity, expected, 0.75) };
    });
}

/**
 * Returns the results of measurePerson from left to right, each with their `outfit`. `isTouching` tells for their left
 * and their right whether somebody of their size is close beside them.
 */
export function measureGroup(results) {
    const minScale = MIN_FACE_SHARE * Math.max(...results.portraits.map(({ space }) => space.scale));
    const portraits = results.portraits
        .filter(({ space }) => space.scale > minScale)
        .sort((first, second) => first.space.origin.x - second.space.origin.x);
    const areTouching = ({ space }, other) =>
        Boolean(other) &&
        getDistance(space.origin, other.space.origin) <
            (MAX_TOUCHING_DISTANCE * FACE_SIZE * (space.scale + other.space.scale)) / 2;
    const people = rankByHeight(
        portraits.map((portrait, index) => ({
            ...measurePerson(portrait, results),
            isTouching: SIDES.map((side) => areTouching(portrait, portraits[index + side])),
        })),
    );
    const isOfSameSize = (person, other) => Math.abs(person.maturity - other.maturity) < MAX_TOUCHING_MATURITY_GAP;
    return people.map((person, index) => ({
        ...person,
        outfit: readOutfit(person),
        isTouching: SIDES.map(
            (side, sideIndex) => person.isTouching[sideIndex] && isOfSameSize(person, people[index + side]),
        ),
    }));
}

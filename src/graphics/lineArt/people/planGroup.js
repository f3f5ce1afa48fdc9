import { findBest } from '../../../utilities/math/series';
import { isChild } from '../../subject/classes/classifyFaces';
import { findProp, findSmallPetSpecies } from '../../subject/classes/identifySubject';
import { carryBabies } from './carryBabies';
import { joinHands } from './joinHands';
import { showsKnee } from './measuring/measurePerson';
import { planBody } from './planBody';
import { addProp } from './props';

/** How far below their hips adults are cut off, in the units of a head. */
const CUT_DEPTHS = { portrait: -26, thighs: 58 };

/** Returns the `plans` of planBody.js for `people`, from left to right, and their `cutDepth`, or null if they are whole. */
export function planGroup(people, picture) {
    const prop = findProp(picture);
    const wholePlans = people.map((person) => planBody(person, false));
    if (prop) {
        const { item: mainPlan } = findBest(wholePlans, ({ person }) => person.pixelCount);
        const hasProp = (plan) => plan === mainPlan || (prop === 'swing' && isChild(plan.person));
        return { plans: wholePlans.map((plan) => (hasProp(plan) ? addProp(plan, prop) : plan)), cutDepth: null };
    }
    // A child is short enough to gain the legs that the photo cuts off.
    const isCut =
        picture.pets.length === 0 &&
        !findSmallPetSpecies(picture) &&
        carryBabies(wholePlans).every(({ person }) => !isChild(person) && !showsKnee(person));
    const plans = joinHands(carryBabies(isCut ? people.map((person) => planBody(person, true)) : wholePlans));
    const isPortrait = people.length === 1 && !people[0].legs.some(([hip]) => people[0].isInPicture(hip));
    return { plans, cutDepth: isCut ? CUT_DEPTHS[isPortrait ? 'portrait' : 'thighs'] : null };
}

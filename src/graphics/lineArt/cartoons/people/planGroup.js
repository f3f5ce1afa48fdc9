import { isChild } from '../../../subject/classes/classifyFaces';
import { carryBabies } from './carryBabies';
import { joinHands } from './joinHands';
import { planBody } from './planBody';
import { addProp } from './props';

/** How far below their hips adults are cut off, in the units of a head. */
const CUT_DEPTHS = { portrait: -26, thighs: 58 };

const showsFoot = ({ legs, isInPicture, isOnSubject }) =>
    legs.some(([, , ankle]) => ankle.isVisible && isInPicture(ankle) && isOnSubject(ankle));

/** Returns the `plans` of planBody.js for `people`, from left to right, and their `cutDepth`, or null if they are whole. */
export function planGroup(people, { canCut }) {
    const planPeople = (isCut) => carryBabies(people.map((person) => addProp(planBody(person, isCut))));
    const wholePlans = planPeople(false);
    // A child is short enough to gain the legs that the photo cuts off.
    const isCut =
        canCut && wholePlans.every(({ person, isGrounded }) => !isChild(person) && !showsFoot(person) && !isGrounded);
    const plans = joinHands(isCut ? planPeople(true) : wholePlans);
    const isPortrait = people.length === 1 && !people[0].legs.some(([hip]) => people[0].isInPicture(hip));
    return { plans, cutDepth: isCut ? CUT_DEPTHS[isPortrait ? 'portrait' : 'thighs'] : null };
}

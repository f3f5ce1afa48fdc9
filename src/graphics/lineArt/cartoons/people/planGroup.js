import { isChild } from '../../../subject/classes/classifyFaces';
import { carryBabies } from './carryBabies';
import { joinHands } from './joinHands';
import { planBody } from './planBody';
import { addProp } from './props';

/** Where adults are cut off. See stackFigures.js. A cut through the shins looks like a mistake. */
const CUTS = { waist: { depth: -26, minHiddenHeight: 100 }, thighs: { depth: 58, minHiddenHeight: 100 } };

const showsFoot = ({ legs, isInPicture, isOnSubject }) =>
    legs.some(([, , ankle]) => ankle.isVisible && isInPicture(ankle) && isOnSubject(ankle));

/** Returns the `plans` of planBody.js for `people`, from left to right, and their `cut`, or null if they are whole. */
export function planGroup(people, { canCut }) {
    const planPeople = (isCut) => carryBabies(people.map((person) => addProp(planBody(person, isCut))));
    const wholePlans = planPeople(false);
    // A child is short enough to gain the legs that the photo cuts off.
    const isCut =
        canCut &&
        wholePlans.every(
            ({ person, isGrounded }) => !isChild(person) && !showsFoot(person) && !isGrounded && !person.look.activity,
        );
    const plans = joinHands(isCut ? planPeople(true) : wholePlans);
    const hidesHips = people.length === 1 && !people[0].legs.some(([hip]) => people[0].isInPicture(hip));
    return { plans, cut: isCut ? CUTS[hidesHips ? 'waist' : 'thighs'] : null };
}

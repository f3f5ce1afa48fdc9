// An arm around a neighbor would be hidden or tangled, so a child or a bride holds hands with whoever they touch.
import { isChild } from '../../../subject/classes/classifyFaces';
import { hasFreeHand, measureArm, measureShoulderHeight, reachHeight, standWithGestures } from './reach';

// In degrees from straight down.
const ARM_ANGLES = { tall: 38, max: 75 };

/** Returns the gesture with which a person of `build` reaches the hand of one of `otherBuild`. */
function reachNeighbor(build, otherBuild) {
    const handHeight = Math.max(
        ...[build, otherBuild].map(
            (each) => measureShoulderHeight(each) - measureArm(each) * Math.cos((ARM_ANGLES.tall * Math.PI) / 180),
        ),
    );
    return reachHeight(build, handHeight);
}

/** Returns `plans` with each two neighbors who touch standing hand in hand. */
export function joinHands(plans) {
    const canJoin = (left, right) =>
        left?.person.isTouching[1] &&
        right?.person.isTouching[0] &&
        [left, right].some(({ person, outfit }) => isChild(person) || outfit.hat === 'bridalVeil') &&
        hasFreeHand(left, 1) &&
        hasFreeHand(right, 0) &&
        [reachNeighbor(left.build, right.build), reachNeighbor(right.build, left.build)].every(
            ({ angles }) => angles[0] < ARM_ANGLES.max,
        );
    return plans.map((plan, index) => {
        const [left, right] = [plans[index - 1], plans[index + 1]];
        const partners = [canJoin(left, plan) && left, canJoin(plan, right) && right];
        const gestures = partners.map((partner, side) =>
            partner ? { ...reachNeighbor(plan.build, partner.build), hand: side === 0 ? 'fist' : 'clasped' } : null,
        );
        return standWithGestures(plan, gestures);
    });
}

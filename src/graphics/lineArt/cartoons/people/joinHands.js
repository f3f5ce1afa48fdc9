// An arm around a neighbor would be hidden or tangled, so a child or a bride holds hands with whoever they touch.
import { isChild } from '../../../subject/classes/classifyFaces';
import { fitGesture, GESTURES } from './body/gestures';
import { STANCES } from './body/stances';

// In degrees from straight down.
const ARM_ANGLES = { tall: 38, max: 75 };
const ELBOW_BEND = 9;

const measureArm = ({ armBoneLength, radius }) => 1.9 * armBoneLength + 1.1 * radius;

const measureShoulderHeight = ({ torsoLength, shoulder, legBoneLength, legRadius }) =>
    torsoLength - shoulder.y + 1.92 * legBoneLength + 1.9 * legRadius;

const UPRIGHT_STANCES = [STANCES.standing, STANCES.straddling, STANCES.perching, STANCES.facing, STANCES.walking];

export const hasFreeHand = ({ person, stance, gestures, carriedPlan, hasProp }, index) =>
    UPRIGHT_STANCES.includes(stance) &&
    !hasProp &&
    !carriedPlan &&
    !person.look.activity &&
    ['relaxed', 'spread', 'fist'].includes(gestures[index].hand);

/** Returns the gesture that puts the palm of a person of `build` at `height` above the ground. */
export function reachHeight(build, height) {
    const angle = (Math.acos((measureShoulderHeight(build) - height) / measureArm(build)) * 180) / Math.PI;
    return { angles: [angle - ELBOW_BEND, angle + ELBOW_BEND], isLinked: true };
}

/** Returns a `plan` that faces the viewer with the left and the right of `gestures`, unless both are null. */
export function standWithGestures(plan, gestures) {
    const keepGesture = (side) =>
        plan.stance.isTurned ? fitGesture(GESTURES.resting, plan.build) : plan.gestures[side];
    return gestures.some(Boolean)
        ? {
              ...plan,
              gestures: gestures.map((gesture, side) => gesture ?? keepGesture(side)),
              stance: STANCES.standing,
              backdrop: [],
              lean: 0,
          }
        : plan;
}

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

import { fitGesture, GESTURES } from './body/gestures';
import { STANCES } from './body/stances';

/** In degrees. */
const ELBOW_BEND = 9;

export const measureArm = ({ armBoneLength, radius }) => 1.9 * armBoneLength + 1.1 * radius;

export const measureShoulderHeight = ({ torsoLength, shoulder, legBoneLength, legRadius }) =>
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
          }
        : plan;
}

// The pose model also guesses joints that are hidden or not there at all. Such a limb is drawn at rest.
import { getDistance, interpolatePoints } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { WRIST } from '../../subject/hands/joints';
import { SIDES } from './bodyPart';

const MAX_HAND_DISTANCE = 90;
/** In picture units. A smaller hand reads better in its usual shape. */
const MIN_FINGER_WIDTH = 42;

/** From its last joint that `isSure`, a limb hangs down by `step`. */
function completeLimb(limb, isSure, step) {
    const [root, middle, end] = limb;
    if (isSure(middle) && isSure(end)) {
        return limb;
    }
    const joint = isSure(middle) && middle.y > root.y ? middle : movePoint(root, step.x, step.y);
    return [root, joint, movePoint(joint, step.x / 3, 0.9 * step.y)];
}

/** Ends `arms` at the wrists of the drawn `hands`, the nearest pair first. Such a wrist has its `hand`. */
function attachHands(arms, hands, space) {
    const pairs = hands
        .map((hand) => ({ ...space.fromPicture(hand.joints[WRIST]), hand }))
        .flatMap((wrist) => arms.map((arm) => ({ arm, wrist, distance: getDistance(arm[2], wrist) })))
        .filter(({ distance }) => distance < MAX_HAND_DISTANCE)
        .sort((first, second) => first.distance - second.distance);
    const [nearest] = pairs;
    const matches = [nearest, pairs.find(({ arm, wrist }) => arm !== nearest.arm && wrist !== nearest.wrist)];
    return arms.map((arm) => [arm[0], arm[1], matches.find((pair) => pair?.arm === arm)?.wrist ?? arm[2]]);
}

/** Returns the arms of `person`. Those that gesture end in one of the measured `hands`. */
export function completeArms({ arms, space, stature, radius, isOnSubject, isSkin }, hands) {
    const isClear = ({ fingerWidth, isEdgeOn }) =>
        !isEdgeOn && fingerWidth > MIN_FINGER_WIDTH && fingerWidth < 0.75 * radius * space.scale;

    return attachHands(arms, hands.filter(isClear), space).map((arm, index) => {
        const [shoulder, elbow, wrist] = arm;
        if (wrist.hand) {
            const isHanging = wrist.y > elbow.y + radius;
            return isHanging ? [shoulder, elbow, { x: wrist.x, y: wrist.y, isVisible: true }] : arm;
        }
        const isBesideTorso = wrist.isVisible && isOnSubject(wrist) && Math.abs(wrist.x) > 3 * radius;
        const hasSkin = [0.6, 1, 1.3].some((share) => isSkin(interpolatePoints(elbow, wrist, share)));
        const isSure = (joint) => (joint === elbow ? elbow.isVisible : isBesideTorso || hasSkin);
        return completeLimb(arm, isSure, { x: 0.6 * SIDES[index] * radius, y: 0.55 * stature });
    });
}

export function completeLegs({ legs, space, stature, radius, isOnSubject }, pictureHeight) {
    return legs.map((leg) => {
        const [hip, knee, ankle] = leg;
        // A raised knee without its foot would be a lump in front of the body.
        const isLump = knee.y < hip.y + radius && space.toPicture(ankle).y > pictureHeight - radius * space.scale;
        const isSure = (joint) => !isLump && (joint.isVisible || isOnSubject(joint));
        return completeLimb(leg, isSure, { x: 0, y: 0.65 * stature });
    });
}

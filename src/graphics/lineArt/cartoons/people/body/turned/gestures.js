import { findBest, getRamp } from '../../../../../../utilities/math/series';
import { getDistance } from '../../../../../drawing/curves';
import { bendLimb } from '../limb';
import { locateJoint } from './stances';

/** The angles that the near and the far arm can have. The first rests. */
// prettier-ignore
const FREE_ARMS = [
    [[-10, 2], [-36, -14], [0, 62]],
    [[14, 26], [30, 70], [24, 104], [38, 140], [74, 100], [104, 142]],
];
/** A near arm that swings farther back shows only behind the torso. */
const MIN_FRONT_ANGLE = -70;

/**
 * Returns the angles of the near and the far arm for `arms`, whose joints are in bone lengths. A missing arm rests. From
 * the side, the pose model mixes up the two, and only the far one has room to gesture.
 */
export function chooseTurnedArms(arms) {
    const measureReach = (arm) => (arm ? arm[2].x - arm[2].y : -2);
    const [nearArm, farArm] = [...arms].sort((first, second) => measureReach(first) - measureReach(second));
    const chooseAngles = (arm, candidates) =>
        findBest(candidates, (angles) => (arm ? -getDistance(arm[2], bendLimb(arm[0], angles, 1)[2]) : 0)).item;
    const near = chooseAngles(nearArm, FREE_ARMS[0]);
    // A near hand in front of the belly would meet a far one that rests.
    return [near, chooseAngles(farArm, FREE_ARMS[1].slice(near[1] > 45 ? 1 : 0))];
}

/** Returns the gestures of ../gestures.js for the near and the far arm in a turned `stance`. The first is mirrored. */
export function listTurnedGestures(stance, { shoulder }, arms = stance.arms) {
    const createGesture = ([upperArm, forearm, wrist = forearm], side) => {
        // The near shoulder moves forward with its arm.
        const share = side > 0 ? 0.62 : 0.62 - 0.36 * Math.sqrt(getRamp(upperArm, -4, 90));
        const { x, y } = locateJoint(stance, share * side * shoulder.x, 1.18 * shoulder.y);
        return {
            angles: [side * upperArm, side * forearm],
            wristAngle: side * wrist,
            shoulder: { x: side * x, y },
            hand: forearm > 130 ? 'spread' : stance.hand,
        };
    };
    return [
        { ...createGesture(arms[0], -1), front: arms[0][0] > MIN_FRONT_ANGLE ? 'shoulder' : null },
        { ...createGesture(arms[1], 1), isThumbOut: true },
    ];
}

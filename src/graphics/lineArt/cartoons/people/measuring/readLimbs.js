// The pose model also guesses joints that are hidden or not there at all. Such a limb is null.
import { getDistance, interpolatePoints } from '../../../../drawing/curves';
import { movePoint } from '../../../../drawing/shapes';
import { SIDES } from '../../../featureKit/faceSpace';

/** As shares of the stature. A shorter bone points at the camera. */
const BONE_LENGTHS = { arm: 0.4, leg: 0.5 };

/** Returns the joints of `limb` in bone lengths from its root. What points at the camera hangs down. */
function normalizeLimb(limb, minLength) {
    const points = limb.slice(0, 3);
    const joints = [{ x: 0, y: 0 }];
    for (const [index, end] of points.slice(1).entries()) {
        const start = points[index];
        const length = Math.max(minLength, getDistance(start, end));
        const sag = (1 - getDistance(start, end) / length) / 2;
        joints.push(movePoint(joints[index], (end.x - start.x) / length, (end.y - start.y) / length + sag));
    }
    return joints;
}

export function readArms(person) {
    const { arms, stature, isSkin, isOnSubject } = person;
    return arms.map((arm) => {
        const [, elbow, wrist] = arm;
        const hasSkin = [0.6, 1, 1.3].some((share) => isSkin(interpolatePoints(elbow, wrist, share)));
        const isSure = wrist.isVisible ? hasSkin || isOnSubject(wrist) : hasSkin && elbow.isVisible;
        return isSure ? normalizeLimb(arm, BONE_LENGTHS.arm * stature) : null;
    });
}

/** True if both wrists are raised, or lie at least `minReach` bone lengths out from the shoulders. */
export const hasOpenArms = (person, minReach) =>
    readArms(person).every(
        (arm, index) => arm && arm[2].y < 1.3 && (arm[2].y < -0.8 || SIDES[index] * arm[2].x > minReach),
    );

/** In the pose model's units, in which a torso is about 65 long. */
const MIN_SEATED_KNEE_DEPTH = 150;

/** The thighs of somebody who sits and faces the camera point at it. */
export const isSeatedInFront = ({ legs }) =>
    legs.every(([hip, knee]) => knee.isVisible && hip.z - knee.z > MIN_SEATED_KNEE_DEPTH);

export function readLegs(person) {
    const { legs, stature, isOnSubject } = person;
    const isShown = (joint) => joint.isVisible || isOnSubject(joint);
    const boneLength = BONE_LENGTHS.leg * stature;
    // A shin that the photo cuts off hangs down.
    const completeLeg = ([hip, knee, ankle]) => [hip, knee, isShown(ankle) ? ankle : movePoint(knee, 0, boneLength)];
    return legs.every(([, knee]) => isShown(knee)) && !person.isGuessed
        ? legs.map((leg) => normalizeLimb(completeLeg(leg), boneLength))
        : null;
}

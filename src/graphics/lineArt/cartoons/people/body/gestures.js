// A pose also has arms that point at the camera, hide behind the body or are only guessed. Each is drawn in the nearest
// of a few gestures, which all look natural.
import { findBest } from '../../../../../utilities/math/series';
import { getDistance } from '../../../../drawing/curves';
import { positionShape } from '../../../../drawing/shapes';
import { SIDES } from '../../../featureKit/faceSpace';
import { bendLimb, reachPoint } from './limb';

/** Of a right arm, with the `angles` of limb.js. The forearm of some lies in front of the torso, with its
 * `wrist` at these shares of the shoulder and the torso. */
export const GESTURES = {
    resting: { angles: [23, 11], hand: 'relaxed', isLow: true, bonus: 0.1 },
    lifted: { angles: [32, 48], hand: 'spread', isLow: true },
    offering: { angles: [32, 112], hand: 'spread' },
    reaching: { angles: [52, 72], hand: 'spread' },
    spread: { angles: [78, 98], hand: 'spread' },
    waving: { angles: [54, 146], hand: 'spread' },
    cheering: { angles: [106, 148], hand: 'spread' },
    stretching: { angles: [114, 128], hand: 'spread' },
    onHip: { angles: [44, -40], hand: 'relaxed', isLow: true, front: 'forearm', wrist: { x: 1.3, y: 0.72 } },
    onBelly: {
        angles: [26, -62],
        hand: 'relaxed',
        front: 'forearm',
        isExclusive: true,
        bonus: -0.4,
        wrist: { x: 0.42, y: 0.68 },
    },
};
const ORIGIN = { x: 0, y: 0 };

/** Returns one of the GESTURES for an arm of `build`, which hangs closer to the body by `armDrop` degrees. */
export function fitGesture({ angles, wrist, ...gesture }, build, armDrop = build.armDrop) {
    return {
        ...gesture,
        angles: wrist
            ? reachPoint({ x: wrist.x * build.shoulderX, y: wrist.y * build.torsoLength }, build)
            : angles.map((angle) => (angle > 0 && angle < 50 ? angle - armDrop : angle)),
    };
}

/** Returns the gesture of the left and the right of `arms`, whose joints are in bone lengths. A missing arm rests. */
export function chooseGestures(arms, build, { isSeated, armDrop }) {
    // A short, thick arm has no room to fold across the belly.
    const canFold = build.armBoneLength > 4.1 * build.radius;
    const gestures = Object.values(GESTURES).filter(
        ({ isLow, isExclusive }) => !(isSeated && isLow) && (canFold || !isExclusive),
    );

    function rateGesture({ angles, bonus = 0 }, index) {
        const [, elbow, wrist] = positionShape(bendLimb(ORIGIN, angles, 1), ORIGIN, SIDES[index]);
        const arm = arms[index];
        return bonus - (arm ? getDistance(arm[1], elbow) / 2 + getDistance(arm[2], wrist) : 0);
    }

    const chooseGesture = (candidates, index) => findBest(candidates, (gesture) => rateGesture(gesture, index));
    const fits = SIDES.map((_, index) => chooseGesture(gestures, index));
    // Two hands on the belly would overlap.
    if (fits.every(({ item }) => item.isExclusive)) {
        fits[fits[0].score < fits[1].score ? 0 : 1] = { item: isSeated ? GESTURES.reaching : GESTURES.resting };
    }
    // Two equal arms look like a doll's.
    if ([GESTURES.reaching, GESTURES.offering].some((gesture) => fits.every(({ item }) => item === gesture))) {
        return [GESTURES.reaching, GESTURES.waving].map((gesture) => fitGesture(gesture, build, armDrop));
    }
    if (fits.every(({ item }) => item === GESTURES.resting)) {
        fits[1] = { item: GESTURES.onHip };
    }
    return fits.map(({ item }) => fitGesture(item, build, armDrop));
}

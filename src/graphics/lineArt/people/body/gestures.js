// A pose also has arms that point at the camera, hide behind the body or are only guessed. Each is drawn in the nearest
// of a few gestures, which all look natural.
import { findBest } from '../../../../utilities/math/series';
import { getDistance } from '../../../drawing/curves';
import { positionShape } from '../../../drawing/shapes';
import { SIDES } from '../../featureKit/faceSpace';
import { bendLimb } from './limb';

/** Of a right arm, with the `angles` of limb.js. The forearm of some lies in front of the torso. */
const GESTURES = [
    { name: 'resting', angles: [24, 14], hand: 'relaxed', isLow: true, bonus: 0.15 },
    { name: 'lifted', angles: [34, 48], hand: 'spread', isLow: true },
    { name: 'offering', angles: [32, 112], hand: 'spread' },
    { name: 'reaching', angles: [52, 66], hand: 'spread' },
    { name: 'spread', angles: [70, 88], hand: 'spread' },
    { name: 'waving', angles: [46, 150], hand: 'spread' },
    { name: 'cheering', angles: [104, 152], hand: 'spread' },
    { name: 'stretching', angles: [116, 128], hand: 'spread' },
    { name: 'onHip', angles: [44, -40], hand: 'relaxed', bonus: 0.01, isInFront: true },
    { name: 'onBelly', angles: [33, -66], hand: 'relaxed', isInFront: true, isExclusive: true },
];
/** An arm behind the back of a neighbor. */
const EMBRACING = { name: 'embracing', angles: [36, 52], hand: 'relaxed', isBehind: true };
const GRIPPING = { angles: [30, 128], hand: 'fist' };
/** The left and the right arm of a person with each prop of props.js. */
export const PROP_GESTURES = {
    swing: [GRIPPING, GRIPPING],
    guitar: [
        { angles: [30, -50], hand: 'relaxed', isInFront: true },
        { angles: [16, 138], hand: 'fist' },
    ],
};
const HOLDING_ANGLES = [44, 156];
const ORIGIN = { x: 0, y: 0 };

/** Returns the gesture of the left and the right of `arms`, whose joints are in bone lengths. A missing arm rests. */
export function chooseGestures(arms, { isSeated, heldThing, isTouching = [], armDrop }) {
    const gestures = GESTURES.filter(({ isLow }) => !(isSeated && isLow));

    function rateGesture({ angles, bonus = 0 }, index) {
        const [, elbow, wrist] = positionShape(bendLimb(ORIGIN, angles, 1), ORIGIN, SIDES[index]);
        const arm = arms[index];
        return bonus - (arm ? getDistance(arm[1], elbow) / 2 + getDistance(arm[2], wrist) : 0);
    }

    const chooseGesture = (candidates, index) => findBest(candidates, (gesture) => rateGesture(gesture, index));
    const fits = SIDES.map((_, index) => chooseGesture(gestures, index));
    // Two hands in front of the torso would overlap.
    if (fits.every(({ item }) => item.isInFront) && fits.some(({ item }) => item.isExclusive)) {
        const weakerIndex = fits[0].score < fits[1].score ? 0 : 1;
        const freeGestures = gestures.filter(({ isInFront }) => !isInFront);
        fits[weakerIndex] = chooseGesture(freeGestures, weakerIndex);
    }
    return fits.map(({ item }, index) => {
        const isHolding = heldThing?.shape && heldThing.armIndex === index;
        const freeGesture = isHolding ? { angles: HOLDING_ANGLES, hand: heldThing.shape } : item;
        const { angles, ...gesture } = isTouching[index] ? EMBRACING : freeGesture;
        return { ...gesture, angles: angles.map((angle) => (angle > 0 && angle < 50 ? angle - armDrop : angle)) };
    });
}

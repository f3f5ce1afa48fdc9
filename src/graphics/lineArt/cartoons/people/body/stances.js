// As with the arms of gestures.js, the legs are drawn in one of a few stances. Each is of a person who heads right.
import { getMean } from '../../../../../utilities/math/series';

/** `toeSide` is the sign of x toward which the shoe points, and `shoeAngle` is the angle of its ankle. */
const createLeg = (angles, toeSide, shoeAngle = 0) => ({ angles, toeSide, shoeAngle });

/** A stance has its left and its right leg, can `lean` clockwise by some degrees, and can come with its own `gestures`. */
export const STANCES = {
    standing: { legs: [createLeg([-3, -1], -1), createLeg([8, 3], 1)] },
    straddling: { legs: [createLeg([-17, -9], -1), createLeg([17, 9], 1)] },
    sitting: { legs: [createLeg([-62, -62], -1, 18), createLeg([62, 62], 1, -18)], lap: 'open' },
    crossLegged: { legs: [createLeg([-62, -62], -1), createLeg([62, 62], 1)], lap: 'crossed' },
    // The thighs of a person on a seat point at the viewer.
    perching: { legs: [createLeg([-30, 4], -1, 12), createLeg([32, -2], 1, -12)], legScale: 0.75 },
    walking: { legs: [createLeg([-8, -26], 1, -22), createLeg([20, 8], 1, 6)], lean: 2 },
    jumping: { legs: [createLeg([6, -72], 1, -76), createLeg([42, -34], 1, -44)], lean: -4 },
    pedaling: { legs: [createLeg([62, -6], 1, -4), createLeg([22, -14], 1, -12)], legScale: 0.92 },
    kicking: { legs: [createLeg([0, -10], 1, -6), createLeg([46, 30], 1, 14)], lean: -6 },
    running: {
        legs: [createLeg([-6, -80], 1, -80), createLeg([50, 10], 1, 14)],
        lean: 9,
        gestures: [
            { angles: [62, -8], hand: 'fist' },
            { angles: [44, 132], hand: 'fist' },
        ],
    },
};

/**
 * Returns the `name` of the stance of `legs`, whose joints are in bone lengths from their hips, and the `heading` of the
 * knees: 1 for right, and -1 for left.
 */
export function chooseStance(legs) {
    const [knees, ankles] = [1, 2].map((index) => legs.map((leg) => leg[index]));
    const bend = getMean(legs.map(([, knee, ankle]) => knee.x * ankle.y - knee.y * ankle.x));
    const [highY, lowY] = ankles.map(({ y }) => y).sort((first, second) => first - second);
    const stride = Math.abs(ankles[1].x - ankles[0].x);
    const conditions = {
        sitting: lowY < 1.05,
        perching: legs.every(([, knee, ankle]) => knee.y < 0.8 && ankle.y > knee.y + 0.7),
        jumping: legs.every(([, knee, ankle]) => knee.y > 0.75 && ankle.y < knee.y + 0.6),
        running: lowY - highY > 0.27 || (stride > 1.3 && Math.abs(bend) > 0.25),
        walking: stride > 0.4 && Math.abs(bend) > 0.15,
        straddling: stride > 0.55 && knees[1].x > knees[0].x,
        standing: true,
    };
    return { name: Object.keys(conditions).find((name) => conditions[name]), heading: bend < 0 ? -1 : 1 };
}

// As with the arms of gestures.js, the legs are drawn in one of a few stances. Each is of a person who heads right.
import { TURNED_STANCES } from './turned/stances';

/** `toeSide` is the sign of x toward which the shoe points, and `shoeAngle` is the angle of its ankle. */
const createLeg = (angles, toeSide, shoeAngle = 0) => ({ angles, toeSide, shoeAngle });

/** A stance has its left and its right leg, and can `lean` clockwise by some degrees. */
export const STANCES = {
    standing: { legs: [createLeg([-3, -1], -1), createLeg([8, 3], 1)] },
    straddling: { legs: [createLeg([-17, -9], -1), createLeg([17, 9], 1)] },
    sitting: { legs: [createLeg([-46, -46], -1, 26), createLeg([46, 46], 1, -26)], lap: 'open' },
    crossLegged: { legs: [createLeg([-62, -62], -1), createLeg([62, 62], 1)], lap: 'crossed' },
    // The thighs of a person on a seat point at the viewer.
    perching: { legs: [createLeg([-30, 4], -1, 12), createLeg([32, -2], 1, -12)], legScale: 0.75 },
    jumping: { legs: [createLeg([6, -72], 1, -76), createLeg([42, -34], 1, -44)], lean: -4 },
    floating: { legs: [] },
    ...TURNED_STANCES,
};

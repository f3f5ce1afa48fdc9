// As with the arms of gestures.js, the legs are drawn in the nearest of a few stances.
import { findBest, sumValues } from '../../../../utilities/math/series';
import { getDistance } from '../../../drawing/curves';
import { bendLimb } from './limb';

/** `toeSide` is the sign of x toward which the shoe points, and `shoeAngle` is the angle of its ankle. */
const createLeg = (angles, toeSide, shoeAngle = 0) => ({ angles, toeSide, shoeAngle });

const flipLeg = ({ angles, toeSide, shoeAngle }) =>
    createLeg(
        angles.map((angle) => -angle),
        -toeSide,
        -shoeAngle,
    );

const createPair = (rightLeg) => [flipLeg(rightLeg), rightLeg];

/** A stance has its left and its right leg. */
export const STANDING = { name: 'standing', legs: createPair(createLeg([5, 2], 1)), bonus: 0.2 };
/** The thighs of a person on a seat point at the viewer. */
export const PERCHING = { name: 'perching', legs: createPair(createLeg([24, -2], 1, -14)), legScale: 0.66 };
const STANCES = [
    STANDING,
    { name: 'straddling', legs: createPair(createLeg([18, 11], 1)) },
    { name: 'sitting', legs: createPair(createLeg([62, 62], 1, -18)), isSeated: true, bonus: -0.3 },
    { name: 'jumping', legs: [createLeg([8, -70], 1, -70), createLeg([30, -50], 1, -50)], bonus: -0.2 },
    { name: 'walking', legs: [createLeg([-10, -22], 1, -16), createLeg([20, 8], 1, 4)] },
    { name: 'running', legs: [createLeg([-10, -72], 1, -66), createLeg([36, 6], 1, 4)] },
].flatMap((stance) => [stance, { ...stance, legs: stance.legs.map(flipLeg).reverse() }]);

/** Returns the stance for `legs`, whose joints are in bone lengths from their hips. Without any, a baby sits. */
export function chooseStance(legs, { isInfant, facing }) {
    function measureDistance({ angles }, index) {
        const joints = bendLimb({ x: 0, y: 0 }, angles, 1);
        return legs ? getDistance(legs[index][1], joints[1]) + getDistance(legs[index][2], joints[2]) : 0;
    }

    // Feet that are about as high as the hips are on the ground with them, wherever they point.
    const isSeated = legs ? legs.every(([, , ankle]) => ankle.y < 1.1) : isInfant;
    if (!isSeated && legs?.every(([, knee, ankle]) => knee.y < 0.75 && ankle.y > knee.y + 0.7)) {
        return PERCHING;
    }
    const stances = STANCES.filter((stance) => Boolean(stance.isSeated) === Boolean(isSeated));
    return findBest(
        stances,
        (stance) =>
            (stance.bonus ?? 0) +
            (facing * (stance.legs[0].toeSide + stance.legs[1].toeSide)) / 16 -
            sumValues(stance.legs.map(measureDistance)),
    ).item;
}

import { getMean } from '../../../../../utilities/math/series';
import { getDirection } from '../../../../drawing/curves';
import { isBaby, isChild } from '../../../../subject/classes/classifyFaces';
import { hasSkirt } from '../body/skirt';
import { hasOpenArms, isSeatedInFront, readLegs } from './readLimbs';

/** In lengths of the torso. Narrower shoulders are seen from the side. */
const MAX_TURNED_WIDTH = 0.7;
/** See hasOpenArms. A runner keeps their arms closer. */
const MIN_JUMPING_REACH = 1.1;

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
        running: lowY - highY > 0.27 || (stride > 1.1 && Math.abs(bend) > 0.15),
        walking: stride > 0.4 && Math.abs(bend) > 0.15,
        straddling: stride > 0.55 && knees[1].x > knees[0].x,
        standing: true,
    };
    return { name: Object.keys(conditions).find((name) => conditions[name]), heading: bend < 0 ? -1 : 1 };
}

/** True if the torso leans on both hands, which are on the ground with the feet. */
function isCrawling({ arms, legs, space, torsoLength }) {
    const [[shoulderY, , wristY], [hipY, , ankleY]] = [arms, legs].map((limbs) =>
        [0, 1, 2].map((index) => getMean(limbs.map((limb) => space.toPicture(limb[index]).y)) / space.scale),
    );
    return (
        space.down.y < 0.93 &&
        arms.some(([, , wrist]) => wrist.isVisible) &&
        wristY > Math.max(hipY, shoulderY + 0.6 * torsoLength, ankleY - 0.2 * torsoLength)
    );
}

const hasVisibleKnee = ({ legs, isOnSubject }) => legs.some(([, knee]) => knee.isVisible && isOnSubject(knee));

/** Returns the stance and the heading of somebody who is on the ground and seen from the side, or null. */
function readLowStance(person) {
    const { legs, space, isGuessed } = person;
    if (isGuessed || !hasVisibleKnee(person)) {
        return null;
    }
    // These are directions in the photo, where y points to the ground.
    const measureBone = (limb, index) => getDirection(...limb.slice(index, index + 2).map(space.toPicture));
    const [thighs, shins] = [0, 1].map((index) => legs.map((leg) => measureBone(leg, index)));
    const heading = Math.sign(getMean(thighs.map(({ x }) => x))) || 1;
    const shin = { x: heading * getMean(shins.map(({ x }) => x)), y: getMean(shins.map(({ y }) => y)) };
    const conditions = {
        kneeling: shin.x < -0.5 && shin.y < 0.4,
        lounging: shin.x > 0.35 && thighs.every(({ y }) => y < 0.6),
        crouching: shin.x <= 0.35 && thighs.every(({ y }) => y < 0.6),
    };
    const name = Object.keys(conditions).find((each) => conditions[each]);
    return name && space.down.y > 0.5 && thighs.every(({ x }) => heading * x > 0.6) ? { name, heading } : null;
}

/** A skirt would hide crossed legs. Legs that point at the viewer suit only a baby, but leave room for a neighbor. */
export function chooseSeatedStance({ maturity, outfit, isTouching }) {
    if (maturity > 0.42 && !hasSkirt(outfit)) {
        return 'crossLegged';
    }
    return maturity < 0.25 || isTouching.includes(true) ? 'sitting' : 'lounging';
}

function refineStance(name, person) {
    const { legs, isTouching } = person;
    // A child who crouches has the same legs as on a seat, and gets no bench.
    if (name === 'sitting' || (isChild(person) && (name === 'perching' || isSeatedInFront(person)))) {
        // The pose model also folds legs that are only hidden.
        const isSure = isBaby(person) || hasVisibleKnee(person);
        return isSure ? chooseSeatedStance(person) : 'standing';
    }
    if (isSeatedInFront(person)) {
        return 'perching';
    }
    // A foot that the photo cuts off is squeezed into it, as if it were raised.
    const footCount = legs.filter(([, , ankle]) => ankle.isVisible).length;
    if (name === 'perching' && footCount < 2) {
        return 'standing';
    }
    // A baby who crawls or kneels has the legs of a runner.
    if (name === 'running' && isBaby(person)) {
        return 'sitting';
    }
    const isInAir =
        ['running', 'walking', 'straddling'].includes(name) &&
        footCount === 2 &&
        hasOpenArms(person, MIN_JUMPING_REACH);
    if (isChild(person) && isInAir && !isTouching.includes(true)) {
        return 'jumping';
    }
    return name === 'running' && (footCount === 0 || isTouching.includes(true)) ? 'walking' : name;
}

/** True if both the shoulders and the face of a person are seen from the side. */
export const isSideways = ({ arms: [[left], [right]], torsoLength, isGuessed, likeness: { turn } }) =>
    Math.abs(turn) > 0.6 && (isGuessed || right.x - left.x < MAX_TURNED_WIDTH * torsoLength);

/** Returns the `name` of a person's stance in body/stances.js, and the sign of x toward which they are `heading`. */
export function readStance(person) {
    if (isChild(person) && isCrawling(person)) {
        return { name: 'crawling', heading: -Math.sign(person.space.down.x) };
    }
    const isTouching = person.isTouching.includes(true);
    // The pose model also finds legs for a baby who lies in a seat, and takes those of a neighbor.
    const hasSureLegs =
        !(isBaby(person) || isTouching) ||
        person.legs.every(([, , ankle]) => ankle.isVisible || (person.isOnSubject(ankle) && !isTouching));
    const lowStance = hasSureLegs && readLowStance(person);
    if (lowStance) {
        return lowStance;
    }
    const legs = hasSureLegs && readLegs(person);
    const { name, heading = 1 } = legs ? chooseStance(legs) : { name: isBaby(person) ? 'sitting' : 'standing' };
    const { turn } = person.likeness;
    return { name: refineStance(name, person), heading: Math.abs(turn) > 0.6 ? Math.sign(turn) : heading };
}

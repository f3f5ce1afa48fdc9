import { interpolateValues } from '../../../../utilities/math/series';
import { isBaby, isChild } from '../../../subject/classes/classifyFaces';
import { orderArms } from '../figure';
import { createBuild } from './body/builds';
import { chooseGestures, fitGesture, GESTURES } from './body/gestures';
import { hasSkirt } from './body/skirt';
import { chooseStance, STANCES } from './body/stances';
import { drawBasket } from './body/swaddle';
import { isSeatedInFront, readArms, readLegs } from './measuring/readLimbs';
import { drawBench } from './props/seats';

/** The builds of the youngest and the oldest in a row that is cut off or whole. */
const MATURITY_RANGES = { cut: [0.08, 0.95], whole: [0.08, 0.85] };
// In degrees.
/** Arms hang this much farther out beside a skirt. */
const SKIRT_CLEARANCE = 11;
const HOLDING_ANGLES = [44, 150];

/**
 * Returns the stance of somebody whom the pose model has seated on the ground. It also folds legs that are only hidden.
 */
function chooseGroundStance(person) {
    const { legs, maturity, outfit, isOnSubject } = person;
    if (!isBaby(person) && !legs.some(([, knee]) => knee.isVisible && isOnSubject(knee))) {
        return 'standing';
    }
    return maturity > 0.42 && !hasSkirt(outfit) ? 'crossLegged' : 'sitting';
}

function refineStance(name, person) {
    // A child who crouches has the same legs as on a seat, and gets no bench.
    if (name === 'sitting' || (isChild(person) && (name === 'perching' || isSeatedInFront(person)))) {
        return chooseGroundStance(person);
    }
    if (isSeatedInFront(person)) {
        return 'perching';
    }
    // A foot that the photo cuts off is squeezed into it, as if it were raised.
    const footCount = person.legs.filter(([, , ankle]) => ankle.isVisible).length;
    if (name === 'perching' && footCount < 2) {
        return 'standing';
    }
    // A baby who crawls or kneels has the legs of a runner.
    if (name === 'running' && isBaby(person)) {
        return 'sitting';
    }
    return name === 'running' && (footCount === 0 || person.isTouching.includes(true)) ? 'walking' : name;
}

function readStance(person) {
    // The pose model also finds legs for a baby who lies in a seat, and takes those of a neighbor.
    const hasSureLegs =
        !(isBaby(person) || person.isTouching.includes(true)) ||
        person.legs.every(
            ([, , ankle]) => ankle.isVisible || (person.isOnSubject(ankle) && !person.isTouching.includes(true)),
        );
    const legs = hasSureLegs && readLegs(person);
    const { name, heading = 1 } = legs ? chooseStance(legs) : { name: isBaby(person) ? 'sitting' : 'standing' };
    const { turn } = person.likeness;
    return {
        stance: STANCES[refineStance(name, person)],
        heading: Math.abs(turn) > 0.6 ? Math.sign(turn) : heading,
    };
}

function planGestures(person, { stance, heading, build }) {
    const arms = readArms(person);
    if (stance.gestures) {
        return orderArms(stance.gestures, heading);
    }
    // A veil hides the arms down to the elbows.
    if (person.outfit.hat === 'veil') {
        return [GESTURES.lifted, GESTURES.lifted].map((gesture) => fitGesture(gesture, build));
    }
    // Two resting arms look stiff on a child.
    if (isChild(person) && !stance.lap && !arms.some(Boolean)) {
        return orderArms(
            [GESTURES.onHip, GESTURES.waving].map((gesture) => fitGesture(gesture, build)),
            heading,
        );
    }
    // A portrait's page would cut through a hand on the hip.
    if (!stance.lap && !person.legs.some(([hip]) => person.isInPicture(hip)) && !arms.some(Boolean)) {
        return [GESTURES.resting, GESTURES.resting].map((gesture) => fitGesture(gesture, build));
    }
    const armDrop = build.armDrop - (hasSkirt(person.outfit) ? SKIRT_CLEARANCE : 0);
    return chooseGestures(arms, build, { isSeated: stance.lap === 'open', armDrop });
}

/**
 * Returns the plan that drawPerson takes for a person of measureGroup.js in the pose of the photo, or standing if
 * the body `isCut`. Its `gestures` are those of the left and the right arm on the page, whatever its `heading`.
 */
export function planBody(person, isCut) {
    const { outfit, maturity, isFeminine, heldThing, likeness } = person;
    const build = createBuild(interpolateValues(...MATURITY_RANGES[isCut ? 'cut' : 'whole'], maturity), isFeminine);
    const { stance: ownStance, heading } = readStance(person);
    const stance = isCut ? STANCES.standing : ownStance;
    const freeGestures = planGestures(person, { stance, heading, build });
    return {
        person,
        build,
        outfit,
        stance,
        heading,
        gestures: freeGestures.map((gesture, index) =>
            heldThing?.shape && heldThing.armIndex === index
                ? { angles: HOLDING_ANGLES, hand: heldThing.shape }
                : gesture,
        ),
        lean: heading * (stance.lean ?? 0),
        backdrop: stance === STANCES.perching ? [drawBench(build)] : [],
        isChestHidden: outfit.hat === 'scarf' || (person.hairstyle.length > 70 && outfit.pattern === 'plain'),
        ...(likeness.eyeState === 'asleep' && {
            swaddleLength: 1,
            stance: STANCES.sitting,
            lean: 0,
            backdrop: [drawBasket()],
        }),
    };
}

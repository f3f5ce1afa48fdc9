import { interpolateValues } from '../../../../utilities/math/series';
import { positionShape } from '../../../drawing/shapes';
import { isChild } from '../../../subject/classes/classifyFaces';
import { orderArms } from '../figure';
import { createBuild } from './body/builds';
import { chooseGestures, fitGesture, GESTURES } from './body/gestures';
import { hasSkirt } from './body/skirt';
import { STANCES } from './body/stances';
import { drawBasket } from './body/swaddle';
import { chooseTurnedArms, listTurnedGestures } from './body/turned/gestures';
import { hasOpenArms, readArms } from './measuring/readLimbs';
import { chooseSeatedStance, isSideways, readStance } from './measuring/readStance';
import { drawBench } from './props/seats';

/** The builds of the youngest and the oldest in a row that is cut off or whole. */
const MATURITY_RANGES = { cut: [0.08, 0.95], whole: [0.08, 0.85] };
/** See hasOpenArms. Arms that are spread wider show only from the front. */
const MAX_TURNED_REACH = 0.5;
// In degrees.
/** Arms hang this much farther out beside a skirt. */
const SKIRT_CLEARANCE = 11;
const HOLDING_ANGLES = [44, 150];

const crossesChest = ({ front, angles: [, forearm] }) => front === 'shoulder' && forearm < -30;

/** A look's `activity` can name a stance. */
function planStance(person, isCut) {
    const { name, heading } = readStance(person);
    const { activity } = person.look;
    if (activity in STANCES) {
        return { stance: STANCES[activity === 'sitting' ? chooseSeatedStance(person) : activity], heading };
    }
    if (!isCut && name !== 'standing' && name !== 'walking') {
        return { stance: STANCES[name], heading };
    }
    const canTurn = !hasOpenArms(person, MAX_TURNED_REACH) && !person.heldThing?.shape && person.outfit.hat !== 'veil';
    const isWalking = !isCut && name === 'walking';
    const frontName = isWalking ? 'straddling' : 'standing';
    const turnedName = isWalking ? 'walking' : 'facing';
    return { stance: STANCES[canTurn && (isWalking || isSideways(person)) ? turnedName : frontName], heading };
}

function planGestures(person, { stance, heading, build }) {
    const arms = readArms(person);
    if (stance.isTurned) {
        const forwardArms = arms.map((arm) => arm && positionShape(arm, arm[0], heading));
        return orderArms(listTurnedGestures(stance, build, stance.arms ?? chooseTurnedArms(forwardArms)), heading);
    }
    if (stance === STANCES.jumping) {
        return [GESTURES.spread, GESTURES.stretching];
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
    const { stance, heading } = planStance(person, isCut);
    const freeGestures = planGestures(person, { stance, heading, build });
    return {
        person,
        build,
        outfit,
        stance,
        heading,
        gestures: freeGestures.map((gesture, index) =>
            heldThing?.shape && heldThing.armIndex === index && !stance.isTurned
                ? { angles: HOLDING_ANGLES, hand: heldThing.shape }
                : gesture,
        ),
        backdrop: stance === STANCES.perching ? [drawBench(build)] : [],
        isChestHidden:
            freeGestures.some(crossesChest) ||
            outfit.hat === 'scarf' ||
            (person.hairstyle.length > 70 && outfit.pattern === 'plain'),
        ...(likeness.eyeState === 'asleep' &&
            !person.look.activity && {
                swaddleLength: 1,
                stance: STANCES.sitting,
                backdrop: [drawBasket()],
            }),
    };
}

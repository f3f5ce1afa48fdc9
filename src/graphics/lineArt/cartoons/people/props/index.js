import { transformLayer } from '../../../../drawing/stackLayers';
import { orderArms } from '../../figure';
import { drawToy } from '../../toys/drawToy';
import { fitGesture, GESTURES } from '../body/gestures';
import { locatePalm } from '../body/limb';
import { STANCES } from '../body/stances';
import { showsKnee } from '../measuring/measurePerson';
import { drawBall, locateBall, locateBounce } from './balls';
import { drawCake } from './cake';
import { planGuitar } from './guitar';
import { HELD_THINGS } from './heldThings';
import { drawBicycle, drawSkateboard } from './rides';
import { drawBench, drawSwing } from './seats';

const GRIPPING = { angles: [40, 122], hand: 'fist', wristAngle: 98 };
const STEERING = { angles: [56, 78], hand: 'fist' };

const isSeated = (stance) => Boolean(stance.lap) || stance === STANCES.perching;

/** The panels of a jersey pass for a bib or a collar. */
function dressAsPlayer({ person, outfit }) {
    const legwear = showsKnee(person) ? outfit.legwear : 'shorts';
    return { ...outfit, legwear, collar: outfit.sleeves === 'none' ? 'none' : 'band', outerwear: null };
}

function planSoccer(plan, prop) {
    const { build, heading, backdrop } = plan;
    const stance = plan.stance === STANCES.running || isSeated(plan.stance) ? plan.stance : STANCES.kicking;
    return {
        stance,
        outfit: dressAsPlayer(plan),
        gestures: orderArms(stance.gestures ?? [GESTURES.reaching, GESTURES.spread], heading),
        lean: heading * (stance.lean ?? 0),
        backdrop: [...backdrop, drawBall(prop, locateBall(stance, build))],
    };
}

function planBasketball(plan, prop) {
    const { stance, build, heading, backdrop } = plan;
    return {
        outfit: dressAsPlayer(plan),
        gestures: orderArms([stance.gestures?.[0] ?? GESTURES.reaching, GESTURES.spread], heading),
        backdrop: [...backdrop, drawBall(prop, locateBounce(locatePalm(GESTURES.spread, build)))],
    };
}

function planHeldThing({ build, heading, stance, backdrop }, prop) {
    const gripping = { ...GRIPPING, angles: [34 - 4 * build.armDrop, 126] };
    const freeGesture = fitGesture(stance.lap === 'open' ? GESTURES.reaching : GESTURES.onHip, build);
    return {
        gestures: orderArms([freeGesture, gripping], heading),
        backdrop: [
            ...backdrop,
            ...HELD_THINGS[prop]().map((layer) => transformLayer(layer, locatePalm(gripping, build))),
        ],
    };
}

/** Each returns the fields that it changes in a plan of planBody.js. */
const PLANNERS = {
    soccerBall: planSoccer,
    basketball: planBasketball,
    guitar: ({ build, stance }) => ({
        ...planGuitar(build),
        ...(isSeated(stance)
            ? { stance: STANCES.perching, backdrop: [drawBench(build)] }
            : { stance: STANCES.standing }),
        heading: 1,
        lean: 0,
        isChestHidden: true,
    }),
    swing: ({ build }) => ({
        stance: STANCES.perching,
        lean: 0,
        gestures: [GRIPPING, GRIPPING],
        backdrop: [drawSwing(locatePalm(GRIPPING, build).x, build)],
    }),
    bicycle: ({ build, heading }) => ({
        stance: STANCES.pedaling,
        lean: 0,
        gestures: orderArms([GESTURES.waving, STEERING], heading),
        backdrop: drawBicycle(locatePalm(STEERING, build), build),
    }),
    skateboard: ({ build, heading }) => ({
        stance: STANCES.straddling,
        lean: 0,
        gestures: orderArms([GESTURES.reaching, GESTURES.spread], heading),
        backdrop: drawSkateboard(build),
    }),
    cake: () => ({ layersBeside: drawCake() }),
    teddy: () => ({ layersBeside: [transformLayer(drawToy({ hasNose: true, hasBow: true }), { scale: 0.5 })] }),
    bat: planHeldThing,
    bouquet: planHeldThing,
    racket: planHeldThing,
    bubbles: planHeldThing,
    lolly: planHeldThing,
    umbrella: planHeldThing,
};

/** Returns a `plan` with the prop of its person, if any. A baby who sleeps plays with nothing. */
export function addProp(plan) {
    const { prop, look } = plan.person;
    if (!prop || look.hasProp === false || plan.swaddleLength) {
        return plan;
    }
    return { ...plan, hasProp: true, isGrounded: prop !== 'bouquet', ...PLANNERS[prop](plan, prop) };
}

import { transformLayer } from '../../../../drawing/stackLayers';
import { isBaby } from '../../../../subject/classes/classifyFaces';
import { orderArms } from '../../figure';
import { drawToy } from '../../toys/drawToy';
import { fitGesture, GESTURES } from '../body/gestures';
import { locatePalm } from '../body/limb';
import { STANCES } from '../body/stances';
import { showsKnee } from '../measuring/measurePerson';
import { drawBall, locateBall, locateBounce } from './balls';
import { planBook } from './book';
import { drawCake } from './cake';
import { planGuitar } from './guitar';
import { HELD_THINGS } from './heldThings';
import { planRide, planTurn } from './planRide';
import { drawSkateboard } from './rides';
import { drawBench, drawSwing } from './seats';
import { planSwimRing } from './swimRing';

const GRIPPING = { angles: [40, 122], hand: 'fist', wristAngle: 98 };

const isSeated = (stance) => Boolean(stance.lap) || stance === STANCES.perching;

/** The panels of a jersey pass for a bib or a collar. */
function dressAsPlayer({ person, outfit }) {
    const legwear = showsKnee(person) || person.look.legwear ? outfit.legwear : 'shorts';
    return { ...outfit, legwear, collar: outfit.sleeves === 'none' ? 'none' : 'band', outerwear: null };
}

function planSoccer(plan, prop) {
    const { build, backdrop } = plan;
    const stance = plan.stance === STANCES.running || isSeated(plan.stance) ? plan.stance : STANCES.kicking;
    return {
        ...(stance.isTurned && planTurn(plan, stance)),
        outfit: dressAsPlayer(plan),
        backdrop: [...backdrop, drawBall(prop, locateBall(stance, build))],
    };
}

/** Whoever holds something faces the viewer. */
const faceViewer = (stance) => (stance.isTurned ? STANCES.standing : stance);

function planBasketball(plan, prop) {
    const { stance, build, heading, backdrop } = plan;
    return {
        stance: faceViewer(stance),
        outfit: dressAsPlayer(plan),
        gestures: orderArms([GESTURES.reaching, GESTURES.spread], heading),
        backdrop: [...backdrop, drawBall(prop, locateBounce(locatePalm(GESTURES.spread, build)))],
    };
}

function planHeldThing({ build, heading, stance, backdrop }, prop) {
    const gripping = { ...GRIPPING, angles: [34 - 4 * build.armDrop, 126] };
    const freeGesture = fitGesture(stance.lap === 'open' ? GESTURES.reaching : GESTURES.onHip, build);
    return {
        stance: faceViewer(stance),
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
        ...(isSeated(stance) || stance === STANCES.lounging || stance === STANCES.crouching
            ? { stance: STANCES.perching, backdrop: [drawBench(build)] }
            : { stance: STANCES.standing }),
        heading: 1,
        isChestHidden: true,
    }),
    swing: ({ build }) => ({
        stance: STANCES.perching,
        gestures: [GRIPPING, GRIPPING],
        backdrop: [drawSwing(locatePalm(GRIPPING, build).x, build)],
    }),
    bicycle: planRide,
    scooter: planRide,
    sled: planRide,
    skis: planRide,
    slide: planRide,
    horse: planRide,
    book: ({ build, person }) => ({
        ...planBook(build),
        stance: isBaby(person) ? STANCES.sitting : STANCES.crossLegged,
        backdrop: [],
        isChestHidden: true,
    }),
    skateboard: ({ build, heading }) => ({
        stance: STANCES.straddling,
        gestures: orderArms([GESTURES.reaching, GESTURES.spread], heading),
        backdrop: drawSkateboard(build),
    }),
    swimRing: ({ build, heading, outfit }) => ({
        ...planSwimRing(build),
        stance: STANCES.floating,
        outfit: { ...outfit, outerwear: null, collar: 'band', sleeves: 'short', legwear: 'shorts' },
        gestures: orderArms([GESTURES.stretching, GESTURES.cheering], heading),
    }),
    cake: () => ({ layersBeside: drawCake() }),
    teddy: () => ({
        layersBeside: [transformLayer(drawToy({ hasNose: true, hasBow: true, isPlush: true }), { scale: 0.62 })],
    }),
    balloons: planHeldThing,
    bat: planHeldThing,
    bouquet: planHeldThing,
    racket: planHeldThing,
    bubbles: planHeldThing,
    lolly: planHeldThing,
    umbrella: planHeldThing,
};

/** Returns a `plan` with the prop of its person, if any. A baby who sleeps plays with nothing. */
export function addProp(plan) {
    const { prop } = plan.person;
    if (!prop || plan.swaddleLength) {
        return plan;
    }
    return { ...plan, hasProp: true, isGrounded: prop !== 'bouquet', ...PLANNERS[prop](plan, prop) };
}

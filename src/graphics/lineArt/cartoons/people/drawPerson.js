import { SIDES } from '../../featureKit/faceSpace';
import { mapLayers, orderArms, placeFigure } from '../figure';
import { drawBody } from './body';
import { locatePalm } from './body/limb';
import { drawSwaddle } from './body/swaddle';
import { isLevel } from './body/turned/stances';
import { drawHead } from './head';
import { placeHead } from './head/placeHead';

/** Somebody who is seen from the side looks ahead, with any ponytail behind them. */
const lookAhead = ({ likeness, hairstyle }, heading) => ({
    likeness: { ...likeness, turn: heading * Math.max(0.6, heading * likeness.turn) },
    hairstyle: { ...hairstyle, side: -heading },
});

/** Returns the figure (see figure.js) of a `plan` of planGroup.js, in the space of builds.js. */
export function drawPerson(plan) {
    const { person, build, stance, gestures, heading, carriedPlan, backdrop = [], held = [] } = plan;
    const head = placeHead(drawHead({ ...person, ...(stance.isTurned && lookAhead(person, heading)) }), person, {
        neckLength: isLevel(stance) ? -build.radius : build.neckLength,
        tilt: plan.headTilt,
    });
    const turnBody = (layers) => (heading < 0 ? mapLayers(layers, ({ x, y }) => ({ x: -x, y })) : layers);
    const carried = carriedPlan ? placeFigure(drawPerson(carriedPlan), carriedPlan.placement).layers : [];
    const { trunk, frontArms } = plan.swaddleLength
        ? { trunk: [drawSwaddle(plan.swaddleLength)], frontArms: [] }
        : drawBody({ ...plan, gestures: orderArms(gestures, heading) });
    const layers = [
        ...turnBody(backdrop),
        ...head.back,
        ...turnBody(trunk),
        ...carried.filter(({ isHead }) => !isHead),
        ...turnBody([...held, ...frontArms]),
        ...head.front.map((layer) => ({ ...layer, isHead: true })),
        ...carried.filter(({ isHead }) => isHead),
    ];
    const palms = gestures
        .map((gesture) => locatePalm(gesture, build))
        .map(({ x, y }, index) => ({ x: SIDES[index] * x, y }));
    return placeFigure(
        { layers, palms, hips: { x: 0, y: build.torsoLength } },
        { angle: heading * (stance.lean ?? 0) },
    );
}

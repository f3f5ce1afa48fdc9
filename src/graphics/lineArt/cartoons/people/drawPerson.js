import { SIDES } from '../../featureKit/faceSpace';
import { createPlacer, mapLayers, orderArms, placeFigure } from '../figure';
import { drawBody } from './body';
import { locatePalm } from './body/limb';
import { drawSwaddle } from './body/swaddle';
import { drawHead } from './head';

/** Where a head turns on its neck, above its chin. */
const PIVOT_HEIGHT = 14;

/** Returns the Layers of a head on its neck. */
function placeHead({ person, build, headTilt }) {
    const { back, front, chinY } = drawHead(person);
    const placePoint = createPlacer({ y: -build.neckLength - PIVOT_HEIGHT, angle: headTilt });
    const placeLayers = (layers) => mapLayers(layers, ({ x, y }) => placePoint({ x, y: y - chinY + PIVOT_HEIGHT }));
    return { back: placeLayers(back), front: placeLayers(front) };
}

/** Returns the figure (see figure.js) of a `plan` of planGroup.js, in the space of builds.js. */
export function drawPerson(plan) {
    const { build, gestures, heading, lean, carriedPlan, backdrop = [], held = [] } = plan;
    const head = placeHead(plan);
    const turnBody = (layers) => (heading < 0 ? mapLayers(layers, ({ x, y }) => ({ x: -x, y })) : layers);
    const carried = carriedPlan ? placeFigure(drawPerson(carriedPlan), carriedPlan.placement).layers : [];
    const { trunk, frontArms } = plan.swaddleLength
        ? { trunk: [drawSwaddle(plan.swaddleLength)], frontArms: [] }
        : drawBody({ ...plan, gestures: orderArms(gestures, heading) });
    const isOverArms = ({ isHead }) => isHead && carriedPlan.swaddleLength > 0;
    const layers = [
        ...turnBody(backdrop),
        ...head.back,
        ...turnBody(trunk),
        ...carried.filter((layer) => !isOverArms(layer)),
        ...turnBody([...held, ...frontArms]),
        ...head.front.map((layer) => ({ ...layer, isHead: true })),
        ...carried.filter(isOverArms),
    ];
    const palms = gestures
        .map((gesture) => locatePalm(gesture, build))
        .map(({ x, y }, index) => ({ x: SIDES[index] * x, y }));
    return placeFigure({ layers, palms, hips: { x: 0, y: build.torsoLength } }, { angle: lean });
}

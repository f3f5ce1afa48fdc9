// Shapes are from between the eyes, which are 50 apart.
import { resampleCurve } from '../../../drawing/curves';
import { createEllipse } from '../../../drawing/shapes';
import { stackLayers, transformLayer } from '../../../drawing/stackLayers';
import { drawBead } from '../../animals/eyes';
import { traceOval } from '../../animals/oval';
import { SIDES } from '../../featureKit/faceSpace';
import { createScallop } from '../../fur/tufts';
import { addMirrorImage, closeCurve, createLayer, flipCurve, traceEdge } from '../../layers';
import { drawHat } from '../people/head/hats';

const SCALLOP_LENGTH = 19;
/** Ovals of oval.js. Those of the right side have an `angle` in degrees, and one with a `patch` has a smaller one inside. */
const PARTS = {
    head: { x: 0, y: 2, radius: 68, aspect: 0.9 },
    muzzle: { x: 0, y: 28, radius: 30, aspect: 0.8 },
    torso: { x: 0, y: 128, radius: 62, aspect: 1.3, patch: 0.58 },
    ear: { x: 52, y: -48, radius: 25, aspect: 1, patch: 0.58 },
    arm: { x: 68, y: 108, radius: 22, aspect: 2.3, angle: -34 },
    leg: { x: 50, y: 186, radius: 40, aspect: 0.72, angle: 14 },
    foot: { x: 84, y: 188, radius: 30, aspect: 1.25, angle: 18, patch: 0.62 },
};
// prettier-ignore
const EDGES = {
    bow: [[[0, 66], [18, 56], [36, 54], [40, 70], [36, 86], [18, 84], [0, 72]]],
    lip: [[[0, 26], [0, 33]], [[0, 33], [5, 39], [12, 39], [17, 33]]],
    smile: [[[0, 32], [10, 29.5], [18, 22]]],
};

function drawPart({ x, y, angle, patch, ...size }, isPlush) {
    const outlineOval = (factor) =>
        createEllipse({ x: 0, y: 0 }, factor * size.radius, factor * size.radius * size.aspect, 48);
    const rim = resampleCurve(outlineOval(1), SCALLOP_LENGTH, true);
    const scallops = rim.flatMap((point, index) => createScallop([point, rim[index + 1] ?? rim[0]]));
    const seams = patch ? [closeCurve(outlineOval(patch))] : [];
    return transformLayer(createLayer(isPlush ? scallops : outlineOval(1), { seams }), { x, y, angle });
}

function drawFace(hasNose) {
    const mouth = traceEdge(hasNose ? EDGES.lip : EDGES.smile);
    const beads = SIDES.map((side) => ({ x: 25 * side, y: -2, radius: 8, aspect: 1 }));
    const nose = hasNose ? [{ x: 0, y: 19, radius: 11, aspect: 0.7 }] : [];
    const { strokes } = createLayer([], { outlines: [mouth, flipCurve(mouth)] }).ink;
    return { ink: { strokes, fills: [...beads, ...nose].map(drawBead) }, cover: [] };
}

/** Returns the Layer of a soft toy that sits. */
export function drawToy({ hasNose, hasHat, hasBow, isPlush }) {
    const drawPair = (name) => addMirrorImage(drawPart(PARTS[name], isPlush));
    const bow = [
        ...addMirrorImage(createLayer(traceEdge(EDGES.bow))),
        createLayer(traceOval({ x: 0, y: 69, radius: 9, aspect: 1 })),
    ];
    return stackLayers([
        ...['leg', 'arm', ...(hasNose ? ['ear'] : [])].flatMap(drawPair),
        drawPart(PARTS.torso, isPlush),
        ...drawPair('foot'),
        drawPart(PARTS.head, isPlush),
        ...(hasNose ? [drawPart(PARTS.muzzle, false)] : []),
        drawFace(hasNose),
        ...(hasHat ? drawHat('beanie').over.map((layer) => transformLayer(layer, { y: 16, scale: 1.24 })) : []),
        ...(hasBow ? bow : []),
    ]);
}

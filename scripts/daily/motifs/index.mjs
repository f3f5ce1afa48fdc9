// A motif is a function that returns its layers, about 100 units in radius. It calls `byDetail(plain, medium, rich)`
// to choose a value for the level of detail that is being drawn; a missing value repeats the one before it.
import { MOTIF_RADIUS } from '../../../src/graphics/daily/partSizes';
import { getBounds, getDistance } from '../../../src/graphics/drawing/curves';
import { getCenter } from '../../../src/graphics/drawing/rectangles';
import { PENGUIN, WHALE } from '../../scenes/motifs/animals.mjs';
import { mapRange, moveShape, stackAndMerge } from '../shapes.mjs';
import * as accents from './accents.mjs';
import * as creatures from './creatures.mjs';
import * as flowers from './flowers.mjs';
import * as food from './food.mjs';
import * as objects from './objects.mjs';
import * as sky from './sky.mjs';

const DETAIL_LEVEL_COUNT = 3;
const MIN_AREA_RADIUS = 4;

const sceneMotifs = { penguin: () => [PENGUIN], whale: () => [WHALE] };
const motifFunctions = { ...accents, ...creatures, ...flowers, ...food, ...objects, ...sky };

/** Returns 'iceCream' for 'drawIceCreamMotif'. */
const getMotifName = (functionName) =>
    functionName.replace(/^draw(.)(.*)Motif$/, (_, initial, rest) => initial.toLowerCase() + rest);

export const MOTIFS = {
    ...Object.fromEntries(Object.entries(motifFunctions).map(([name, drawMotif]) => [getMotifName(name), drawMotif])),
    ...sceneMotifs,
};

function fitToMotifRadius(layer) {
    const points = layer.ink.strokes.flatMap((stroke) => stroke.points).concat(layer.ink.fills.flat(2));
    const { x, y } = getCenter(getBounds(points));
    const [circle] = mapRange(31, (index) => ({ x, y: y + 2 * (index - 15) }))
        .map((center) => ({ ...center, radius: Math.max(...points.map((point) => getDistance(center, point))) }))
        .sort((first, second) => first.radius - second.radius);
    return moveShape(moveShape(layer, -circle.x, -circle.y), 0, 0, { scale: MOTIF_RADIUS / circle.radius });
}

function drawVariants(name) {
    const variants = mapRange(DETAIL_LEVEL_COUNT, (level) =>
        MOTIFS[name]((...values) => values[level] ?? values.at(-1)),
    );
    return variants
        .filter((layers, level) => JSON.stringify(layers) !== JSON.stringify(variants[level - 1]))
        .map((layers) => fitToMotifRadius(stackAndMerge(layers, MIN_AREA_RADIUS)));
}

const variantsByName = {};

/** Returns a motif's distinct Layers, from plain to rich, each inside a circle of MOTIF_RADIUS around the origin. */
export function drawMotifVariants(name) {
    variantsByName[name] ??= drawVariants(name);
    return variantsByName[name];
}

// The scenes' drawing tools, and those that only the daily page's parts need.
import { intersectInk, offsetContours, uniteContours } from '../../src/graphics/drawing/clipping';
import { getBounds, getDirection, getDistance, getLength, resampleCurve } from '../../src/graphics/drawing/curves';
import { mergeInk } from '../../src/graphics/drawing/drawing';
import { parsePath } from '../../src/graphics/drawing/parseLineArt';
import { insetBounds } from '../../src/graphics/drawing/rectangles';
import { fixLayer, removeSlivers } from '../../src/graphics/drawing/removeSlivers';
import { getVisibleInk, joinLayers, outlineRegion } from '../../src/graphics/drawing/stackLayers';
import { DETAIL, drawCircle, drawLine, drawShape, mapRange, moveShape, OUTLINE } from '../scenes/shapes.mjs';

export { drawPetal } from '../scenes/motifs/plants.mjs';
export * from '../scenes/shapes.mjs';

const MIN_STRAIGHT_LENGTH = 22;
const MAX_SLIVER_LENGTH = 60;

export const CLOUD = drawShape('M-62 50C-112 50-110-18-62-16C-62-70 14-80 30-32C60-48 84-26 78-4C112 6 104 50 68 50Z');

export const traceCurve = (pathData) => parsePath(pathData, 0.05)[0].points;
export const joinShapes = (...layers) => joinLayers(layers.flat(Infinity));

/** `halfPathData` starts and ends on the y axis. */
export function drawSymmetric(halfPathData, width = OUTLINE) {
    const points = traceCurve(halfPathData);
    const mirroredPoints = points.slice(1, -1).map(({ x, y }) => ({ x: -x, y }));
    return outlineRegion([points.concat(mirroredPoints.reverse())], width);
}

export const drawMirroredLine = (pathData) =>
    joinShapes(drawLine(pathData), moveShape(drawLine(pathData), 0, 0, { isMirrored: true }));

export const insetShape = ({ cover }, distance, width = DETAIL) =>
    outlineRegion(offsetContours(cover, -distance), width);

/** `coordinates` is `[x, y, x, y, ...]`. */
export const repeatAt = (layer, coordinates) =>
    mapRange(coordinates.length / 2, (index) => moveShape(layer, coordinates[2 * index], coordinates[2 * index + 1]));

export const drawSpots = (radius, coordinates) => repeatAt(drawCircle(0, 0, radius, DETAIL), coordinates);

/** A polygon whose corners cycle through `radii`, starting at the top. */
export function drawPolygon(cornerCount, radii, width = OUTLINE) {
    const corners = mapRange(cornerCount, (index) => {
        const [radius, angle] = [radii[index % radii.length], (2 * Math.PI * index) / cornerCount];
        return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
    });
    return outlineRegion([corners], width);
}

/** Returns `stepCount + 1` evenly spaced `{ x, y, angle }`, where `angle` turns an upright shape along the curve. */
export function sampleCurve(points, stepCount) {
    const oversampling = 10;
    const samples = resampleCurve(points, getLength(points) / (stepCount * oversampling));
    return mapRange(stepCount + 1, (step) => {
        const index = step * oversampling;
        const direction = getDirection(samples[index - 1] ?? samples[index], samples[index + 1] ?? samples[index]);
        return { ...samples[index], angle: (Math.atan2(direction.x, -direction.y) * 180) / Math.PI };
    });
}

/** Abutting shapes share straight edges. The planar graph merges two such edges only if both are whole strokes. */
function splitStraightEdges({ strokes, fills }) {
    const splitStroke = ({ points, isClosed, ...stroke }) => {
        const parts = [[points[0]]];
        for (const point of isClosed ? [...points.slice(1), points[0]] : points.slice(1)) {
            const previousPoint = parts.at(-1).at(-1);
            if (getDistance(previousPoint, point) > MIN_STRAIGHT_LENGTH) {
                parts.push([previousPoint, point], [point]);
            } else {
                parts.at(-1).push(point);
            }
        }
        return parts.filter((part) => part.length > 1).map((part) => ({ ...stroke, points: part, isClosed: false }));
    };
    return { strokes: strokes.flatMap(splitStroke), fills };
}

/** Only the lines near `layer` can form a sliver with it. Leaving out the others keeps a long stack fast. */
function addLayer({ strokes, fills }, layer, minRadius) {
    const reach = insetBounds(getBounds(layer.ink.strokes.flatMap(({ points }) => points)), -MAX_SLIVER_LENGTH);
    const isNear = ({ points }) => {
        const { left, top, right, bottom } = getBounds(points);
        return left < reach.right && right > reach.left && top < reach.bottom && bottom > reach.top;
    };
    const nearLayer = { ink: { strokes: strokes.filter(isNear), fills }, cover: [] };
    const nearInk = splitStraightEdges(getVisibleInk([nearLayer, fixLayer(layer, 'upper')]));
    return mergeInk([
        { strokes: strokes.filter((stroke) => !isNear(stroke)), fills: [] },
        removeSlivers(nearInk, minRadius),
    ]);
}

/** Stacks nested lists of layers. An area that one leaves with less than `minRadius` joins its neighbor. */
export function stackAndMerge(layers, minRadius) {
    const flatLayers = layers.flat(Infinity);
    const ink = flatLayers.reduce((lowerInk, layer) => addLayer(lowerInk, layer, minRadius), mergeInk([]));
    return { ink, cover: uniteContours(flatLayers.map(({ cover }) => cover)) };
}

/** Cuts `layer` to the inside of `base`. An area that the cut leaves with less than `minRadius` joins its neighbor. */
export function cutAndMerge(layer, base, minRadius) {
    const ink = mergeInk([intersectInk(layer.ink, base.cover), fixLayer(base, 'base').ink]);
    return { ink: removeSlivers(splitStraightEdges(ink), minRadius), cover: base.cover };
}

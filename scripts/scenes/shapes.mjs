// Drawing tools for motifs and backdrops. Each returns a Layer in the units of the library's 840 × 1188 drawings.
import { intersectInk, offsetContours, offsetPolyline, uniteContours } from '../../src/graphics/drawing/clipping';
import { mergeInk } from '../../src/graphics/drawing/drawing';
import { parsePath } from '../../src/graphics/drawing/parseLineArt';
import { createRoundedRectangle } from '../../src/graphics/drawing/rectangles';
import { fixLayer, removeSlivers } from '../../src/graphics/drawing/removeSlivers';
import { getVisibleInk, outlineRegion, stackLayers, transformLayer } from '../../src/graphics/drawing/stackLayers';

// The library's line widths.
export const OUTLINE = 5;
export const FINE = 4;
export const DETAIL = 3.5;

const TOLERANCE = 0.05;
const MIN_AREA_RADIUS = 5.5;

const tracePath = (pathData) => parsePath(pathData, TOLERANCE).map(({ points }) => points);
export const mapRange = (count, createItem) => Array.from({ length: count }, (_, index) => createItem(index));

/** Stacks layers, or nested lists of them, the first at the bottom. */
export const stackShapes = (...layers) => stackLayers(layers.flat(Infinity));

/** Stacks `layers` like stackShapes, and removes the slivers that each leaves of the ones beneath. */
export function stackWithoutSlivers(layers) {
    return layers.reduce((lower, upper) => {
        const stack = stackLayers([lower, fixLayer(upper, 'upper')]);
        return { ...stack, ink: removeSlivers(stack.ink, MIN_AREA_RADIUS) };
    });
}

export const moveShape = (layer, x, y, options) => transformLayer(layer, { x, y, ...options });
export const addMirrorImage = (layer) => [transformLayer(layer, { isMirrored: true }), layer];

export const drawShape = (pathData, width = OUTLINE) => outlineRegion(tracePath(pathData), width);

export function drawLine(pathData, width = DETAIL) {
    const strokes = parsePath(pathData, TOLERANCE).map((subpath) => ({ ...subpath, width }));
    return { ink: { strokes, fills: [] }, cover: [] };
}

export function drawEllipse(x, y, radiusX, radiusY, width = OUTLINE) {
    const arc = `A${radiusX} ${radiusY} 0 0 1`;
    return drawShape(`M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`, width);
}

export const drawCircle = (x, y, radius, width) => drawEllipse(x, y, radius, radius, width);
export const drawDot = (x, y, radius) => ({ ink: { strokes: [], fills: [drawCircle(x, y, radius).cover] }, cover: [] });

export function drawBox(left, top, right, bottom, radius = 3) {
    return outlineRegion([createRoundedRectangle({ left, top, right, bottom }, radius)], OUTLINE);
}

/** Outlines everything within `radius` of a path. */
export function drawTube(pathData, radius, width = FINE) {
    return outlineRegion(uniteContours(tracePath(pathData).map((points) => offsetPolyline(points, radius))), width);
}

export const weldShapes = (...layers) => outlineRegion(uniteContours(layers.flat().map(({ cover }) => cover)), OUTLINE);

export function roundCorners({ cover }, radius, width = OUTLINE) {
    return outlineRegion(offsetContours(offsetContours(cover, -radius), radius), width);
}

/** Draws `details` on `base`, cut to its outline. */
export function decorateShape(base, ...details) {
    const detailInk = intersectInk(getVisibleInk(details.flat(Infinity)), base.cover);
    return { ink: mergeInk([detailInk, base.ink]), cover: base.cover };
}

/** Returns `count` copies of `layer` around the origin. `phase` turns them by that share of a step. */
export function repeatAround(count, layer, phase = 0) {
    return mapRange(count, (index) => transformLayer(layer, { angle: ((index + phase) * 360) / count }));
}

/** Returns the point at `radius` from the origin, `turn` revolutions clockwise from the top. */
function getPolarPoint(radius, turn) {
    return { x: radius * Math.sin(2 * Math.PI * turn), y: -radius * Math.cos(2 * Math.PI * turn) };
}

/** Joins clockwise `points` with arcs that bulge outward. */
export function drawScallops(points, width = OUTLINE) {
    const arcs = points.map((start, index) => {
        const end = points[(index + 1) % points.length];
        const radius = 0.56 * Math.hypot(end.x - start.x, end.y - start.y);
        return `A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
    });
    return drawShape(`M${points[0].x} ${points[0].y}${arcs.join('')}Z`, width);
}

export function drawRosette(radius, count, width = FINE) {
    return drawScallops(
        mapRange(count, (index) => getPolarPoint(radius, index / count)),
        width,
    );
}

export function drawStar(radius, width = FINE) {
    const corners = mapRange(10, (index) => getPolarPoint(index % 2 ? radius * 0.52 : radius * 1.08, index / 10));
    return roundCorners({ cover: [corners] }, radius * 0.08, width);
}

export function drawHeart(radius, width = OUTLINE) {
    const heart = drawShape(
        'M0-52C18-104 100-96 100-30C100 20 40 58 0 96C-40 58-100 20-100-30C-100-96-18-104 0-52Z',
        width,
    );
    return transformLayer(heart, { scale: radius / 100 });
}

/** Two eyes `2 * eyeOffset` apart, and a smile. */
export function drawFace(x, y, eyeOffset) {
    const eyeRadius = Math.max(3.6, eyeOffset * 0.25);
    const smile = `M${x - eyeOffset * 0.6} ${y + eyeOffset * 0.7}q${eyeOffset * 0.6} ${eyeOffset * 0.7} ${eyeOffset * 1.2} 0`;
    return [drawDot(x - eyeOffset, y, eyeRadius), drawDot(x + eyeOffset, y, eyeRadius), drawLine(smile)];
}

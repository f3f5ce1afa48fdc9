import { subtractFromInk, uniteContours } from './clipping';
import { mapInk, mergeInk } from './drawing';

// A Layer is `{ ink, cover }`: its lines, and the region in which it hides the layers beneath it.

/** Returns the opaque Layer that covers `region` and outlines it with a line of `width`. */
export function outlineRegion(region, width) {
    return { ink: { strokes: region.map((points) => ({ points, width, isClosed: true })), fills: [] }, cover: region };
}

/** Returns the ink that stays visible when `layers` are stacked, the first at the bottom. */
export function getVisibleInk(layers) {
    return layers.reduce(
        (inkBeneath, { ink, cover }) =>
            mergeInk([cover.length > 0 ? subtractFromInk(inkBeneath, cover) : inkBeneath, ink]),
        mergeInk([]),
    );
}

/** Flattens `layers`, the first at the bottom, into one Layer. */
export function stackLayers(layers) {
    return { ink: getVisibleInk(layers), cover: uniteContours(layers.map(({ cover }) => cover)) };
}

/** Joins layers that do not overlap, which needs no clipping. */
export function joinLayers(layers) {
    return { ink: mergeInk(layers.map(({ ink }) => ink)), cover: layers.flatMap(({ cover }) => cover) };
}

/** Mirrors, scales, rotates clockwise by `angle` degrees and then moves a Layer. Line widths do not change. */
export function transformLayer({ ink, cover }, { x = 0, y = 0, scale = 1, angle = 0, isMirrored = false }) {
    const cosine = scale * Math.cos((angle * Math.PI) / 180);
    const sine = scale * Math.sin((angle * Math.PI) / 180);
    const signX = isMirrored ? -1 : 1;
    const transformCurve = (points) =>
        points.map((point) => ({
            x: x + signX * point.x * cosine - point.y * sine,
            y: y + signX * point.x * sine + point.y * cosine,
        }));
    return {
        ink: mapInk(ink, transformCurve),
        cover: cover.map(transformCurve),
    };
}

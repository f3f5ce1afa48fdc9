// People, soft toys and flowers are drawn as Layers (see drawing/stackLayers.js). Instead of a width, each stroke has
// one of the KINDS, so that the sliders need not stack the layers again.
import { intersectContours, intersectInk, subtractContours, subtractFromInk } from '../../drawing/clipping';
import { interpolateSpline } from '../../drawing/curves';
import { mapInk, mergeInk } from '../../drawing/drawing';
import { createShape, mapRegion, positionShape, reverseCurve } from '../../drawing/shapes';

/** The name of each kind's width in style.js, and the simplicity up to which it is drawn. */
const KINDS = {
    outline: { widthName: 'outline', maxSimplicity: Infinity },
    seam: { widthName: 'detail', maxSimplicity: Infinity },
    trim: { widthName: 'crease', maxSimplicity: 0.5 },
    ornament: { widthName: 'crease', maxSimplicity: -0.5 },
};
/** In the units of a face space. */
const POINT_SPACING = 3;

export const NO_LAYER = { ink: { strokes: [], fills: [] }, cover: [] };

export const createCurve = (controlPoints) => interpolateSpline(controlPoints, POINT_SPACING);

export const createLoop = (controlPoints) => interpolateSpline(controlPoints, POINT_SPACING, true);

/** Returns the line through `curves`, with a corner between each two. Each lists its control points as `[x, y]`. */
export const traceEdge = (curves, spacing = POINT_SPACING) =>
    curves.flatMap((pairs) => interpolateSpline(createShape(pairs), spacing));

export const closeCurve = (contour) => [...contour, contour[0]];

export const flipCurve = (points) => positionShape(points, { x: 0, y: 0 }, -1);

/** Returns the contour of a symmetric shape from its right `half`. */
export const mirrorCurve = (half) => [...half, ...reverseCurve(flipCurve(half))];

const createStrokes = (lines, kind) => lines.map((points) => ({ points, kind, isClosed: false }));

/** Returns the Layer that covers `contour`. Its `seams`, `trims` and `ornaments` are curves, which end at its edge. */
export function createLayer(
    contour,
    { outlines = [closeCurve(contour)], outlineKind = 'outline', seams = [], trims = [], ornaments = [] } = {},
) {
    const innerStrokes = [
        ...createStrokes(seams, 'seam'),
        ...createStrokes(trims, 'trim'),
        ...createStrokes(ornaments, 'ornament'),
    ];
    const { strokes } = intersectInk({ strokes: innerStrokes, fills: [] }, [contour]);
    return { ink: { strokes: [...createStrokes(outlines, outlineKind), ...strokes], fills: [] }, cover: [contour] };
}

export const mapLayer = ({ ink, cover }, mapPoint) => ({
    ink: mapInk(ink, (points) => points.map(mapPoint)),
    cover: mapRegion(cover, mapPoint),
});

export const clipLayer = ({ ink, cover }, region) => ({
    ink: intersectInk(ink, region),
    cover: intersectContours(cover, region),
});

/** Cuts `region` out of a Layer, and outlines the cut. */
export function subtractFromLayer({ ink, cover }, region) {
    const cut = intersectInk({ strokes: createStrokes(region.map(closeCurve), 'outline'), fills: [] }, cover);
    return { ink: mergeInk([subtractFromInk(ink, region), cut]), cover: subtractContours(cover, region) };
}

/** Returns the ink of stacked layers with the strokes that the `style` shows, and their widths. */
export function applyStyle({ strokes, fills }, { widths, simplicity }) {
    return {
        strokes: strokes
            .filter(({ kind }) => simplicity <= KINDS[kind].maxSimplicity)
            .map(({ points, kind }) => ({ points, width: widths[KINDS[kind].widthName], isClosed: false })),
        fills,
    };
}

// People, soft toys and flowers are drawn as Layers (see drawing/stackLayers.js). Instead of a width, each stroke has
// one of the KINDS, so that the sliders need not stack the layers again.
import { intersectContours, intersectInk, subtractContours, subtractFromInk } from '../drawing/clipping';
import { getLength, interpolateSpline, resampleCurve, simplifyCurve } from '../drawing/curves';
import { mapInk, mergeInk } from '../drawing/drawing';
import { parsePath } from '../drawing/parseLineArt';
import { roundFacets } from '../drawing/roundFacets';
import { createShape, mapRegion, positionShape, reverseCurve } from '../drawing/shapes';
import { transformLayer } from '../drawing/stackLayers';
import { taperStroke } from '../drawing/taperStroke';

/**
 * The name of each kind's width in style.js, the simplicity up to which it is drawn, and any options of taperStroke.
 */
const KINDS = {
    outline: { widthName: 'outline', maxSimplicity: Infinity },
    seam: { widthName: 'detail', maxSimplicity: Infinity },
    trim: { widthName: 'crease', maxSimplicity: 0.5 },
    ornament: { widthName: 'crease', maxSimplicity: -0.5 },
    notch: { widthName: 'detail', maxSimplicity: Infinity, taper: { startTaper: 0.7, endTaper: 0 } },
    fold: { widthName: 'detail', maxSimplicity: 0.5, taper: {} },
    hair: { widthName: 'crease', maxSimplicity: 0.5, taper: {} },
    strand: { widthName: 'crease', maxSimplicity: -0.5, taper: {} },
};
/** In the units of a face space. */
const POINT_SPACING = 3;
const PATH_TOLERANCE = 0.11;

export const createCurve = (controlPoints) =>
    simplifyCurve(interpolateSpline(controlPoints, POINT_SPACING), PATH_TOLERANCE);

/** Returns the line through `curves`, with a corner between each two. Each lists its control points as `[x, y]`. */
export const traceEdge = (curves, spacing = POINT_SPACING) =>
    curves.flatMap((pairs) => interpolateSpline(createShape(pairs), spacing));

export const closeCurve = (contour) => [...contour, contour[0]];

/** Returns the curve of each subpath of SVG `pathData`. */
export const parseCurves = (pathData = '') =>
    parsePath(pathData, PATH_TOLERANCE).map(({ points, isClosed }) => (isClosed ? closeCurve(points) : points));

export const parseCurve = (pathData) => parseCurves(pathData)[0];

export const flipCurve = (points) => positionShape(points, { x: 0, y: 0 }, -1);

/** Returns the contour of a symmetric shape from its right `half`. */
export const mirrorCurve = (half) => [...half, ...reverseCurve(flipCurve(half))];

const createStrokes = (lines, kind) => lines.map((points) => ({ points, kind, isClosed: false }));

const listInnerStrokes = ({ seams, trims, ornaments, notches, folds, hairs, strands }) =>
    Object.entries({
        seam: seams,
        trim: trims,
        ornament: ornaments,
        notch: notches,
        fold: folds,
        hair: hairs,
        strand: strands,
    }).flatMap(([kind, lines = []]) => createStrokes(lines, kind));

/**
 * Returns the Layer that covers `contour`. Its `lines` list curves by the plural of their kind, and end at its edge.
 */
export function createLayer(contour, { outlines = [closeCurve(contour)], outlineKind = 'outline', ...lines } = {}) {
    const innerStrokes = listInnerStrokes(lines);
    const strokes =
        innerStrokes.length > 0 ? intersectInk({ strokes: innerStrokes, fills: [] }, [contour]).strokes : [];
    return { ink: { strokes: [...createStrokes(outlines, outlineKind), ...strokes], fills: [] }, cover: [contour] };
}

/** Returns a Layer of `lines` that hides nothing. */
export const createOverlay = (lines) => ({ ink: { strokes: listInnerStrokes(lines), fills: [] }, cover: [] });

/** Parses each of `paths`, which is SVG path data, and passes its curves through `mapCurve`. */
export const parseLines = (paths, mapCurve = (points) => [points]) =>
    Object.fromEntries(Object.entries(paths).map(([name, data]) => [name, parseCurves(data).flatMap(mapCurve)]));

export const addFlippedCurve = (points) => [points, flipCurve(points)];

/**
 * A template has SVG path data for the `edge` of a Layer and for its lines. A limb `isOpen` between its edge's ends.
 */
export function drawTemplate({ edge, isOpen, ...paths }) {
    const contour = parseCurve(edge);
    return createLayer(contour, { ...parseLines(paths), ...(isOpen && { outlines: [contour] }) });
}

/** The same for the template of the right half of a symmetric shape. */
export const drawSymmetricTemplate = ({ edge, ...paths }) =>
    createLayer(mirrorCurve(parseCurve(edge)), parseLines(paths, addFlippedCurve));

export const addMirrorImage = (layer) => [layer, transformLayer(layer, { isMirrored: true })];

export const drawTemplatePair = (template) => addMirrorImage(drawTemplate(template));

export const mapLayer = ({ ink, cover }, mapPoint) => ({
    ink: mapInk(ink, (points) => points.map(mapPoint)),
    cover: mapRegion(cover, mapPoint),
});

export const roundLayer = ({ ink, cover }) => ({
    ink: mapInk(ink, (points) => roundFacets(points, 1.5 * PATH_TOLERANCE)),
    cover: cover.map((contour) => roundFacets(closeCurve(contour), 1.5 * PATH_TOLERANCE).slice(1)),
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
    const shownStrokes = strokes
        .filter(({ kind }) => simplicity <= KINDS[kind].maxSimplicity)
        .map(({ points, kind }) => ({
            points,
            width: widths[KINDS[kind].widthName],
            taper: KINDS[kind].taper,
        }));
    // A layer in front can leave only a speck of a fold.
    const folds = shownStrokes
        .filter(({ points, width, taper }) => taper && getLength(points) > 3 * width)
        .map(({ points, width, taper }) => [taperStroke(resampleCurve(points, width), width, taper)]);
    return {
        strokes: shownStrokes
            .filter(({ taper }) => !taper)
            .map(({ points, width }) => ({ points, width, isClosed: false })),
        fills: [...fills, ...folds],
    };
}

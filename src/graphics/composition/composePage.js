import memoizeOne from 'memoize-one';
import { subtractFromInk } from '../drawing/clipping';
import { getBounds } from '../drawing/curves';
import { mergeInk, transformInk, transformPoints } from '../drawing/drawing';
import { normalizeLettering } from '../lettering';
import { clipToFrame } from './clipToFrame';
import { drawSurroundings } from './drawSurroundings';
import { layOutPage } from './layOutPage';

const ALL_EDGES_CUT = { left: true, top: true, right: true, bottom: true };

/** Returns what the layout depends on. A picture with its background counts as a subject that is cut on every side. */
function describeSubject({ drawing, silhouette, faceBounds, cutEdges, hasBackground, lineScale }, isUntrimmable) {
    const pictureBounds = { left: 0, top: 0, right: drawing.width, bottom: drawing.height };
    if (hasBackground || !silhouette?.length) {
        return { bounds: pictureBounds, silhouette: null, faceBounds, cutEdges: ALL_EDGES_CUT, hasBackground: true };
    }
    const corners = isUntrimmable
        ? [
              { x: 0, y: 0 },
              { x: drawing.width, y: drawing.height },
          ]
        : [];
    const bounds = getBounds([...corners, ...silhouette.flat()]);
    return { bounds, silhouette, faceBounds, cutEdges, hasBackground: false, isUntrimmable, lineScale };
}

function hasSameSurroundings([figure, options], [lastFigure, lastOptions]) {
    const formatValues = ({ drawing, faceBounds, cutEdges, hasBackground }, pageOptions) =>
        JSON.stringify([drawing.width, drawing.height, faceBounds, cutEdges, hasBackground, pageOptions]);
    return (
        figure.silhouette === lastFigure.silhouette &&
        formatValues(figure, options) === formatValues(lastFigure, lastOptions)
    );
}

const preparePage = memoizeOne((figure, { sceneId, text, orientation, hasManualCrop }) => {
    const subject = describeSubject(figure, hasManualCrop && !sceneId);
    const layout = layOutPage(subject, { sceneId, text, orientation });
    return { layout, surroundings: drawSurroundings(layout) };
}, hasSameSurroundings);

/** Moves ink from picture units to the page, and removes what the surroundings hide. */
function placeInk(ink, { placement, viewport }, { cover, floor }) {
    const framedInk = clipToFrame(transformInk(ink, placement), viewport, floor);
    return cover.length > 0 ? subtractFromInk(framedInk, cover) : framedInk;
}

const placeShading = memoizeOne(({ jpeg, rect, clipContours }, layout, surroundings) => {
    const { scale } = layout.placement;
    const [origin] = transformPoints([rect], layout.placement);
    const { fills } = placeInk({ strokes: [], fills: [clipContours] }, layout, surroundings);
    return {
        jpeg,
        rect: { ...origin, width: rect.width * scale, height: rect.height * scale },
        clipContours: fills.flat(),
    };
});

/**
 * Puts a Figure on a framed page, with an optional scene and lettering. `orientation`, 'portrait' or 'landscape',
 * overrides the one that suits the subject. `hasManualCrop` keeps the space around a subject that has no scene.
 * Returns `{ drawing, placement, frame }`: `placement` maps picture units to page units, and `frame` is the frame's
 * bounds. Everything but the figure's own ink is reused while `figure.silhouette` is the same array.
 */
export function composePage(figure, { sceneId, lettering, orientation, hasManualCrop } = {}) {
    const text = normalizeLettering(lettering ?? '');
    const { layout, surroundings } = preparePage(figure, { sceneId, text, orientation, hasManualCrop });
    const { size, placement, frame } = layout;
    const { shading } = figure.drawing;
    const drawing = {
        ...size,
        ...mergeInk([placeInk(figure.drawing, layout, surroundings), surroundings.ink]),
        ...(shading && { shading: placeShading(shading, layout, surroundings) }),
    };
    return { drawing, placement, frame };
}

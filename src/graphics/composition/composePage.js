import memoizeOne from 'memoize-one';
import { intersectContours, subtractContours, subtractFromInk } from '../drawing/clipping';
import { getBounds } from '../drawing/curves';
import { mergeInk, transformInk, transformPoints } from '../drawing/drawing';
import { normalizeLettering } from '../lettering';
import { clipToFrame } from './clipToFrame';
import { drawSurroundings } from './drawSurroundings';
import { layOutPage } from './layOutPage';
import { createFrameRegion } from './pageStyle';

const ALL_EDGES_CUT = { left: true, top: true, right: true, bottom: true };

/** Returns what the layout depends on. A picture with its background counts as a subject that is cut on every side. */
function describeSubject({ drawing, silhouette, faceBounds, cutEdges, hasBackground }, isUntrimmable) {
    const pictureBounds = { left: 0, top: 0, right: drawing.width, bottom: drawing.height };
    if (hasBackground || !silhouette?.length) {
        return { bounds: pictureBounds, silhouette: null, faceBounds, cutEdges: ALL_EDGES_CUT, hasBackground: true };
    }
    const bounds = isUntrimmable ? pictureBounds : getBounds(silhouette.flat());
    return { bounds, silhouette, faceBounds, cutEdges, hasBackground: false, isUntrimmable };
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

const placeShading = memoizeOne(({ jpeg, rect, clipContours }, { placement, viewport }, cover) => {
    const [origin] = transformPoints([rect], placement);
    const placedContours = clipContours.map((points) => transformPoints(points, placement));
    return {
        jpeg,
        rect: { ...origin, width: rect.width * placement.scale, height: rect.height * placement.scale },
        clipContours: subtractContours(intersectContours(placedContours, createFrameRegion(viewport)), cover),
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
    const { size, placement, frame, viewport } = layout;
    const { shading } = figure.drawing;
    const framedInk = clipToFrame(transformInk(figure.drawing, placement), viewport);
    const figureInk = surroundings.cover.length > 0 ? subtractFromInk(framedInk, surroundings.cover) : framedInk;
    const drawing = {
        ...size,
        ...mergeInk([figureInk, surroundings.ink]),
        ...(shading && { shading: placeShading(shading, layout, surroundings.cover) }),
    };
    return { drawing, placement, frame };
}

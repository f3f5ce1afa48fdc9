import { mergeInk } from '../drawing/drawing';
import { drawInnerLines } from './drawInnerLines';
import { drawFaces } from './faces';
import { strokeSilhouette } from './strokeSilhouette';
import { drawTracing } from './tracing';

function drawPhoto(results, style) {
    const { picture, silhouette, portraits } = results;
    const faces = drawFaces(portraits, style);
    const fixedInk = mergeInk([strokeSilhouette(silhouette ?? [], picture, style.widths.silhouette), faces.ink]);
    const innerInk = drawInnerLines(results, { fixedStrokes: fixedInk.strokes, clearContours: [] }, style);
    return { ink: mergeInk([fixedInk, innerInk]), faceBounds: faces.faceBounds };
}

/**
 * Returns the Figure for the stages' `results`: `{ drawing, silhouette, faceBounds, cutEdges, hasBackground,
 * edgeRatio }`, in picture units and without a frame.
 */
export function drawFigure(results, style) {
    const { picture, tracing, silhouette = null, edgeRatio } = results;
    const { width, height, cutEdges, hasBackground } = picture;
    const { ink, faceBounds } = tracing
        ? { ink: drawTracing(tracing, style), faceBounds: [] }
        : drawPhoto(results, style);
    return { drawing: { width, height, ...ink }, silhouette, faceBounds, cutEdges, hasBackground, edgeRatio };
}

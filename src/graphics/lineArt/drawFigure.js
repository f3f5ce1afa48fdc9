import { mergeInk } from '../drawing/drawing';
import { findCutEdges } from '../subject/findCutEdges';
import { drawAnimals } from './animals';
import { drawInnerLines } from './drawInnerLines';
import { drawFaces } from './faces';
import { drawHands, locateHand } from './hands';
import { applyStyle } from './layers';
import { drawPets } from './pets';
import { strokeSilhouette } from './silhouette';
import { drawTracing } from './tracing';

function drawCartoon({ cartoon, picture }, style) {
    const faces = drawFaces(cartoon.faces, style);
    const hands = cartoon.palms.map((center) => ({
        center,
        size: faces.heads[0].size / 3,
        outlineWidth: style.widths.detail,
    }));
    const silhouetteInk = strokeSilhouette(cartoon.silhouette, picture, style.widths.silhouette, [
        ...faces.heads,
        ...hands,
    ]);
    return {
        ink: mergeInk([silhouetteInk, applyStyle(cartoon.ink, style), faces.ink]),
        faceBounds: faces.faceBounds,
        silhouette: cartoon.silhouette,
        cutEdges: { left: false, top: false, right: false, bottom: cartoon.isCut },
    };
}

function drawDrawing({ tracing, picture }, style) {
    return { ink: drawTracing(tracing, style), faceBounds: [], silhouette: null, cutEdges: picture.cutEdges };
}

function drawPhoto(results, style) {
    const { picture, silhouette } = results;
    const faces = drawFaces(results.portraits, style);
    const pets = drawPets(results.pets, style);
    const flowers = { ink: applyStyle(results.flowers.ink, style), clearContours: results.flowers.contours };
    const features = [pets, drawAnimals(results.animals, style), flowers];
    const silhouetteInk = strokeSilhouette(silhouette ?? [], picture, style.widths.silhouette, [
        ...faces.heads,
        ...results.hands.map(locateHand),
    ]);
    const fixedInk = mergeInk([
        silhouetteInk,
        drawHands(results.hands, faces.ink, style),
        ...features.map(({ ink }) => ink),
    ]);
    // The mask already keeps lines out of faces and hands.
    const clearContours = features.flatMap((feature) => feature.clearContours);
    const innerInk = drawInnerLines(results, { fixedStrokes: fixedInk.strokes, clearContours }, style);
    return {
        ink: mergeInk([fixedInk, innerInk]),
        faceBounds: [...faces.faceBounds, ...pets.faceBounds],
        silhouette,
        cutEdges: silhouette ? findCutEdges(silhouette, picture) : picture.cutEdges,
    };
}

/**
 * Returns the Figure for the stages' `results`: `{ drawing, silhouette, faceBounds, cutEdges, hasBackground,
 * isRedrawn, looks, edgeRatio, lineScale }`, in picture units and without a frame.
 */
export function drawFigure(results, style) {
    const { picture, tracing, cartoon, edgeRatio } = results;
    const { width, height, hasBackground } = picture;
    const drawSubject = tracing ? drawDrawing : cartoon ? drawCartoon : drawPhoto;
    const { ink, ...subject } = drawSubject(results, style);
    return {
        ...subject,
        drawing: { width, height, ...ink },
        hasBackground,
        isRedrawn: Boolean(cartoon),
        looks: cartoon?.looks ?? [],
        edgeRatio,
        lineScale: style.lineScale,
    };
}

import { mergeInk } from '../drawing/drawing';
import { findCutEdges } from '../subject/findCutEdges';
import { applyStyle } from './anatomy/layers';
import { drawAnimals } from './animals';
import { drawInnerLines } from './drawInnerLines';
import { drawFaces } from './faces';
import { drawHands, locateHand } from './hands';
import { drawPets } from './pets';
import { strokeSilhouette } from './silhouette';
import { drawTracing } from './tracing';

function drawPhoto(results, style) {
    const faces = drawFaces([...results.portraits, ...results.anatomy.faces], style);
    const pets = drawPets(results.pets, style);
    const flowers = { ink: applyStyle(results.flowers.ink, style), clearContours: results.flowers.contours };
    const features = [pets, drawAnimals(results.animals, style), flowers];
    const silhouetteInk = strokeSilhouette(results.silhouette ?? [], results.picture, style.widths.silhouette, [
        ...faces.heads,
        ...results.hands.map(locateHand),
        ...results.anatomy.palms.map((center) => ({
            center,
            size: faces.heads[0].size / 3,
            outlineWidth: style.widths.detail,
        })),
    ]);
    const fixedInk = mergeInk([
        silhouetteInk,
        applyStyle(results.anatomy.ink, style),
        drawHands(results.hands, faces.ink, style),
        ...features.map(({ ink }) => ink),
    ]);
    // The mask already keeps lines out of faces and hands.
    const clearContours = features.flatMap((feature) => feature.clearContours);
    const innerInk = drawInnerLines(results, { fixedStrokes: fixedInk.strokes, clearContours }, style);
    return { ink: mergeInk([fixedInk, innerInk]), faceBounds: [...faces.faceBounds, ...pets.faceBounds] };
}

/**
 * Returns the Figure for the stages' `results`: `{ drawing, silhouette, faceBounds, cutEdges, hasBackground,
 * isRedrawn, looks, edgeRatio, lineScale }`, in picture units and without a frame.
 */
export function drawFigure(results, style) {
    const { picture, tracing, silhouette = null, edgeRatio } = results;
    const { width, height, hasBackground } = picture;
    const cutEdges = results.anatomy?.cutEdges ?? (silhouette ? findCutEdges(silhouette, picture) : picture.cutEdges);
    const { ink, faceBounds } = tracing
        ? { ink: drawTracing(tracing, style), faceBounds: [] }
        : drawPhoto(results, style);
    return {
        drawing: { width, height, ...ink },
        silhouette,
        faceBounds,
        cutEdges,
        hasBackground,
        isRedrawn: Boolean(results.anatomy?.redrawnRegion),
        looks: results.anatomy?.looks ?? [],
        edgeRatio,
        lineScale: style.lineScale,
    };
}

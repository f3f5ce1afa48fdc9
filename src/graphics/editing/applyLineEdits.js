import { FRAME_RADIUS, FRAME_WIDTH } from '../composition/pageStyle';
import { intersectContours, intersectInk, offsetPolyline, uniteContours } from '../drawing/clipping';
import { mergeInk } from '../drawing/drawing';
import { createRoundedRectangle, insetBounds } from '../drawing/rectangles';
import { eraseInk } from './eraseInk';

/** Ends just inside the center line of the frame, so the eraser cannot cut the frame and the pen's cap still overlaps it. */
function getEditableRegion({ width, height }, frame) {
    const inset = FRAME_WIDTH / 4;
    const bounds = insetBounds(frame ?? { left: 0, top: 0, right: width, bottom: height }, inset);
    return [createRoundedRectangle(bounds, frame ? FRAME_RADIUS - inset : 0)];
}

/**
 * Applies pen and eraser `edits`, in page units, in their order. They stay inside the bounds `frame`, or inside the
 * page if `frame` is absent.
 */
export function applyLineEdits(drawing, edits, frame) {
    if (edits.length === 0) {
        return drawing;
    }
    const editableRegion = getEditableRegion(drawing, frame);
    const erasedRegions = [];
    let penInk = { strokes: [], fills: [] };
    for (const { tool, radius, points } of edits) {
        if (tool === 'pen') {
            penInk.strokes.push({ points, width: 2 * radius, isClosed: false });
        } else {
            const erasedRegion = offsetPolyline(points, radius);
            erasedRegions.push(erasedRegion);
            penInk = eraseInk(penInk, erasedRegion);
        }
    }
    const remainingInk = eraseInk(drawing, intersectContours(uniteContours(erasedRegions), editableRegion));
    return { ...drawing, ...mergeInk([remainingInk, intersectInk(penInk, editableRegion)]) };
}

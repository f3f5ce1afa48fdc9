import { mergeInk } from '../drawing/drawing';
import { createRoundedRectangle } from '../drawing/rectangles';
import { FRAME_RADIUS, FRAME_WIDTH } from './pageStyle';

/** Returns `{ ink, visibleRegion }`: all that surrounds the subject, and the region in which the subject shows. */
export function drawSurroundings(subject, { frame, viewport, isInset, title }) {
    const contours = (isInset ? [viewport, frame] : [frame]).map((bounds) =>
        createRoundedRectangle(bounds, FRAME_RADIUS),
    );
    const frameInk = { strokes: contours.map((points) => ({ points, width: FRAME_WIDTH, isClosed: true })), fills: [] };
    return { ink: title ? mergeInk([title.ink, frameInk]) : frameInk, visibleRegion: [contours[0]] };
}

import { createRoundedRectangle } from '../drawing/rectangles';
import { RASTER_LONG_EDGE } from '../page/pageSize';

/** Page units per unit of the library's 840 × 1188 drawings. */
export const LIBRARY_UNIT = RASTER_LONG_EDGE / 1188;

const SHORT_EDGE = Math.round(840 * LIBRARY_UNIT);

export const PAGE_SIZES = {
    portrait: { width: SHORT_EDGE, height: RASTER_LONG_EDGE },
    landscape: { width: RASTER_LONG_EDGE, height: SHORT_EDGE },
};

export const PAGE_MARGIN = 30 * LIBRARY_UNIT;
export const FRAME_RADIUS = 36 * LIBRARY_UNIT;
export const FRAME_WIDTH = 7 * LIBRARY_UNIT;

export const createFrameRegion = (bounds) => [createRoundedRectangle(bounds, FRAME_RADIUS)];

export function getFrameBounds({ width, height }) {
    return { left: PAGE_MARGIN, top: PAGE_MARGIN, right: width - PAGE_MARGIN, bottom: height - PAGE_MARGIN };
}

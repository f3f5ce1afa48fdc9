// Sizes that `npm run build:daily` and the generator share. They are in the units of the library's drawings, of which
// four are a millimeter on A4. The origin is the center of the page.
import { FRAME_RADIUS, FRAME_WIDTH, LIBRARY_UNIT } from '../composition/pageStyle';
import { createRoundedRectangle } from '../drawing/rectangles';

export const PAGE_SIZE = { width: 840, height: 1188 };
export const FRAME = { left: -390, top: -564, right: 390, bottom: 564 };
export const FRAME_STROKE = {
    points: createRoundedRectangle(FRAME, FRAME_RADIUS / LIBRARY_UNIT),
    width: FRAME_WIDTH / LIBRARY_UNIT,
    isClosed: true,
};

/** Stored points are magnified by this factor, so that rounding does not show in an enlarged part. */
export const STORAGE_SCALE = 2;
/** The least radius of paper that a part is drawn with in each of its regions. */
export const MIN_CLEARANCE = 3.6;
export const CURVE_TOLERANCE = 0.16;
export const FRIEZE_CELL_WIDTH = 100;
export const MOTIF_RADIUS = 100;

/** The radii at which motifs are measured, and so the only ones at which they are drawn. */
export const MOTIF_RADII = [
    8, 10, 12, 14, 16, 18, 21, 24, 27, 30, 34, 38, 42, 46, 50, 55, 60, 66, 72, 80, 88, 96, 106, 118, 130, 145, 160, 180,
    200,
];

/** Returns the width of a motif's line of `width` when the motif is drawn at `radius`. */
export function getMotifLineWidth(width, radius) {
    if (radius < 45) {
        return Math.min(width, radius < 25 ? 3.5 : 4);
    }
    return radius > 110 ? width + 1 : width;
}

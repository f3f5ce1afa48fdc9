// A slot says where a scene prefers a motif and how far it may move. src/graphics/composition/placeMotifs.js fills them.
import { mapRange } from './shapes.mjs';

const SHRINK_FACTORS = [1, 0.85, 0.7];
/** Below this scale a motif's areas are too small to color. */
const MIN_SCALE = 0.62;

function createSlot(
    depth,
    motif,
    x,
    y,
    { scale = 1, isMirrored, isResizable = true, maxOverlapShare, sideways, up = 0, down = 0 },
) {
    const scales = (isResizable ? SHRINK_FACTORS : [1]).map((factor) => Number((factor * scale).toFixed(2)));
    return {
        depth,
        motif,
        x,
        y,
        scales: scales.filter((value) => value >= MIN_SCALE),
        isMirrored,
        maxOverlapShare,
        range: { left: -sideways, top: -up, right: sideways, bottom: down },
    };
}

/** In front of a body that the bottom edge cuts, and otherwise at the subject's side. */
export const placeInFront = (motif, x, y, options) =>
    createSlot('front', motif, x, y, { sideways: 60, up: 20, maxOverlapShare: 0.25, ...options });

/** Behind the subject and the frame, which may hide a part of it. */
export const placeBehind = (motif, x, y, options) =>
    createSlot('back', motif, x, y, { sideways: 60, maxOverlapShare: 0.36, ...options });

/** In full view, anywhere near its position but little lower, so that it stays above the horizon. */
export function placeInSky(motif, x, y, options) {
    return createSlot('middle', motif, x, y, { sideways: 140, up: 160, down: 60, ...options });
}

export const placeOnGround = (motif, x, y, options) =>
    createSlot('middle', motif, x, y, { sideways: 100, up: 20, down: 20, ...options });

/** Spreads small `motifs` over whatever stays empty between `top` and `bottom`, on a staggered, jittered grid. */
export function scatterMotifs(motifs, { width, top = 70, bottom, spacing }) {
    const columnCount = Math.round((width - 140) / spacing) + 1;
    const rowCount = Math.round((bottom - top) / spacing) + 1;
    return mapRange(rowCount, (row) =>
        mapRange(columnCount - (row % 2), (column) => {
            const x = 70 + ((column + (row % 2) / 2) * (width - 140)) / (columnCount - 1);
            const y = top + (row * (bottom - top)) / Math.max(1, rowCount - 1);
            const jitter = 0.15 * spacing * Math.sin(12.9 * column + 7.3 * row);
            const motif = motifs[(column + 2 * row + Math.floor(row / 2)) % motifs.length];
            return createSlot('filler', motif, x, y + jitter, { sideways: 40, up: 20, down: 20, isResizable: false });
        }),
    ).flat();
}

import { joinLayers, transformLayer } from '../drawing/stackLayers';
import { CELL_SIZE, countCells, createOccupancyGrid, rasterizeRegion, rasterizeStrokes } from './occupancyGrid';

// What occupies a cell of the grid.
const OUTSIDE = 1;
const TITLE = 2;
const SUBJECT = 4;
const UNCOVERABLE = 8;
const BACKDROP = 16;
const FRONT = 32;
const BACK = 64;
const MIDDLE = 128;
const STANDING_SUBJECT = 256;
const FOREGROUND = 512;

const ALL_BUT_BACKDROP = OUTSIDE | TITLE | SUBJECT | FOREGROUND | FRONT | BACK | MIDDLE;

/** For each depth, in the order of placement: what a motif must not touch, and what only a share of it may overlap. */
const DEPTH_RULES = {
    front: { flag: FRONT, obstacles: OUTSIDE | TITLE | UNCOVERABLE | FRONT, softObstacles: STANDING_SUBJECT },
    back: { flag: BACK, obstacles: TITLE | BACK, softObstacles: OUTSIDE | SUBJECT | FRONT },
    middle: { flag: MIDDLE, obstacles: ALL_BUT_BACKDROP },
    filler: { flag: MIDDLE, obstacles: ALL_BUT_BACKDROP | BACKDROP },
};
/** The distance between the positions that are tried, in cells. */
const SEARCH_STEP = 2;

const toCells = (value) => Math.round(value / CELL_SIZE);
const toSteps = (value) => Math.trunc(value / CELL_SIZE / SEARCH_STEP) * SEARCH_STEP;

/** Returns the cell in a slot's range that is nearest to its position and passes `isFree`, or null. */
function findNearestCell({ x, y, range }, isFree) {
    const origin = { column: toCells(x), row: toCells(y) };
    if (isFree(origin)) {
        return origin;
    }
    const [left, top, right, bottom] = [range.left, range.top, range.right, range.bottom].map(toSteps);
    let nearestCell = null;
    let minSquare = Infinity;
    for (let rowOffset = top; rowOffset <= bottom; rowOffset += SEARCH_STEP) {
        for (let columnOffset = left; columnOffset <= right; columnOffset += SEARCH_STEP) {
            const square = columnOffset * columnOffset + rowOffset * rowOffset;
            const cell = square < minSquare && { column: origin.column + columnOffset, row: origin.row + rowOffset };
            if (cell && isFree(cell)) {
                nearestCell = cell;
                minSquare = square;
            }
        }
    }
    return nearestCell;
}

/** A shrunken motif gets somewhat thinner lines, so that its small areas stay open. */
function thinLines({ ink, cover }, scale) {
    const factor = Math.min(1, Math.sqrt(scale));
    return {
        ink: { ...ink, strokes: ink.strokes.map((stroke) => ({ ...stroke, width: factor * stroke.width })) },
        cover,
    };
}

/** Returns the Layer of a slot's motif, moved or shrunk until it fits, or null. Marks its cells in `grid`. */
function placeMotif(grid, slot) {
    const { motif, isMirrored, maxOverlapShare = 0 } = slot;
    const { flag, obstacles, softObstacles } = DEPTH_RULES[slot.depth];
    for (const scale of slot.scales) {
        const scaleX = isMirrored ? -scale : scale;
        const footprint = rasterizeRegion(
            motif.clearance.map((points) => points.map(({ x, y }) => ({ x: x * scaleX, y: y * scale }))),
        );
        const maxOverlapCount = maxOverlapShare * countCells(footprint);
        const cell = findNearestCell(
            slot,
            (offset) =>
                !grid.hasOverlap(footprint, obstacles, offset) &&
                !(softObstacles && grid.hasOverlap(footprint, softObstacles, offset, maxOverlapCount)),
        );
        if (cell) {
            grid.markCells(footprint, flag, cell);
            return transformLayer(thinLines(motif, scale), {
                x: cell.column * CELL_SIZE,
                y: cell.row * CELL_SIZE,
                scale,
                isMirrored,
            });
        }
    }
    return null;
}

const rasterizeLayer = ({ ink, cover }) => rasterizeRegion(cover).concat(rasterizeStrokes(ink.strokes));

/**
 * Fits a scene's motifs around the Layer `subject` and the region `titleRegion`, and drops those that find no room.
 * Front motifs may cover the subject below `coverableTop`, but only its edge if `isStanding`.
 * Returns one Layer per depth.
 */
export function placeMotifs(scene, { frameRegion, subject, isStanding, coverableTop, titleRegion, foregroundRegion }) {
    const grid = createOccupancyGrid(frameRegion, OUTSIDE);
    const subjectFootprint = rasterizeLayer(subject);
    const uncoverableFootprint = subjectFootprint.filter(({ row }) => row * CELL_SIZE < coverableTop);
    grid.markCells(subjectFootprint, isStanding ? SUBJECT | STANDING_SUBJECT : SUBJECT);
    grid.markCells(uncoverableFootprint, UNCOVERABLE);
    grid.markCells(rasterizeRegion(titleRegion), TITLE);
    grid.markCells(rasterizeRegion(foregroundRegion), FOREGROUND);
    grid.markCells(rasterizeStrokes(scene.backdrop.strokes), BACKDROP);

    const placeDepth = (depth) => {
        const layers = scene.slots.filter((slot) => slot.depth === depth).map((slot) => placeMotif(grid, slot));
        return [depth, joinLayers(layers.filter(Boolean))];
    };
    return Object.fromEntries(Object.keys(DEPTH_RULES).map(placeDepth));
}

import { getSignedArea } from '../drawing/curves';
import { getRasterSize } from '../page/pageSize';
import { expandRect, getArea, getBoundingRect } from '../photo/rects';

const COLOR_SAMPLE_SIZE = { width: 32, height: 32 };
/** The distance from the image's median hue at which a pixel counts as colored, in 8-bit levels. */
const MIN_COLOR_DISTANCE = 30;
const MAX_COLORED_SHARE = 0.12;

const SAMPLE_LONG_EDGE = 512;
const CELL_SIZE = 18;
const PIXEL_STEP = 3;
// Shares of the paper's brightness.
const MAX_INK_LEVEL = 0.75;
const MIN_PAPER_LEVEL = 0.9;
/** Paper shows between a drawing's lines. A cell with less of it than this is toned, as most of a photo is. */
const MIN_PAPER_SHARE = 0.35;
const MIN_LINE_CELL_SHARE = 0.05;
const MAX_TONE_CELLS_PER_LINE_CELL = 0.25;

/** A sheet of paper fills most of its bounding rect, also when it lies a little askew. */
const MIN_SHEET_FILL = 0.82;
// Shares of that rect's short edge: the table lies outside the first inset, and the sheet's rim outside the second.
const SHEET_CENTER_INSET = 0.1;
const SHEET_RIM_INSET = 0.015;

function isColorful({ data }) {
    const hues = [];
    for (let offset = 0; offset < data.length; offset += 4) {
        hues.push([data[offset] - data[offset + 1], data[offset + 2] - data[offset + 1]]);
    }
    const [red, blue] = [0, 1].map((axis) => Int16Array.from(hues, (hue) => hue[axis]).sort()[hues.length / 2]);
    const coloredHues = hues.filter((hue) => Math.hypot(hue[0] - red, hue[1] - blue) > MIN_COLOR_DISTANCE);
    return coloredHues.length > MAX_COLORED_SHARE * hues.length;
}

/** Takes the cell's brightest pixel for its paper, so that uneven light does not matter. */
function measureCell({ width, data }, left, top) {
    const levels = [];
    for (let y = top; y < top + CELL_SIZE; y += PIXEL_STEP) {
        for (let x = left; x < left + CELL_SIZE; x += PIXEL_STEP) {
            levels.push(data[4 * (y * width + x) + 1]);
        }
    }
    const paper = Math.max(...levels);
    return {
        paper,
        hasInk: Math.min(...levels) < MAX_INK_LEVEL * paper,
        hasPaper: levels.filter((level) => level > MIN_PAPER_LEVEL * paper).length >= MIN_PAPER_SHARE * levels.length,
    };
}

function countCells(map) {
    const counts = { blank: 0, line: 0, tone: 0 };
    for (let top = 0; top + CELL_SIZE <= map.height; top += CELL_SIZE) {
        let previousPaper = measureCell(map, 0, top).paper;
        for (let left = 0; left + CELL_SIZE <= map.width; left += CELL_SIZE) {
            const { paper, hasInk, hasPaper } = measureCell(map, left, top);
            // Light changes gradually, so a step between two cells is the edge of a dark area.
            const isStep = Math.min(paper, previousPaper) < MAX_INK_LEVEL * Math.max(paper, previousPaper);
            const kindOnPaper = hasInk ? 'line' : 'blank';
            counts[hasPaper && !isStep ? kindOnPaper : 'tone'] += 1;
            previousPaper = paper;
        }
    }
    return counts;
}

/** Whether `rect` of `layer` shows thin dark lines on plain paper. */
export function isLineDrawing(runner, layer, rect = layer.rect, minLineShare = MIN_LINE_CELL_SHARE) {
    if (isColorful(runner.readLayer(layer, { rect, size: COLOR_SAMPLE_SIZE }))) {
        return false;
    }
    const { blank, line, tone } = countCells(
        runner.readLayer(layer, { rect, size: getRasterSize(rect, SAMPLE_LONG_EDGE) }),
    );
    return line > minLineShare * (blank + line + tone) && tone <= MAX_TONE_CELLS_PER_LINE_CELL * line;
}

/** Returns the rect of the drawing if `silhouette` is a sheet of paper with one, as on a table. Otherwise null. */
export function findSheetRect(runner, layer, silhouette) {
    const bounds = getBoundingRect(silhouette[0]);
    const getInsetRect = (share) => expandRect(bounds, -share * Math.min(bounds.width, bounds.height));
    const isRectangular = getSignedArea(silhouette[0]) >= MIN_SHEET_FILL * getArea(bounds);
    // A pale sky with a few birds in it is rectangular too, but spans the photo.
    const minLineShare = (bounds.width > 0.97 * layer.rect.width ? 3 : 1) * MIN_LINE_CELL_SHARE;
    return isRectangular && isLineDrawing(runner, layer, getInsetRect(SHEET_CENTER_INSET), minLineShare)
        ? getInsetRect(SHEET_RIM_INSET)
        : null;
}

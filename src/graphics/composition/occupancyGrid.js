import { getBounds, resampleCurve } from '../drawing/curves';

// A footprint is a list of spans `{ row, firstColumn, lastColumn }` of grid cells.

/** In page units. */
export const CELL_SIZE = 20;

const getCellIndex = (value) => Math.round(value / CELL_SIZE);

/** Returns the footprint of the cells whose centers lie in an even-odd `region`. */
export function rasterizeRegion(region) {
    const crossingsByRow = new Map();
    for (const points of region) {
        points.forEach((start, index) => {
            const end = points[(index + 1) % points.length];
            const endRow = Math.ceil(Math.max(start.y, end.y) / CELL_SIZE);
            for (let row = Math.ceil(Math.min(start.y, end.y) / CELL_SIZE); row < endRow; row += 1) {
                const x = start.x + ((row * CELL_SIZE - start.y) * (end.x - start.x)) / (end.y - start.y);
                crossingsByRow.set(row, (crossingsByRow.get(row) ?? []).concat(x / CELL_SIZE));
            }
        });
    }
    const spans = [];
    crossingsByRow.forEach((crossings, row) => {
        crossings.sort((first, second) => first - second);
        for (let index = 0; index < crossings.length; index += 2) {
            spans.push({ row, firstColumn: Math.ceil(crossings[index]), lastColumn: Math.floor(crossings[index + 1]) });
        }
    });
    return spans;
}

/** Returns the footprint of the cells that `strokes` pass through. */
export function rasterizeStrokes(strokes) {
    return strokes
        .flatMap(({ points, isClosed }) => resampleCurve(points, CELL_SIZE, isClosed))
        .map(({ x, y }) => ({ row: getCellIndex(y), firstColumn: getCellIndex(x), lastColumn: getCellIndex(x) }));
}

export function countCells(footprint) {
    return footprint.reduce((count, { firstColumn, lastColumn }) => count + lastColumn - firstColumn + 1, 0);
}

/** A coarse map of a page, in which each cell holds bit flags. Cells outside `frameRegion` hold `outsideFlag`. */
export function createOccupancyGrid(frameRegion, outsideFlag) {
    const { right, bottom } = getBounds(frameRegion.flat());
    const columnCount = getCellIndex(right) + 1;
    const rowCount = getCellIndex(bottom) + 1;
    const cells = new Uint16Array(columnCount * rowCount).fill(outsideFlag);
    for (const { row, firstColumn, lastColumn } of rasterizeRegion(frameRegion)) {
        cells.fill(0, row * columnCount + firstColumn, row * columnCount + lastColumn + 1);
    }

    return {
        /** Sets `flags` under a footprint that is moved by `offset`. */
        markCells(footprint, flags, offset = { column: 0, row: 0 }) {
            for (const span of footprint) {
                const row = span.row + offset.row;
                const lastColumn =
                    row < 0 || row >= rowCount ? -1 : Math.min(span.lastColumn + offset.column, columnCount - 1);
                for (let column = Math.max(0, span.firstColumn + offset.column); column <= lastColumn; column += 1) {
                    cells[row * columnCount + column] |= flags;
                }
            }
        },

        /** Whether more than `maxCount` cells under a footprint that is moved by `offset` hold one of `flags`. */
        hasOverlap(footprint, flags, offset, maxCount = 0) {
            let count = 0;
            for (let index = 0; index < footprint.length; index += 1) {
                const span = footprint[index];
                const row = span.row + offset.row;
                const lastColumn = span.lastColumn + offset.column;
                for (let column = span.firstColumn + offset.column; column <= lastColumn; column += 1) {
                    const isOnGrid = row >= 0 && row < rowCount && column >= 0 && column < columnCount;
                    count += (isOnGrid ? cells[row * columnCount + column] : outsideFlag) & flags ? 1 : 0;
                    if (count > maxCount) {
                        return true;
                    }
                }
            }
            return false;
        },
    };
}

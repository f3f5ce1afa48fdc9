// A region is `{ id, area, perimeter, parent }`, in working pixels. Its parent is the region that it was merged into.

/** In working pixels. */
const CELL_SIZE = 2;

export function findRoot(region) {
    let root = region;
    while (root.parent) {
        root = root.parent;
    }
    return root;
}

/** Merges the smaller of two regions into the larger, without the border of `borderLength` between them. */
export function uniteRegions(first, second, borderLength) {
    const larger = first.area < second.area ? second : first;
    const smaller = larger === first ? second : first;
    if (smaller !== larger) {
        smaller.parent = larger;
        larger.area += smaller.area;
        larger.perimeter += smaller.perimeter;
    }
    larger.perimeter -= 2 * borderLength;
}

/** Returns the runs of zeros in each row of `isInk`, each as a region that is united with those it touches. */
function listRuns(isInk, columnCount) {
    const rows = [];
    for (let rowStart = 0; rowStart < isInk.length; rowStart += columnCount) {
        const row = isInk.subarray(rowStart, rowStart + columnCount);
        const above = rows[rows.length - 1] ?? [];
        const runs = [];
        for (let start = row.indexOf(0), aboveIndex = 0; start >= 0;) {
            const end = row.indexOf(1, start);
            const width = CELL_SIZE * (end - start);
            const run = {
                id: rowStart + start,
                area: CELL_SIZE * width,
                perimeter: 2 * (width + CELL_SIZE),
                parent: null,
                start,
                end,
            };
            while (above[aboveIndex]?.end <= start) {
                aboveIndex += 1;
            }
            for (let index = aboveIndex; above[index]?.start < end; index += 1) {
                const overlap = Math.min(end, above[index].end) - Math.max(start, above[index].start);
                uniteRegions(findRoot(above[index]), findRoot(run), CELL_SIZE * overlap);
            }
            runs.push(run);
            start = row.indexOf(0, end);
        }
        rows.push(runs);
    }
    return rows;
}

/** Finds the regions between the lines. Returns a function from a point to its region, or to undefined on a line. */
export function labelRegions(lines, boldLines, { width, height }) {
    const getColumn = (x) => ((x < 0 ? 0 : x > width ? width : x) / CELL_SIZE) | 0;
    const getRow = (y) => ((y < 0 ? 0 : y > height ? height : y) / CELL_SIZE) | 0;
    // One more column, of ink, ends the last run of each row.
    const columnCount = getColumn(width) + 2;
    const isInk = new Uint8Array(columnCount * (getRow(height) + 1));
    for (let cell = columnCount - 1; cell < isInk.length; cell += columnCount) {
        isInk[cell] = 1;
    }
    function markLine(line, isBold) {
        let column = getColumn(line[0].x);
        let row = getRow(line[0].y);
        for (let index = 0; index < line.length; index += 1) {
            const endColumn = getColumn(line[index].x);
            const endRow = getRow(line[index].y);
            do {
                column += endColumn > column ? 1 : endColumn < column ? -1 : 0;
                row += endRow > row ? 1 : endRow < row ? -1 : 0;
                const cell = row * columnCount + column;
                isInk[cell] = 1;
                if (isBold) {
                    isInk[cell - 1] = isInk[cell + 1] = isInk[cell - columnCount] = isInk[cell + columnCount] = 1;
                }
            } while (column !== endColumn || row !== endRow);
        }
    }
    lines.forEach((line) => markLine(line, false));
    boldLines.forEach((line) => markLine(line, true));

    const rows = listRuns(isInk, columnCount);
    return ({ x, y }) => {
        const column = getColumn(x);
        const run = rows[getRow(y)].find(({ start, end }) => start <= column && column < end);
        return run && findRoot(run);
    };
}

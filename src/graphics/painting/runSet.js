// A run set is a run-length encoded set of pixels: `{ top, rows }`. `rows[index]` describes y = top + index as
// `[start, end, start, end, ...]`, ascending, with each `end` exclusive.
import { createRect } from '../photo/rects';

const EMPTY_ROW = [];

export function getRow({ top, rows }, y) {
    return y >= top && y < top + rows.length ? rows[y - top] : EMPTY_ROW;
}

export function forEachRun({ top, rows }, visitRun) {
    rows.forEach((row, rowIndex) => {
        for (let index = 0; index < row.length; index += 2) {
            visitRun(top + rowIndex, row[index], row[index + 1]);
        }
    });
}

export function countPixels(runSet) {
    let pixelCount = 0;
    forEachRun(runSet, (y, start, end) => {
        pixelCount += end - start;
    });
    return pixelCount;
}

export function containsPixel(runSet, { x, y }) {
    return intersectRows(getRow(runSet, y), [x, x + 1]).length > 0;
}

export function getBounds({ top, rows }) {
    let left = Infinity;
    let right = -Infinity;
    rows.forEach((row) => {
        if (row.length > 0) {
            left = Math.min(left, row[0]);
            right = Math.max(right, row[row.length - 1]);
        }
    });
    const hasRuns = (row) => row.length > 0;
    return createRect(left, top + rows.findIndex(hasRuns), right, top + rows.findLastIndex(hasRuns) + 1);
}

/** Appends a run that starts at or after the last run of `row`, merging the two when they touch. */
export function appendRun(row, start, end) {
    const lastIndex = row.length - 1;
    if (lastIndex < 0 || start > row[lastIndex]) {
        row.push(start, end);
    } else if (end > row[lastIndex]) {
        row[lastIndex] = end;
    }
}

export function intersectRows(first, second) {
    const row = [];
    let firstIndex = 0;
    let secondIndex = 0;
    while (firstIndex < first.length && secondIndex < second.length) {
        const start = first[firstIndex] > second[secondIndex] ? first[firstIndex] : second[secondIndex];
        let end = first[firstIndex + 1];
        if (end < second[secondIndex + 1]) {
            firstIndex += 2;
        } else {
            end = second[secondIndex + 1];
            secondIndex += 2;
        }
        if (start < end) {
            row.push(start, end);
        }
    }
    return row;
}

function uniteRows(first, second) {
    if (first.length === 0) {
        return second;
    }
    const row = [];
    let firstIndex = 0;
    let secondIndex = 0;
    while (firstIndex < first.length || secondIndex < second.length) {
        if (secondIndex === second.length || (firstIndex < first.length && first[firstIndex] < second[secondIndex])) {
            appendRun(row, first[firstIndex], first[firstIndex + 1]);
            firstIndex += 2;
        } else {
            appendRun(row, second[secondIndex], second[secondIndex + 1]);
            secondIndex += 2;
        }
    }
    return row;
}

/** Extends both ends of every run by `distance`, which may be negative. */
export function inflateRow(row, distance) {
    const inflatedRow = [];
    for (let index = 0; index < row.length; index += 2) {
        const start = row[index] - distance;
        const end = row[index + 1] + distance;
        if (start < end) {
            appendRun(inflatedRow, start, end);
        }
    }
    return inflatedRow;
}

export function createEmptyRunSet(top, height) {
    return { top, rows: new Array(height).fill(EMPTY_ROW) };
}

/** Adds the pixels of `runSet` to `target`, whose rows must span those of `runSet`. */
export function addRunSet(target, runSet) {
    runSet.rows.forEach((row, rowIndex) => {
        const targetIndex = runSet.top + rowIndex - target.top;
        target.rows[targetIndex] = uniteRows(target.rows[targetIndex], row);
    });
}

export function uniteRunSets(runSets) {
    const top = runSets.reduce((minimum, runSet) => Math.min(minimum, runSet.top), Infinity);
    const bottom = runSets.reduce((maximum, runSet) => Math.max(maximum, runSet.top + runSet.rows.length), top);
    const union = createEmptyRunSet(top, bottom - top);
    runSets.forEach((runSet) => addRunSet(union, runSet));
    return union;
}

export function intersectRunSets({ top, rows }, other) {
    return { top, rows: rows.map((row, rowIndex) => intersectRows(row, getRow(other, top + rowIndex))) };
}

export function subtractRunSet({ top, rows }, subtrahend) {
    const getComplement = (y) => [-Infinity].concat(getRow(subtrahend, y), Infinity);
    return { top, rows: rows.map((row, rowIndex) => intersectRows(row, getComplement(top + rowIndex))) };
}

/** Morphological dilation by a square with sides of `2 * radius + 1`. */
export function dilateRunSet({ top, rows }, radius) {
    const widenedRows = rows.map((row) => inflateRow(row, radius));
    return uniteRunSets(
        Array.from({ length: 2 * radius + 1 }, (_, offset) => ({ top: top - radius + offset, rows: widenedRows })),
    );
}

/** Row `y` of the morphological erosion of `runSet` by a square with sides of `2 * radius + 1`. */
export function erodeRow(runSet, y, radius) {
    let row = getRow(runSet, y - radius);
    for (let offset = 1 - radius; offset <= radius; offset += 1) {
        row = intersectRows(row, getRow(runSet, y + offset));
    }
    return inflateRow(row, -radius);
}

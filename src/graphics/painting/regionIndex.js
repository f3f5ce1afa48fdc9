import { clamp } from '../../utilities/clamp';
import { getDistance } from '../drawing/curves';
import { isInsideRect } from '../photo/rects';
import { mapInSteps } from './incrementalTask';
import {
    addRunSet,
    containsPixel,
    countPixels,
    createEmptyRunSet,
    dilateRunSet,
    erodeRow,
    getBounds,
    getRow,
    inflateRow,
    intersectRows,
    subtractRunSet,
    uniteRunSets,
} from './runSet';
import { splitComponents } from './splitComponents';

const MIN_INK_ALPHA = 128;
// Erosion by this radius disconnects regions across any gap of up to 4 px.
const GAP_RADIUS = 2;
// Erosion breaks a narrowing corner into thin components, which must not become regions of their own.
const MIN_CORE_THICKNESS = 3;
// A tap on ink selects the nearest region within this many pixels.
const MAX_SNAP_DISTANCE = 48;
// The distance between the pixels that are tested along a pointer's path.
const CROSSING_STEP = 3;

/**
 * The steps of an incremental task whose result is the regions that the lines enclose, each as a run set with `bounds`.
 * `pixels` is the RGBA line layer. Blank paper is sampled every `scanStep` pixels, so `scanStep` must be less than the
 * width of the thinnest line.
 */
export function* buildRegionIndex({ pixels, width, height }, scanStep) {
    const rowIndexes = Array.from({ length: height }, (_, y) => y);
    const paper = { top: 0, rows: yield* mapInSteps(rowIndexes, (y) => scanPaperRow(pixels, width, y, scanStep)) };
    const erodedPaper = { top: 0, rows: yield* mapInSteps(rowIndexes, (y) => erodeRow(paper, y, GAP_RADIUS)) };
    const cores = splitComponents(erodedPaper).filter(isThick);
    const interiors = yield* mapInSteps(cores, (core) => addBounds(dilateRunSet(core, GAP_RADIUS)));

    const interiorPaper = createEmptyRunSet(0, height);
    yield* mapInSteps(interiors, (interior) => addRunSet(interiorPaper, interior));
    // The paper that erosion removed and dilation did not restore: narrow corners, the gaps themselves and very small regions.
    const slivers = splitComponents(subtractRunSet(paper, interiorPaper)).map(addBounds);

    const isolatedSlivers = new Set(slivers);
    const regions = yield* mapInSteps(interiors, (interior) => {
        const adjacentSlivers = slivers.filter((sliver) => isAdjacent(sliver, interior));
        adjacentSlivers.forEach((sliver) => isolatedSlivers.delete(sliver));
        return addBounds(uniteRunSets([interior, ...adjacentSlivers]));
    });
    return regions.concat(Array.from(isolatedSlivers));
}

/** Returns the region nearest to `point` and its pixel nearest to `point` as `{ region, seed }`, or null. */
export function findRegion(regions, point) {
    const x = Math.floor(point.x);
    const y = Math.floor(point.y);
    let nearest = null;
    let nearestDistance = MAX_SNAP_DISTANCE;

    function searchRow(region, rowY) {
        const row = getRow(region, rowY);
        for (let index = 0; index < row.length; index += 2) {
            const nearestX = clamp(x, row[index], row[index + 1] - 1);
            const distance = Math.hypot(nearestX - x, rowY - y);
            if (distance < nearestDistance) {
                nearestDistance = distance;
                nearest = { region, seed: { x: nearestX, y: rowY } };
            }
        }
    }

    for (let offset = 0; offset < nearestDistance; offset += 1) {
        for (const region of regions) {
            searchRow(region, y - offset);
            searchRow(region, y + offset);
        }
    }
    return nearest;
}

/** Returns a `{ region, seed }` for each stretch of the segment from `start` to `end` that lies in a region. */
export function findCrossedRegions(regions, start, end) {
    const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / CROSSING_STEP));
    const stretches = [];
    for (let step = 1; step <= stepCount; step += 1) {
        const x = Math.floor(start.x + ((end.x - start.x) * step) / stepCount);
        const y = Math.floor(start.y + ((end.y - start.y) * step) / stepCount);
        const containsPoint = (region) => isInsideRect(region.bounds, { x, y }) && containsPixel(region, { x, y });
        if (stretches.length > 0 && containsPoint(stretches.at(-1).region)) {
            stretches.at(-1).pixels.push({ x, y });
            continue;
        }
        const region = regions.find(containsPoint);
        if (region) {
            stretches.push({ region, pixels: [{ x, y }] });
        }
    }
    return stretches.map(({ region, pixels }) => ({ region, seed: pixels[Math.floor(pixels.length / 2)] }));
}

function scanPaperRow(pixels, width, y, scanStep) {
    const row = [];
    const firstOffset = y * width * 4 + 3;
    const endOffset = firstOffset + width * 4;
    const byteStep = scanStep * 4;
    let offset = firstOffset;
    while (offset < endOffset) {
        if (pixels[offset] >= MIN_INK_ALPHA) {
            offset += 4;
            continue;
        }
        const startOffset = offset;
        do {
            offset += byteStep;
        } while (offset < endOffset && pixels[offset] < MIN_INK_ALPHA);
        // The run ends within the last step.
        offset -= byteStep;
        while (offset < endOffset && pixels[offset] < MIN_INK_ALPHA) {
            offset += 4;
        }
        row.push((startOffset - firstOffset) / 4, (offset - firstOffset) / 4);
    }
    return row;
}

function isThick(core) {
    const { width, height } = getBounds(core);
    return countPixels(core) / Math.max(width, height) >= MIN_CORE_THICKNESS;
}

function addBounds(runSet) {
    return { top: runSet.top, rows: runSet.rows, bounds: getBounds(runSet) };
}

function isAdjacent(sliver, interior) {
    const first = sliver.bounds;
    const second = interior.bounds;
    if (
        first.y > second.y + second.height ||
        second.y > first.y + first.height ||
        first.x > second.x + second.width ||
        second.x > first.x + first.width
    ) {
        return false;
    }
    const overlapsInterior = (row, y) => intersectRows(row, getRow(interior, y)).length > 0;
    return sliver.rows.some((row, rowIndex) => {
        const y = sliver.top + rowIndex;
        return overlapsInterior(inflateRow(row, 1), y) || overlapsInterior(row, y - 1) || overlapsInterior(row, y + 1);
    });
}

import { createShape, positionShape } from '../../drawing/shapes';
import { compareMaterials } from '../materials';
import { sampleFibers } from '../strands/fibers';
import { isInMask, sampleBoundary, sampleColor } from '../workingPixels';

const CELLS_PER_FACE = 16;
/** In working pixels. */
const MIN_CELL_SIZE = 6;
/** In face sizes from the skull's center: the radius of the skull and the neck, and how far hair reaches. */
const REACH = { skull: 0.9, neck: 0.25, side: 1.3, down: 2 };
const MAX_COLOR_DIFFERENCE = 0.55;
/** A boundary that rises by this much ends the hair. */
const MIN_RIDGE_HEIGHT = 0.15;
/** Only fibers tell hair from skin or clothes of its color. */
const MIN_FIBERS = { coherence: 0.2, amplitude: 0.17 };
/** Where long hair lies on the right shoulder, in face sizes from the face's center. */
// prettier-ignore
const SHOULDER_POINTS = createShape([[0.35, 0.6], [0.55, 0.6], [0.45, 0.9], [0.3, 1.2]]);

/** Returns a function that gives the difference of a color from those at `points`. */
function createColorComparer(results, points) {
    const colors = points.map((point) => sampleColor(results, point));
    colors.sort((first, second) => first.lightness - second.lightness);
    const [dark, light] = [colors[colors.length >> 2], colors[(3 * colors.length) >> 2]];
    // A darker color may be a shadow, so it counts as half as different.
    return (color) =>
        color.lightness < dark.lightness
            ? compareMaterials(color, dark) / 2
            : Math.min(compareMaterials(color, dark), compareMaterials(color, light));
}

/** Returns a test of whether the hair of `head` can extend to a cell. */
function createHairTest(results, head, compareWithHair) {
    const { center, size, hatPoints, isCovered } = head;
    const compareWithHat = hatPoints.length === 0 ? () => Infinity : createColorComparer(results, hatPoints);
    const skinColor = sampleColor(results, head);
    return (cell) => {
        const { fibers, boundary } = cell;
        const right = (cell.x - center.x) / size;
        const down = (cell.y - center.y) / size;
        const isInReach = Math.hypot(right / REACH.side, down / (down < 0 ? REACH.side : REACH.down)) < 1;
        if (!isInReach || !isInMask(results, cell) || !results.isOnSubject(cell)) {
            return false;
        }
        const color = sampleColor(results, cell);
        const difference = compareWithHair(color);
        if (compareWithHat(color) < difference) {
            return false;
        }
        if (Math.abs(right) < REACH.neck && down > REACH.neck) {
            return difference < MAX_COLOR_DIFFERENCE / 2 && fibers.coherence > MIN_FIBERS.coherence / 2;
        }
        // A highlight on the skull has no boundary around it.
        if (down < 0 && Math.hypot(right, down) < REACH.skull && !isCovered && boundary < 2 * MIN_RIDGE_HEIGHT) {
            return difference < 2 * MAX_COLOR_DIFFERENCE;
        }
        return (
            difference < MAX_COLOR_DIFFERENCE &&
            (down < 0.5 || fibers.amplitude > MIN_FIBERS.amplitude) &&
            (fibers.coherence > MIN_FIBERS.coherence || difference < compareMaterials(color, skinColor))
        );
    };
}

/** A boundary can cut a braid or a lock off from the rest. Its hue or its hanging fibers still give it away. */
function findShoulderSeeds(results, head, compareWithHair) {
    const points = [-1, 1].flatMap((sign) => positionShape(SHOULDER_POINTS, head, sign * head.size, head.size));
    return points.filter((point) => {
        const color = sampleColor(results, point);
        const { x, y, coherence, amplitude } = sampleFibers(results.textureMap, point);
        const hasHue = compareMaterials(color, { ...color, redness: 0, yellowness: 0 }) > MAX_COLOR_DIFFERENCE;
        const isHanging = coherence > MIN_FIBERS.coherence / 2 && Math.abs(y) > Math.abs(x);
        return (
            compareWithHair(color) < MAX_COLOR_DIFFERENCE / 3 &&
            (hasHue || isHanging) &&
            amplitude > 1.5 * MIN_FIBERS.amplitude
        );
    });
}

/**
 * Spreads from the seeds of `head` over the hair's colors, up to the crest of the next boundary. Returns the `cells`
 * that the hair covers, innermost first, and `containsPoint`.
 */
export function floodHair(results, head) {
    const { size, seeds, hangingPoints, isLong } = head;
    const cellSize = Math.max(MIN_CELL_SIZE, size / CELLS_PER_FACE);
    const getCellIndex = ({ x, y }) => ((y / cellSize) | 0) * results.size.width + ((x / cellSize) | 0);
    const snapToCell = (value) => (Math.floor(value / cellSize) + 0.5) * cellSize;
    const compareWithHair = createColorComparer(results, seeds);
    const isHair = createHairTest(results, head, compareWithHair);
    // Between the cheek and the silhouette, thin hair lies wholly on their boundaries.
    const isInThinBand = ({ x, y }) =>
        Math.abs(y - head.y) < size / 2 && [-2, 2].every((count) => !isInMask(results, { x: x + count * cellSize, y }));

    const allSeeds = [...seeds, ...hangingPoints, ...(isLong ? findShoulderSeeds(results, head, compareWithHair) : [])];
    const queue = allSeeds.map(({ x, y }) => ({
        x: snapToCell(x),
        y: snapToCell(y),
        previous: { boundary: 1, minBoundary: 1 },
    }));
    const isHairByIndex = new Map();
    const cells = [];
    for (let queueIndex = 0; queueIndex < queue.length; queueIndex += 1) {
        const point = queue[queueIndex];
        if (isHairByIndex.has(getCellIndex(point))) {
            continue;
        }
        const { x, y, previous } = point;
        const boundary = sampleBoundary(results, point);
        const isBeyondCrest =
            boundary < previous.boundary && previous.boundary > previous.minBoundary + MIN_RIDGE_HEIGHT;
        if (isBeyondCrest) {
            continue;
        }
        const fibers = sampleFibers(results.textureMap, point);
        const minBoundary = boundary < previous.minBoundary || isInThinBand(point) ? boundary : previous.minBoundary;
        const cell = { x, y, fibers, boundary, minBoundary };
        const isCellHair = isHair(cell);
        isHairByIndex.set(getCellIndex(point), isCellHair);
        if (isCellHair) {
            cells.push(cell);
            queue.push({ x: x + cellSize, y, previous: cell }, { x: x - cellSize, y, previous: cell });
            queue.push({ x, y: y + cellSize, previous: cell }, { x, y: y - cellSize, previous: cell });
        }
    }
    return {
        cells: cells.sort((first, second) => first.boundary - second.boundary),
        containsPoint: (point) => isHairByIndex.get(getCellIndex(point)) === true,
    };
}

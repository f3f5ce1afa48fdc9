import { isInMask } from '../workingPixels';
import { POINT_SPACING } from './line';
import { CREST_OFFSETS, NORMAL_X, NORMAL_Y, SALIENCES } from './lineMap';

/** A line starts at the first salience and continues down to the second. */
const SEED_SALIENCE = 0.24;
const MIN_SALIENCE = 0.12;
/** A line continues where the map's direction is within this cosine of its own. */
const MIN_ALIGNMENT = 0.75;
/** A line goes straight on for at most this many steps where it fades or another line crosses it. */
const MAX_GAP_STEP_COUNT = 2;
/** Bounds the work on a busy photo, whose page has no room for fainter lines anyway. */
const MAX_POINT_COUNT = 6500;

/** Returns a sample of the pixels on the crests of lines, the most salient first. */
function findSeeds({ width, height, data }) {
    const minByte = SALIENCES.findIndex((salience) => salience >= SEED_SALIENCE);
    const seedsBySalience = SALIENCES.map(() => []);
    // The samples are staggered, so that no row or column is left out.
    for (let y = 0; y < height; y += 1) {
        for (let pixel = y * width + ((5 * y) % 13), end = (y + 1) * width; pixel < end; pixel += 13) {
            if (data[4 * pixel] >= minByte && Math.abs(CREST_OFFSETS[data[4 * pixel + 2]]) <= 1) {
                seedsBySalience[data[4 * pixel]].push(pixel);
            }
        }
    }
    return [].concat(...seedsBySalience.reverse());
}

function markTraced(isTraced, width, { x, y, salience }) {
    const center = (y | 0) * width + (x | 0);
    for (let pixel = center - width; salience > 0 && pixel <= center + width; pixel += width) {
        isTraced[pixel - 1] = isTraced[pixel] = isTraced[pixel + 1] = 1;
    }
}

/** Follows the crest from `seed` in the direction `sign`, until it fades or meets a traced line. */
function followCrest({ width, height, data }, isTraced, seed, sign, stepLength) {
    const points = [];
    let x = (seed % width) + 0.5;
    let y = Math.floor(seed / width) + 0.5;
    let directionX = -sign * NORMAL_Y[data[4 * seed + 1]];
    let directionY = sign * NORMAL_X[data[4 * seed + 1]];
    let gapStepCount = 0;
    while (gapStepCount <= MAX_GAP_STEP_COUNT && x >= 0 && y >= 0 && x < width && y < height) {
        const pixel = (y | 0) * width + (x | 0);
        if (isTraced[pixel] && points.length > 1) {
            break;
        }
        const salience = SALIENCES[data[4 * pixel]];
        const normalX = NORMAL_X[data[4 * pixel + 1]];
        const normalY = NORMAL_Y[data[4 * pixel + 1]];
        const crestOffset = CREST_OFFSETS[data[4 * pixel + 2]];
        const alignment = normalX * directionY - normalY * directionX;
        const isOnLine =
            salience > MIN_SALIENCE &&
            alignment * alignment > MIN_ALIGNMENT * MIN_ALIGNMENT &&
            crestOffset * crestOffset < 4;
        gapStepCount = isOnLine ? 0 : gapStepCount + 1;
        if (isOnLine) {
            const shift = 0.7 * (crestOffset - ((x % 1) - 0.5) * normalX - ((y % 1) - 0.5) * normalY);
            x += shift * normalX;
            y += shift * normalY;
            directionX = alignment > 0 ? -normalY : normalY;
            directionY = alignment > 0 ? normalX : -normalX;
        }
        points.push({ x, y, salience: isOnLine ? salience : 0 });
        if (points.length > 2) {
            markTraced(isTraced, width, points[points.length - 3]);
        }
        x += stepLength * directionX;
        y += stepLength * directionY;
    }
    points.length -= gapStepCount;
    points.slice(-2).forEach((point) => markTraced(isTraced, width, point));
    return points;
}

/** Returns the center lines in a line map, as curves of `{ x, y, salience }`. Each starts where `canStart(x, y)`. */
export function traceLines(lineMap, stepLength, canStart) {
    const isTraced = new Uint8Array(lineMap.width * lineMap.height);
    const curves = [];
    let pointCount = 0;
    findSeeds(lineMap).forEach((seed) => {
        if (!isTraced[seed] && pointCount < MAX_POINT_COUNT && canStart(seed % lineMap.width, seed / lineMap.width)) {
            const forward = followCrest(lineMap, isTraced, seed, 1, stepLength);
            curves.push(followCrest(lineMap, isTraced, seed, -1, stepLength).slice(1).reverse().concat(forward));
            pointCount += curves[curves.length - 1].length + 2 * MAX_GAP_STEP_COUNT;
        }
    });
    return curves;
}

/** Returns the lines of a line map of any size that start in the mask and have `minPointCount`, in working pixels. */
export function traceLinesInMask(lineMap, minPointCount, results) {
    const scale = results.size.width / lineMap.width;
    return traceLines(lineMap, POINT_SPACING / scale, (x, y) => isInMask(results, { x: x * scale, y: y * scale }))
        .filter((points) => points.length >= minPointCount)
        .map((points) => points.map(({ x, y, salience }) => ({ x: x * scale, y: y * scale, salience, precision: 0 })));
}

import { findPeaks, getCenterWeight, NORMAL_X, NORMAL_Y } from './pixelMap';

/** The distance between the points of a stroke, in pixels of the detail size. */
export const STROKE_STEP = 3;
/** A stroke starts at a response byte of SEED_RESPONSE and ends below END_RESPONSE or END_SHARE of its seed. */
const SEED_RESPONSE = 44;
const END_RESPONSE = 28;
const END_SHARE = 0.42;
/** A seed must stand this far above the clutter around it. */
const MIN_SEED_CONTRAST = 1.5;
/** A stroke ends where the flow turns by more than about 40 degrees in one step. */
const MIN_TURN_COSINE = 0.75;
/** No other stroke may come within this many pixels of a traced one. */
const CLAIM_RADIUS = 2;
const MIN_POINT_COUNT = 5;
/** The clutter byte of a perfectly smooth area. */
const CLUTTER_FLOOR = 22;
const STROKE_CENTER_FALLOFF = 0.2;

/** Follows the ridge from (x, y) in one direction (`sign` is 1 or -1) and returns its points, without the start. */
function followRidge({ width, height, data }, isClaimed, seedIndex, sign) {
    const endResponse = Math.max(END_RESPONSE, END_SHARE * data[4 * seedIndex]);
    const startX = (seedIndex % width) + 0.5;
    const startY = Math.floor(seedIndex / width) + 0.5;
    const points = [];
    let x = startX;
    let y = startY;
    let normalX = sign * NORMAL_X[data[4 * seedIndex + 2]];
    let normalY = sign * NORMAL_Y[data[4 * seedIndex + 2]];
    while (points.length * STROKE_STEP < width + height) {
        x -= STROKE_STEP * normalY;
        y += STROKE_STEP * normalX;
        if (x < 3 || y < 3 || x >= width - 3 || y >= height - 3) {
            break;
        }
        // Move toward the side with the higher response, by at most one pixel.
        const before = data[4 * (((y - 1.5 * normalY) | 0) * width + ((x - 1.5 * normalX) | 0))];
        const after = data[4 * (((y + 1.5 * normalY) | 0) * width + ((x + 1.5 * normalX) | 0))];
        const shift = (after * after - before * before) / (after * after + before * before + 1);
        x += shift * normalX;
        y += shift * normalY;

        const index = (y | 0) * width + (x | 0);
        const angleByte = data[4 * index + 2];
        const cosine = normalX * NORMAL_X[angleByte] + normalY * NORMAL_Y[angleByte];
        if (data[4 * index] < endResponse || isClaimed[index] || cosine * cosine < MIN_TURN_COSINE * MIN_TURN_COSINE) {
            break;
        }
        normalX = cosine < 0 ? -NORMAL_X[angleByte] : NORMAL_X[angleByte];
        normalY = cosine < 0 ? -NORMAL_Y[angleByte] : NORMAL_Y[angleByte];
        points.push({ x, y, saliency: 0 });
        const hasLooped = points.length > 3 && (x - startX) * (x - startX) + (y - startY) * (y - startY) < 9;
        if (hasLooped) {
            break;
        }
    }
    return points;
}

function claimPoints(isClaimed, width, points) {
    points.forEach(({ x, y }) => {
        const center = (y | 0) * width + (x | 0);
        for (let offset = -CLAIM_RADIUS; offset <= CLAIM_RADIUS; offset += 1) {
            const rowCenter = center + offset * width;
            isClaimed.fill(1, rowCenter - CLAIM_RADIUS, rowCenter + CLAIM_RADIUS + 1);
        }
    });
}

/** Returns the center lines of creases, lids, lips and fur, each a list of `{ x, y, saliency }`. */
export function traceStrokes(ridgeMap, darknessMap) {
    const { width, height, data } = ridgeMap;
    const isClaimed = new Uint8Array(width * height);
    const getClutter = (index) => darknessMap.data[4 * index + 1];
    const strokes = [];

    findPeaks(ridgeMap, SEED_RESPONSE).forEach((seedIndex) => {
        if (isClaimed[seedIndex] || data[4 * seedIndex] < MIN_SEED_CONTRAST * getClutter(seedIndex)) {
            return;
        }
        const seed = { x: (seedIndex % width) + 0.5, y: Math.floor(seedIndex / width) + 0.5, saliency: 0 };
        const forward = followRidge(ridgeMap, isClaimed, seedIndex, 1);
        claimPoints(isClaimed, width, forward);
        const backward = followRidge(ridgeMap, isClaimed, seedIndex, -1);
        claimPoints(isClaimed, width, backward);
        const points = backward.reverse().concat(seed, forward);
        if (points.length < MIN_POINT_COUNT) {
            return;
        }
        const centerWeight = getCenterWeight(ridgeMap, seed.x, seed.y, STROKE_CENTER_FALLOFF);
        points.forEach((point) => {
            const index = (point.y | 0) * width + (point.x | 0);
            point.saliency = (centerWeight * data[4 * index]) / (CLUTTER_FLOOR + getClutter(index));
        });
        strokes.push(points);
    });
    return strokes;
}

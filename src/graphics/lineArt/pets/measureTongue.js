import { createRange, findBest, getMedian } from '../../../utilities/math/series';
import { getBounds } from '../../drawing/curves';
import { getHeight } from '../../drawing/rectangles';
import { createEllipse, createShape, mirrorShape, movePoint } from '../../drawing/shapes';
import { fitParameters } from './fitParameters';
import { CELL_SIZE, floodMouth } from './floodMouth';
import { placeShape } from './headSpace';
import { sampleMean, samplePoints } from './readHead';

// prettier-ignore
export const TONGUE = mirrorShape(createShape([
    [0, -0.9], [0.5, -1], [0.92, -0.75], [1, -0.1], [0.84, 0.48], [0.48, 0.87], [0, 1],
]));
const MIN_PINKNESS_STEP = 0.1;
const MAX_SHADOW = 0.2;
/** A smaller pink area is a lip, and a taller one is reddish fur on the throat. */
const MIN_CELL_COUNT = 16;
const MAX_HEIGHT = 52;
/** A red collar or a pink chin fits the shape of a tongue less well than this. */
const MIN_SCORE = 1.25;
const RADIUS_RANGE = [5.5, 16];
/** From the front, a flatter tongue looks like teeth. */
const MIN_ASPECT = 0.68;

export const listMuzzlePoints = ({ nose, turn }) => createEllipse(movePoint(nose, -22 * turn, 0), 20, 18);

/** Returns the pinkest point below the nose as `{ item, score }`. */
function findPinkestPoint({ getPinkness }, { nose, turn }, isOnSubject) {
    const points = createRange(5, 35, 3).flatMap((depth) =>
        [-6, 0, 6].map((offset) => movePoint(nose, offset - turn * (6 + 0.3 * depth), nose.radiusY + depth)),
    );
    return findBest(points.filter(isOnSubject), ({ x, y }) =>
        Math.min(getPinkness(x - 3, y), getPinkness(x, y), getPinkness(x + 3, y)),
    );
}

function fitTongue({ getOutline }, pinkPoints, isPink, turn) {
    const { top, bottom } = getBounds(pinkPoints);
    // Gums are pink too, but do not hang as low.
    const { left, right } = getBounds(pinkPoints.filter(({ y }) => bottom - y <= (bottom - top) / 3));
    const centerX = (left + right) / 2;
    const rootY = getBounds(pinkPoints.filter(({ x }) => Math.abs(x - centerX) <= CELL_SIZE)).top;
    const radiusX = Math.min(RADIUS_RANGE[1], (right - left) / 2 + CELL_SIZE);
    const radiusY = (bottom - rootY + CELL_SIZE) / 2;
    const priors = {
        x: [centerX, 2],
        y: [(rootY + bottom) / 2, 1.5],
        radiusX: [radiusX, 0.12 * radiusX],
        radiusY: [radiusY, 0.1 * radiusY],
        slant: [0.4 * turn, 0.15],
    };
    return fitParameters(
        priors,
        (frame) =>
            sampleMean(placeShape(TONGUE, frame), getOutline) + 0.5 * sampleMean(placeShape(TONGUE, frame, -2), isPink),
    );
}

/** Returns the `points` of the pink area below the nose, or null. `isTongue(x, y)` tests for its color, and `isPink` for the gums' too. */
export function findPinkArea(patch, head, isOnSubject) {
    const { getLightness, getPinkness } = patch;
    const { item: seed, score: seedPinkness } = findPinkestPoint(patch, head, isOnSubject);
    const furPinkness = getMedian(samplePoints(listMuzzlePoints(head), getPinkness));
    if (seedPinkness - furPinkness < MIN_PINKNESS_STEP) {
        return null;
    }
    const minLightness = getLightness(seed.x, seed.y) - MAX_SHADOW;
    const isTongue = (x, y) =>
        getPinkness(x, y) > (seedPinkness + furPinkness) / 2 && getLightness(x, y) > minLightness;
    // A pink background can join the tongue at the edge of a profile.
    const points = floodMouth(head, seed, (x, y) => isTongue(x, y) && isOnSubject({ x, y }));
    if (points.length < MIN_CELL_COUNT || getHeight(getBounds(points)) > MAX_HEIGHT) {
        return null;
    }
    const isPink = (x, y) => getPinkness(x, y) > (seedPinkness + 2 * furPinkness) / 3;
    return { points, isTongue, isPink };
}

/** Returns the frame of the tongue and the test `isPink(x, y)` for it and the gums, or null if the photo shows none. */
export function measureTongue(patch, head, isOnSubject) {
    const area = findPinkArea(patch, head, isOnSubject);
    if (!area) {
        return null;
    }
    const { points, isTongue, isPink } = area;
    // In profile, only the tip of the tongue stands out from the gums.
    const { score: front } = findBest(points, ({ x }) => Math.sign(head.turn) * x);
    const tipPoints = head.isProfile
        ? points.filter(({ x }) => front - Math.sign(head.turn) * x < RADIUS_RANGE[1])
        : points;
    const fit = fitTongue(patch, tipPoints, isTongue, head.turn);
    if (fit.score < MIN_SCORE) {
        return null;
    }
    const radiusX = Math.max(RADIUS_RANGE[0], fit.radiusX);
    const radiusY = Math.max(RADIUS_RANGE[0], fit.radiusY, head.isProfile ? 0 : MIN_ASPECT * radiusX);
    return { ...fit, y: fit.y + radiusY - fit.radiusY, radiusX, radiusY, isPink };
}

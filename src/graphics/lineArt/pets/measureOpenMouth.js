import { createRange, findBest, getQuantile } from '../../../utilities/math/series';
import { offsetContours } from '../../drawing/clipping';
import { containsPoint, getBounds, getSignedArea, resampleCurve, smoothCurve } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { getHeight } from '../../drawing/rectangles';
import { createEllipse, movePoint } from '../../drawing/shapes';
import { traceContours } from '../../drawing/traceContours';

/** The cells below the nose in which the mouth is traced. */
const GRID = { x: -60, y: 0, scale: 2, width: 60, height: 42 };
const MAX_AREA = 3200;
/** A taller pink area is reddish fur on the throat. */
const MAX_TONGUE_HEIGHT = 52;
const MIN_PINKNESS_STEP = 0.1;
const MAX_TONGUE_SHADOW = 0.2;
const MIN_OPENING_DARKNESS = 0.27;
/** In nose radii. */
const NOSE_CLEARANCE = 1.5;
/** Gaps such as teeth close up to this radius, and parts thinner than MIN_RADIUS are dropped. */
const GAP_RADIUS = 3;
const MIN_RADIUS = 1.2;

/** Returns the smoothed contour around `seed` of the area where `getLevel(x, y)` is positive, or null. */
function traceArea(seed, getLevel) {
    const data = new Float32Array(GRID.width * GRID.height).map((_, index) =>
        getLevel(
            GRID.x + ((index % GRID.width) + 0.5) * GRID.scale,
            GRID.y + (Math.floor(index / GRID.width) + 0.5) * GRID.scale,
        ),
    );
    const contours = traceContours({ ...GRID, data }, 0)
        .filter((points) => getSignedArea(points) > 3)
        .map((points) => transformPoints(points, GRID));
    const solidContours = offsetContours(
        offsetContours(offsetContours(contours, GAP_RADIUS), -GAP_RADIUS - MIN_RADIUS),
        MIN_RADIUS,
    );
    const contour = solidContours.find((points) => getSignedArea(points) > 0 && containsPoint([points], seed));
    return contour && getSignedArea(contour) < MAX_AREA
        ? smoothCurve(resampleCurve(contour, 1.5, true), 2.4, true)
        : null;
}

/** Returns the points below the nose at which a tongue could be. */
function listTonguePoints({ nose, turn }) {
    return createRange(5, 35, 2).flatMap((depth) =>
        createRange(-6, 6, 6).map((offset) =>
            movePoint(nose.center, offset - turn * (6 + 0.3 * depth), nose.radiusY + depth),
        ),
    );
}

/** Returns `{ tongue, opening }` as contours, or null if the photo shows no tongue. `opening` can be null. */
export function measureOpenMouth({ getLightness, getRedness, getYellowness }, head, isOnSubject) {
    const { nose, turn } = head;
    // Brown fur is as red as a tongue, but more yellow.
    const getPinkness = (x, y) => getRedness(x, y) - getYellowness(x, y);
    const measureAround = (points, getValue, share) =>
        getQuantile(
            points.map(({ x, y }) => getValue(x, y)),
            share,
        );
    const { item: seed, score: seedPinkness } = findBest(listTonguePoints(head), (point) =>
        isOnSubject(point) ? measureAround(createEllipse(point, 3.5, 1.2, 6), getPinkness, 0.2) : -1,
    );
    const furPoints = createEllipse(movePoint(nose.center, -22 * turn, 0), 20, 18);
    const furPinkness = measureAround(furPoints, getPinkness, 0.5);
    if (seedPinkness - furPinkness < MIN_PINKNESS_STEP) {
        return null;
    }

    const minTongueLightness = getLightness(seed.x, seed.y) - MAX_TONGUE_SHADOW;
    const maxOpeningLightness = measureAround(furPoints, getLightness, 0.7) - MIN_OPENING_DARKNESS;
    const getNoseClearance = (x, y) =>
        Math.hypot((x - nose.center.x) / nose.radiusX, (y - nose.center.y) / nose.radiusY) - NOSE_CLEARANCE;
    const getTongueLevel = (x, y) =>
        Math.min(
            getNoseClearance(x, y),
            getPinkness(x, y) - (seedPinkness + furPinkness) / 2,
            getLightness(x, y) - minTongueLightness,
        );
    const getDarkLevel = (x, y) => Math.min(getNoseClearance(x, y), maxOpeningLightness - getLightness(x, y));

    // A pink background can join the tongue at the edge of a profile.
    const tongue = traceArea(seed, getTongueLevel)?.filter(isOnSubject);
    if (!tongue?.length || getHeight(getBounds(tongue)) > MAX_TONGUE_HEIGHT) {
        return null;
    }
    return { tongue, opening: traceArea(seed, (x, y) => Math.max(getTongueLevel(x, y), getDarkLevel(x, y))) };
}

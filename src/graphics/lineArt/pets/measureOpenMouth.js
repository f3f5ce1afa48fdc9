import { offsetContours } from '../../drawing/clipping';
import { containsPoint, getSignedArea, resampleCurve, smoothCurve } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { traceContours } from '../../drawing/traceContours';
import { findBest, getQuantile } from '../faces/series';
import { createEllipse, movePoint } from '../faces/shapes';

/** The cells below the nose in which the mouth is traced. */
const GRID = { x: -60, y: 0, scale: 2, width: 60, height: 42 };
const TONGUE_AREA = { least: 60, most: 1800 };
const MAX_OPENING_AREA = 3000;
const MIN_PINKNESS_STEP = 0.04;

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
    const solidContours = offsetContours(offsetContours(offsetContours(contours, 2.5), -4), 1.5);
    const contour = solidContours.find((points) => getSignedArea(points) > 0 && containsPoint([points], seed));
    return contour ? smoothCurve(resampleCurve(contour, 1.5, true), 1.8, true) : null;
}

/** Returns `{ tongue, opening }` as contours, or null if the photo shows no tongue. `opening` can be null. */
export function measureOpenMouth({ getLightness, getRedness, getYellowness }, { tongue: tonguePoint, nose }) {
    // Brown fur is as red as a tongue, but more yellow.
    const getPinkness = (x, y) => getRedness(x, y) - getYellowness(x, y);
    const { item: seed, score: seedPinkness } = findBest(
        [tonguePoint, ...createEllipse(tonguePoint, 4, 4, 8)],
        ({ x, y }) => getPinkness(x, y),
    );
    const furPoints = createEllipse(movePoint(nose.center, (tonguePoint.x - nose.center.x) / 2, 0), 22, 20);
    const furPinkness = getQuantile(
        furPoints.map(({ x, y }) => getPinkness(x, y)),
        0.5,
    );
    const furLightness = getQuantile(
        furPoints.map(({ x, y }) => getLightness(x, y)),
        0.7,
    );
    const getNoseClearance = (x, y) =>
        (Math.hypot((x - nose.center.x) / nose.radiusX / 1.3, (y - nose.center.y) / nose.radiusY) - 1.4) / 10;
    const getTongueLevel = (x, y) =>
        Math.min(
            getNoseClearance(x, y),
            getPinkness(x, y) - (seedPinkness + furPinkness) / 2,
            getLightness(x, y) - getLightness(seed.x, seed.y) + 0.2,
        );

    const tongue = seedPinkness - furPinkness > MIN_PINKNESS_STEP && traceArea(seed, getTongueLevel);
    if (!tongue || getSignedArea(tongue) < TONGUE_AREA.least || getSignedArea(tongue) > TONGUE_AREA.most) {
        return null;
    }
    const opening = traceArea(seed, (x, y) =>
        Math.max(getTongueLevel(x, y), Math.min(getNoseClearance(x, y), furLightness - 0.27 - getLightness(x, y))),
    );
    return { tongue, opening: opening && getSignedArea(opening) < MAX_OPENING_AREA ? opening : null };
}

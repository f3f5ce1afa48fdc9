import { getRamp, smoothSeries } from '../../../../utilities/math/series';
import { getDistance, getSignedArea, interpolatePoints, resampleCurve, smoothCurve } from '../../../drawing/curves';
import { getMiddlePoint } from '../../../drawing/shapes';
import { findRuns } from '../../lines/line';
import { isOnEdge, sampleBoundary, toWorkingPixels } from '../../workingPixels';
import { CURVE_SPACING } from './parts';

const SIGMAS = { guess: 10, edge: 2.5 };
/** Over this range of the model's boundaries, a stretch of the silhouette goes from a guess to a real edge. */
const BOUNDARY_RANGE = [0.25, 0.55];

/** A hole, whose `area` is negative, comes from a leaf or a shadow if it is smaller than a paw. */
const isSmallHole = (area) => area < 0 && area > -600;

/** Drops the short stretches of `points` that leave the picture's edge and return to it, which would become blots. */
function closeFrameGaps(points, size) {
    const workingPoints = toWorkingPixels(points, size);
    const gaps = findRuns(workingPoints, (point) => !isOnEdge(point, size)).filter(({ start, end }) => {
        const [before, after] = [points[start - 1], points[end]];
        return (
            before &&
            after &&
            (before.x === after.x || before.y === after.y) &&
            CURVE_SPACING * (end - start) < 4 * SIGMAS.guess
        );
    });
    return points.filter((_, index) => !gaps.some(({ start, end }) => index >= start && index < end));
}

/** Returns the silhouette of the pets without the lumps that a mask has where it found no edge. */
export function smoothSilhouette(results) {
    const { picture, pets, size } = results;
    const { scale } = pets[0].space;
    const tips = pets.flatMap(({ nose, innerEars, space }) =>
        [nose, ...innerEars.map(getMiddlePoint)].map(space.toPicture),
    );
    const isNearTip = (point) => tips.some((tip) => getDistance(tip, point) < 2.8 * SIGMAS.guess * scale);

    const contours = picture.silhouette.filter((contour) => !isSmallHole(getSignedArea(contour) / scale ** 2));
    return contours.map((contour) => {
        const points = closeFrameGaps(resampleCurve(contour, CURVE_SPACING * scale, true), size);
        const workingPoints = toWorkingPixels(points, size);
        const isOnFrame = workingPoints.map((point) => isOnEdge(point, size));
        const [keptShares, strengths] = [
            points.map((point, index) => Number(isOnFrame[index] || isNearTip(point))),
            workingPoints.map((point) => sampleBoundary(results, point)),
        ].map((values) => smoothSeries(values, 8, true));
        const [guesses, edges] = [SIGMAS.guess, SIGMAS.edge].map((sigma) =>
            smoothCurve(points, sigma / CURVE_SPACING, true),
        );
        return points.map((point, index) => {
            const smoothed = interpolatePoints(
                guesses[index],
                edges[index],
                getRamp(strengths[index], ...BOUNDARY_RANGE),
            );
            return isOnFrame[index] ? point : interpolatePoints(smoothed, point, keptShares[index]);
        });
    });
}

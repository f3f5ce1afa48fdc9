import { smoothSeries } from '../../../../utilities/math/series';
import { getDistance, getSignedArea, interpolatePoints, resampleCurve, smoothCurve } from '../../../drawing/curves';
import { getMiddlePoint } from '../../../drawing/shapes';
import { CURVE_SPACING } from '../../anatomy/parts';
import { findRuns } from '../../lines/line';
import { isOnEdge, toWorkingPixels } from '../../workingPixels';
import { EYE_DISTANCE } from '../headSpace';

const SIGMA = 4;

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
            CURVE_SPACING * (end - start) < EYE_DISTANCE
        );
    });
    return points.filter((_, index) => !gaps.some(({ start, end }) => index >= start && index < end));
}

/** Returns the silhouette of the pets without the lumps of its mask. */
export function smoothSilhouette({ picture, pets, size }) {
    const { scale } = pets[0].space;
    const tips = pets.flatMap(({ nose, innerEars, space }) =>
        [nose, ...innerEars.map(getMiddlePoint)].map(space.toPicture),
    );
    const isNearTip = (point) => tips.some((tip) => getDistance(tip, point) < 0.7 * EYE_DISTANCE * scale);

    const contours = picture.silhouette.filter((contour) => !isSmallHole(getSignedArea(contour) / scale ** 2));
    return contours.map((contour) => {
        const points = closeFrameGaps(resampleCurve(contour, CURVE_SPACING * scale, true), size);
        const workingPoints = toWorkingPixels(points, size);
        const isOnFrame = workingPoints.map((point) => isOnEdge(point, size));
        const keptShares = smoothSeries(
            points.map((point, index) => Number(isOnFrame[index] || isNearTip(point))),
            8,
            true,
        );
        return smoothCurve(points, SIGMA / CURVE_SPACING, true).map((smoothed, index) =>
            isOnFrame[index] ? points[index] : interpolatePoints(smoothed, points[index], keptShares[index]),
        );
    });
}

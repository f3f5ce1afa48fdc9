import { findRuns } from '../lines/line';

/** Returns the open stretches of the closed `contour` whose points satisfy `isKept(point)`. */
export function splitContour(contour, isKept) {
    const startIndex = Math.max(
        0,
        contour.findIndex((point) => !isKept(point)),
    );
    const points = [...contour.slice(startIndex), ...contour.slice(0, startIndex + 1)];
    return findRuns(points, isKept).map(({ start, end }) => points.slice(start, end));
}

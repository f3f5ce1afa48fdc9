import { getMean } from '../../../utilities/math/series';
import { resampleCurve, smoothCurve } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { traceContours } from '../../drawing/traceContours';
import { PART_CHANNELS } from '../../subject/segmentPeople';
import { splitContour } from '../featureKit/splitContour';
import { findRuns, getSidePoints, POINT_SPACING } from '../lines/line';
import { createPointGrid } from '../lines/pointGrid';
import { isInMask, sampleBoundary, samplePart } from '../workingPixels';

/**
 * `sigma` counts points: stray hairs are smoothed away, and fingers are not. Another line within `margin` working
 * pixels is the same edge.
 */
const PARTS = { hair: { sigma: 5, margin: 11 }, body: { sigma: 1, margin: 6 } };
const MIN_POINT_COUNT = 18;
const TAP_DISTANCE = 6;
/** The edge of a misjudged blotch has a smaller `change` of probability across it, or lies on no `boundary`. */
const MIN_EVIDENCE = { change: 0.42, boundary: 0.22 };

/** Returns the stretches of a contour that neither the silhouette, a face, a hand nor the outline of hair bounds. */
function splitEdge(contour, part, results) {
    const isFree = (point) =>
        isInMask(results, point) &&
        samplePart(results, 'face', point) < 0.5 &&
        (part === 'hair' || samplePart(results, 'hair', point) < 0.5);
    const points = contour.map(({ x, y }, index) => {
        const sides = getSidePoints(contour, index, TAP_DISTANCE);
        const change = samplePart(results, part, sides[1]) - samplePart(results, part, sides[0]);
        return { x, y, isFree: sides.every(isFree), change, boundary: sampleBoundary(results, { x, y }) };
    });
    return splitContour(points, (point) => point.isFree);
}

function isEvident(line) {
    return Object.keys(MIN_EVIDENCE).every((name) => getMean(line.map((point) => point[name])) > MIN_EVIDENCE[name]);
}

function traceOutlines(part, results) {
    const { partMap, size } = results;
    return traceContours(partMap, 128, PART_CHANNELS[part])
        .map((contour) => transformPoints(contour, { scale: size.width / partMap.width, x: 0, y: 0 }))
        .map((contour) => resampleCurve(contour, POINT_SPACING, true))
        .filter((contour) => contour.length >= MIN_POINT_COUNT)
        .map((contour) => resampleCurve(smoothCurve(contour, PARTS[part].sigma, true), POINT_SPACING, true))
        .flatMap((contour) => splitEdge(contour, part, results))
        .filter(isEvident)
        .map((line) => ({ part, line }));
}

/** Returns `{ part, line }` for the lines around people's hair and bare skin, so that each holds a fill. */
export function tracePartOutlines(results) {
    return results.portraits.length > 0 ? Object.keys(PARTS).flatMap((part) => traceOutlines(part, results)) : [];
}

/** Returns the `outlines` without the stretches that repeat one of `partOutlines` or the edge of a face. */
export function excludePartEdges(results) {
    const { outlines, partOutlines, portraits, size } = results;
    if (portraits.length === 0) {
        return outlines;
    }
    const grids = { hair: createPointGrid(size), body: createPointGrid(size) };
    partOutlines.forEach(({ part, line }) => line.forEach(grids[part].addPoint));
    const isRepeated = (line, index) =>
        Object.keys(PARTS).some((part) => grids[part].findPoints(line[index], PARTS[part].margin, 1).length > 0) ||
        (results.hair.containsPoint(line[index]) &&
            getSidePoints(line, index, PARTS.hair.margin).some((side) => samplePart(results, 'face', side) > 0.5)) ||
        (samplePart(results, 'face', line[index]) > 0.3 && samplePart(results, 'hair', line[index]) > 0.1);
    return outlines.flatMap((line) =>
        findRuns(line, (_, index) => !isRepeated(line, index)).map(({ start, end }) => line.slice(start, end)),
    );
}

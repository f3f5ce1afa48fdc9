import { getMean } from '../../../utilities/math/series';
import { resampleCurve, smoothCurve } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { traceContours } from '../../drawing/traceContours';
import { PART_CHANNELS } from '../../subject/segmentPeople';
import { indexEdges, snapToEdges } from '../edges/snapToEdges';
import { splitContour } from '../featureKit/splitContour';
import { findRuns, getSidePoints, POINT_SPACING } from '../lines/line';
import { createPointGrid } from '../lines/pointGrid';
import { isInMask, samplePart } from '../workingPixels';

/**
 * `sigma` counts points: stray hairs are smoothed away, and fingers are not. Another line within `margin` working
 * pixels is the same edge. The probability changes by less than `minChange` across the edge of a misjudged blotch.
 */
const PARTS = { hair: { sigma: 5, margin: 11, minChange: 0.5 }, body: { sigma: 1, margin: 6, minChange: 0.4 } };
/** An `island` touches no face, hand or silhouette, so it is more often a misjudged patch of cloth. */
const MIN_POINT_COUNTS = { island: 50, other: 22 };
const TAP_DISTANCE = 6;

/** Returns the stretches of a contour that neither the silhouette, a face, a hand nor the outline of hair bounds. */
function splitEdge(contour, part, results) {
    const isFree = (point) =>
        isInMask(results, point) &&
        !results.isOnPet(point) &&
        samplePart(results, 'face', point) < 0.5 &&
        (part === 'hair' || samplePart(results, 'hair', point) < 0.5);
    const points = contour.map(({ x, y }, index) => {
        const sides = getSidePoints(contour, index, TAP_DISTANCE);
        const change = samplePart(results, part, sides[1]) - samplePart(results, part, sides[0]);
        return { x, y, isFree: sides.every(isFree), change };
    });
    if (points.length < MIN_POINT_COUNTS.island && points.every((point) => point.isFree)) {
        return [];
    }
    return splitContour(points, (point) => point.isFree);
}

function traceOutlines(part, edgeGrid, results) {
    const { partMap, size } = results;
    return traceContours(partMap, 128, PART_CHANNELS[part])
        .map((contour) => transformPoints(contour, { scale: size.width / partMap.width, x: 0, y: 0 }))
        .map((contour) => resampleCurve(contour, POINT_SPACING, true))
        .filter((contour) => contour.length >= MIN_POINT_COUNTS.other)
        .map((contour) => resampleCurve(smoothCurve(contour, PARTS[part].sigma, true), POINT_SPACING, true))
        .flatMap((contour) => splitEdge(contour, part, results))
        .filter((line) => getMean(line.map(({ change }) => change)) > PARTS[part].minChange)
        .map((line) => ({ part, line: part === 'body' ? snapToEdges(line, edgeGrid) : line }));
}

/** Returns `{ part, line }` for the lines around people's hair and bare skin, so that each holds a fill. */
export function tracePartOutlines(results) {
    if (results.portraits.length === 0) {
        return [];
    }
    const edgeGrid = indexEdges(results.edges, results.size);
    return Object.keys(PARTS).flatMap((part) => traceOutlines(part, edgeGrid, results));
}

/** Returns the `outlines` without the stretches that repeat one of `partOutlines` or a hairline. */
export function excludePartEdges(results) {
    const { outlines, partOutlines, portraits, size } = results;
    if (portraits.length === 0) {
        return outlines;
    }
    const grids = { hair: createPointGrid(size), body: createPointGrid(size) };
    partOutlines.forEach(({ part, line }) => line.forEach(grids[part].addPoint));
    const isNearOutline = (point) =>
        Object.keys(PARTS).some((part) => grids[part].findPoints(point, PARTS[part].margin, 1).length > 0);
    const isOnHairline = (line, index) =>
        samplePart(results, 'hair', line[index]) > 0.1 &&
        getSidePoints(line, index, PARTS.hair.margin).some((side) => samplePart(results, 'face', side) > 0.5);
    const isRepeated = (line, index) => isNearOutline(line[index]) || isOnHairline(line, index);
    return outlines.flatMap((line) =>
        findRuns(line, (_, index) => !isRepeated(line, index)).map(({ start, end }) => line.slice(start, end)),
    );
}

import { createRange, getRamp, interpolateValues, splitIntoRuns } from '../../utilities/math/series';
import { getDistance, getLength, interpolatePoints, resampleCurve, simplifyCurve } from '../drawing/curves';
import { smoothLumps } from './bodies/smoothLumps';
import { indexEdges, snapToEdges } from './edges/snapToEdges';
import { fitSilhouette } from './faces';
import { frayLine } from './fur/frayLine';
import { fitSilhouetteToHands } from './hands';
import { fitLine } from './layout/fitLine';
import { findRuns, POINT_SPACING } from './lines/line';
import { isOnEdge, toPictureUnits, toWorkingPixels } from './workingPixels';

/** A shorter stroke, in picture units, only cuts a corner of the picture. */
const MIN_STROKE_LENGTH = 70;
/** Over these distances from a face, in its sizes, the silhouette widens from this multiple of the face's outline. */
const NARROWING_RAMP = [0.6, 1.8];
const FACE_WIDTH_FACTOR = 1.4;
const MAX_SEGMENT_LENGTH = 40;

/** Fits each stretch of a closed `line` that is not on the picture's edge. */
function fitContour(line, size, kind, snapLine) {
    const startIndex = line.findIndex((point) => isOnEdge(point, size));
    if (startIndex < 0) {
        const points = snapLine(line);
        return fitLine([...points, points[0]], kind).slice(1);
    }
    const points = [...line.slice(startIndex), ...line.slice(0, startIndex)];
    findRuns(points, (point) => !isOnEdge(point, size))
        .reverse()
        .forEach(({ start, end }) =>
            points.splice(start, end - start, ...fitLine(snapLine(points.slice(start, end)), kind)),
        );
    return points;
}

/** Returns `contour` after `shapeLine(line)` in working pixels, and frayed if the coat is soft. */
function finishContour(contour, results, shapeLine) {
    const { coat, size } = results;
    const line = shapeLine(resampleCurve(toWorkingPixels(contour, size), POINT_SPACING, true));
    return toPictureUnits(coat === 'long' || coat === 'plush' ? frayLine(line, results) : line, size);
}

/** Returns the picture's silhouette with steady curves, frayed where it has fur, and moved onto jaws and hands. */
export function finishSilhouette(results) {
    const { picture, portraits, hands, coat, size } = results;
    // Scaling there and back must not move a point off the picture's edge, and no lock of fur may cross it.
    const snapToEdge = (value, limit) => (value < 2 ? 0 : value > limit - 2 ? limit : value);
    const snapToPicture = ({ x, y }) => ({ x: snapToEdge(x, picture.width), y: snapToEdge(y, picture.height) });
    const edgeGrid = indexEdges(coat === 'long' || results.isAllFur ? [] : results.edges, size);
    const snapLine = (line) => snapToEdges(portraits.length > 0 ? smoothLumps(line, results) : line, edgeGrid);
    const fitTracedLine = (line) => fitContour(line, size, results.subjectKind, snapLine);
    const contours = results.anatomy.silhouette?.map((contour) =>
        finishContour(contour, results, fitTracedLine).map(snapToPicture),
    );
    return contours
        ? fitSilhouetteToHands(fitSilhouette(contours, portraits, picture), hands, picture).map((contour) =>
              simplifyCurve(contour, 0.2),
          )
        : null;
}

/** Splits a contour at the stretches that run along the picture's edge, where the page's frame closes it instead. */
function splitAtEdges(contour, { width, height }) {
    const isAlongEdge = (start, end) =>
        (start.x === end.x && start.x % width === 0) || (start.y === end.y && start.y % height === 0);
    const startIndex = contour.findIndex((point, index) => isAlongEdge(contour[(index || contour.length) - 1], point));
    if (startIndex < 0) {
        return [{ points: contour, isClosed: true }];
    }
    const points = [...contour.slice(startIndex), ...contour.slice(0, startIndex)];
    const runs = [];
    points.forEach((point, index) => {
        if (index === 0 || isAlongEdge(points[index - 1], point)) {
            runs.push([]);
        }
        runs[runs.length - 1].push(point);
    });
    return runs.filter((run) => getLength(run) > MIN_STROKE_LENGTH).map((run) => ({ points: run, isClosed: false }));
}

/** A width changes only at a point, so a long segment would end in a step. */
function splitLongSegments(points) {
    return points.flatMap((end, index) => {
        const start = points[index - 1] ?? end;
        const count = Math.ceil(getDistance(start, end) / MAX_SEGMENT_LENGTH);
        return count > 1 ? createRange(1, count).map((step) => interpolatePoints(start, end, step / count)) : [end];
    });
}

/** Splits `stroke` into strokes that narrow to the width of the pen beside each of `features`, which it would swamp. */
function narrowBesideFeatures(stroke, features) {
    function getWidthBeside(point, { center, size, outlineWidth }) {
        const share = getRamp(getDistance(point, center) / size, NARROWING_RAMP[0], NARROWING_RAMP[1]);
        return interpolateValues(Math.min(stroke.width, FACE_WIDTH_FACTOR * outlineWidth), stroke.width, share);
    }

    const getWidth = (point) =>
        Math.round(features.reduce((width, feature) => Math.min(width, getWidthBeside(point, feature)), stroke.width));
    const points = splitLongSegments(stroke.isClosed ? [...stroke.points, stroke.points[0]] : stroke.points);
    const runs = splitIntoRuns(points, getWidth);
    return runs.length === 1
        ? [stroke]
        : runs.map((run, index) => ({
              points: run.concat(runs[index + 1]?.[0] ?? []),
              width: getWidth(run[0]),
              isClosed: false,
          }));
}

/**
 * Returns the ink of a picture's `silhouette`. Its faces and hands are `features`: `{ center, size, outlineWidth }`.
 */
export function strokeSilhouette(silhouette, size, width, features = []) {
    const strokes = silhouette
        .flatMap((contour) => splitAtEdges(contour, size))
        .map((stroke) => ({ ...stroke, width }));
    return {
        strokes: features.length > 0 ? strokes.flatMap((stroke) => narrowBesideFeatures(stroke, features)) : strokes,
        fills: [],
    };
}

import { clamp } from '../../utilities/clamp';
import { getDirection, getSignedArea, resampleCurve, simplifyCurve, smoothCurve } from '../drawing/curves';
import { movePoint } from '../drawing/shapes';
import { traceContours } from '../drawing/traceContours';
import { MASK_LEVEL } from './modelRunner';
import { removeSpecks } from './removeSpecks';

const ROUGH_SIZE = { width: 96, height: 96 };
// In pixels of the mask.
const POINT_SPACING = 1.5;
const CREST_REACH = 3;
const SIMPLIFY_TOLERANCE = 0.05;
/** Removes only the steps between pixels. */
const SMOOTHING_SIGMA = 1;
const MIN_CONTOUR_AREA = 16;
/** A fainter boundary barely moves the contour. */
const MIN_CREST_LEVEL = 80;

/** Moves each point along its normal toward the crest of a boundary beside it, which sharpens corners and notches. */
function moveToCrest(points, { width, data }) {
    const moves = points.map(({ x, y }, index) => {
        const tangent = getDirection(points[(index || points.length) - 1], points[(index + 1) % points.length]);
        let weightSum = MIN_CREST_LEVEL ** 4;
        let moment = 0;
        for (let offset = -CREST_REACH; offset <= CREST_REACH; offset += 1) {
            const level = data[4 * (((y - offset * tangent.x) | 0) * width + ((x + offset * tangent.y) | 0))] ?? 0;
            const weight = level * level * level * level;
            weightSum += weight;
            moment += weight * offset;
        }
        return { x: (moment / weightSum) * tangent.y, y: (-moment / weightSum) * tangent.x };
    });
    return smoothCurve(moves, 1.6, true).map(({ x, y }, index) => movePoint(points[index], x, y));
}

/** Points on the map's border stay on it, which marks where the subject is cut off. */
function refineContour(contour, { width, height }, boundaryMap) {
    const points = resampleCurve(contour, POINT_SPACING, true);
    const smoothedPoints = smoothCurve(points, SMOOTHING_SIGMA / POINT_SPACING, true);
    return (boundaryMap ? moveToCrest(smoothedPoints, boundaryMap) : smoothedPoints).map(({ x, y }, index) => ({
        x: points[index].x % width === 0 ? points[index].x : clamp(x, 0, width),
        y: points[index].y % height === 0 ? points[index].y : clamp(y, 0, height),
    }));
}

function stretchContour(contour, { width, height }, rect) {
    return contour.map(({ x, y }) => ({
        x: rect.x + (x / width) * rect.width,
        y: rect.y + (y / height) * rect.height,
    }));
}

/**
 * Returns the rough contours of what any of `masks` marks in `rect`, or several of them if `weight` is below 0.5. A
 * small part stays if it holds one of `faces`.
 */
export function traceUnion(runner, masks, rect, faces = [], weight = 1) {
    const fullMasks = masks.map((mask) => ({ ...mask, weight }));
    const map = runner.readMasks(fullMasks, { rect, size: ROUGH_SIZE });
    return removeSpecks(
        traceContours(map, MASK_LEVEL).map((contour) => stretchContour(contour, map, rect)),
        faces,
    );
}

/**
 * Returns the smooth contours of one `channel` of the mask's pixel `map`. It and the optional `boundaryMap` cover
 * `rect`.
 */
export function traceSilhouette(map, rect, { channel = 0, boundaryMap }) {
    return traceContours(map, MASK_LEVEL, channel)
        .filter((contour) => Math.abs(getSignedArea(contour)) > MIN_CONTOUR_AREA)
        .map((contour) =>
            stretchContour(simplifyCurve(refineContour(contour, map, boundaryMap), SIMPLIFY_TOLERANCE), map, rect),
        );
}

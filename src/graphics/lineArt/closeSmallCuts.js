// A photo often just clips the top of a head, the tip of an ear or a toe. An illustrator would complete it, instead of
// pressing the subject against the frame.
import { splitIntoRuns } from '../../utilities/math/series';
import { getDirection, getDistance, interpolateSpline } from '../drawing/curves';
import { getCentroid, movePoint, reverseCurve } from '../drawing/shapes';
import { findCutEdges } from '../subject/findCutEdges';

/** The `outward` direction of each side, and the `maxHeight` of a cap on it, in picture units. */
const SIDES = {
    top: { outward: { x: 0, y: -1 }, maxHeight: 170 },
    left: { outward: { x: -1, y: 0 }, maxHeight: 40 },
    right: { outward: { x: 1, y: 0 }, maxHeight: 40 },
    bottom: { outward: { x: 0, y: 1 }, maxHeight: 30 },
};
const TANGENT_LENGTH = 130;
/** Of a circular arc, since a skull is flatter on top, and a mask steepens toward the edge of its photo. */
const FLATTENING = 0.62;
/** An outline that meets the edge at an angle with a greater sine, as a leg does, goes on for an unknown length. */
const MAX_SINE = 0.96;

/** Returns the sine of the angle at which `approach`, which starts on a side, leans over the cut toward `otherEnd`. */
function measureSine(approach, otherEnd, outward) {
    const [end] = approach;
    const direction = getDirection(approach.find((point) => getDistance(point, end) > TANGENT_LENGTH) ?? otherEnd, end);
    const isConverging = direction.x * (otherEnd.x - end.x) + direction.y * (otherEnd.y - end.y) > 0;
    return isConverging ? direction.x * outward.x + direction.y * outward.y : 1;
}

/**
 * Returns the arc that continues the outline `before` and `after` the `cut` over it, or null if too much is missing.
 */
function createCap(before, cut, after, { outward, maxHeight }) {
    const [start, end] = [cut[0], cut[cut.length - 1]];
    const sine =
        (measureSine([start, ...reverseCurve(before)], end, outward) + measureSine([end, ...after], start, outward)) /
        2;
    const height = FLATTENING * (getDistance(start, end) / 2) * Math.tan(Math.asin(sine) / 2);
    if ((sine > MAX_SINE && height > TANGENT_LENGTH / 8) || height > maxHeight) {
        return null;
    }
    const apex = movePoint(getCentroid([start, end]), height * outward.x, height * outward.y);
    const [first, second] = [start, end].map((point) =>
        movePoint(getCentroid([point, apex]), 0.3 * height * outward.x, 0.3 * height * outward.y),
    );
    return height < 1 ? [start] : interpolateSpline([start, first, apex, second, end], 8);
}

/** Returns `contour` with a cap on each of its cuts by a side, or null if any of them can have none. */
function closeContour(contour, side, isOnSide) {
    const startIndex = contour.findIndex(
        (point, index) => !isOnSide(point) && isOnSide(contour[(index || contour.length) - 1]),
    );
    if (startIndex < 0) {
        return contour;
    }
    const runs = splitIntoRuns([...contour.slice(startIndex), ...contour.slice(0, startIndex)], isOnSide);
    const parts = runs.map((run, index) =>
        isOnSide(run[0]) ? createCap(runs[index - 1], run, runs[(index + 1) % runs.length], side) : run,
    );
    return parts.includes(null) ? null : parts.flat();
}

function closeSide(silhouette, side, { width, height }) {
    const { x, y } = side.outward;
    const isOnSide = (point) => Math.abs(x * point.x + y * point.y - Math.max(0, x * width, y * height)) < 1;
    const contours = silhouette.map((contour) => closeContour(contour, side, isOnSide));
    return contours.includes(null) ? silhouette : contours;
}

/** Returns `silhouette`, completed beyond each side of the picture that clips only a little. */
export function closeSmallCuts({ silhouette, picture, pets }) {
    const cutEdges = picture.canComplete ? findCutEdges(silhouette, picture) : {};
    // An arc would run through the pointed ears that completeHead could not complete.
    const canClose = (name) => cutEdges[name] && !(name === 'top' && pets.some((pet) => pet.hasPointedEars));
    return Object.keys(SIDES)
        .filter(canClose)
        .reduce((contours, name) => closeSide(contours, SIDES[name], picture), silhouette);
}

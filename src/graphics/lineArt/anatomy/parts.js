// A part of a pet has these fields:
// - `line`: what is drawn of it. Each point has a `margin`, the distance at which the silhouette stands in for it, and
//   can be marked `isOmitted`.
// - `contour`: what hides the parts behind it
// - `ends`: for each end of the line, 'fixed' on another line, 'free' to taper, or 'cut' short of a line to meet
// - `isSoft` if long fur frays the line, `isPatch` if short fur does too, and `isFine` if it is thin
// - `isSpare` if it is drawn only where no other line is near
// - optionally free `folds`, as lists of control points
import {
    containsPoint,
    getBounds,
    getDistance,
    getSignedArea,
    interpolateSpline,
    resampleCurve,
    simplifyCurve,
    smoothCurve,
} from '../../drawing/curves';
import { getLastPoint } from '../../drawing/shapes';
import { findRuns, getSidePoints } from '../lines/line';

export const CURVE_SPACING = 2;
export const MARGINS = { face: 4, leg: 6, ear: 11 };
/** A shorter line is dropped, and a shorter gap beside the silhouette is bridged. */
const MIN_POINT_COUNT = 5;

export const setMargin = (points, margin) => points.map(({ x, y }) => ({ x, y, margin }));

/** Returns the line through `controlPoints`, smoothed over `sigma` points. */
export function createLine(controlPoints, margin = MARGINS.face, sigma = 2.5) {
    const curve = resampleCurve(interpolateSpline(controlPoints, CURVE_SPACING), CURVE_SPACING);
    return setMargin(smoothCurve(curve, sigma), margin);
}

export const omitLine = (line) => line.map((point) => ({ ...point, isOmitted: true }));

export const createPart = (line, options) => ({
    line,
    contour: line,
    ends: ['fixed', 'fixed'],
    isSoft: true,
    ...options,
});

/** Returns a test of whether a point lies in any of `contours`. */
export function createCoverTest(contours) {
    const areas = contours
        .filter((contour) => contour.length > 2)
        .map((contour) => ({ region: [simplifyCurve(contour, 0.3)], ...getBounds(contour) }));
    return (point) =>
        areas.some(
            ({ region, left, top, right, bottom }) =>
                point.x > left && point.x < right && point.y > top && point.y < bottom && containsPoint(region, point),
        );
}

function markDrawnPoints(line, isHidden, { isOnSubject, isInPicture }) {
    const isShown = line.map(
        (point) => !point.isOmitted && isInPicture(point) && isOnSubject(point) && !isHidden(point),
    );
    const isDrawn = line.map(
        ({ margin }, index) =>
            isShown[index] &&
            [margin, margin / 2].every((distance) => getSidePoints(line, index, distance).every(isOnSubject)),
    );
    findRuns(line, (_, index) => isShown[index] && !isDrawn[index])
        .filter(({ start, end }) => end - start < MIN_POINT_COUNT && isDrawn[start - 1] && isDrawn[end])
        .forEach(({ start, end }) => isDrawn.fill(true, start, end));
    return isDrawn;
}

function listVisibleLines(part, isHidden, edges) {
    const { isSoft, isFine, isPatch, isSpare } = part;
    const minPointCount = (isPatch ? 5 : part.ends[0] === 'free' ? 2.5 : 1) * MIN_POINT_COUNT;
    const flags = markDrawnPoints(part.line, isHidden, edges);
    // A closed line is opened at one of its gaps.
    const isClosed = flags.length > 0 && getDistance(part.line[0], getLastPoint(part.line)) < 1;
    const gapIndex = isClosed ? Math.max(0, flags.indexOf(false)) : 0;
    const [line, isDrawn] = [part.line, flags].map((items) =>
        gapIndex > 0 ? [...items.slice(gapIndex), ...items.slice(1, gapIndex + 1)] : items,
    );
    const getEndKind = (next, side) => (next ? (next.isOmitted ? 'free' : 'cut') : part.ends[side]);
    return findRuns(line, (_, index) => isDrawn[index])
        .filter(({ start, end }) => end - start >= minPointCount)
        .map(({ start, end }) => ({
            line: line.slice(start, end),
            ends: [line[start - 1], line[end]].map(getEndKind),
            isFine,
            isPatch,
            isSpare,
            furSide: isSoft ? Math.sign(getSignedArea(line)) : 0,
        }));
}

/**
 * Returns the visible stretches of `parts`, which are ordered from front to back and lie behind `frontContours`. Each
 * is `{ line, ends, furSide }`. Its tufts point to its left if `furSide` is 1, and it has none if that is 0.
 */
export function stackParts(parts, frontContours, edges) {
    const coverTests = [createCoverTest(frontContours)];
    return parts.flatMap((part) => {
        const lines = listVisibleLines(part, (point) => coverTests.some((isCovered) => isCovered(point)), edges);
        coverTests.push(createCoverTest([part.contour]));
        return lines;
    });
}

// Many photos cut off a pet's pointed ears. The page continues them beyond the picture.
import { clamp } from '../../../../utilities/clamp';
import {
    getDirection,
    getDistance,
    interpolatePoints,
    interpolateSpline,
    simplifyCurve,
} from '../../../drawing/curves';
import { createShape, getMiddlePoint, movePoint, positionShape, reverseCurve } from '../../../drawing/shapes';
import { CURVE_SPACING, MARGINS } from '../../anatomy/parts';
import { SIDES } from '../../featureKit/faceSpace';
import { fillGaps, findRuns } from '../../lines/line';
import { EYE_DISTANCE } from '../headSpace';

// The right side of a head above a cut through its forehead, in half widths of that cut.
// prettier-ignore
const HEAD_TOP = [
    [[0, -0.22], [0.16, -0.21], [0.3, -0.18]],
    [[0.3, -0.18], [0.6, -0.58], [0.95, -0.8]],
    [[0.95, -0.8], [1.04, -0.4], [1, 0]],
].map(createShape);
// prettier-ignore
const INNER_EAR = createShape([[0.48, -0.16], [0.66, -0.42], [0.85, -0.58], [0.89, -0.3], [0.84, 0.02]]);

/** An ear that was added to the silhouette ends just below the edge. */
const isAtTop = ({ y }) => y < 8;

/** Returns the direction in which `points` arrive at their first one, over `length`. */
const getArrival = (points, length) =>
    getDirection(points.find((point) => getDistance(point, points[0]) > length) ?? points[0], points[0]);

/** Returns the line over the tip of an ear, which continues the two `sides` of the silhouette that end at its cut. */
function outlineTip(sides, { innerEars, space }) {
    const [[start], [end]] = sides;
    const width = end.x - start.x;
    const [first, second] = sides.map((points) => getArrival(points, MARGINS.ear * space.scale));
    const lean = clamp((first.x + second.x) / 2, -0.5, 0.5);
    const innerPeaks = innerEars
        .map((arch) => space.toPicture(getMiddlePoint(arch)))
        .filter(({ x }) => x > start.x && x < end.x);
    const height = Math.max(0.75 * width, ...innerPeaks.map(({ y }) => start.y + MARGINS.ear * space.scale - y));
    const tip = movePoint(start, width / 2 + lean * height, -height);
    return [start, end].flatMap((base, index) => {
        const bulge = movePoint(interpolatePoints(base, tip, 0.55), 0.09 * SIDES[index] * width, 0);
        return interpolateSpline(index === 0 ? [base, bulge, tip] : [tip, bulge, base], CURVE_SPACING * space.scale);
    });
}

function outlineHeadTop([[start], [end]], { space }) {
    const radius = (end.x - start.x) / 2;
    const placeCurve = (shape, side) =>
        interpolateSpline(
            positionShape(shape, movePoint(start, radius, -start.y), side * radius, radius),
            CURVE_SPACING * space.scale,
        );
    const [left, right] = SIDES.map((side) => HEAD_TOP.flatMap((shape) => placeCurve(shape, side)));
    return { line: [...reverseCurve(left), ...right], innerEars: SIDES.map((side) => placeCurve(INNER_EAR, side)) };
}

/** Returns `{ line, innerEars }` for a cut through one ear or the forehead of `pet`, or null for any other cut. */
function outlineMissingPart(sides, pet) {
    const [start, end] = sides.map(([point]) => movePoint(pet.space.fromPicture(point), EYE_DISTANCE * pet.turn, 0));
    const width = end.x - start.x;
    const isAboveEyes = ({ x, y }) => Math.abs(x) < 2.4 * EYE_DISTANCE && y < pet.eyes[0].y;
    if (!pet.hasPointedEars || ![start, end].every(isAboveEyes)) {
        return null;
    }
    if (width < 1.2 * EYE_DISTANCE && start.x * end.x > 0) {
        return { line: outlineTip(sides, pet), innerEars: [] };
    }
    return width > 1.6 * EYE_DISTANCE && pet.innerEars.length === 0 ? outlineHeadTop(sides, pet) : null;
}

/** Returns `silhouette` with the ears of `pet` and their `addedInnerEars`, or null if the top edge cuts more. */
function completeEars(silhouette, pet) {
    const cutContours = silhouette.filter((contour) => contour.some(isAtTop));
    if (cutContours.length !== 1) {
        return null;
    }
    const [contour] = cutContours;
    const startIndex = contour.findIndex(({ y }) => y > pet.space.origin.y);
    const points = fillGaps([...contour.slice(startIndex), ...contour.slice(0, startIndex)]);
    // A mask flares where it meets the picture's edge.
    const runs = findRuns(points, ({ y }) => y < MARGINS.face * pet.space.scale).filter(({ start, end }) =>
        points.slice(start, end).some(isAtTop),
    );
    const addedInnerEars = [];
    for (const { start, end } of runs.reverse()) {
        const sides = [reverseCurve(points.slice(0, start + 1)), points.slice(end - 1)];
        const part = outlineMissingPart(sides, pet);
        if (!part) {
            return null;
        }
        points.splice(start, end - start, ...part.line);
        addedInnerEars.push(...part.innerEars);
    }
    return {
        silhouette: silhouette.map((other) => (other === contour ? simplifyCurve(points, 0.2) : other)),
        addedInnerEars,
    };
}

/** Returns the `silhouette` and the arches of the `addedInnerEars`. */
export function completeHead({ silhouette, pets: [pet], isAllFur, picture }) {
    const { width, canComplete } = picture;
    const isInCorner = ({ x, y }) => y === 0 && x % width === 0;
    const ears = isAllFur && canComplete && !silhouette.flat().some(isInCorner) && completeEars(silhouette, pet);
    return ears || { silhouette, addedInnerEars: [] };
}

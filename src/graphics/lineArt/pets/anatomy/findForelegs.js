// A foreleg of a sitting or standing pet is a band with an edge on each side, from the ground up toward the head.
import { clamp } from '../../../../utilities/clamp';
import { createRange, findBest } from '../../../../utilities/math/series';
import { getBounds, interpolatePoints } from '../../../drawing/curves';
import { movePoint } from '../../../drawing/shapes';

const COLUMNS = createRange(-120, 120, 4);
const LEANS = createRange(-0.48, 0.48, 0.12);
const RADII = [9.5, 12.5, 16];
/** A pet whose body ends less far below its eyes is lying, or cut off above its legs. */
const MIN_GROUND_DEPTH = 130;
const CHEST_DEPTH = 90;
const MAX_CANDIDATE_COUNT = 50;
const MIN_SCORE = 0.09;

/** The weaker of two scores counts twice. */
const combineScores = (first, second) => (first + second + Math.min(first, second)) / 3;

/** Returns the lowest point of `contours` in the column at `x`. */
export function findGround(contours, x) {
    let y = 0;
    for (const contour of contours) {
        let previous = contour[contour.length - 1];
        for (const point of contour) {
            if (point.x > x !== previous.x > x) {
                y = Math.max(y, interpolatePoints(previous, point, (x - previous.x) / (point.x - previous.x)).y);
            }
            previous = point;
        }
    }
    return { x, y };
}

/** Returns the best leg of each of `radii` that stands on `sole`, with its `score`. */
function fitLegs(sole, radii, { rateSegment, isOnSubject }) {
    const height = 0.5 * (sole.y - 60);
    const isInside = (point) => isOnSubject(movePoint(point, -5, 0)) && isOnSubject(movePoint(point, 5, 0));
    const tops = LEANS.map((lean) => movePoint(sole, lean * height, -height)).filter((top) =>
        [0.15, 0.55, 1].every((share) => isInside(interpolatePoints(sole, top, share))),
    );

    function rateLeg(top, radius) {
        const ankle = interpolatePoints(sole, top, 0.15);
        const [left, middle, right] = [-radius, 0, radius].map((x) =>
            rateSegment(movePoint(ankle, x, 0), movePoint(top, 1.2 * x, 0)),
        );
        // Long fur supports the middle of a band as much as its edges.
        return combineScores(left, right) - Math.max(0, middle) / 3 - 0.8 * ((top.x - sole.x) / height) ** 2;
    }

    return radii.flatMap((radius) => {
        const { item: top, score } = findBest(tops, (point) => rateLeg(point, radius));
        return top ? { sole, top, radius, score } : [];
    });
}

/** Returns the x of the middle of the chest. */
function locateChest({ isOnSubject }) {
    const measureReach = (side) =>
        createRange(0, 60, 4).find((x) => !isOnSubject({ x: side * x, y: CHEST_DEPTH })) ?? 60;
    return (measureReach(1) - measureReach(-1)) / 2;
}

/** Two legs are likeliest if they reach the ground, stand close together under the chest, and are equally thick. */
function ratePair([left, right], { groundY, chestX }) {
    return (
        combineScores(...[left, right].map(({ score, sole }) => score - (groundY - sole.y) / groundY)) -
        (((left.top.x + right.top.x) / 2 - chestX) / (0.6 * groundY)) ** 2 -
        ((right.top.x - left.top.x) / (left.radius + right.radius) / 14) ** 2 -
        Math.abs(left.radius - right.radius) / 70
    );
}

const isLeftOf = (left, right) =>
    right.sole.x - left.sole.x > left.radius + right.radius - 3 &&
    right.top.x - left.top.x > left.radius + right.radius - 3;

/** Returns both forelegs as `{ sole, top, radius }`, or none. The origin of `contours` lies between the eyes. */
export function findForelegs(contours, coat, edges) {
    const soles = COLUMNS.map((x) => findGround(contours, x));
    const groundY = Math.max(...soles.map(({ y }) => y));
    const radii = RADII.slice(coat === 'long' || groundY > 2 * MIN_GROUND_DEPTH ? 1 : 0);
    const legs = soles
        .filter(({ y }) => y > Math.max(MIN_GROUND_DEPTH, 0.8 * groundY))
        .flatMap((sole) => fitLegs(sole, radii, edges))
        .sort((first, second) => second.score - first.score)
        .slice(0, MAX_CANDIDATE_COUNT);
    const chestX = locateChest(edges);
    const pairs = legs.flatMap((left) => legs.filter((right) => isLeftOf(left, right)).map((right) => [left, right]));
    const { item, score } = findBest(pairs, (pair) => ratePair(pair, { groundY, chestX }));
    const { left, right } = getBounds(contours.flat());
    // The taller a body is, for its head and for its width, the less evidence its legs need.
    const tallness = Math.min(0.1, (groundY - 160) / 400) + 0.25 * clamp(groundY / (right - left) - 1, -0.5, 0.5);
    return score + tallness > MIN_SCORE ? item : [];
}

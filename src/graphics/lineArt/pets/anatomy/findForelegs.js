// A foreleg of a sitting or standing pet is a band with an edge on each side, from the ground up toward the head.
import { clamp } from '../../../../utilities/clamp';
import { createRange, findBest, getMean } from '../../../../utilities/math/series';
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

function listLegs(sole, { groundY, radii }, { rateSegment, isOnSubject }) {
    const height = 0.5 * (sole.y - 60);
    return LEANS.flatMap((lean) => {
        const top = movePoint(sole, lean * height, -height);
        const [ankle, knee] = [0.15, 0.55].map((share) => interpolatePoints(sole, top, share));
        const isInside = [ankle, knee, top].every(
            (point) => isOnSubject(movePoint(point, -5, 0)) && isOnSubject(movePoint(point, 5, 0)),
        );
        const prior = -0.8 * lean ** 2 - (groundY - sole.y) / groundY;
        const grain = isInside ? Math.max(0, rateSegment(ankle, top)) : 0;
        return (isInside ? radii : []).map((radius) => {
            const [left, right] = [-radius, radius].map((offset) =>
                rateSegment(movePoint(ankle, offset, 0), movePoint(top, 1.2 * offset, 0)),
            );
            return { sole, top, radius, score: (left + right + Math.min(left, right)) / 3 - grain / 3 + prior };
        });
    });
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
        .map((sole) => listLegs(sole, { groundY, radii }, edges))
        .flatMap((soleLegs) =>
            radii.flatMap(
                (radius) =>
                    findBest(
                        soleLegs.filter((leg) => leg.radius === radius),
                        ({ score }) => score,
                    ).item ?? [],
            ),
        )
        .sort((first, second) => second.score - first.score)
        .slice(0, MAX_CANDIDATE_COUNT);
    const chestX = getMean(
        [-1, 1].map(
            (side) =>
                side * (createRange(0, 60, 4).find((x) => !edges.isOnSubject({ x: side * x, y: CHEST_DEPTH })) ?? 60),
        ),
    );
    const ratePair = ([left, right]) =>
        (left.score + right.score + Math.min(left.score, right.score)) / 3 -
        (((left.top.x + right.top.x) / 2 - chestX) / (0.6 * groundY)) ** 2 -
        ((right.top.x - left.top.x) / (left.radius + right.radius) / 14) ** 2 -
        Math.abs(left.radius - right.radius) / 70;
    const pairs = legs.flatMap((left) => legs.filter((right) => isLeftOf(left, right)).map((right) => [left, right]));
    const { item, score } = findBest(pairs, ratePair);
    const { left, right } = getBounds(contours.flat());
    // The taller a body is, for its head and for its width, the less evidence its legs need.
    const tallness = Math.min(0.1, (groundY - 160) / 400) + 0.25 * clamp(groundY / (right - left) - 1, -0.5, 0.5);
    return score + tallness > MIN_SCORE ? item : [];
}

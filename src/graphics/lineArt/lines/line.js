// A line is a curve of `{ x, y, salience }` in working pixels. A point on one of the photo's edges also has that
// edge's `precision`.
import { getDirection, getDistance, interpolatePoints, resampleCurve } from '../../drawing/curves';

/** The approximate distance between the points of a line. */
export const POINT_SPACING = 3;
/** The direction of an end is measured over this many points. */
const END_POINT_COUNT = 3;
const LONG_LENGTH = 200;

export const getLineLength = (line) => POINT_SPACING * (line.length - 1);

export const listEnds = (line) => [line[0], line[line.length - 1]];

export const isLoop = (line) => line[0] === line[line.length - 1];

export function getMeanSalience(line) {
    let sum = 0;
    for (let index = 0; index < line.length; index += 1) {
        sum += line[index].salience;
    }
    return sum / line.length;
}

export const getMeanPrecision = (line) => line.reduce((sum, point) => sum + (point.precision ?? 0), 0) / line.length;

/** Returns the mean `salience` of a long line, and less for one of a shorter `length`. */
export const rateLine = (salience, length) => salience * Math.min(1, (length + 10) / LONG_LENGTH) ** 0.35;

export const getScore = (line) => rateLine(getMeanSalience(line), getLineLength(line));

/** Returns about the sum of the angles by which `line` turns either way, in radians, without the tracer's jitter. */
export function measureTurning(line) {
    let turning = 0;
    let before = null;
    for (let index = END_POINT_COUNT; index < line.length; index += END_POINT_COUNT) {
        const after = getDirection(line[index - END_POINT_COUNT], line[index]);
        turning += before ? Math.max(0, getDistance(before, after) - 0.1) : 0;
        before = after;
    }
    return turning;
}

export function getTangent(line, index) {
    return getDirection(line[index > 0 ? index - 1 : 0], line[index < line.length - 1 ? index + 1 : index]);
}

/**
 * Returns the first (`side` 0) or last (`side` 1) point of `line`, with the `direction` in which the line leaves it.
 */
export function getEnd(line, side, pointCount = END_POINT_COUNT) {
    const lastIndex = line.length - 1;
    const reach = Math.min(pointCount, lastIndex);
    const tip = line[side * lastIndex];
    const direction = getDirection(line[side ? lastIndex - reach : reach], tip);
    return { x: tip.x, y: tip.y, salience: tip.salience, precision: tip.precision, direction, line };
}

/** Returns how far `point` lies `ahead` of an end, and how far `aside` from its direction. */
export function locateFromEnd({ x, y, direction }, point) {
    const dx = point.x - x;
    const dy = point.y - y;
    return { ahead: dx * direction.x + dy * direction.y, aside: Math.abs(dx * direction.y - dy * direction.x) };
}

export function resampleLine(points) {
    const samples = resampleCurve(points, POINT_SPACING);
    return samples.map(({ x, y }, index) => ({
        x,
        y,
        salience: points[((index * points.length) / samples.length) | 0].salience,
    }));
}

/** Adds points wherever two are much more than POINT_SPACING apart. */
export function fillGaps(points) {
    const line = [points[0]];
    for (let index = 1; index < points.length; index += 1) {
        const start = points[index - 1];
        const end = points[index];
        const stepCount = Math.round(getDistance(start, end) / POINT_SPACING);
        for (let step = 1; step < stepCount; step += 1) {
            const { x, y } = interpolatePoints(start, end, step / stepCount);
            line.push({ x, y, salience: Math.min(start.salience, end.salience) });
        }
        line.push(end);
    }
    return line;
}

/** Returns the runs of at least two points for which `isKept(point, index)` holds, as `{ start, end }` for `slice`. */
export function findRuns(line, isKept) {
    const runs = [];
    let start = 0;
    for (let index = 0; index <= line.length; index += 1) {
        if (index === line.length || !isKept(line[index], index)) {
            if (index - start > 1) {
                runs.push({ start, end: index });
            }
            start = index + 1;
        }
    }
    return runs;
}

export const filterLine = (line, isKept) => findRuns(line, isKept).map(({ start, end }) => line.slice(start, end));

/** Returns the two points at `distance` to either side of `line[index]`. */
export function getSidePoints(line, index, distance) {
    const { x, y } = line[index];
    const tangent = getTangent(line, index);
    return [
        { x: x + distance * tangent.y, y: y - distance * tangent.x },
        { x: x - distance * tangent.y, y: y + distance * tangent.x },
    ];
}

/** Returns the getSidePoints of five evenly spaced points of `line`. */
export const sampleSides = (line, distance) =>
    [0.1, 0.3, 0.5, 0.7, 0.9].map((share) => getSidePoints(line, Math.floor(share * line.length), distance));

/** Bends the last `count` points of `line` so that it ends at `target`. */
export function bendEnd(line, target, count) {
    const lastIndex = line.length - 1;
    const dx = target.x - line[lastIndex].x;
    const dy = target.y - line[lastIndex].y;
    const reach = Math.min(count, lastIndex);
    const bent = line.slice();
    for (let offset = 0; offset < reach; offset += 1) {
        const { x, y, salience } = line[lastIndex - offset];
        const share = (1 - offset / reach) ** 1.5;
        bent[lastIndex - offset] = { x: x + share * dx, y: y + share * dy, salience };
    }
    return bent;
}

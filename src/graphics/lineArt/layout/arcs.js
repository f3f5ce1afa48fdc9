// An arc is `{ x, y, heading, curvature, length }`: its start, and its angle there. A straight one has no curvature.
import { createRange } from '../../../utilities/math/series';
import { simplifyCurve } from '../../drawing/curves';
import { POINT_SPACING } from '../lines/line';

const { atan2, cos, sin, sqrt, PI } = Math;

/** A point counts this much in a fit, plus its `precision`. */
const BASE_WEIGHT = 0.25;

/** Returns the signed angle, within half a turn, from one heading to another. */
export const getTurn = (first, second) => atan2(sin(second - first), cos(second - first));

/** Returns the heading at `share` (0-1) of the way along an arc. */
export const getHeading = ({ heading, curvature, length }, share) => heading + curvature * length * share;

function getArcPoint({ x, y, heading, curvature }, distance) {
    const halfTurn = (curvature * distance) / 2;
    const chord = halfTurn === 0 ? distance : (distance * sin(halfTurn)) / halfTurn;
    return { x: x + chord * cos(heading + halfTurn), y: y + chord * sin(heading + halfTurn) };
}

/** Returns the point at `distance` along `arc`, with the arc's `direction` there. */
export function getArcEnd(arc, distance) {
    const heading = arc.heading + arc.curvature * distance;
    return { ...getArcPoint(arc, distance), direction: { x: cos(heading), y: sin(heading) } };
}

export function sampleArc(arc) {
    const stepCount = Math.max(1, Math.round(arc.length / POINT_SPACING));
    return createRange(0, stepCount).map((step) => getArcPoint(arc, (step * arc.length) / stepCount));
}

/** Returns the weighted sums over the points before each index, where z is x² + y². */
function accumulateMoments(points) {
    const moments = [{ weight: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0, xz: 0, yz: 0, zz: 0 }];
    points.forEach(({ x, y, precision = 0 }, index) => {
        const sums = moments[index];
        const weight = BASE_WEIGHT + precision;
        const z = x * x + y * y;
        moments.push({
            weight: sums.weight + weight,
            x: sums.x + weight * x,
            y: sums.y + weight * y,
            xx: sums.xx + weight * x * x,
            xy: sums.xy + weight * x * y,
            yy: sums.yy + weight * y * y,
            xz: sums.xz + weight * x * z,
            yz: sums.yz + weight * y * z,
            zz: sums.zz + weight * z * z,
        });
    });
    return moments;
}

/**
 * Fits the points from index `start` to `end`. Returns the line `{ x, y, heading }` through their centroid or the
 * circle `{ x, y, radius }` (Kåsa's fit), whichever has the lower `cost`, with the `meanSquare` of their distances from
 * it.
 */
function fitShape(moments, start, end, curvePenalty) {
    const first = moments[start];
    const last = moments[end + 1];
    const weight = last.weight - first.weight;
    const x = (last.x - first.x) / weight;
    const y = (last.y - first.y) / weight;
    const z = (last.xx - first.xx + last.yy - first.yy) / weight;
    const xx = last.xx - first.xx - weight * x * x;
    const xy = last.xy - first.xy - weight * x * y;
    const yy = last.yy - first.yy - weight * y * y;
    const xz = last.xz - first.xz - weight * x * z;
    const yz = last.yz - first.yz - weight * y * z;
    const zz = last.zz - first.zz - weight * z * z;
    const lineError = (xx + yy - sqrt((xx - yy) * (xx - yy) + 4 * xy * xy)) / 2;

    const determinant = 2 * (xx * yy - xy * xy);
    const centerX = (xz * yy - yz * xy) / determinant;
    const centerY = (yz * xx - xz * xy) / determinant;
    const radiusSquare = z + centerX * (centerX - 2 * x) + centerY * (centerY - 2 * y);
    const circleError = (zz - 2 * (centerX * xz + centerY * yz)) / (4 * radiusSquare);

    // The eye forgives a long arc more, and takes a shallow curve for a line that wobbles.
    const length = POINT_SPACING * (end - start);
    const leniency = 1 + length / 180;
    const lineCost = lineError / leniency;
    const circleCost = Math.abs(circleError) / leniency + curvePenalty / (1 + (length * length) / (8 * radiusSquare));
    return circleCost < lineCost
        ? { x: centerX, y: centerY, radius: sqrt(radiusSquare), cost: circleCost, meanSquare: circleError / weight }
        : { x, y, heading: atan2(2 * xy, xx - yy) / 2, cost: lineCost, meanSquare: lineError / weight };
}

/** A line whose ends are within about two pixels of level or upright becomes exactly so. */
function projectOntoLine(points, { x, y, heading: fittedHeading }) {
    const axisHeading = (Math.round((2 * fittedHeading) / PI) * PI) / 2;
    const heading = Math.abs(fittedHeading - axisHeading) * (points.length + 8) < 1.4 ? axisHeading : fittedHeading;
    const [start, end] = [points[0], points[points.length - 1]].map(
        (point) => (point.x - x) * cos(heading) + (point.y - y) * sin(heading),
    );
    return {
        x: x + start * cos(heading),
        y: y + start * sin(heading),
        heading: start < end ? heading : heading + PI,
        curvature: 0,
        length: Math.abs(end - start),
    };
}

function projectOntoCircle(points, { x, y, radius }) {
    const angles = createRange(0, 3).map((third) => {
        const point = points[Math.round((third * (points.length - 1)) / 3)];
        return atan2(point.y - y, point.x - x);
    });
    const sweep = angles.slice(1).reduce((sum, angle, index) => sum + getTurn(angles[index], angle), 0);
    return {
        x: x + radius * cos(angles[0]),
        y: y + radius * sin(angles[0]),
        heading: angles[0] + (Math.sign(sweep) * PI) / 2,
        curvature: Math.sign(sweep) / radius,
        length: radius * Math.abs(sweep),
    };
}

/**
 * Returns the arcs for which the squared error of `points` plus the `penalties`, `{ arc, curve }`, is least. Each arc
 * costs the first, and the second too unless it is straight. It has the `points` that it replaces, and their
 * `roughness`, which is their typical distance from it.
 */
export function splitIntoArcs(points, penalties) {
    const moments = accumulateMoments(points);
    const lastIndex = points.length - 1;
    // Arcs end only at the vertices of a close polygon. Most lines need no second arc, and so no search.
    const isSingleArc = fitShape(moments, 0, lastIndex, penalties.curve).cost < 1.5 * penalties.arc;
    const vertices = isSingleArc
        ? [{ index: lastIndex }]
        : simplifyCurve(
              points.map(({ x, y }, index) => ({ x, y, index })),
              0.7,
          ).slice(1);
    const splits = [{ index: 0, cost: 0 }];
    for (const { index } of vertices) {
        let best = { cost: Infinity };
        for (let splitIndex = splits.length - 1; splitIndex >= 0; splitIndex -= 1) {
            const previous = splits[splitIndex];
            const shape = fitShape(moments, previous.index, index, penalties.curve);
            const cost = previous.cost + shape.cost + penalties.arc;
            if (cost < best.cost) {
                best = { index, cost, shape, previous };
            } else if (cost > best.cost + 2 * penalties.arc) {
                // An earlier start can save only the penalties of one arc.
                break;
            }
        }
        splits.push(best);
    }

    const arcs = [];
    for (let split = splits[splits.length - 1]; split.previous; split = split.previous) {
        const arcPoints = points.slice(split.previous.index, split.index + 1);
        const project = split.shape.radius ? projectOntoCircle : projectOntoLine;
        arcs.unshift({
            ...project(arcPoints, split.shape),
            points: arcPoints,
            precision:
                (moments[split.index + 1].weight - moments[split.previous.index].weight) / arcPoints.length -
                BASE_WEIGHT,
            roughness: sqrt(Math.max(0, split.shape.meanSquare)),
        });
    }
    return arcs;
}

import {
    getDirection,
    interpolatePoints,
    interpolateSpline,
    resampleCurve,
    simplifyCurve,
    smoothCurve,
} from '../../drawing/curves';
import { FOREHEAD_TOP } from './landmarks';
import { getMean } from './series';
import { blendCurves, movePoint } from './shapes';

const SPACING = 2;

/** Splits a curve where it turns sharply, as at a parting or where a hat meets the temple. */
function splitAtCorners(points) {
    const vertices = simplifyCurve(points, 3);
    const corners = vertices.filter((vertex, index) => {
        if (index === 0 || index === vertices.length - 1) {
            return true;
        }
        const position = points.indexOf(vertex);
        const incoming = getDirection(points[Math.max(0, position - 6)], vertex);
        const outgoing = getDirection(vertex, points[Math.min(points.length - 1, position + 6)]);
        const isConvex = incoming.x * outgoing.y > incoming.y * outgoing.x;
        return isConvex && incoming.x * outgoing.x + incoming.y * outgoing.y < 0.45;
    });
    return corners
        .slice(1)
        .map((corner, index) => points.slice(points.indexOf(corners[index]), points.indexOf(corner) + 1));
}

/** Smooths a curve, and gives back the bulge that smoothing takes from it. */
function smoothArc(points) {
    const smoothed = smoothCurve(points, 4);
    return blendCurves(smoothCurve(smoothed, 4), smoothed, 1.9);
}

/** Returns the upward `direction` of the strands around `center`, and their `coherence` (0-1). */
function measureStrands({ getLightness }, center) {
    let [xx, xy, yy] = [0, 0, 0];
    for (let y = center.y - 12; y <= center.y - 3; y += 3) {
        for (let x = center.x - 4; x <= center.x + 4; x += 2) {
            const dx = getLightness(x + 0.8, y) - getLightness(x - 0.8, y);
            const dy = getLightness(x, y + 0.8) - getLightness(x, y - 0.8);
            xx += dx * dx;
            xy += dx * dy;
            yy += dy * dy;
        }
    }
    return { slant: xy / (xx + 0.002), verticality: (xx - yy) / (xx + yy + 0.002) };
}

export function shapeHairline(rawPoints, { landmarks, patch }) {
    const arcs = splitAtCorners(smoothCurve(resampleCurve(rawPoints, SPACING), 0.8)).map(smoothArc);
    const points = arcs.flatMap((arc, index) => arc.slice(index > 0 ? 1 : 0));
    const top = landmarks[FOREHEAD_TOP];
    const isLevel = (point, index) =>
        index > 0 && point.y < landmarks[168].y - 3 && getDirection(points[index - 1], point).x > 0.6;
    const [startIndex, endIndex] = [points.map(isLevel).indexOf(true), points.map(isLevel).lastIndexOf(true)];
    const edge = points.slice(startIndex, endIndex + 1);
    if (edge.length < 10) {
        return { points, strands: [] };
    }
    const tips = resampleCurve(smoothCurve(edge, 7), 10);
    const strands = tips.map((tip) => measureStrands(patch, tip));
    const verticality = getMean(strands.slice(1, -1).map((strand) => strand.verticality));
    const drop = getMean(edge.map(({ y }) => y)) - top.y;
    if (verticality < 0.3 || drop < 0) {
        return { points, strands: [] };
    }
    const strandLines = [];
    const fringe = tips.slice(1).flatMap((tip, index) => {
        const slant = (strands[index].slant + strands[index + 1].slant) / 3 - (tip.x - top.x) / 250;
        const height = [9, 6, 11, 7][index % 4];
        const middle = interpolatePoints(tips[index], tip, tip.x < top.x ? 0.85 : 0.15);
        const notch = movePoint(middle, slant * height, -height);
        const bow = tip.x < top.x ? -0.9 : 0.9;
        strandLines.push([
            notch,
            movePoint(notch, (slant - 0.1 * bow) * 7, -7),
            movePoint(notch, (slant - 0.25 * bow) * 15, -15),
        ]);
        const curve = (start, end) =>
            interpolateSpline([start, movePoint(interpolatePoints(start, end, 0.5), bow, 0.3), end], 1.5).slice(1);
        return [...curve(tips[index], notch), ...curve(notch, tip)];
    });
    return {
        points: [...points.slice(0, startIndex + 1), ...fringe, ...points.slice(endIndex + 1)],
        strands: strandLines,
    };
}

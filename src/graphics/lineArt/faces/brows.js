import { clamp } from '../../../utilities/clamp';
import { resampleCurve, smoothCurve } from '../../drawing/curves';
import { findCheapestPath } from './cheapestPath';
import { selectPoints } from './landmarks';
import { getDepth } from './rays';
import { createRange, getMean, getRamp, interpolateValues, smoothSeries } from './series';
import { bendCurve, blendCurves, getSag, movePoint } from './shapes';

const OFFSETS = createRange(-4, 4, 0.8);
const FLANK = 5;

function measureBrow(side, { landmarks, patch: { getLightness } }) {
    const guide = smoothCurve(
        resampleCurve(
            blendCurves(selectPoints(landmarks, side.browTop), selectPoints(landmarks, side.browBottom), 0.5),
            3,
        ),
        0.8,
    );
    const getContrast = (x, y) => Math.min(getLightness(x, y - FLANK), getLightness(x, y + FLANK)) - getLightness(x, y);
    const costs = guide.map(({ x, y }) =>
        OFFSETS.map((offset) => 0.001 * offset * offset - getContrast(x, y + offset)),
    );
    const offsets = smoothSeries(
        findCheapestPath(costs, () => 0.015).map((column) => OFFSETS[column]),
        4,
    );
    const points = guide.map((point, index) => movePoint(point, 0, offsets[index]));
    const body = points.slice(1, Math.ceil(0.7 * points.length) + 1);
    const profile = createRange(-6, 6, 0.6).map((offset) =>
        getMean(body.map(({ x, y }) => getLightness(x, y + offset))),
    );
    const darkest = Math.min(...profile.slice(7, 14));
    const contrast = (Math.max(...profile.slice(0, 10)) + Math.max(...profile.slice(11))) / 2 - darkest;
    return {
        points: relaxBrow(smoothCurve(points, 1), landmarks[side.upperLid[4]].y),
        contrast,
        thickness: 0.6 * profile.filter((value) => value < darkest + contrast / 2).length,
    };
}

/** A brow that falls toward the nose or crowds the enlarged eye reads as anger in a line drawing. */
function relaxBrow(points, lidY) {
    const lastIndex = points.length - 1;
    const frown = Math.max(0, points[0].y - points[lastIndex].y + 1);
    const leveled = points.map((point, index) => movePoint(point, 0, 0.7 * frown * (index / lastIndex - 0.7)));
    const arched = bendCurve(leveled, -0.7 * Math.max(0, getSag(leveled) + 2.8));
    const lift = 0.7 * Math.max(0, arched[lastIndex >> 1].y - (lidY - 12));
    return arched.map((point) => movePoint(point, 0, -lift));
}

export function measureBrows(face, outline) {
    const brows = face.visibleSides.map((side) => measureBrow(side, face));
    const contrast = getMean(brows.map((brow) => brow.contrast));
    const thickness =
        clamp(getMean(brows.map((brow) => brow.thickness)), 2.5, 6) *
        interpolateValues(0.3, 0.85, getRamp(contrast, 0.04, 0.3));
    return brows
        .map(({ points }) => ({ points: points.filter((point) => getDepth(outline, point) > -0.5), thickness }))
        .filter(({ points }) => points.length > 2);
}

export function drawBrow({ points, thickness }, pen) {
    return [pen.drawLine(points, Math.max(1, thickness / pen.width), [0.65, 1, 1, 0.95, 0.8, 0.55, 0.15])];
}

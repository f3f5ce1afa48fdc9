import { clamp } from '../../../../utilities/clamp';
import { findCheapestPath } from '../../../../utilities/math/cheapestPath';
import { createRange, getMean, getRamp, interpolateValues, smoothSeries } from '../../../../utilities/math/series';
import { interpolatePoints, interpolateSpline, resampleCurve } from '../../../drawing/curves';
import { blendCurves, createArch, getCurveY, getSag, movePoint } from '../../../drawing/shapes';
import { getDepth } from '../../featureKit/rays';
import { selectPoints } from '../landmarks';

const SEARCH_OFFSETS = createRange(-4, 4, 1);
const PROFILE_OFFSETS = createRange(-6, 6, 0.6);
/** From the middle of a brow to the skin above and below it. */
const SKIN_DISTANCE = 5;
/** The least distance from a brow to the upper lid, the rim of a lens and the hairline. */
const MIN_CLEARANCE = { lid: 9.5, lens: 4.5, hairline: 5 };

/** Follows the dark band near the mesh's brow. */
function traceBrow(side, { landmarks, patch: { getLightness } }) {
    const [top, bottom] = [side.browTop, side.browBottom].map((indexes) => selectPoints(landmarks, indexes));
    const guide = resampleCurve(blendCurves(top, bottom, 0.5), 3);
    const getContrast = (x, y) =>
        Math.min(getLightness(x, y - SKIN_DISTANCE), getLightness(x, y + SKIN_DISTANCE)) - getLightness(x, y);
    const costs = guide.map(({ x, y }) =>
        SEARCH_OFFSETS.map((offset) => 0.001 * offset * offset - getContrast(x, y + offset)),
    );
    const offsets = smoothSeries(
        findCheapestPath(costs, () => 0.02).map((column) => SEARCH_OFFSETS[column]),
        4,
    );
    return guide.map((point, index) => movePoint(point, 0, offsets[index]));
}

/** Returns the brow's `contrast` with the skin, and its `thickness` at half that contrast. */
function measureWeight(points, { getLightness }) {
    const body = points.slice(0, Math.ceil(0.7 * points.length));
    const profile = PROFILE_OFFSETS.map((offset) => getMean(body.map(({ x, y }) => getLightness(x, y + offset))));
    const middle = profile.length >> 1;
    const darkest = Math.min(...profile.slice(middle - 3, middle + 4));
    const contrast = (Math.max(...profile.slice(0, middle)) + Math.max(...profile.slice(middle))) / 2 - darkest;
    return { contrast, thickness: 0.6 * profile.filter((value) => value < darkest + contrast / 2).length };
}

/** Returns one clean arch. A brow that falls toward the nose or crowds the eye reads as anger, so both are eased. */
function shapeBrow(points, strength, eye, lens) {
    const [inner, outer] = [points[0], points[points.length - 1]];
    // On a turned head the far brow is foreshortened, and a full arch would make it a hook.
    const lengthShare = getRamp(Math.abs(outer.x - inner.x), 4, 22);
    const frown = lengthShare * Math.max(0, inner.y - outer.y + 1.5);
    const start = movePoint(interpolatePoints(inner, outer, 0.12 * (1 - strength)), 0, -0.55 * frown);
    const end = movePoint(interpolatePoints(outer, inner, 0.1 * (1 - strength)), 0, 0.25 * frown);
    const arch = createArch(start, end, { sag: lengthShare * clamp(getSag(points), -4.5, -2.2), skew: 0.3 * strength });
    const { x, y } = arch[arch.length >> 1];
    const lidLimit = getCurveY(eye.upperLid, x) - MIN_CLEARANCE.lid;
    const lensLimit = lens ? Math.min(...lens.map((point) => point.y)) - MIN_CLEARANCE.lens : y;
    return arch.map((point) => movePoint(point, 0, Math.min(0, 0.7 * (lidLimit - y), lensLimit - y)));
}

/** Both brows share one weight. What bangs or a hat cover is left out. */
export function measureBrows(face, { skin, eyes, lenses }) {
    const traces = face.visibleSides.map((side) => traceBrow(side, face));
    const weights = traces.map((points) => measureWeight(points, face.patch));
    const strength = getRamp(getMean(weights.map((weight) => weight.contrast)), 0.03, 0.24);
    const thickness =
        clamp(getMean(weights.map((weight) => weight.thickness)), 2.5, lenses.length > 0 ? 4 : 5.5) *
        interpolateValues(0.3, 0.8, strength);
    return traces.flatMap((trace, index) => {
        const brow = interpolateSpline(shapeBrow(trace, strength, eyes[index], lenses[index]), 2.5);
        const depth = getDepth(skin, brow[brow.length >> 2]);
        const drop = depth > 0 ? clamp(MIN_CLEARANCE.hairline - depth, 0, 3) : 0;
        const points = brow
            .map((point) => movePoint(point, 0, drop))
            .filter((point) => getDepth(skin, movePoint(point, 0, -2.5)) > 0);
        return points.length > 0.55 * brow.length ? [{ points, thickness }] : [];
    });
}

export function drawBrow({ points, thickness }, pen) {
    return pen.drawLine(points, Math.max(0.85, thickness / pen.width), [0.6, 1, 1, 0.95, 0.8, 0.55, 0.18]);
}

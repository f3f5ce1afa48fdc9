import { getMean, getMedian } from '../../../../utilities/math/series';
import { interpolateSpline, resampleCurve, smoothCurve } from '../../../drawing/curves';
import { blendCurves, getCentroid, movePoint, reverseCurve } from '../../../drawing/shapes';
import { getDepth, moveOutward } from '../../featureKit/rays';
import { selectPoints } from '../landmarks';

// Differences from the cheek. Shadow alone also darkens a chin, so a beard needs grain and a moustache as well.
const MIN_MOUSTACHE_DARKNESS = 0.08;
const MIN_TOTAL_GRAIN = 0.012;
/** A density is a darkness plus this multiple of the grain. */
const GRAIN_WEIGHT = 8;
const MIN_TOTAL_DENSITY = 0.54;
/** A chin of less density has only stubble. */
const MIN_BEARD_DENSITY = 0.39;
const MIN_GRAYNESS = 0.12;

const MAX_YOUTH = 0.7;
const GRAIN_OFFSETS = [-1.5, -0.7, 0, 0.7, 1.5];
const HAIR_SPACING = 5;

function measureGrain(points, { getLightness }) {
    const getContrast = (x, y) =>
        Math.abs(2 * getLightness(x, y) - getLightness(x - 1.2, y) - getLightness(x + 1.2, y));
    return getMedian(
        points.flatMap(({ x, y }) => GRAIN_OFFSETS.map((offset) => getContrast(x + offset, y + offset / 2))),
    );
}

function classifyBeard({ landmarks, patch, visibleSides }) {
    const compareWithCheek = (zone, measure) =>
        getMean(
            visibleSides.map(
                (side) => measure(selectPoints(landmarks, side.cheek)) - measure(selectPoints(landmarks, side[zone])),
            ),
        );
    const getDarkness = (zone) =>
        compareWithCheek(zone, (points) => getMedian(points.map(({ x, y }) => patch.getLightness(x, y))));
    const getGrayness = (zone) =>
        compareWithCheek(zone, (points) => getMedian(points.map(({ x, y }) => patch.getRedness(x, y))));

    // A pale scarf is as gray as a beard, but hides the lips too.
    const isGray =
        getGrayness('lowerLip') < MIN_GRAYNESS / 2 &&
        getGrayness('chinBeard') > MIN_GRAYNESS &&
        getGrayness('jawBeard') > MIN_GRAYNESS &&
        getGrayness('moustache') > MIN_GRAYNESS / 3;
    const [moustache, chin] = ['moustache', 'chinBeard'].map((zone) => {
        const darkness = getDarkness(zone);
        const grain = -compareWithCheek(zone, (points) => measureGrain(points, patch));
        return { darkness, grain, density: darkness + GRAIN_WEIGHT * grain };
    });
    const isDark =
        moustache.darkness > MIN_MOUSTACHE_DARKNESS &&
        moustache.grain + chin.grain > MIN_TOTAL_GRAIN &&
        moustache.density + chin.density > MIN_TOTAL_DENSITY;
    if (!isGray && !isDark) {
        return null;
    }
    const isDense = isGray || chin.density > MIN_BEARD_DENSITY;
    const coversJaw = isGray || getDarkness('jawBeard') > getDarkness('chinBeard') / 2;
    return { isDense, coversJaw };
}

/** Returns the line from the tip of the moustache to the edge of the skin. */
function createCheekEdge(tip, points, skin) {
    const last = points[points.length - 1];
    const innerPoints = points.slice(1, -1).filter((point) => getDepth(skin, point) > 3);
    return smoothCurve(resampleCurve([tip, ...innerPoints, moveOutward(last, getDepth(skin, last))], 2), 1.5);
}

/** Returns short strokes in a row at `inset` inside the jaw, below `top`. */
function createHairRow(skin, { top, inset, length }) {
    const { contour } = skin;
    const middle = contour.length >> 1;
    const jaw = [...contour.slice(middle), ...contour.slice(0, middle)]
        .map((point) => moveOutward(point, -inset))
        .filter(({ y }) => y > top);
    return (jaw.length > 1 ? resampleCurve(jaw, HAIR_SPACING) : []).map((point, index) => {
        const center = moveOutward(point, index % 2 ? 1.2 : -1.2);
        const lean = -point.x / 110;
        return [-0.5, 0, 0.5].map((share) =>
            movePoint(center, lean * length * (share + share * share), share * length),
        );
    });
}

/** Returns the `edges` around a beard and its moustache, and its `hairs`, or null. Stubble has hairs only. */
export function measureBeard(face, skin, mouth) {
    const beard = face.youth < MAX_YOUTH && classifyBeard(face);
    if (!beard) {
        return null;
    }
    const { landmarks, visibleSides } = face;
    const { isDense, coversJaw } = beard;
    const lip = blendCurves(mouth.outerUpper, mouth.innerUpper, 0.6);
    const lipBottom = getCentroid(mouth.outerLower.slice(4, 7)).y;
    const hairs = createHairRow(skin, { top: lipBottom + (coversJaw ? -4 : 7), inset: 6, length: isDense ? 6 : 2.5 });
    if (!isDense) {
        const roots = visibleSides.flatMap(({ moustache }) => selectPoints(landmarks, moustache));
        const moustacheHairs = roots.map((root) =>
            [-1.2, 0, 1.2].map((dy) => movePoint(root, (dy * (root.x - lip[5].x)) / 25, dy + 1)),
        );
        return { edges: [], hairs: [...hairs, ...moustacheHairs] };
    }
    const edges = visibleSides.flatMap((side) => {
        const top = selectPoints(landmarks, side.moustacheEdge).map((point, index) =>
            movePoint(point, 0.45 * index * side.direction, index < 5 ? -1 : 2.5),
        );
        const tip = top[top.length - 1];
        const bottom = side.direction < 0 ? lip.slice(0, 6) : reverseCurve(lip.slice(5));
        const moustache = [...interpolateSpline(top, 2), ...interpolateSpline([tip, ...bottom], 2)].map((point) =>
            moveOutward(point, Math.min(0, getDepth(skin, point))),
        );
        return getDepth(skin, tip) > 2
            ? [
                  moustache,
                  createCheekEdge(tip, selectPoints(landmarks, coversJaw ? side.beardEdge : side.goateeEdge), skin),
              ]
            : [moustache];
    });
    return { edges, hairs };
}

export const drawBeard = ({ edges, hairs }, pen) => ({
    strokes: edges.map((points) => ({ points, width: 0.8 * pen.width, isClosed: false })),
    fills: hairs.map((hair) => pen.drawLine(hair, 0.6)),
});

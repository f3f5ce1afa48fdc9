import { findCheapestPath } from '../../../../utilities/math/cheapestPath';
import { createRange, getMean, getRamp, smoothSeries } from '../../../../utilities/math/series';
import { resampleCurve } from '../../../drawing/curves';
import { blendCurves, movePoint } from '../../../drawing/shapes';
import { selectPoints } from '../landmarks';

const POINT_SPACING = 3;
const SEARCH_OFFSETS = createRange(-4, 4);
/** From the middle of a brow to the skin above and below it. */
const SKIN_DISTANCE = 5;
/** The costs of a squared offset from the mesh, and of a step from one point to the next. */
const PATH_WEIGHTS = { mesh: 0.001, step: 0.02 };
const SMOOTHING_PASSES = 4;

/** The cross-section of a brow is averaged over this share of its length, which leaves out its thin tail. */
const BODY_SHARE = 0.7;
const SECTION_STEP = 0.6;
const SECTION_OFFSETS = createRange(-6, 6, SECTION_STEP);
/** The darkest sample of the cross-section is within this many steps of its middle. */
const CORE_STEP_COUNT = 3;
const CONTRASTS = { faint: 0.03, strong: 0.24 };

/** Follows the dark band near the mesh's brow. */
function traceBrow(side, { landmarks, patch: { getLightness } }) {
    const [top, bottom] = [side.browTop, side.browBottom].map((indexes) => selectPoints(landmarks, indexes));
    const guide = resampleCurve(blendCurves(top, bottom, 0.5), POINT_SPACING);
    const getContrast = (x, y) =>
        Math.min(getLightness(x, y - SKIN_DISTANCE), getLightness(x, y + SKIN_DISTANCE)) - getLightness(x, y);
    const costs = guide.map(({ x, y }) =>
        SEARCH_OFFSETS.map((offset) => PATH_WEIGHTS.mesh * offset * offset - getContrast(x, y + offset)),
    );
    const offsets = findCheapestPath(costs, () => PATH_WEIGHTS.step).map((column) => SEARCH_OFFSETS[column]);
    return smoothSeries(offsets, SMOOTHING_PASSES).map((offset, index) => movePoint(guide[index], 0, offset));
}

/** Returns the brow's `contrast` with the skin, and its `thickness` at half that contrast. */
function measureCrossSection(points, { getLightness }) {
    const body = points.slice(0, Math.ceil(BODY_SHARE * points.length));
    const section = SECTION_OFFSETS.map((offset) => getMean(body.map(({ x, y }) => getLightness(x, y + offset))));
    const middle = section.length >> 1;
    const darkest = Math.min(...section.slice(middle - CORE_STEP_COUNT, middle + CORE_STEP_COUNT + 1));
    const contrast = (Math.max(...section.slice(0, middle)) + Math.max(...section.slice(middle))) / 2 - darkest;
    return { contrast, thickness: SECTION_STEP * section.filter((value) => value < darkest + contrast / 2).length };
}

/** Returns the `traces` of the visible brows from the nose outward, and their shared `thickness` and `strength` (0-1). */
export function measureBrows(face) {
    const traces = face.visibleSides.map((side) => traceBrow(side, face));
    const sections = traces.map((points) => measureCrossSection(points, face.patch));
    return {
        traces,
        thickness: getMean(sections.map(({ thickness }) => thickness)),
        strength: getRamp(getMean(sections.map(({ contrast }) => contrast)), CONTRASTS.faint, CONTRASTS.strong),
    };
}

import { createRange, getMean, getRamp } from '../../../../utilities/math/series';
import { resampleCurve } from '../../../drawing/curves';
import { blendCurves } from '../../../drawing/shapes';
import { selectPoints } from '../landmarks';

const POINT_SPACING = 3;

/** The cross-section of a brow is averaged over this share of its length, which leaves out its thin tail. */
const BODY_SHARE = 0.7;
const SECTION_STEP = 0.6;
const SECTION_OFFSETS = createRange(-6, 6, SECTION_STEP);
/** The darkest sample of the cross-section is within this many steps of its middle. */
const CORE_STEP_COUNT = 3;
const CONTRASTS = { faint: 0.03, strong: 0.24 };

export function traceBrow(side, { landmarks }) {
    const [top, bottom] = [side.browTop, side.browBottom].map((indexes) => selectPoints(landmarks, indexes));
    return resampleCurve(blendCurves(top, bottom, 0.5), POINT_SPACING);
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

/**
 * Returns the `traces` of the visible brows from the nose outward, and their shared `thickness` and `strength` (0-1).
 */
export function measureBrows(face) {
    const traces = face.visibleSides.map((side) => traceBrow(side, face));
    const sections = traces.map((points) => measureCrossSection(points, face.patch));
    return {
        traces,
        thickness: getMean(sections.map(({ thickness }) => thickness)),
        strength: getRamp(getMean(sections.map(({ contrast }) => contrast)), CONTRASTS.faint, CONTRASTS.strong),
    };
}

import { createRange, getMean } from '../../../../utilities/math/series';
import { blendCurves } from '../../../drawing/shapes';
import { LIP_MIDDLE, LIPS, selectPoints } from '../landmarks';

/** Lips that are this much redder than the skin are colored. */
const MIN_LIP_REDNESS = 0.15;

// The opening is sampled in rows, at these shares of its height. The upper teeth lie in the first TEETH_ROW_COUNT.
const ROW_STEP = 0.1;
const ROW_SHARES = createRange(ROW_STEP, 1 - ROW_STEP, ROW_STEP);
const TEETH_ROW_COUNT = 6;
/** Whiteness is lightness minus this multiple of redness, both relative to the skin. */
const REDNESS_WEIGHT = 1.5;
/** Teeth are at most this much less white than the skin, and the gap below them is that much less white again. */
const MAX_TEETH_SHADE = 0.3;

const selectMiddle = (landmarks, lip, radius) =>
    selectPoints(landmarks, lip.slice(LIP_MIDDLE - radius, LIP_MIDDLE + radius + 1));

function measureTeethShare({ landmarks, patch, skinColor: [lightness, redness] }) {
    const [upper, lower] = [LIPS.innerUpper, LIPS.innerLower].map((lip) => selectMiddle(landmarks, lip, 1));
    const getWhiteness = ({ x, y }) =>
        patch.getLightness(x, y) - lightness - REDNESS_WEIGHT * (patch.getRedness(x, y) - redness);
    const rows = ROW_SHARES.map((share) => getMean(blendCurves(upper, lower, share).map(getWhiteness)));
    const peak = Math.max(...rows.slice(0, TEETH_ROW_COUNT));
    if (peak < -MAX_TEETH_SHADE) {
        return 0;
    }
    const gapIndex = rows.findIndex((value, index) => index > rows.indexOf(peak) && value < peak - MAX_TEETH_SHADE);
    return gapIndex < 0 ? 1 : ROW_SHARES[gapIndex] - ROW_STEP / 2;
}

/** Returns `teethShare`, the share of the opening's height that the upper teeth fill, and `hasRedLips`. */
export function measureMouthColors(face) {
    const [inner, outer] = [LIPS.innerLower, LIPS.outerLower].map((lip) => selectMiddle(face.landmarks, lip, 2));
    const [, lipRedness] = face.patch.getMedianColor(blendCurves(inner, outer, 0.5));
    const [, skinRedness] = face.skinColor;
    return { teethShare: measureTeethShare(face), hasRedLips: lipRedness - skinRedness > MIN_LIP_REDNESS };
}

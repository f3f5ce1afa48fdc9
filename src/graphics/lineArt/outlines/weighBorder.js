import { getMean, getRamp } from '../../../utilities/math/series';
import { getMeanPrecision } from '../lines/line';
import { listColorSteps } from './sideColors';

/** In working pixels. A smaller or narrower region needs a clearer border. */
export const FULL_REGION = { area: 1500, width: 8 };

/** Returns 1 for a `region` of lettering or glints: it is mottled and irregular, and its border is imprecise. */
function rateAsPattern({ segments }, region, results) {
    const colorSteps = segments.flatMap(({ line, sides }) => listColorSteps(results, line, sides.indexOf(region)));
    const mottling = getRamp(getMean(colorSteps) || 0, 14, 24);
    const irregularity = getRamp(region.perimeter ** 2 / region.area, 20, 28);
    return mottling * irregularity * (1 - getMeanPrecision(segments.flatMap(({ line }) => line))) ** 2;
}

/** Returns the area from which `region` counts in full. It is larger for an island, which `border` encloses. */
function getFullArea(border, region, results) {
    const enclosure = getRamp(border.length / region.perimeter, 0.42, 0.68);
    if (enclosure === 0 || region.area >= 10 * FULL_REGION.area) {
        return FULL_REGION.area;
    }
    // Redrawn with a ruler, even lettering has a simple shape.
    const isRuled = results.subjectKind === 'angularObject';
    const extraShare = isRuled ? 3 : 1.5 + 50 * enclosure * rateAsPattern(border, region, results);
    return FULL_REGION.area * (1 + enclosure * extraShare);
}

function weighSide(border, region, results) {
    const { area, perimeter } = region;
    const areaWeight = Math.min(1, area / getFullArea(border, region, results)) ** 0.4;
    const widthWeight = Math.min(1, (2 * area) / perimeter / FULL_REGION.width) ** 2;
    // Between wide regions of a scene, such as water and shore, even a faint border is worth closing.
    const sceneWeight = results.picture.hasBackground ? Math.max(1, (area / 20000) ** 0.2) : 1;
    return areaWeight * widthWeight * sceneWeight;
}

/** Returns the factor for the evidence of a `border`, which is below 1 unless both its regions are worth coloring. */
export function weighBorder(border, results) {
    return Math.min(weighSide(border, border.smaller, results), weighSide(border, border.larger, results));
}

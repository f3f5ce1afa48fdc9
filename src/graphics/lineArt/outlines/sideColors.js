import { getMean } from '../../../utilities/math/series';
import { getSidePoints } from '../lines/line';
import { compareMaterials } from '../materials';
import { sampleColor } from '../workingPixels';

/** Returns how much the materials differ (0-1) at `distance` to the two sides of `line`. */
export function measureContrast(results, line, distance) {
    const differences = [0.2, 0.5, 0.8].map((share) => {
        const [left, right] = getSidePoints(line, Math.floor(share * line.length), distance);
        return Math.min(1, compareMaterials(sampleColor(results, left), sampleColor(results, right)));
    });
    return getMean(differences);
}

/** Returns the changes of color, in bytes, between every other point just to the left (`side` 0) or right of `line`. */
export function listColorSteps(results, line, side) {
    const colors = line.flatMap((_, index) =>
        index % 2 === 0 ? sampleColor(results, getSidePoints(line, index, 7)[side]) : [],
    );
    return colors.slice(1).map(({ lightness, redness, yellowness }, index) => {
        const previous = colors[index];
        return Math.hypot(
            lightness - previous.lightness,
            2 * (redness - previous.redness),
            2 * (yellowness - previous.yellowness),
        );
    });
}

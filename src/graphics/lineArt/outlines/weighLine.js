import { getMean, getRamp, interpolateValues, smoothSeries } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { getLineLength, listEnds, measureTurning, sampleSides } from '../lines/line';
import { compareMaterials } from '../materials';
import { sampleBoundary, sampleColor } from '../workingPixels';

/** The parts of an angular object have precise edges, so this much of any other line is a glint or a shadow. */
const GLINT_SALIENCE = 0.3;

const getSpan = (line) => getDistance(...listEnds(line));

/** Returns how much the materials differ (0-1) at `distance` to the two sides of `line`. */
export function measureContrast(results, line, distance) {
    const compareSides = ([left, right]) => compareMaterials(sampleColor(results, left), sampleColor(results, right));
    return getMean(sampleSides(line, distance).map((sides) => Math.min(1, compareSides(sides))));
}

/** Returns how far the boundary map rises at each point of `line` above the clutter to its sides. */
export function measureHeights(line, results) {
    const sidePoints = [14, 28].flatMap((distance) => sampleSides(line, distance).flat());
    const sideLevel = getMean(sidePoints.map((point) => sampleBoundary(results, point)));
    return line.map((point) => sampleBoundary(results, point) - sideLevel);
}

/**
 * Returns 1 for the outline of lettering, which meanders. It either circles a logo on clothes, or follows a narrow
 * mark beyond which the ground's color resumes.
 */
function rateAsLettering(line, results) {
    const isOnClothes = results.picture.faces.length > 0;
    const lengthPerTurn = getLineLength(line) / (1 + measureTurning(line));
    const regularity = line[0].precision > 0 && !isOnClothes ? 1 : getRamp(lengthPerTurn, 30, 60);
    const isLogo = isOnClothes && getSpan(line) < getLineLength(line) / 2;
    if (regularity === 1 || isLogo) {
        return 1 - regularity;
    }
    const rows = [-11, 0, 4, 9, 18, 28, 40].map((distance) => sampleSides(line, distance));
    function hasMark(index, side) {
        const [ground, ...colors] = rows.map((row) => sampleColor(results, row[index][side]));
        const markIndex = colors.slice(0, 3).findIndex((color) => compareMaterials(ground, color) > 0.3);
        return markIndex >= 0 && colors.slice(markIndex).some((color) => compareMaterials(ground, color) < 0.12);
    }
    const markCount = rows[0].filter((_, index) => hasMark(index, 0) || hasMark(index, 1)).length;
    return (1 - regularity) * getRamp(markCount, 1, 3);
}

const getSaturation = ({ redness, yellowness }) => Math.hypot(redness, yellowness);

/** Returns 1 where a blurred `line` runs between a strong color and its reflection of a light, which is a pale tint of it. */
function rateAsHighlight(line, results) {
    const isHighlight = (sides) => {
        const [pale, strong] = sides
            .map((point) => sampleColor(results, point))
            .sort((first, second) => second.lightness - first.lightness);
        const [paleSaturation, saturation] = [pale, strong].map(getSaturation);
        const hueCosine =
            (pale.redness * strong.redness + pale.yellowness * strong.yellowness) / (paleSaturation * saturation);
        return (
            saturation > 55 &&
            hueCosine > 0.85 &&
            paleSaturation < 0.7 * saturation &&
            pale.lightness > strong.lightness + 40
        );
    };
    return getRamp(getMean(sampleSides(line, 9).map(isHighlight)), 0.35, 0.7);
}

/** On a subject, a line needs a boundary that stands out, unless it is a long, precise seam. */
function weighOnSubject(line, results) {
    // A short line may close a part.
    const canBeGlare = results.subjectKind === 'roundObject' && !line[0].precision && getSpan(line) > 70;
    const glare = canBeGlare ? rateAsHighlight(line, results) : 0;
    const weight = 1.05 - Math.max(glare, rateAsLettering(line, results));
    const spanShare = getRamp(getSpan(line), 50, 130);
    const getLimit = (height) => Math.max(line[0].precision * spanShare, (2.3 + 2.5 * spanShare) * height);
    const limits = measureHeights(line, results).map(getLimit);
    return line.map(({ salience }, index) => weight * Math.min(salience, limits[index]));
}

/** Behind the subject, a line matters only if it parts two materials. */
function weighInScene(line, results) {
    const isOnSubject = results.isOnSubject(line[line.length >> 1]);
    const weight = isOnSubject ? 1 : interpolateValues(0.6, 1.25, measureContrast(results, line, 12));
    return line.map(({ salience }) => weight * salience);
}

/** Lowers the salience of `line` as far as it looks like something other than the border of a part. */
export function weighLine(line, results) {
    const certainty = Math.max(0.85 * line[0].precision, getRamp(getSpan(line), 40, 160) / 2);
    const noise = results.subjectKind === 'angularObject' ? GLINT_SALIENCE * (1 - certainty) : 0;
    const { hasBackground, hasInferenceError } = results.picture;
    const saliences = hasBackground || hasInferenceError ? weighInScene(line, results) : weighOnSubject(line, results);
    smoothSeries(saliences, 6).forEach((salience, index) => (line[index].salience = Math.max(0, salience - noise)));
}

import { getColorability } from './regionMeasures';
import { getShadingShare } from './shading';

/** Limits the vote of one criterion, so that it cannot overrule the others. */
const MAX_VOTED_LEVEL = 1.84;
/** The vote counts for slightly less beside a region below this area, in pixels of the outline size. */
const REFERENCE_AREA = 60000;
const VOTED_AREA_EXPONENT = 0.08;

/** The share of its cost that the boundary of a highlight or a shadow loses. */
const SHADING_DISCOUNT = 0.8;
/** The square root of the area over the perimeter is 0.25 for a square. Patches of light on skin or fur have less. */
const COMPACT_RATIO = 0.16;

/** Returns the vote for a boundary that a criterion removed at `level`. */
export function getVote(level) {
    return Math.sqrt(Math.min(level, MAX_VOTED_LEVEL));
}

/** Returns how much the picture would lose without `boundary`, from the mean vote along it. */
export function computeVotedCost(boundary) {
    const { first, second, length, visibleLength, voteSum } = boundary;
    const { area, perimeter } = first.area < second.area ? first : second;
    const compactness = Math.min(1, Math.sqrt(area) / perimeter / COMPACT_RATIO);
    return (
        ((voteSum / length) * getColorability(boundary)) ** 2 *
        Math.sqrt(compactness) *
        (visibleLength / length) *
        Math.min(1, area / REFERENCE_AREA) ** VOTED_AREA_EXPONENT *
        (1 - SHADING_DISCOUNT * getShadingShare(boundary))
    );
}

import { getColorability, getFrameContact } from './regionMeasures';

/** Limits the vote of one criterion, so that it cannot overrule the others. */
const MAX_VOTED_LEVEL = 1.84;
/** The vote counts for slightly less beside a region below this area, in pixels of the outline size. */
const REFERENCE_AREA = 60000;
const VOTED_AREA_EXPONENT = 0.08;

/** A small region that has the hue of its neighbor is a highlight or a shadow, and loses up to this share. */
const SHADING_DISCOUNT = 0.8;
const MAX_SHADING_AREA = 15000;
/** How far contact with the frame, which suggests a background, cancels that discount. */
const BACKGROUND_EXEMPTION = 0.7;
/** Keeps two grays, whose hues are noise, from counting as the same hue. */
const GRAY_OFFSET = 10;
const HUE_ANGLE_WEIGHT = 0.7;
/** The square root of the area over the perimeter is 0.25 for a square. Patches of light on skin or fur have less. */
const COMPACT_RATIO = 0.16;

function getShadingShare({ first, second }, area) {
    const dot = Math.max(0, first.redness * second.redness + first.yellowness * second.yellowness);
    const cross = Math.abs(first.redness * second.yellowness - first.yellowness * second.redness);
    const hueSimilarity = dot / (dot + GRAY_OFFSET + HUE_ANGLE_WEIGHT * cross);
    const frameContact = Math.max(getFrameContact(first), getFrameContact(second));
    return hueSimilarity * (1 - BACKGROUND_EXEMPTION * frameContact) * Math.max(0, 1 - area / MAX_SHADING_AREA);
}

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
        (1 - SHADING_DISCOUNT * getShadingShare(boundary, area))
    );
}

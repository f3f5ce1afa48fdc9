import { getColorability, getSilhouetteShare } from './regionMeasures';

const { min, sqrt } = Math;

/**
 * Three ways to judge a boundary, fitted on the BSDS500 training images. Each makes its own mistakes, so they vote.
 * The first four values weigh the differences between the two regions. `floor` is the difference that equal regions
 * count as, and `unbroken` is the cost of a boundary that is faint but visible all along, as between two petals.
 */
// prettier-ignore
export const MERGE_CRITERIA = {
    material: { lightness: 0.86, chroma: 2.17, hue: 19.3, texture: 3.13, floor: 0.047, unbroken: 0.063, strengthExponent: 0.93, areaExponent: 0.184 },
    edges:    { lightness: 0.51, chroma: 2.18, hue: 12.0, texture: 0.84, floor: 0.245, unbroken: 0.500, strengthExponent: 1.35, areaExponent: 0.192 },
    color:    { lightness: 0.16, chroma: 11.8, hue: 9.40, texture: 2.50, floor: 0.021, unbroken: 0.045, strengthExponent: 1.34, areaExponent: 0.329 },
};

/** The values at which each factor of the cost is neutral. Lengths are in pixels of the outline size. */
const TYPICAL_DIFFERENCE = 90;
const TYPICAL_STRENGTH = 0.5;
const TYPICAL_AREA = 8000;
/** Above this area, a region is as likely to be an object as any larger one. */
const LARGE_AREA = 14500;
/** Below this area, the texture of a region is mostly that of its own edge. */
const TEXTURED_AREA = 1000;
/** Added to the saturation that divides a hue difference, because the hue of a gray is noise. */
const SATURATION_OFFSET = 14;
/** A short boundary can be visible by chance, so this much invisible length is added to each. */
const CHANCE_LENGTH = 8;
/** The extra cost of joining a background with a subject. */
const SILHOUETTE_BONUS = 0.1;

function computeDifference({ first, second }, weights) {
    const lightness = weights.lightness * (first.lightness - second.lightness);
    const redness = weights.chroma * (first.redness - second.redness);
    const yellowness = weights.chroma * (first.yellowness - second.yellowness);
    const texture = weights.texture * (first.texture - second.texture);
    const rednessSum = first.redness + second.redness;
    const yellownessSum = first.yellowness + second.yellowness;
    const hue =
        (weights.hue * (first.redness * second.yellowness - first.yellowness * second.redness)) /
        (sqrt(rednessSum * rednessSum + yellownessSum * yellownessSum) + SATURATION_OFFSET);
    const textureSquare = texture * texture * min(1, first.area / TEXTURED_AREA, second.area / TEXTURED_AREA);
    return sqrt(lightness * lightness + redness * redness + yellowness * yellowness + hue * hue + textureSquare);
}

/** Returns how much the picture would lose without `boundary`, by one of MERGE_CRITERIA. */
export function computeCriterionCost(boundary, criterion) {
    const { first, second, length, strongLength, visibleLength } = boundary;
    const strength = TYPICAL_STRENGTH * (strongLength / length / TYPICAL_STRENGTH) ** criterion.strengthExponent;
    const difference = criterion.floor + computeDifference(boundary, criterion) / TYPICAL_DIFFERENCE;
    const visibility = visibleLength / (length + CHANCE_LENGTH);
    const unbrokenCost = criterion.unbroken * visibility * visibility * visibility * visibility;
    return (
        (strength * difference + unbrokenCost) *
        (1 + SILHOUETTE_BONUS * getSilhouetteShare(boundary)) *
        (min(first.area, second.area, LARGE_AREA) / TYPICAL_AREA) ** criterion.areaExponent *
        getColorability(boundary)
    );
}

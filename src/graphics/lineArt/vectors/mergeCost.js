/** The color distance between two regions at which their boundary counts at face value, in bytes of the planes. */
const TYPICAL_COLOR_DISTANCE = 60;
const COLOR_DISTANCE_FLOOR = 10;
const COLOR_EXPONENT = 0.25;
/** Chroma tells objects apart better than lightness, which also changes within one object. */
const REGION_CHROMA_WEIGHT = 3;
/** Regions below this area need a stronger boundary to stay. */
const SMALL_AREA = 1500;
const SMALL_AREA_EXPONENT = 0.18;
/** Regions below this area or mean width are too small to color. */
const MIN_AREA = 100;
const MIN_WIDTH = 5;

/** Returns how much the picture would lose without `boundary`. Lengths are in pixels of the outline size. */
export function computeMergeCost({ first, second, length, strengthSum }) {
    const lightness = first.lightness - second.lightness;
    const redness = REGION_CHROMA_WEIGHT * (first.redness - second.redness);
    const yellowness = REGION_CHROMA_WEIGHT * (first.yellowness - second.yellowness);
    const colorDistance = Math.sqrt(lightness * lightness + redness * redness + yellowness * yellowness);
    const area = Math.min(first.area, second.area);
    const width = 2 * Math.min(first.area / first.perimeter, second.area / second.perimeter);
    return (
        (strengthSum / length) *
        ((colorDistance + COLOR_DISTANCE_FLOOR) / TYPICAL_COLOR_DISTANCE) ** COLOR_EXPONENT *
        Math.min(1, area / SMALL_AREA) ** SMALL_AREA_EXPONENT *
        Math.min(1, area / MIN_AREA, (width * width) / (MIN_WIDTH * MIN_WIDTH))
    );
}

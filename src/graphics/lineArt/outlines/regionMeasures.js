const { abs, min, sqrt } = Math;

/** Regions below this area or mean width, in pixels of the outline size, are too small to color. */
const MIN_AREA = 200;
const MIN_WIDTH = 7;

/** Returns 1 for a region that lies along the edge of the picture, as a background does, and 0 for one inside it. */
export function getFrameContact({ frameLength, area }) {
    return frameLength > 0 ? min(1, frameLength / sqrt(area)) : 0;
}

/** Returns 1 for a boundary between a background and a subject. */
export function getSilhouetteShare({ first, second }) {
    return abs(getFrameContact(first) - getFrameContact(second));
}

/** Returns 1 when both regions of a boundary are large enough to color, and less as one gets smaller or thinner. */
export function getColorability({ first, second }) {
    const widthShare = (2 * min(first.area / first.perimeter, second.area / second.perimeter)) / MIN_WIDTH;
    return min(1, first.area / MIN_AREA, second.area / MIN_AREA, widthShare * widthShare);
}

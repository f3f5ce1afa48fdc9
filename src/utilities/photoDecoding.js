/** Bounds a decoded bitmap at 100 MB. The platform cannot decode only a part of a photo. */
const MAX_DECODED_LONG_EDGE = 5000;

/** The long edge at which to decode a whole photo so that its `crop` has a long edge of at least `longEdge`. */
export function getDecodedLongEdge({ left, top, right, bottom }, longEdge) {
    return Math.min(MAX_DECODED_LONG_EDGE, Math.ceil(longEdge / Math.min(right - left, bottom - top)));
}

/** The whole pixels that `crop` covers in an image of `width` by `height`: at least one, and none outside it. */
export function getPixelRect({ left, top, right, bottom }, { width, height }) {
    const x = Math.min(Math.round(left * width), width - 1);
    const y = Math.min(Math.round(top * height), height - 1);
    return {
        x,
        y,
        width: Math.max(1, Math.round(right * width) - x),
        height: Math.max(1, Math.round(bottom * height) - y),
    };
}

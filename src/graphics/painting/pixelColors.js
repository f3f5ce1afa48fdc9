// A pixel is premultiplied RGBA, and a composite color is opaque RGB. Both are integers with red in the lowest byte.
import { clamp } from '../../utilities/clamp';

/** The color that `pixel` shows on white paper, or on black paper when `isInverted`. */
export function getCompositeColor(pixel, isInverted) {
    return (pixel & 0xffffff) + (isInverted ? 0 : (255 - (pixel >>> 24)) * 0x010101);
}

/** The largest difference in any channel, from 0 to 255. */
export function getColorDifference(first, second) {
    return Math.max(
        Math.abs((first & 255) - (second & 255)),
        Math.abs(((first >> 8) & 255) - ((second >> 8) & 255)),
        Math.abs((first >> 16) - (second >> 16)),
    );
}

export function unpackPixel(pixel) {
    return [pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255, pixel >>> 24];
}

export function packPixel(channels) {
    const alpha = clamp(Math.round(channels[3]), 0, 255);
    const [red, green, blue] = channels.map((level) => clamp(Math.round(level), 0, alpha));
    return (red | (green << 8) | (blue << 16) | (alpha << 24)) >>> 0;
}

import { colord } from 'colord';
import { clamp } from '../clamp';

const STRIP_LIGHTNESSES = [92, 81, 69, 57, 45, 33, 21];
// Highlights turn towards yellow and shadows towards violet, which looks richer than adding white and black.
const HIGHLIGHT_HUE = 55;
const SHADOW_HUE = 255;
const MAX_HUE_SHIFT = 12;

export const formatColor = (color) => colord(color).toHex().toUpperCase();

/** Returns `#RRGGBB` for 3 or 6 hex digits with an optional #, and null for any other text. */
export function parseHexColor(text) {
    const digits = text.trim().replace(/^#/, '');
    return /^([0-9a-f]{3}){1,2}$/i.test(digits) ? formatColor(`#${digits}`) : null;
}

/** Seven colors of one hue from light to dark. `color` is one of them. */
export function getShades(color) {
    const hsl = colord(color).toHsl();
    const distances = STRIP_LIGHTNESSES.map((lightness) => Math.abs(lightness - hsl.l));
    const ownIndex = distances.indexOf(Math.min(...distances));
    return STRIP_LIGHTNESSES.map((l, index) => (index === ownIndex ? color : formatColor({ ...hsl, l })));
}

/** The three stops of a gradient fill: a highlight, `color` and a shadow. */
export function getGradientColors(color) {
    const { h, s, l } = colord(color).toHsl();
    const shiftHue = (targetHue) => h + clamp(((targetHue - h + 540) % 360) - 180, -MAX_HUE_SHIFT, MAX_HUE_SHIFT);
    return [
        formatColor({ h: shiftHue(HIGHLIGHT_HUE), s: s * 1.1, l: l + (100 - l) * 0.55 }),
        color,
        formatColor({ h: shiftHue(SHADOW_HUE), s: s * 0.88, l: Math.max(l - 17, l / 2) }),
    ];
}

import MOTIFS from '../../../assets/daily/motifs.json';
import { simplifyCurve } from '../drawing/curves';
import { mergeInk } from '../drawing/drawing';
import { CURVE_TOLERANCE, getMotifLineWidth, MIN_CLEARANCE, MOTIF_RADII, MOTIF_RADIUS } from './partSizes';
import { unpackInk } from './placeInk';

/** The least distance between a motif and the lines around it. */
const MIN_PADDING = 9;
const PADDING_SHARE = 0.07;

/** Returns the richest variant that suits `style`, or else the plainest if it can be colored at all. */
function findVariant(style, name, radiusIndex) {
    const variants = MOTIFS[name]
        .slice(0, style.variantCount)
        .filter(({ clearances }) => clearances[radiusIndex] >= MIN_CLEARANCE);
    return variants.filter(({ clearances }) => clearances[radiusIndex] >= style.clearance).pop() ?? variants[0];
}

/** Draws the first motif of `names` that can be colored inside an empty circle of `slotRadius`, if any can. */
export function drawMotif(style, names, slotRadius) {
    const maxRadius = slotRadius - Math.max(MIN_PADDING, PADDING_SHARE * slotRadius);
    const radiusIndex = MOTIF_RADII.filter((radius) => radius <= maxRadius).length - 1;
    const radius = MOTIF_RADII[radiusIndex];
    const variant = names.map((name) => findVariant(style, name, radiusIndex)).find(Boolean);
    if (!variant || radius < style.minMotifRadius) {
        return mergeInk([]);
    }
    const { strokes, fills } = unpackInk(variant.ink, radius / MOTIF_RADIUS);
    return {
        strokes: strokes.map(({ points, width }) => ({
            points: simplifyCurve(points, CURVE_TOLERANCE),
            width: getMotifLineWidth(width, radius),
        })),
        fills,
    };
}

/** Draws the theme's motif at `index`. Where that is too detailed, another of the theme or an accent stands in. */
export function drawThemeMotif(style, index, slotRadius) {
    const { motifs, accent } = style.theme;
    const names =
        slotRadius < style.minFigureRadius ? [] : motifs.map((_, offset) => motifs[(index + offset) % motifs.length]);
    return drawMotif(style, [...names, accent, 'bead'], slotRadius);
}

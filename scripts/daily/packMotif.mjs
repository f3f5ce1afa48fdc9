import { getMotifLineWidth, MOTIF_RADII, MOTIF_RADIUS } from '../../src/graphics/daily/partSizes';
import { drawMotifVariants } from './motifs/index.mjs';
import { measureInk, packInk, roundToTenth } from './packInk.mjs';
import { moveShape } from './shapes.mjs';

const TOLERANCE = 0.12;
const MIN_CLEARANCE = 4;

function resizeMotif(variant, radius) {
    const { ink, cover } = moveShape(variant, 0, 0, { scale: radius / MOTIF_RADIUS });
    const strokes = ink.strokes.map((stroke) => ({ ...stroke, width: getMotifLineWidth(stroke.width, radius) }));
    return { ink: { ...ink, strokes }, cover };
}

/** Returns the radius of the smallest region of `variant` when it is drawn at `radius`. */
function measureClearance(variant, radius) {
    const edge = 2 * radius + 16;
    const regions = measureInk(resizeMotif(variant, radius).ink, { width: edge, height: edge });
    return regions.length > 0 ? roundToTenth(Math.min(...regions.map((region) => region.radius))) : 0;
}

/** Returns a motif's variants, each with its clearance at each of MOTIF_RADII. */
export function packMotif(name) {
    return drawMotifVariants(name).map((variant) => {
        const clearances = MOTIF_RADII.map((radius) => measureClearance(variant, radius));
        // A region that is too small at one radius may close up at a smaller one, which is no better.
        return {
            ink: packInk(variant.ink, TOLERANCE),
            clearances: clearances.map((_, index) => Math.min(...clearances.slice(index))),
        };
    });
}

/** Returns the Layer of a motif's richest variant that can be colored at `radius`. */
export function drawMotif(name, radius, minClearance = MIN_CLEARANCE) {
    const variants = drawMotifVariants(name);
    return resizeMotif(
        variants.findLast((variant) => measureClearance(variant, radius) >= minClearance) ?? variants[0],
        radius,
    );
}

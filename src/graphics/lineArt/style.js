import { clamp } from '../../utilities/clamp';
import { getBoundingRect } from '../photo/rects';

/** Per unit of simplicity, lines need this much more score and keep this much more distance. */
const SCORE_GROWTH = 1.6;
const SPACING_GROWTH = 1.3;
/** Bold lines would swamp a face that is smaller than this, in picture units. */
const LARGE_FACE_SIZE = 450;

/**
 * Translates the sliders. `simplicity` is 0 for Standard, about 1 for Simple and about -1 for Detailed, and `widths`
 * are in picture units.
 */
export function getStyle({ threshold, thickness, blur }, { faces, width, height, hasBackground }, lineScale = 1) {
    const simplicity = (threshold - 50) / 36 + (blur - 3) / 5;
    const faceSize = Math.max(0, ...faces.map(({ bounds }) => bounds.width)) || LARGE_FACE_SIZE;
    // A subject that is wider than paper is reduced to fit, which would thin its lines.
    const reduction = hasBackground ? 1 : Math.max(1, (Math.SQRT2 * Math.min(width, height)) / Math.max(width, height));
    const outline = lineScale * (4 + 3 * thickness) * reduction ** 0.7 * clamp(faceSize / LARGE_FACE_SIZE, 0.85, 1);
    return {
        simplicity,
        lineScale,
        isDetailed: simplicity <= -0.5,
        scoreFactor: SCORE_GROWTH ** simplicity,
        spacingFactor: SPACING_GROWTH ** simplicity,
        widths: {
            silhouette: 1.55 * outline,
            outline,
            detail: 0.7 * outline,
            crease: 0.56 * outline,
        },
    };
}

/** Returns the long edge of the smallest sheet of paper that holds a rect. */
const measurePaper = ({ width, height }) => Math.max(width, height, Math.SQRT2 * Math.min(width, height));

/** The page enlarges or reduces a drawn `silhouette` to fit, which must not change the width of its lines. */
export const getLineScale = (silhouette, picture) =>
    measurePaper(getBoundingRect(silhouette.flat())) / measurePaper(picture);

const MINOR_WIDTH_SHARE = 0.7;
/** Details keep the width that they were traced with at this thickness and no blur. */
const TRACED_THICKNESS = 1.8;
const OUTSET_PER_THICKNESS = 0.5;
/** Blur widens what is traced, and this takes that width off again. */
const INSET_PER_BLUR_STEP = 0.12;

/** Returns, in page pixels, the widths of outlines and what details gain on each side. */
export function getLineWidths({ thickness, blur }) {
    const major = 3 + 3 * thickness;
    return {
        major,
        minor: Math.round(MINOR_WIDTH_SHARE * major),
        detailOutset: OUTSET_PER_THICKNESS * (thickness - TRACED_THICKNESS) - INSET_PER_BLUR_STEP * blur,
    };
}

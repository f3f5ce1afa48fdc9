/** See createPen. With more, a small face looks faint beside the lines of its body. */
export const PEN_GROWTH = 0.25;

/** Line weights, in pen widths. */
export const WEIGHTS = { fine: 0.5, light: 0.7, medium: 0.85, regular: 1, bold: 1.15 };

/** The width of a line from its start to its end, as shares of its weight. */
export const TAPERS = {
    none: [1, 1],
    bluntEnds: [0.7, 1, 1, 0.7],
    hair: [1, 0.7, 0.2],
    brow: [0.6, 1, 1, 0.95, 0.8, 0.55, 0.18],
    upperLid: [0.28, 0.75, 1, 1, 1, 0.9, 0.25],
    lowerLid: [0.85, 0.85, 1, 1.1],
    noseRidge: [0.2, 0.6, 0.9, 1, 1, 0.4],
    nostrils: [0.5, 1.45, 0.7, 0.7, 0.7, 1.45, 0.5],
    lowerLip: [0.7, 1, 1.4, 1, 0.7],
};

/**
 * The pen's `detail` from which a face counts as each size. A small one gains lashes, a medium one the wings of its
 * nose, a large one the creases of its lids and the outline of its lips, and a close-up an iris to color.
 */
export const MIN_DETAIL = { small: -1.1, medium: -0.9, large: -0.1, closeUp: 0.15 };

/** Line weights, in pen widths. */
export const WEIGHTS = { fine: 0.5, light: 0.7, medium: 0.85, regular: 1, bold: 1.15 };

/** The width of a line from its start to its end, as shares of its weight. */
export const TAPERS = {
    none: [1, 1],
    bluntEnds: [0.7, 1, 1, 0.7],
    hair: [1, 0.7, 0.2],
    brow: [0.6, 1, 1, 0.95, 0.8, 0.55, 0.18],
    upperLid: [0.28, 0.75, 1, 1, 1, 0.9, 0.25],
    lowerLid: [0.8, 0.8, 1, 1.1],
    shortLowerLid: [0.3, 0.9, 1, 1],
    noseRidge: [0.2, 0.6, 0.9, 1, 1, 0.4],
    nostrils: [0.5, 1.45, 0.7, 0.7, 0.7, 1.45, 0.5],
    lowerLip: [0.7, 1, 1.4, 1, 0.7],
};

/** The pen's `detail` from which each part is drawn. As a face grows, it gains them in this order. */
export const MIN_DETAIL = {
    lowerLip: -1.3,
    noseWings: -1.1,
    lashes: -1,
    upperLip: -0.9,
    wholeLowerLid: -0.8,
    lipOutline: -0.2,
    lidCrease: -0.1,
    colorableIris: 0.15,
    noseRidge: 0.3,
    thinUpperLip: 0.3,
    smileLines: 0.9,
};

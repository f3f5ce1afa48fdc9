import { intersectInk } from '../../src/graphics/drawing/clipping';
import { parsePath } from '../../src/graphics/drawing/parseLineArt';
import { outlineRegion } from '../../src/graphics/drawing/stackLayers';

export const parseRegion = (pathData) => parsePath(pathData, 0.5).map(({ points }) => points);

/** Returns a Figure with the silhouette `pathData`. Like a real one, it has no line along the picture's edges. */
export function createFigure({ width, height, pathData, cutSides = [], faceBounds = [], hasBackground = false }) {
    const silhouette = parseRegion(pathData);
    const ink = intersectInk(outlineRegion(silhouette, 20).ink, parseRegion(`M1 1H${width - 1}V${height - 1}H1Z`));
    const cutEdges = Object.fromEntries(
        ['left', 'top', 'right', 'bottom'].map((side) => [side, cutSides.includes(side)]),
    );
    return { drawing: { width, height, ...ink }, silhouette, faceBounds, cutEdges, hasBackground };
}

export const BUST = createFigure({
    width: 1600,
    height: 2480,
    pathData: 'M0 2480V2000Q200 1800 600 1700A520 820 0 1 1 1000 1700Q1400 1800 1600 2000V2480Z',
    cutSides: ['left', 'right', 'bottom'],
    faceBounds: [{ left: 400, top: 600, right: 1200, bottom: 1650 }],
});

export const STANDING_CHILD = createFigure({
    width: 1100,
    height: 2480,
    pathData:
        'M450 620A270 270 0 1 1 650 620L1000 1300L880 1360L780 1150V2380H600V1700H500V2380H320V1150L220 1360L100 1300Z',
    faceBounds: [{ left: 380, top: 250, right: 720, bottom: 600 }],
});

export const COUPLE = createFigure({
    width: 2480,
    height: 1500,
    pathData:
        'M100 1500Q120 820 560 720A310 330 0 1 1 860 720Q1140 780 1240 1000Q1340 780 1620 720A310 330 0 1 1 1920 720Q2360 820 2380 1500Z',
    cutSides: ['bottom'],
    faceBounds: [
        { left: 500, top: 260, right: 920, bottom: 700 },
        { left: 1560, top: 260, right: 1980, bottom: 700 },
    ],
});

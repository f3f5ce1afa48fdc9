import { fillGaps } from '../../../src/graphics/lineArt/lines/line';

export const SIZE = { width: 200, height: 200 };

/** Returns a clear line through `corners`, each `[x, y]`. */
export const createLine = (...corners) => fillGaps(corners.map(([x, y]) => ({ x, y, salience: 2 })));

export const getEnds = (line) => [line[0], line.at(-1)].map(({ x, y }) => [Math.round(x), Math.round(y)]);

/** Returns a pixel map of SIZE whose first channel is `getLevel(x, y)`, and which has no chroma. */
export function createGrayMap(getLevel) {
    const getPixel = (_, index) => [getLevel(index % SIZE.width, Math.floor(index / SIZE.width)), 128, 128, 255];
    return { ...SIZE, data: Array.from({ length: SIZE.width * SIZE.height }, getPixel).flat() };
}

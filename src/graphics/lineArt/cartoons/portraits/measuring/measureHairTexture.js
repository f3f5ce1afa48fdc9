import { createRange, sumValues } from '../../../../../utilities/math/series';
import { getCorners } from '../../../../photo/rects';

const CELL_SIZE = 18;
const CELL_OFFSETS = createRange(0, CELL_SIZE - 2, 2);
const CELLS = createRange(-110, 64, CELL_SIZE).flatMap((y) => createRange(-90, 72, CELL_SIZE).map((x) => ({ x, y })));
/** The gradient between the near taps, less that between the far ones, shows locks but not the shading of the head. */
const TAPS = { near: 1.2, far: 3.6 };
// In samples.
const MIN_CELL_AREA = 16;
const MIN_LOW_AREA = 60;

/**
 * Returns how well the locks of the hair around a `face` agree on a direction (0-1) as its `coherence`, how straight it
 * hangs beside the face (-1 to 1) as its `straightness`, and the `area` that was measured.
 */
export function measureHairTexture({ patch: { getLightness }, parts: { getHair } }, isShown) {
    const { near, far } = TAPS;
    const isDeep = (x, y) =>
        getHair(x - far, y) > 0.5 &&
        getHair(x + far, y) > 0.5 &&
        getHair(x, y - far) > 0.5 &&
        getHair(x, y + far) > 0.5;
    const getSlope = (x, y, dx, dy) =>
        (getLightness(x + near * dx, y + near * dy) - getLightness(x - near * dx, y - near * dy)) / near -
        (getLightness(x + far * dx, y + far * dy) - getLightness(x - far * dx, y - far * dy)) / far;

    function measureCell({ x: left, y: top }) {
        const isWhole = getCorners({ x: left, y: top, width: CELL_SIZE, height: CELL_SIZE }).every(isShown);
        let [count, cosine, sine, energy] = [0, 0, 0, 0];
        for (let index = 0; index < CELL_OFFSETS.length ** 2; index += 1) {
            const x = left + CELL_OFFSETS[index % CELL_OFFSETS.length];
            const y = top + CELL_OFFSETS[(index / CELL_OFFSETS.length) | 0];
            if (isDeep(x, y) && (isWhole || isShown({ x, y }))) {
                const slopeX = getSlope(x, y, 1, 0);
                const slopeY = getSlope(x, y, 0, 1);
                const slope = Math.sqrt(slopeX * slopeX + slopeY * slopeY) || 1e-9;
                count += 1;
                cosine += (slopeX * slopeX - slopeY * slopeY) / slope;
                sine += (2 * slopeX * slopeY) / slope;
                energy += slope;
            }
        }
        return { count, coherence: Math.hypot(cosine, sine) / energy, steepness: cosine / energy, top };
    }

    const cells = CELLS.map(measureCell).filter(({ count }) => count >= MIN_CELL_AREA);
    const measureArea = (someCells) => sumValues(someCells.map(({ count }) => count));
    const averageCells = (someCells, name) =>
        sumValues(someCells.map((cell) => cell.count * cell[name])) / measureArea(someCells);
    const lowCells = cells.filter(({ top }) => top > -30);
    return {
        area: measureArea(cells),
        coherence: cells.length > 0 ? averageCells(cells, 'coherence') : 1,
        straightness: measureArea(lowCells) > MIN_LOW_AREA ? averageCells(lowCells, 'steepness') : 1,
    };
}

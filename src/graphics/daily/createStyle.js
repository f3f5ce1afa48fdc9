import { createRandom } from '../../utilities/createRandom';
import { MIN_CLEARANCE } from './partSizes';

/** Spreads consecutive day numbers over the generator's states. */
const SEED_MULTIPLIER = 0x9e3779b1;

// clearance: the least radius of a region. variantCount: how many levels of a motif's detail are used.
// minMotifRadius, minFigureRadius: a smaller slot stays empty, or holds only an accent.
// petalWidth, bandWidth: the preferred widths of a frieze's cells. plainShare: the share of the plainest friezes that
// is passed over. hubRadius: the room for a mandala's central motif. symmetries: its possible petal counts.
const LEVELS = {
    simple: {
        clearance: 6.5,
        variantCount: 2,
        minMotifRadius: 12,
        minFigureRadius: 50,
        petalWidth: 170,
        bandWidth: 54,
        plainBandWidth: 22,
        hubRadius: 96,
        plainShare: 0.45,
        symmetries: [8, 10, 12],
    },
    intricate: {
        clearance: MIN_CLEARANCE,
        variantCount: 3,
        minMotifRadius: 8,
        minFigureRadius: 42,
        petalWidth: 100,
        bandWidth: 32,
        plainBandWidth: 14,
        hubRadius: 80,
        plainShare: 0.5,
        symmetries: [12, 14, 16],
    },
};

/** Returns what every drawing step needs: the theme, the sizes of `level`, and the day's random choices. */
export function createStyle({ dayNumber, kindIndex, theme }, level) {
    const getRandom = createRandom(Math.imul(dayNumber, SEED_MULTIPLIER));
    return {
        ...LEVELS[level],
        level,
        kindIndex,
        theme,
        pickItem: (items) => items[Math.floor(getRandom() * items.length)],
    };
}

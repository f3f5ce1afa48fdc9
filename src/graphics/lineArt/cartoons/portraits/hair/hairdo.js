// A hairdo describes hair relative to any head:
// - `front`: 'bald', 'cropped', 'curly', or a kind of fronts.js
// - `thicknesses` over the skull and `drops` below the usual hairline, at the angles of scalp.js
// - `partingIndex`: the point of the hairline at which it parts
// - `sweep` (-1 to 1) and `lockDepth`: where the locks in front point, and how long their tips are
// - `tuftHeight`, `waveHeight` and `curlWidth`: its texture
// - `falls`: for the left and the right, null or the `{ length, flare, coversEar }` of the hair below the ear
// - `tie`: any kind of people/head/tiedHair.js, or 'behind' if the head hides it
import { getRamp } from '../../../../../utilities/math/series';
import { CROWN_ANGLES, HAIRLINE_ANGLES } from './scalp';

/** A shorter fall ends beside the jaw. */
export const MAX_BOB_LENGTH = 70;
export const MIDDLE_INDEX = HAIRLINE_ANGLES.indexOf(0);

/** The `front`, its drop, and how far its parting lies from the middle, for each hairline of a stock hairstyle. */
const STOCK_FRONTS = {
    tufts: ['fringe', 10, 3],
    spikes: ['fringe', 0, 2],
    wisps: ['fringe', -5, 2],
    sweep: ['fringe', 14, 4],
    quiff: ['parted', -6, 3],
    bangs: ['fringe', 22, 0],
    high: ['cropped', 0, 0],
    curls: ['curly', 2, 0],
    sideParting: ['parted', 4, 2],
    centerParting: ['parted', 2, 0],
    pulledBack: ['pulledBack', 0, 0],
    bald: ['bald', 0, 0],
};
const STOCK_THICKNESSES = {
    bald: 0,
    cropped: 2,
    fine: 3,
    neat: 6,
    smooth: 6,
    tousled: 7,
    shaggy: 10,
    loose: 11,
    curly: 20,
};

/** Hair that ends on the line of the shoulders tangles with it. */
export const avoidShoulders = (length) => (length < 76 ? Math.min(length, 31 + length / 8) : Math.max(length, 84));

/** Returns the hairdo of a hairstyle of people/measuring/readHairstyle.js. */
export function createStockHairdo({ cut, hairline, length, isWavy, side, tie }) {
    const [front, drop, partingOffset] = STOCK_FRONTS[hairline];
    const partingIndex = MIDDLE_INDEX - side * partingOffset;
    const fall = length > 30 ? { length: avoidShoulders(length), flare: 4, coversEar: true } : null;
    return {
        front,
        thicknesses: CROWN_ANGLES.map(
            (angle) => STOCK_THICKNESSES[cut] * (fall ? 1 : 1 - getRamp(Math.abs(angle), 30, 150)),
        ),
        drops: HAIRLINE_ANGLES.map(
            (_, index) => drop * (front === 'parted' ? getRamp(Math.abs(index - partingIndex), 0, 3) : 1),
        ),
        partingIndex,
        sweep: (side * partingOffset) / 6,
        lockDepth: 13,
        tuftHeight: cut === 'neat' || cut === 'tousled' ? 3.5 : 0,
        waveHeight: isWavy ? 3.5 : 0,
        curlWidth: 17,
        falls: [fall, fall],
        tie,
    };
}

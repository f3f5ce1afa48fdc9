// The templates are of the right half.
import { transformLayer } from '../../../../drawing/stackLayers';
import { drawSymmetricTemplate } from '../../../layers';

const TABLE = [
    { edge: 'M0 60 H9 V136 Q38 138 40 152 H0' },
    { edge: 'M0 52 H72 Q78 66 78 80 Q65 92 52 80 Q39 92 26 80 Q13 92 0 80' },
];
const CAKE = {
    edge: 'M0-6 H44 Q54-6 54 4 V52 H0',
    seams: 'M0 12 Q9 28 18 12 Q27 28 36 12 Q45 28 54 12',
    trims: 'M0 38 H54',
};
const CANDLE = [{ edge: 'M0-34 H5 V0 H0' }, { edge: 'M0-58 C12-44 7-34 0-34' }];

/** Returns the Layers of a birthday cake on a table. */
export function drawCake() {
    const candles = [-28, 0, 28].flatMap((x) =>
        CANDLE.map((part) => transformLayer(drawSymmetricTemplate(part), { x })),
    );
    return [...candles, ...[CAKE, ...TABLE].map(drawSymmetricTemplate)];
}

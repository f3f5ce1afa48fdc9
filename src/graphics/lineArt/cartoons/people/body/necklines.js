// The templates are of the right side, from the base of a neck whose radius is 20.
import { createEllipse } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { createLayer, drawSymmetricTemplate, drawTemplatePair } from '../../../layers';

const NECK_RADIUS = 20;
const NECKLINES = { round: 'Q17 17 0 17.5', scoop: 'L26 2.5 Q24 29 0 30', open: 'Q13 12 0 22' };

const drawSkin = (neckline) => drawSymmetricTemplate({ edge: `M19-50 Q17-12 20 0 ${NECKLINES[neckline]}` });

const drawShirtCollar = () => [drawSkin('open'), ...drawTemplatePair({ edge: 'M19-7 Q36 4 17 32 L0 22 Q14 10 19-7' })];

export const drawBowTie = (knotY) => [
    ...drawTemplatePair({ edge: `M0 ${knotY - 2} q12-9 20-8 q4 10 0 20 q-8 1-20-8` }),
    createLayer(createEllipse({ x: 0, y: knotY }, 5, 5.6, 16)),
];

const COLLARS = {
    none: () => [drawSkin('scoop')],
    band: () => [drawSymmetricTemplate({ edge: 'M20-1 L29 3 Q24 26 0 26.5' }), drawSkin('round')],
    round: () => [drawSkin('round'), ...drawTemplatePair({ edge: 'M20-2 C42 0 36 32 14 32 Q4 30 0 17.5 Q17 17 20-2' })],
    pointed: drawShirtCollar,
    bowTie: () => [...drawShirtCollar(), ...drawBowTie(26)],
    hood: () => [
        drawSkin('open'),
        ...drawTemplatePair({ edge: 'M19-22 C50-28 66-6 52 8 Q32 28 0 27 V20 Q20 6 19-22' }),
    ],
};

/** Returns the Layers of the neck and of the `collar` of an outfit, from back to front. */
export const drawNeck = ({ collar }, { neckRadius }) =>
    COLLARS[collar]().map((layer) => transformLayer(layer, { scale: neckRadius / NECK_RADIUS }));

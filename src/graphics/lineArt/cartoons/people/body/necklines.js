// The templates are of the right side, from the base of a neck whose radius is 20.
import { createEllipse } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { addMirrorImage, createLayer, drawSymmetricTemplate, drawTemplate } from '../../../layers';

const NECK_RADIUS = 20;
const NECKLINES = { round: 'Q17 17 0 17.5', scoop: 'L26 2.5 Q24 29 0 30', open: 'Q13 12 0 22' };

const drawSkin = (neckline) => drawSymmetricTemplate({ edge: `M19-50 Q17-12 20 0 ${NECKLINES[neckline]}` });

const drawPair = (edge) => addMirrorImage(drawTemplate({ edge }));

const drawShirtCollar = () => [drawSkin('open'), ...drawPair('M19-7 Q36 4 17 32 L0 22 Q14 10 19-7')];

const COLLARS = {
    none: () => [drawSkin('scoop')],
    band: () => [drawSymmetricTemplate({ edge: 'M20-1 L29 3 Q24 26 0 26.5' }), drawSkin('round')],
    round: () => [drawSkin('round'), ...drawPair('M20-2 C42 0 36 32 14 32 Q4 30 0 17.5 Q17 17 20-2')],
    pointed: drawShirtCollar,
    bowTie: () => [
        ...drawShirtCollar(),
        ...drawPair('M0 24 Q12 15 20 16 Q24 26 20 36 Q12 37 0 28'),
        createLayer(createEllipse({ x: 0, y: 26 }, 5, 5.6, 16)),
    ],
    hood: () => [drawSkin('open'), ...drawPair('M19-22 C50-28 66-6 52 8 Q32 28 0 27 V20 Q20 6 19-22')],
};

/** Returns the Layers of the neck and of the `collar` of an outfit, from back to front. */
export const drawNeck = ({ collar }, { neckRadius }) =>
    COLLARS[collar]().map((layer) => transformLayer(layer, { scale: neckRadius / NECK_RADIUS }));

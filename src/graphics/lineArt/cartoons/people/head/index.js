import { reverseCurve } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import {
    createLayer,
    createOverlay,
    drawSymmetricTemplate,
    flipCurve,
    mapLayer,
    mirrorCurve,
    parseCurve,
    parseLines,
    subtractFromLayer,
} from '../../../layers';
import { drawFeatures } from '../features';
import { drawBeard } from './beard';
import { drawHaircut, drawNape } from './haircuts';
import { outlineHairline } from './hairlines';
import { drawHat } from './hats';
import { createHeadWarp, drawEars, outlineJaw } from './headShape';
import { drawBow, drawTiedHair } from './tiedHair';

const HEAD_AXIS = [0, 1].map((y) => ({ x: 0, y }));
const BABY_CURL = 'M-4-64 C-16-56-14-42-3-42 C4-42 5-50-1-51 M6-64 Q15-58 15-48 M-14-62 Q-24-57-26-48';
const HEADBAND = { edge: 'M0-69 C28-69 50-54 58-24 L52-17 C44-44 26-58 0-58' };
const HOOD_OPENING = 'M0-68 C36-68 60-40 60-2 C60 30 34 52 0 56';
/** Where a hat leaves no room for hair. */
const UNDER_HAT = 'M-54-30 L0-44 L54-30 L110 60 V-150 H-110 V60';

const ORNAMENTS = {
    headband: () => [drawSymmetricTemplate(HEADBAND)],
    bow: () => drawBow({ x: -34, y: -60, angle: -30 }),
};

const isWrapped = (hat) => ['hood', 'scarf', 'veil'].includes(hat);

function chooseHairline({ hairline }, hat) {
    // Only slivers of a short fringe would show under a brim.
    const isHidden = hat && !isWrapped(hat) && hat !== 'bridalVeil' && ['sweep', 'spikes', 'wisps'].includes(hairline);
    return hat === 'veil' || isHidden ? 'pulledBack' : hairline;
}

const hidesEars = ({ cut, length }) => cut === 'loose' || (cut === 'curly' && length > 30);

/** Returns the Layers of the hair behind the face, as far as the `hat` shows it. */
function drawHair(hairstyle, hairlineLines, hat) {
    if (hairstyle.cut === 'bald' || hat === 'veil') {
        return [];
    }
    if (isWrapped(hat)) {
        return [createLayer(mirrorCurve(parseCurve(HOOD_OPENING)), hairlineLines)];
    }
    const [haircut, strands] = [drawHaircut(hairstyle), createOverlay(hairlineLines)];
    if (!hat || hat === 'bridalVeil') {
        return [haircut, strands];
    }
    const crown = [parseCurve(UNDER_HAT)];
    return [subtractFromLayer(haircut, crown), subtractFromLayer(strands, crown)];
}

/**
 * Returns the Layers of a head that lie `back` and `front` of the body, in head space. The face still lacks its features, and
 * ends at `chinY`.
 */
export function drawHead({ likeness, hairstyle, outfit: { hat } }) {
    const isMirrored = hairstyle.side < 0;
    const sweepLayer = (layer) => transformLayer(layer, { isMirrored });
    const { edge, lines } = outlineHairline(chooseHairline(hairstyle, hat));
    const face = createLayer([...(isMirrored ? reverseCurve(flipCurve(edge)) : edge), ...outlineJaw(likeness)]);
    const hair = drawHair(hairstyle, lines, hat).map(sweepLayer);
    const ears = isWrapped(hat) || hidesEars(hairstyle) ? [] : drawEars(likeness);
    const tiedHair = drawTiedHair(isWrapped(hat) || (hat && hairstyle.tie === 'bun') ? null : hairstyle.tie);
    const hatLayers = drawHat(hat);
    const hasBabyCurl = hairstyle.cut === 'bald' && likeness.maturity < 0.5;
    const back = [...hatLayers.back, ...tiedHair.back.map(sweepLayer), ...(isWrapped(hat) ? [] : drawNape(hairstyle))];
    const front = [
        ...hatLayers.under,
        ...tiedHair.front,
        ...hair,
        ...ears,
        face,
        ...(hasBabyCurl ? [createOverlay(parseLines({ seams: BABY_CURL }))] : []),
        ...(likeness.beard ? [drawBeard(likeness.beard)] : []),
        ...(hairstyle.ornament && !hat ? ORNAMENTS[hairstyle.ornament]() : []).map(sweepLayer),
        ...hatLayers.over,
    ];
    const warpPoint = createHeadWarp(likeness);
    const warpLayer = (layer) => ({
        ...mapLayer(layer, warpPoint),
        ...(layer === face && { drawFeatures: (pen) => drawFeatures(likeness, pen), axis: HEAD_AXIS }),
        isSkin: layer === face || ears.includes(layer),
        isHair: layer === hair[0],
    });
    return { back: back.map(warpLayer), front: front.map(warpLayer), chinY: warpPoint({ x: 0, y: 50 }).y };
}

// A bare head is a portrait or a stock head. It has the Layer of its `face`, lists of Layers for its `ears`, its
// `hair`, the hair at its `nape` and the `marks` on its face, any `tie` of tiedHair.js, `drawFeatures(pen)`, the point
// at the height of the chin where its `neck` is, and `fitPoint`, which moves a point of the head space of headShape.js
// onto it.
import { transformLayer } from '../../../../drawing/stackLayers';
import {
    clipLayer,
    createLayer,
    createOverlay,
    drawSymmetricTemplate,
    mapLayer,
    mirrorCurve,
    parseCurve,
    parseLines,
    subtractFromLayer,
} from '../../../layers';
import { drawBraidedHair } from './braidedHair';
import { drawStockHead } from './drawStockHead';
import { coversCrown, drawHat, isWrapped } from './hats';
import { drawBow, drawTiedHair } from './tiedHair';

const HEAD_AXIS = [0, 1].map((y) => ({ x: 0, y }));
const BABY_CURL = 'M-4-64 C-16-56-14-42-3-42 C4-42 5-50-1-51 M6-64 Q15-58 15-48 M-14-62 Q-24-57-26-48';
const HEADBAND = { edge: 'M0-66 C26-66 47-52 54-22 L50-14 C43-42 25-56 0-56' };
const HOOD_OPENING = 'M0-68 C36-68 60-40 60-2 C60 22 44 38 0 42';
/** Where a hat leaves no room for hair. */
const UNDER_HAT = 'M-54-30 L0-44 L54-30 L110 60 V-150 H-110 V60';

const ORNAMENTS = {
    headband: () => [drawSymmetricTemplate(HEADBAND)],
    bow: () => drawBow({ x: -34, y: -60, angle: -30 }),
};

const removeOutline = ({ ink }) => ({
    ink: { ...ink, strokes: ink.strokes.filter(({ kind }) => kind !== 'outline') },
    cover: [],
});

/** Returns the Layers of the hair of a bare head, as far as the `hat` shows it. */
function coverHair({ hair, fitPoint }, hat) {
    if (hair.length === 0 || hat === 'veil') {
        return [];
    }
    if (isWrapped(hat)) {
        const opening = mirrorCurve(parseCurve(HOOD_OPENING)).map(fitPoint);
        return [createLayer(opening), ...hair.map((layer) => clipLayer(removeOutline(layer), [opening]))];
    }
    const crown = [parseCurve(UNDER_HAT).map(fitPoint)];
    return coversCrown(hat) ? hair.map((layer) => subtractFromLayer(layer, crown)) : hair;
}

function braidHair(head, braiding) {
    const [hair, nape] = Object.values(drawBraidedHair(braiding)).map((layers) =>
        layers.map((layer) => mapLayer(layer, head.fitPoint)),
    );
    return { ...head, hair, nape, ears: braiding === 'cornrows' ? head.ears : [] };
}

/**
 * Adds what a person wears to their bare `head`. Returns the Layers that lie `back` and `front` of the body, and its
 * `neck`. The face still lacks its features.
 */
export function drawHead(person, bareHead = drawStockHead(person)) {
    const {
        likeness,
        hairstyle,
        outfit: { hat },
    } = person;
    const head = hairstyle.braiding ? braidHair(bareHead, hairstyle.braiding) : bareHead;
    const fitLayers = (layers) => layers.map((layer) => mapLayer(layer, head.fitPoint));
    const sweepLayers = (layers) =>
        fitLayers(layers.map((layer) => transformLayer(layer, { isMirrored: hairstyle.side < 0 })));
    const { tie } = head;
    const tiedHair = drawTiedHair(isWrapped(hat) || (hat && tie === 'bun') ? null : tie);
    const hatLayers = drawHat(hat);
    const hasBabyCurl = head.hair.length === 0 && !hat && likeness.maturity < 0.5;
    const hair = coverHair(head, hat).map((layer, index) => ({ ...layer, isHair: index === 0 }));
    return {
        back: [...fitLayers(hatLayers.back), ...sweepLayers(tiedHair.back), ...(isWrapped(hat) ? [] : head.nape)],
        front: [
            ...fitLayers(hatLayers.under),
            ...sweepLayers(tiedHair.front),
            ...hair,
            ...(isWrapped(hat) ? [] : head.ears).map((ear) => ({ ...ear, isSkin: true })),
            { ...head.face, isSkin: true, drawFeatures: head.drawFeatures, axis: HEAD_AXIS },
            ...fitLayers(hasBabyCurl ? [createOverlay(parseLines({ seams: BABY_CURL }))] : []),
            ...head.marks,
            ...sweepLayers(hairstyle.ornament && !hat ? ORNAMENTS[hairstyle.ornament]() : []),
            ...fitLayers(hatLayers.over),
        ],
        neck: head.neck,
    };
}

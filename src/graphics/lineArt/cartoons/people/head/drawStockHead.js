import { reverseCurve } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { createLayer, createOverlay, flipCurve, mapLayer } from '../../../layers';
import { drawFeatures } from '../features';
import { drawBeard } from './beard';
import { drawHaircut, drawNape } from './haircuts';
import { outlineHairline } from './hairlines';
import { coversCrown } from './hats';
import { createHeadWarp, drawEars, outlineJaw } from './headShape';

function chooseHairline({ hairline }, hat) {
    // Only slivers of a short fringe would show under a brim.
    const isHidden = coversCrown(hat) && ['tufts', 'sweep', 'spikes', 'wisps'].includes(hairline);
    const shownHairline = isHidden ? 'underHat' : hairline;
    return hat === 'veil' ? 'pulledBack' : shownHairline;
}

const hidesEars = ({ cut, length }) => cut === 'loose' || (cut === 'curly' && length > 30);

/** Returns the bare head of index.js from templates. */
export function drawStockHead({ likeness, hairstyle, outfit: { hat } }) {
    const isMirrored = hairstyle.side < 0;
    const { edge, lines } = outlineHairline(chooseHairline(hairstyle, hat));
    const warpPoint = createHeadWarp(likeness);
    const warpLayer = (layer) => mapLayer(layer, warpPoint);
    const hair = hairstyle.cut === 'bald' ? [] : [drawHaircut(hairstyle), createOverlay(lines)];
    return {
        face: warpLayer(createLayer([...(isMirrored ? reverseCurve(flipCurve(edge)) : edge), ...outlineJaw(likeness)])),
        ears: hidesEars(hairstyle) ? [] : drawEars(likeness).map(warpLayer),
        hair: hair.map((layer) => warpLayer(transformLayer(layer, { isMirrored }))),
        nape: drawNape(hairstyle).map(warpLayer),
        marks: likeness.beard ? [warpLayer(drawBeard(likeness.beard))] : [],
        tie: hairstyle.tie,
        neck: { x: 0, y: warpPoint({ x: 0, y: 50 }).y },
        drawFeatures: (pen) => drawFeatures(likeness, pen),
        fitPoint: warpPoint,
    };
}

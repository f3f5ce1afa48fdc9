import { getCentroid } from '../../drawing/shapes';
import { getVisibleInk } from '../../drawing/stackLayers';

export { fitSilhouetteToHands } from './fitSilhouetteToHands';
export { measureHands } from './measureHands';

/** The widest lines that leave room to color a finger, in finger widths. */
const MAX_WIDTHS = { outline: 0.3, detail: 0.22 };

function drawHand({ contour, outlines, fingerLines, fingerWidth }, { widths }) {
    function createStrokes(lines, weight) {
        const width = Math.min(widths[weight], MAX_WIDTHS[weight] * fingerWidth);
        return lines.map((points) => ({ points, width, isClosed: false }));
    }
    const strokes = [...createStrokes(outlines, 'outline'), ...createStrokes(fingerLines, 'detail')];
    return { ink: { strokes, fills: [] }, cover: [contour] };
}

/** Returns the hand as strokeSilhouette takes it, so that a bold line does not fill the gaps between its fingers. */
export function locateHand({ joints, fingerWidth }) {
    return { center: getCentroid(joints), size: 6 * fingerWidth, outlineWidth: MAX_WIDTHS.detail * fingerWidth };
}

/** Returns the ink of `hands`, and what they leave visible of `inkBehind`. */
export function drawHands(hands, inkBehind, style) {
    return getVisibleInk([{ ink: inkBehind, cover: [] }, ...hands.map((hand) => drawHand(hand, style))]);
}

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

/** Returns the ink of `hands`, and what they leave visible of `inkBehind`. */
export function drawHands(hands, inkBehind, style) {
    return getVisibleInk([{ ink: inkBehind, cover: [] }, ...hands.map((hand) => drawHand(hand, style))]);
}

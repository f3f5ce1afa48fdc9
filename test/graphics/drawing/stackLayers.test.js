import { getBounds, getLength, getSignedArea } from '../../../src/graphics/drawing/curves';
import { outlineRegion, stackLayers, transformLayer } from '../../../src/graphics/drawing/stackLayers';
import { parseRegion } from '../../support/sampleFigures';

const LOWER_SQUARE = outlineRegion(parseRegion('M0 0H100V100H0Z'), 5);
const UPPER_SQUARE = outlineRegion(parseRegion('M60 60H160V160H60Z'), 7);

function measureLines({ strokes }, width) {
    return strokes
        .filter((stroke) => stroke.width === width)
        .reduce((sum, { points, isClosed }) => sum + getLength(points, isClosed), 0);
}

test('hides the lines beneath an upper layer', () => {
    const { ink } = stackLayers([LOWER_SQUARE, UPPER_SQUARE]);

    expect([measureLines(ink, 5), measureLines(ink, 7)]).toEqual([320, 400]);
});

test('covers the union of its layers', () => {
    expect(stackLayers([LOWER_SQUARE, UPPER_SQUARE]).cover.map(getSignedArea)).toEqual([18400]);
});

test('mirrors and scales a layer before moving it', () => {
    const { cover } = transformLayer(LOWER_SQUARE, { x: 500, y: 10, scale: 2, isMirrored: true });

    expect(getBounds(cover[0])).toEqual({ left: 300, top: 10, right: 500, bottom: 210 });
});

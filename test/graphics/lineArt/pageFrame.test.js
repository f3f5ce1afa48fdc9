import { addFrame } from '../../../src/graphics/lineArt/pageFrame';
import { renderInkRows } from '../../support/lineArtSteps';

test('draws a frame along the edge of the page', () => {
    const lineArt = addFrame({ width: 480, height: 360, strokes: [], fills: [] });

    expect(renderInkRows(lineArt)[180]).toMatch(/^#{14}\.+#{14}$/);
});

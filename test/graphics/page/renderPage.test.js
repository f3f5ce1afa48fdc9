import * as skia from '@shopify/react-native-skia';
import { getRasterSize } from '../../../src/graphics/page/pageSize';
import { encodePage } from '../../../src/graphics/page/renderPage';
import { readPixel } from '../../support/readPixel';
import { SQUARE_LINE_ART } from '../../support/sampleLineArt';
import { createSolidImage } from '../../support/solidImage';

const ON_LINE = { x: 0.25, y: 0.5 };
const INSIDE_SQUARE = { x: 0.5, y: 0.5 };

function encodeSquarePage(artwork, options) {
    return encodePage(skia, { lineArt: SQUARE_LINE_ART, ...artwork }, { longEdge: 500, ...options });
}

test('sizes the raster to a long edge of 2480 px', () => {
    expect(getRasterSize({ width: 840, height: 1188 })).toEqual({ width: 1754, height: 2480 });
});

test('draws lines above the color layer', () => {
    const page = encodeSquarePage({ colorLayer: createSolidImage('#FF0000') });

    expect(readPixel(page, ON_LINE)).toEqual([0, 0, 0, 255]);
    expect(readPixel(page, INSIDE_SQUARE)).toEqual([255, 0, 0, 255]);
});

test('draws white lines on black paper when isInverted is true', () => {
    const page = encodeSquarePage({ isInverted: true });

    expect(readPixel(page, ON_LINE)).toEqual([255, 255, 255, 255]);
    expect(readPixel(page, INSIDE_SQUARE)).toEqual([0, 0, 0, 255]);
});

test('keeps color visible on an inverted page', () => {
    const page = encodeSquarePage({ isInverted: true, colorLayer: createSolidImage('#FF0000') });

    expect(readPixel(page, INSIDE_SQUARE)).toEqual([255, 0, 0, 255]);
});

test('omits the paper when isTransparent is true', () => {
    const page = encodeSquarePage({}, { isTransparent: true });

    expect(readPixel(page, INSIDE_SQUARE)).toEqual([0, 0, 0, 0]);
});

test('leaves a hole where one fill contour lies inside another', () => {
    const fills = ['M100 100H700V900H100ZM300 400H500V600H300Z'];

    const page = encodeSquarePage({ lineArt: { ...SQUARE_LINE_ART, fills } });

    expect(readPixel(page, { x: 0.5, y: 0.2 })).toEqual([0, 0, 0, 255]);
    expect(readPixel(page, INSIDE_SQUARE)).toEqual([255, 255, 255, 255]);
});

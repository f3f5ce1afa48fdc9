import { findBouquets } from '../../../../src/graphics/lineArt/flowers/findBouquets';
import { getCorners } from '../../../../src/graphics/photo/rects';
import { createRange } from '../../../../src/utilities/math/series';
import { drawPhoto, formatDisc, formatRect, renderer } from '../../../support/lineArtSteps';

const SIZE = { width: 400, height: 400 };
const DOTS = createRange(0, 400)
    .map((index) => [7 * Math.sqrt(index), 2.4 * index])
    .map(([radius, angle]) => formatDisc(200 + radius * Math.cos(angle), 200 + radius * Math.sin(angle), 5));
const STRIPES = createRange(60, 340, 14).map((y) => formatRect(60, y, 280, 7));

function countBlossoms(
    paths,
    { partColor = 'black', faces = [], accessories = [getCorners({ x: 0, y: 0, width: 2480, height: 2480 })] } = {},
) {
    const results = {
        picture: { accessories, faces },
        size: SIZE,
        photo: drawPhoto('#305020', [{ path: paths.join(''), color: '#FFD0E0' }], SIZE),
        maskMap: renderer.readPixelMap(drawPhoto('white')),
        partMap: renderer.readPixelMap(drawPhoto(partColor)),
        isOnSubject: () => true,
    };
    return findBouquets(results, renderer).length;
}

test('fills a wide, dappled area with blossoms', () => {
    expect(countBlossoms(DOTS)).toBeGreaterThan(20);
});

test.each([
    ['stripes', STRIPES, {}],
    ['a small badge', DOTS.slice(0, 25), {}],
    ['hair', DOTS, { partColor: 'red' }],
    ['a toy in front of a face', DOTS, { faces: [{ bounds: { x: 740, y: 740, width: 1000, height: 1000 } }] }],
    ['a printed shirt', DOTS, { accessories: [] }],
])('puts no blossoms on %s', (_, paths, options) => {
    expect(countBlossoms(paths, options)).toBe(0);
});

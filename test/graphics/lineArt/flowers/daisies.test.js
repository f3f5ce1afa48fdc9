import { findDaisies } from '../../../../src/graphics/lineArt/flowers/findDaisies';
import { measureTexture } from '../../../../src/graphics/lineArt/pixels/measureTexture';
import { createRange } from '../../../../src/utilities/math/series';
import { drawPhoto, formatDisc, renderer } from '../../../support/lineArtSteps';

const SIZE = { width: 480, height: 480 };
const DISK = { path: formatDisc(220, 250, 50), color: '#8080FF' };
const PETAL_EDGES = createRange(0, 6.2, 0.2).map((angle) => ({
    path: `M220 250l${150 * Math.cos(angle)} ${150 * Math.sin(angle)}`,
    color: '#208080',
    strokeWidth: 5,
}));

function findInPlanes(shapes) {
    const planes = drawPhoto('#E08080', shapes, SIZE);
    return findDaisies({
        size: SIZE,
        planeMap: renderer.readPixelMap(planes),
        textureMap: measureTexture(renderer, planes),
        boundaryMap: renderer.readPixelMap(drawPhoto('black')),
    });
}

test('finds the disk at which the edges of petals point', () => {
    const expected = { x: expect.closeTo(220, -1), y: expect.closeTo(250, -1), radius: expect.closeTo(50, -1) };

    expect(findInPlanes([...PETAL_EDGES, DISK])).toEqual([expect.objectContaining(expected)]);
});

test('measures how far the petals reach', () => {
    const [{ radius, reach }] = findInPlanes([...PETAL_EDGES, DISK]);

    expect(Math.abs(radius * reach - 150)).toBeLessThan(30);
});

test('finds no flower in a disk without petals', () => {
    expect(findInPlanes([DISK])).toEqual([]);
});

import { getBounds } from '../../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { arrangeToy } from '../../../../src/graphics/lineArt/cartoons/toys/arrangeToy';
import { drawPhoto, formatRect, PHOTO_SIZE, renderer } from '../../../support/lineArtSteps';

const EYES = [1090, 1390].map((x) => ({ x, y: 600 }));

/** `shapes` are of another fabric. */
function arrangeDoll({ shapes = [], teddy = 1, canComplete = true } = {}) {
    const picture = {
        canComplete,
        classes: { teddy },
        silhouette: [createEllipse({ x: 1240, y: 930 }, 700, 900)],
        animals: [{ kind: 'toy', eyes: EYES, nose: null, size: 300 }],
        faces: [],
        pets: [],
    };
    return arrangeToy({ picture, size: PHOTO_SIZE, planeMap: renderer.readPixelMap(drawPhoto('#808080', shapes)) });
}

test('draws a soft toy as one shape with two beads for eyes', () => {
    const { silhouette, ink } = arrangeDoll();

    expect([silhouette.length, ink.fills.length]).toEqual([1, 2]);
});

test('gives it a hat if the top of its head is of another fabric', () => {
    const shapes = [{ path: formatRect(0, 0, 120, 22), color: '#80FF80' }];

    const [bareTop, hatTop] = [arrangeDoll(), arrangeDoll({ shapes })].map(
        ({ silhouette }) => getBounds(silhouette[0]).top,
    );

    expect(hatTop).toBeLessThan(bareTop - 100);
});

test.each([
    ['that the classifier does not take for a soft toy', { teddy: 0 }],
    ['whose outline the user chose', { canComplete: false }],
])('leaves a toy %s to tracing', (_, options) => {
    expect(arrangeDoll(options)).toBeNull();
});

// Shapes are in head units from the point between the eyes, which are 40 apart.
import { intersectContours } from '../../../../src/graphics/drawing/clipping';
import { getBounds } from '../../../../src/graphics/drawing/curves';
import { createShape, mirrorShape } from '../../../../src/graphics/drawing/shapes';
import { getCorners } from '../../../../src/graphics/photo/rects';
import { findCutEdges } from '../../../../src/graphics/subject/findCutEdges';
import { convertPicture, createWholePicture, drawPhoto } from '../../../support/lineArtSteps';
import { CAT_BREED, PLAIN_TRAITS } from './breeds';

const SIZE = { width: 2480, height: 2480 };
const UNIT = 12;
// prettier-ignore
const CAT = mirrorShape(createShape([[0, -50], [20, -47], [52, -80], [55, -20], [42, 30], [50, 300], [0, 300]]));

/** Resolves to the Figure of a cat whose eyes lie `eyeDepth` head units below the picture's top edge. */
function convertCat(eyeDepth, { canComplete = true } = {}) {
    const toPicture = ({ x, y }) => ({ x: 1240 + UNIT * x, y: UNIT * (eyeDepth + y) });
    const silhouette = intersectContours([CAT.map(toPicture)], [getCorners({ x: 0, y: 0, ...SIZE })]);
    const cat = {
        eyes: [-20, 20].map((x) => toPicture({ x, y: 0 })),
        nose: toPicture({ x: 0, y: 26 }),
        size: 36 * UNIT,
        angle: 0,
        eyeEvidences: [4, 4],
        isCat: true,
        traits: PLAIN_TRAITS,
        breed: CAT_BREED,
    };
    return convertPicture({
        ...createWholePicture(drawPhoto('#C08040', [], { width: 600, height: 600 })),
        silhouette,
        cutEdges: findCutEdges(silhouette, SIZE),
        hasBackground: false,
        canComplete,
        pets: [cat],
    });
}

test.each([
    ['the tips of the ears', 60],
    ['the forehead', 30],
])('continues a traced silhouette above a cut through %s', async (_, eyeDepth) => {
    const { silhouette } = await convertCat(eyeDepth);

    expect(getBounds(silhouette.flat()).top).toBeLessThan(-10 * UNIT);
});

test('keeps a cut that the user cropped', async () => {
    const { cutEdges } = await convertCat(60, { canComplete: false });

    expect(cutEdges.top).toBe(true);
});

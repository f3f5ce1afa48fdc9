// Positions are in head units from the point between the eyes, which are 40 apart.
import { uniteContours } from '../../../../src/graphics/drawing/clipping';
import { createEllipse, createShape, mirrorShape } from '../../../../src/graphics/drawing/shapes';
import { convertPicture, createWholePicture, drawPhoto } from '../../../support/lineArtSteps';
import { labelPaperAreas } from '../../../support/paperAreas';
import { CAT_BREED, DOG_BREED, PLAIN_TRAITS } from './breeds';

const PHOTO_SIZE = { width: 200, height: 200 };
const UNIT = 6.2;

const toPicture = ({ x, y }) => ({ x: 1240 + UNIT * x, y: 620 + UNIT * y });
export const formatPath = (pairs) => `M${pairs.map(([x, y]) => `${100 + x / 2} ${50 + y / 2}`).join('L')}`;
const createSymmetricShape = (rightHalf) => mirrorShape(createShape(rightHalf));

// prettier-ignore
export const POINTED_HEAD = createSymmetricShape([[0, -50], [20, -47], [52, -80], [55, -20], [42, 30], [0, 50]]);
// prettier-ignore
export const HANGING_HEAD = createSymmetricShape([[0, -42], [30, -35], [52, -22], [66, 4], [52, 30], [36, 32], [0, 50]]);
// prettier-ignore
export const TALL_BODY = createSymmetricShape([[0, 0], [36, 0], [36, 100], [42, 140], [38, 260], [0, 260]]);
export const LYING_BODY = createEllipse({ x: 75, y: 45 }, 115, 60, 60);

/** Returns a pet of the Picture whose eyes lie around `x`. */
export const createPet = ({ x = 0, isCat = false, traits, breed } = {}) => ({
    eyes: [-20, 20].map((offset) => toPicture({ x: x + offset, y: 0 })),
    nose: toPicture({ x, y: 26 }),
    center: toPicture({ x, y: 9 }),
    size: 36 * UNIT,
    angle: 0,
    eyeEvidences: [4, 4],
    isCat,
    traits: { ...PLAIN_TRAITS, ...traits },
    breed: { ...(isCat ? CAT_BREED : DOG_BREED), ...breed },
});

/** Resolves to the page, whose `getArea(x, y)` gives the label of the area that Fill would color, or 0 on ink. */
export async function convertPet({
    contours,
    shapes = [],
    canComplete = false,
    isCartoon = false,
    looks = [],
    pets,
    ...pet
}) {
    const { drawing, ...figure } = await convertPicture({
        ...createWholePicture(drawPhoto('#C08040', shapes, PHOTO_SIZE)),
        boundaries: drawPhoto('#A0A0A0'),
        silhouette: uniteContours(contours.map((contour) => [contour.map(toPicture)])),
        hasBackground: false,
        canComplete,
        isCartoon,
        looks,
        cutEdges: {},
        pets: pets ?? [createPet(pet)],
    });
    const { areas, getLabel } = labelPaperAreas(drawing);
    return { ...figure, areaCount: areas.length, getArea: (x, y) => getLabel(toPicture({ x, y })) };
}

export function countLinesInRow({ getArea }, y, [left, right]) {
    const row = Array.from({ length: 5 * (right - left) }, (_, index) => (getArea(left + index / 5, y) ? '.' : '#'));
    return row.join('').match(/#+/g)?.length ?? 0;
}

import { uniteContours } from '../../../src/graphics/drawing/clipping';
import { containsPoint, getBounds } from '../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { readSupportMap } from '../../../src/graphics/lineArt/anatomy/supportMap';
import { drawAnimals, measureAnimals } from '../../../src/graphics/lineArt/animals';
import { listFeathers } from '../../../src/graphics/lineArt/animals/feathers';
import { fitSilhouette } from '../../../src/graphics/lineArt/animals/fitSilhouette';
import { createLineLayout } from '../../../src/graphics/lineArt/layout/lineLayout';
import { renderer } from '../../support/lineArtSteps';
import { paintImage } from '../../support/paintImage';
import { labelPaperAreas } from '../../support/paperAreas';

const SIZE = { width: 800, height: 800 };
const STYLE = { simplicity: 0, lineScale: 1, widths: { outline: 8, detail: 6 } };
const EYES = [
    { x: 300, y: 300 },
    { x: 500, y: 300 },
];
const BIRD = { kind: 'bird', eyes: [EYES[0]], nose: null, center: EYES[0], size: 160, angle: 0 };
const COW = { kind: 'hoofed', eyes: EYES, nose: { x: 400, y: 500 }, center: { x: 400, y: 367 }, size: 215, angle: 0 };
const TOY = { kind: 'toy', eyes: EYES, nose: null, center: { x: 400, y: 300 }, size: 200, angle: 0 };

const createDisk = (x, y, radius) => createEllipse({ x, y }, radius, radius, 120);

function drawAnimal(animal, { shapes = [], ridges = [], silhouette = null } = {}) {
    const picture = {
        ...SIZE,
        image: paintImage({ ...SIZE, background: '#8A5A30' }, shapes),
        boundaries: paintImage({ ...SIZE, background: 'black' }, ridges),
        pets: [],
        animals: [animal],
        silhouette,
    };
    const supportMap = readSupportMap({ picture, planes: picture.image, size: SIZE }, renderer);
    return drawAnimals(measureAnimals({ picture, silhouette, supportMap, anatomy: {} }, renderer), STYLE).ink;
}

/** Returns what a tap with Fill would hit at a point: 'ink', 'coat' or a 'closed area' of its own. */
function classifyPoint(ink, point) {
    const { getLabel } = labelPaperAreas({ ...SIZE, ...ink });
    return { 0: 'ink', [getLabel({ x: 10, y: 10 })]: 'coat' }[getLabel(point)] ?? 'closed area';
}

/** True if Fill colors the bridge of COW's nose without its cheek. */
function isBridgeSeparate(ink) {
    const { getLabel } = labelPaperAreas({ ...SIZE, ...ink });
    return getLabel({ x: 400, y: 360 }) !== getLabel({ x: 340, y: 360 });
}

afterEach(() => renderer.releaseImages());

test('moves a bird’s eye onto the dark spot beside its estimate', () => {
    const { fills } = drawAnimal(BIRD, { shapes: [{ color: 'black', circle: [314, 300, 20] }] });

    const { left, right } = getBounds(fills[0][0]);
    expect(Math.abs((left + right) / 2 - 314)).toBeLessThan(6);
});

test('keeps an eye at the edge of the head clear of the silhouette', () => {
    const { fills } = drawAnimal(BIRD, { silhouette: [createDisk(500, 300, 205)] });

    expect(getBounds(fills[0][0]).left).toBeGreaterThan(305);
});

test('gives a cow a muzzle to color', () => {
    expect(classifyPoint(drawAnimal(COW), COW.nose)).toBe('closed area');
});

test('outlines the white blaze of a cow', () => {
    const ink = drawAnimal(COW, { shapes: [{ color: 'white', rect: [370, 200, 60, 280] }] });

    expect(isBridgeSeparate(ink)).toBe(true);
});

test('draws no blaze on a plain face', () => {
    expect(isBridgeSeparate(drawAnimal(COW))).toBe(false);
});

test('gives a cow that faces the camera ears to color', () => {
    expect(classifyPoint(drawAnimal(COW), { x: 560, y: 228 })).toBe('closed area');
});

test('leaves the outline of a turned head to the traced lines', () => {
    expect(classifyPoint(drawAnimal({ ...COW, nose: { x: 280, y: 500 } }), { x: 400, y: 250 })).toBe('coat');
});

describe('the silhouette around a drawn head', () => {
    const head = [createDisk(400, 200, 150)];
    const fitBody = (body) => fitSilhouette(uniteContours([head, [body]]), head, 40, SIZE);

    test('leaves out a tag', () => {
        expect(containsPoint(fitBody(createDisk(555, 200, 25)), { x: 570, y: 200 })).toBe(false);
    });

    test('keeps a whole body', () => {
        expect(containsPoint(fitBody(createDisk(400, 450, 130)), { x: 400, y: 560 })).toBe(true);
    });
});

test('covers a bird’s body with fewer feathers at a wider spacing', () => {
    const picture = { animals: [{ ...BIRD, center: { x: 1240, y: 400 } }], silhouette: [createDisk(1240, 1240, 1000)] };
    const layout = createLineLayout({ size: SIZE, isInMask: ({ y }) => y < 700, isCleared: () => false });

    const [narrow, wide] = [1, 1.3].map((spacingFactor) =>
        listFeathers(layout, { picture, size: SIZE }, { spacingFactor }),
    );

    expect(wide.length).toBeLessThan(narrow.length);
});

test('draws only two eyes and a smile on a toy without a nose', () => {
    const { fills, strokes } = drawAnimal(TOY);

    expect([fills.length, strokes.length]).toEqual([2, 1]);
});

describe('a teddy bear', () => {
    const bear = { ...TOY, nose: { x: 400, y: 420 } };
    const shapes = [{ color: 'black', circle: [400, 420, 40] }];
    const ridges = [{ color: 'white', circle: [400, 440, 110], strokeWidth: 8 }];

    test('has its muzzle closed along the seam', () => {
        expect(classifyPoint(drawAnimal(bear, { shapes, ridges }), { x: 320, y: 430 })).toBe('closed area');
    });

    test('has a head that holds a fill, although the photo shows no edge of it', () => {
        expect(classifyPoint(drawAnimal(bear, { shapes, ridges }), { x: 400, y: 220 })).toBe('closed area');
    });
});

import * as skia from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { getBounds } from '../../../../src/graphics/drawing/curves';
import { readSupportMap } from '../../../../src/graphics/lineArt/anatomy/supportMap';
import { drawPets, measurePets } from '../../../../src/graphics/lineArt/pets';
import { fitHead } from '../../../../src/graphics/lineArt/pets/finishHead';
import { createRenderer } from '../../../../src/graphics/lineArt/pixels/renderer';
import { renderView } from '../../../../src/graphics/photo/layers';
import { getCorners } from '../../../../src/graphics/photo/rects';
import { createRange } from '../../../../src/utilities/math/series';
import { labelPaperAreas } from '../../../support/paperAreas';
import { CAT_BREED, DOG_BREED, PLAIN_TRAITS } from './breeds';

const { Skia } = skia;
const SIZE = { width: 1200, height: 1200 };
const STYLE = { simplicity: 0, lineScale: 1, widths: { outline: 13, detail: 9 } };
const DOG = {
    eyes: [
        { x: 400, y: 300 },
        { x: 800, y: 300 },
    ],
    nose: { x: 600, y: 600 },
    size: 374,
    angle: 0,
    isCat: false,
    eyeEvidences: [4, 4],
    traits: PLAIN_TRAITS,
    breed: DOG_BREED,
};
const CAT = { ...DOG, isCat: true, breed: CAT_BREED };
const TONGUE = { color: '#E0608C', x: 600, y: 860, radius: 90 };

/** Returns a photo of tan fur with the given disks. */
function createPhoto(disks, furColor = '#C8A06E') {
    return renderView(skia, { rect: { x: 0, y: 0, ...SIZE }, size: { width: 300, height: 300 } }, (canvas) => {
        canvas.clear(Skia.Color(furColor));
        for (const { color, x, y, radius } of disks) {
            const paint = Skia.Paint();
            paint.setColor(Skia.Color(color));
            canvas.drawCircle(x, y, radius, paint);
        }
    });
}

function measurePet(pet, { disks = [], silhouette = null } = {}) {
    const picture = {
        ...SIZE,
        image: createPhoto(disks),
        boundaries: createPhoto([], 'black'),
        pets: [pet],
        animals: [],
        silhouette,
        hasBackground: !silhouette,
    };
    const renderer = createRenderer(skia);
    const supportMap = readSupportMap({ picture, planes: picture.image, size: { width: 400, height: 400 } }, renderer);
    const [head] = measurePets({ picture, supportMap }, renderer);
    renderer.releaseImages();
    return fitHead(head, picture);
}

const drawPet = (pet, options) => drawPets([measurePet(pet, options)], STYLE).ink;

/** Returns the disks of a vertical band. */
const createBand = (disk, top, bottom) => createRange(top, bottom, 10).map((y) => ({ ...disk, y }));

const listPoints = ({ strokes, fills }) => [...strokes.flatMap(({ points }) => points), ...fills.flat(2)];

/** Returns what a tap with Fill would hit at a point: 'ink', 'fur' or a 'closed area' of its own. */
function classifyPoint(ink, point) {
    const { getLabel } = labelPaperAreas({ ...SIZE, ...ink });
    return { 0: 'ink', [getLabel({ x: 50, y: 50 })]: 'fur' }[getLabel(point)] ?? 'closed area';
}

test.each([
    ['pupil', { x: 390, y: 310 }, 'ink'],
    ['highlight of the eye', { x: 417, y: 281 }, 'closed area'],
    ['nose', { x: 600, y: 620 }, 'ink'],
    ['highlight of the nose', { x: 600, y: 556 }, 'closed area'],
])('draws a dog’s %s at %j as %s', (_, point, expected) => {
    expect(classifyPoint(drawPet(DOG), point)).toBe(expected);
});

test('moves the nose onto the dark nose of the photo', () => {
    const ink = drawPet(DOG, { disks: [{ color: 'black', x: 645, y: 600, radius: 100 }] });

    expect(classifyPoint(ink, { x: 730, y: 580 })).toBe('ink');
});

test('finds the nose above the shadow that the detector marked', () => {
    const { nose } = measurePet(DOG, { disks: [{ color: 'black', x: 600, y: 490, radius: 80 }] });

    expect(nose.y).toBeLessThan(-8);
});

test('keeps the nose off the white bridge above it', () => {
    const disks = [
        ...createBand({ color: 'white', x: 600, radius: 70 }, 300, 500),
        { color: 'black', x: 600, y: 600, radius: 100 },
    ];

    expect(Math.abs(measurePet(DOG, { disks }).nose.y)).toBeLessThan(3);
});

test('leaves a dog’s pink nose open to be colored', () => {
    const ink = drawPet(DOG, { disks: [{ color: '#B06068', x: 600, y: 600, radius: 110 }] });

    expect(classifyPoint(ink, { x: 600, y: 570 })).toBe('closed area');
});

test('draws large eyes larger than small ones', () => {
    const [small, large] = [55, 95].map((radius) =>
        measurePet(CAT, { disks: CAT.eyes.map((eye) => ({ ...eye, color: 'black', radius })) }),
    );

    expect(large.eyes[0].radiusY).toBeGreaterThan(1.1 * small.eyes[0].radiusY);
});

describe('eyes that the detector barely saw', () => {
    const cat = { ...CAT, eyeEvidences: [0, -1] };

    test('are closed on light fur', () => {
        expect(measurePet(cat).eyes).toMatchObject([{ isClosed: true }, { isClosed: true }]);
    });

    test.each([
        ['black fur hides them', { color: 'black', radius: 190 }],
        ['they are lighter than the fur', { color: 'white', radius: 65 }],
    ])('stay open if %s', (_, disk) => {
        const disks = CAT.eyes.map((eye) => ({ ...eye, ...disk }));

        expect(measurePet(cat, { disks }).eyes).toMatchObject([{ isClosed: false }, { isClosed: false }]);
    });
});

test('closes the muzzle of a flat face with a fold', () => {
    const ink = drawPet({ ...DOG, nose: { x: 600, y: 380 } });

    expect(classifyPoint(ink, { x: 700, y: 400 })).toBe('closed area');
});

describe('markings', () => {
    test.each([
        ['dog', DOG],
        ['cat', CAT],
    ])('are absent on a plain %s', (_, pet) => {
        expect(measurePet(pet)).toMatchObject({ markings: [], patchEdges: [] });
    });

    test('include stripes that hold a fill on a tabby', () => {
        const tabby = { ...CAT, traits: { ...PLAIN_TRAITS, tabby: 4 } };

        expect(classifyPoint(drawPet(tabby), { x: 665, y: 120 })).toBe('closed area');
    });

    test('include both edges of a white blaze', () => {
        const disks = createBand({ color: 'white', x: 600, radius: 60 }, 0, 500);

        expect(measurePet(DOG, { disks }).patchEdges).toHaveLength(2);
    });

    test('include both edges of a dark mask', () => {
        const disks = [{ color: '#302018', x: 600, y: 400, radius: 290 }];

        expect(measurePet(CAT, { disks }).patchEdges).toHaveLength(2);
    });

    test('include a pair of light spots over the eyes', () => {
        const disks = [450, 750].map((x) => ({ color: '#FFF080', x, y: 195, radius: 42 }));

        expect(measurePet(DOG, { disks }).markings).toHaveLength(2);
    });

    test('exclude a highlight over one eye', () => {
        const disks = [{ color: '#FFF080', x: 450, y: 195, radius: 42 }];

        expect(measurePet(DOG, { disks }).markings).toEqual([]);
    });
});

test('restores a cat’s muzzle that the silhouette cut off', () => {
    const silhouette = [getCorners({ x: 100, y: 100, width: 1000, height: 530 })];

    expect(getBounds(measurePet(CAT, { silhouette }).subjectRegion.flat()).bottom).toBeGreaterThan(720);
});

test('leaves a cat’s nose open to be colored', () => {
    expect(classifyPoint(drawPet(CAT), { x: 600, y: 595 })).toBe('closed area');
});

test('gives a panting dog a tongue that holds a fill', () => {
    expect(classifyPoint(drawPet(DOG, { disks: [TONGUE] }), { x: 630, y: 880 })).toBe('closed area');
});

test('draws no tongue for a patch of brown fur', () => {
    const { mouth } = measurePet(DOG, { disks: [{ ...TONGUE, color: '#8A6238' }] });

    expect(mouth.tongue).toBeUndefined();
});

test('draws no tongue down a reddish throat', () => {
    const smallDog = {
        ...DOG,
        eyes: [
            { x: 500, y: 300 },
            { x: 700, y: 300 },
        ],
        nose: { x: 600, y: 450 },
        size: 187,
    };

    const ink = drawPet(smallDog, { disks: [{ ...TONGUE, y: 700, radius: 150 }] });

    expect(classifyPoint(ink, { x: 620, y: 720 })).toBe('fur');
});

test('keeps a dog’s mouth inside its silhouette', () => {
    const silhouette = [getCorners({ x: 100, y: 100, width: 1000, height: 650 })];

    expect(getBounds(listPoints(drawPet(DOG, { silhouette }))).bottom).toBeLessThanOrEqual(750);
});

test('keeps all ink inside the picture for any pose', () => {
    const pose = fc.record({
        nose: fc.record({ x: fc.integer({ min: 0, max: 1200 }), y: fc.integer({ min: 320, max: 800 }) }),
        eyes: fc.constantFrom(DOG.eyes, DOG.eyes.slice(1)),
        size: fc.integer({ min: 80, max: 700 }),
        angle: fc.integer({ min: -45, max: 45 }),
        isCat: fc.boolean(),
        eyeEvidences: fc.constant([4]),
        traits: fc.constant(PLAIN_TRAITS),
        breed: fc.constant(DOG_BREED),
    });
    const isInside = ({ x, y }) => x >= 0 && x <= 1200 && y >= 0 && y <= 1200;

    fc.assert(
        fc.property(pose, (pet) => listPoints(drawPet(pet, { disks: [TONGUE] })).every(isInside)),
        { seed: 12, numRuns: 20, endOnFailure: true },
    );
});

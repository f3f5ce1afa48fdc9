import { createEllipse, createShape } from '../../../../../src/graphics/drawing/shapes';
import { measureGroup } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/measureGroup';
import { createResults } from './childSteps';

// prettier-ignore
const SKIRT = createShape([[-60, 150], [60, 150], [220, 390], [-220, 390]]);
const CROWN = createEllipse({ x: 0, y: -175 }, 52, 36);
const BRIM = createEllipse({ x: 0, y: -170 }, 115, 36);
const HOOD = createEllipse({ x: 0, y: -95 }, 75, 105);
const GIRL = { femininity: 0.9 };

const readOutfit = (options) => measureGroup(createResults(options))[0].outfit;
const selectLight = (isLight) => ({ getLightness: (point) => (isLight(point) ? 230 : 30) });

test('reads plain clothes where the photo shows one color', () => {
    expect(readOutfit()).toEqual({
        sleeves: 'long',
        legwear: 'trousers',
        outerwear: null,
        collar: 'band',
        pattern: 'plain',
        hat: null,
    });
});

test.each([
    [{ sleeves: 'short' }, { isSkin: ({ x }) => Math.abs(x) > 108 }],
    [{ sleeves: 'none' }, { isSkin: ({ x, y }) => Math.abs(x) > 60 && y < 180 }],
    [{ legwear: 'shorts' }, { isSkin: ({ y }) => y > 340 }],
    [{ legwear: 'skirt' }, { ...GIRL, addedContours: [SKIRT], garments: { dress: 0.0045 } }],
    [{ legwear: 'skirt' }, { ...GIRL, garments: { dress: 0.5 } }],
    [{ legwear: 'trousers' }, { garments: { dress: 0.5 } }],
    [{ legwear: 'skirt' }, { ...GIRL, classes: { dress: 1 } }],
    [{ legwear: 'shorts' }, { isSkin: ({ y }) => y > 280, bottom: 340 }],
    [{ pattern: 'stripes' }, selectLight(({ y }) => Math.sin(y / 3) > 0)],
    [{ pattern: 'checks' }, selectLight(({ x, y }) => Math.sin(x / 3) * Math.sin(y / 3) > 0)],
    [
        { pattern: 'star' },
        selectLight(({ x, y }) => Math.hypot(x, y - 75) < 38 && Math.sin(x / 3) * Math.sin(y / 3) > 0),
    ],
    [{ collar: 'pointed' }, { isSkin: ({ x, y }) => y > -40 && Math.abs(x) < -0.6 * y }],
    [{ outerwear: 'coat' }, selectLight(({ x }) => Math.abs(x) < 20)],
    [{ outerwear: 'overalls' }, selectLight(({ x, y }) => y > 35 && Math.abs(x) < 55)],
    [
        { outerwear: 'jacket', collar: 'bowTie' },
        { maturity: 1, garments: { jacket: 1, coat: 0, bowTie: 1 } },
    ],
    [{ outerwear: 'coat', collar: 'hood' }, { classes: { winter: 1 } }],
    [{ outerwear: 'hoodie' }, { garments: { hoodie: 1 } }],
    [{ hat: 'beanie' }, { accessories: [CROWN] }],
    [{ hat: 'cap' }, { accessories: [CROWN], isSkin: ({ x, y }) => Math.abs(x) > 108 && y > 0 }],
    [{ hat: 'sunHat' }, { accessories: [BRIM] }],
    [{ hat: 'helmet' }, { accessories: [CROWN], garments: { helmet: 1 } }],
    [{ hat: 'hood' }, { addedContours: [HOOD] }],
    [
        { hat: 'veil', legwear: 'gown' },
        { addedContours: [HOOD], garments: { veil: 1 } },
    ],
])('reads %j', (expected, options) => {
    expect(readOutfit(options)).toMatchObject(expected);
});

import { transformInk } from '../../../../../src/graphics/drawing/drawing';
import { stackLayers } from '../../../../../src/graphics/drawing/stackLayers';
import { drawHead } from '../../../../../src/graphics/lineArt/cartoons/people/head';
import { HAIRSTYLES } from '../../../../../src/graphics/lineArt/cartoons/people/looks';
import { applyStyle } from '../../../../../src/graphics/lineArt/layers';
import { LOOK_LABELS } from '../../../../../src/utilities/create/looks';
import { labelPaperAreas } from '../../../../support/paperAreas';

const SCALE = 5;
const STYLE = { simplicity: 1, widths: { outline: 2.6, detail: 1.8, crease: 1.5 } };
const [PAPER, CHEEK] = [
    { x: -115, y: -115 },
    { x: 30, y: 15 },
];

/** Returns how many separate areas lie at `points` of head space. Ink is none. */
function countAreas(points, { hair, hat, turn = 0 }) {
    const likeness = { maturity: 0.5, turn, faceWidth: 1, faceLength: 1, jaw: 0.5 };
    const { back, front } = drawHead({ likeness, hairstyle: HAIRSTYLES[hair], outfit: { hat } });
    const ink = transformInk(applyStyle(stackLayers([...back, ...front]).ink, STYLE), { scale: SCALE, x: 600, y: 600 });
    const { getLabel } = labelPaperAreas({ width: 1200, height: 1400, ...ink });
    return new Set(points.map(({ x, y }) => getLabel({ x: 600 + SCALE * x, y: 600 + SCALE * y })).filter(Boolean)).size;
}

test('has a hairstyle for each that Adjust offers', () => {
    expect(Object.keys(HAIRSTYLES)).toEqual(Object.keys(LOOK_LABELS.hair));
});

describe.each([0, 1])('on a head that is turned by %s', (turn) => {
    test.each(Object.keys(HAIRSTYLES).filter((hair) => hair !== 'bald'))('%s hair holds a fill of its own', (hair) => {
        // The usual point lies between two box braids.
        const point = { x: 24, y: hair === 'boxBraids' ? -60 : -56 };

        expect(countAreas([PAPER, CHEEK, point], { hair, turn })).toBe(3);
    });
});

test.each(['beanie', 'cap', 'sunHat', 'fedora', 'helmet', 'headWrap', 'hood', 'scarf'])(
    'a %s holds a fill apart from the face and the hair',
    (hat) => {
        expect(countAreas([PAPER, CHEEK, { x: 55, y: 4 }, { x: 17, y: -77 }], { hair: 'long', hat })).toBe(4);
    },
);

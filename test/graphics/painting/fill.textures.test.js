import { colord } from 'colord';
import {
    BLUE,
    drawLine,
    drawStroke,
    fillAt,
    getColorAt,
    hashColorLayer,
    listColors,
    openPainting,
    readAlphas,
    RED,
    reopenPainting,
} from '../../support/samplePainting';

const GREEN = '#00FF00';
const SQUARE_INTERIOR = { x: 104, y: 104, width: 92, height: 92 };
const SCRIBBLE = Array.from({ length: 30 }, (_, index) => [index % 2 === 0 ? 90 : 210, 120 + index * 2]);
const TEXTURED_BRUSHES = [
    { tool: 'crayon' },
    { tool: 'pencil' },
    { tool: 'watercolor', variant: 'soft' },
    { tool: 'watercolor', variant: 'crisp' },
];

const getBrightness = (painting, x, y) => colord(getColorAt(painting, x, y)).brightness();
const getMaxGreen = (colors) => Math.max(...colors.map((color) => colord(color).toRgb().g));

test.each(TEXTURED_BRUSHES)('a tap on a scribble of %j fills its shape evenly', (brush) => {
    const painting = openPainting();
    drawStroke(painting, SCRIBBLE, { ...brush, size: 45 });

    fillAt(painting, 150, 150, { color: BLUE });

    expect(listColors(painting, SQUARE_INTERIOR)).toEqual([BLUE]);
});

test('a tap on crayon over an earlier fill leaves no specks', () => {
    const painting = openPainting();
    fillAt(painting, 150, 150, { color: GREEN });
    drawStroke(painting, SCRIBBLE, { tool: 'crayon', size: 45 });

    fillAt(painting, 150, 150, { color: BLUE });

    expect(listColors(painting, { x: 130, y: 130, width: 40, height: 40 })).toEqual([BLUE]);
});

test('a pen line through a crayon scribble still stops the fill', () => {
    const painting = openPainting();
    drawStroke(painting, SCRIBBLE, { tool: 'crayon', size: 45 });
    drawLine(painting, 160, { tool: 'pen', color: GREEN });

    fillAt(painting, 150, 130, { color: BLUE });

    expect([130, 160].map((y) => getColorAt(painting, 150, y))).toEqual([BLUE, GREEN]);
    expect(listColors(painting, { x: 104, y: 170, width: 92, height: 20 })).not.toContain(BLUE);
});

test('a fill of bare paper flows through the grain of a stroke', () => {
    const painting = openPainting();
    drawStroke(painting, [[150, 150]], { tool: 'crayon' });

    fillAt(painting, 106, 106, { color: BLUE });

    expect(new Set(readAlphas(painting, SQUARE_INTERIOR))).toEqual(new Set([255]));
});

test('white ink on white paper does not stop a fill', () => {
    const painting = openPainting();
    drawLine(painting, 150, { tool: 'pen', color: '#FFFFFF' });

    fillAt(painting, 150, 120);

    expect(listColors(painting, SQUARE_INTERIOR)).toEqual([RED]);
});

test('refilling leaves no rim of the old color around a stroke', () => {
    const painting = openPainting();
    fillAt(painting, 150, 150, { color: GREEN });
    drawStroke(painting, [[150, 150]], { tool: 'pen', size: 80 });

    fillAt(painting, 110, 110, { color: BLUE });

    expect(getColorAt(painting, 150, 150)).toBe(RED);
    expect(getMaxGreen(listColors(painting, SQUARE_INTERIOR))).toBeLessThanOrEqual(2);
});

test.each([
    ['with the selection', true],
    ['after clearing the selection', false],
])('refilling a lasso %s leaves no rim of the old color', (_, keepsSelection) => {
    const selection = [
        { x: 150, y: 115 },
        { x: 188, y: 147 },
        { x: 153, y: 185 },
        { x: 114, y: 152 },
    ];
    const painting = openPainting();
    fillAt(painting, 150, 150);
    fillAt(painting, 150, 150, { color: GREEN, selection });

    fillAt(painting, 150, 150, { color: BLUE, selection: keepsSelection ? selection : null });

    expect(listColors(painting, SQUARE_INTERIOR)).toEqual([RED, BLUE]);
});

test.each(['linear', 'radial', 'glitter'])('one tap replaces a whole %s fill on a reopened page', (variant) => {
    const painting = openPainting();
    fillAt(painting, 150, 150, { variant });
    const reopenedPainting = reopenPainting(painting);

    fillAt(reopenedPainting, 120, 170, { color: BLUE });

    expect(listColors(reopenedPainting, SQUARE_INTERIOR)).toEqual([BLUE]);
});

test.each(['linear', 'radial', 'glitter'])('a solid fill replaces a %s fill of its own color', (variant) => {
    const painting = openPainting();
    fillAt(painting, 150, 150, { variant, color: '#FFFFFF' });
    const whiteX = [150, 151, 152, 153, 154, 155, 156, 157, 158].find(
        (x) => getColorAt(painting, x, 140) === '#FFFFFF',
    );

    fillAt(painting, whiteX, 140, { color: '#FFFFFF' });

    expect(listColors(painting, SQUARE_INTERIOR)).toEqual(['#FFFFFF']);
});

test('a linear gradient is lightest on the side of the tap', () => {
    const painting = openPainting();

    fillAt(painting, 190, 150, { variant: 'linear' });

    expect(getBrightness(painting, 190, 150)).toBeGreaterThan(getBrightness(painting, 110, 150) + 0.3);
    expect(getColorAt(painting, 150, 110)).toBe(getColorAt(painting, 150, 190));
});

test('a radial gradient darkens evenly around the tap', () => {
    const painting = openPainting();

    fillAt(painting, 150, 150, { variant: 'radial' });

    expect(getBrightness(painting, 150, 150)).toBeGreaterThan(getBrightness(painting, 190, 150) + 0.3);
    expect(getColorAt(painting, 150, 190)).toBe(getColorAt(painting, 190, 150));
});

test('glitter has white flakes on the color', () => {
    const painting = openPainting();

    fillAt(painting, 150, 150, { variant: 'glitter' });

    expect(listColors(painting, SQUARE_INTERIOR)).toEqual(expect.arrayContaining([RED, '#FFFFFF']));
});

describe('dragging', () => {
    // A frame around three columns.
    const openColumns = () => openPainting({ path: 'M15 15H285V285H15ZM100 15V285M200 15V285' });
    const dragFill = (painting, xValues) =>
        drawStroke(
            painting,
            xValues.map((x) => [x, 150]),
            { tool: 'fill' },
        );

    test('fills every shape crossed, but not the margin', () => {
        const painting = openColumns();

        dragFill(painting, [-20, 150]);

        expect([5, 50, 150, 250].map((x) => getColorAt(painting, x, 50))).toEqual(['#FFFFFF', RED, RED, '#FFFFFF']);
    });

    test('is one undo step', () => {
        const painting = openColumns();
        const blankHash = hashColorLayer(painting);
        dragFill(painting, [50, 150, 250]);

        painting.undo();

        expect(hashColorLayer(painting)).toBe(blankHash);
    });
});

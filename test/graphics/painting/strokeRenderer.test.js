import { BRUSH_TOOLS } from '../../../src/utilities/canvas/canvasTools';
import { sumValues } from '../../../src/utilities/math/series';
import {
    beginStroke,
    BLUE,
    drawLine,
    drawStroke,
    fillAt,
    getColorAt,
    hashColorLayer,
    openPainting,
    readAlphas,
    RED,
    WHITE,
} from '../../support/samplePainting';

const COLOR_BRUSHES = BRUSH_TOOLS.filter((tool) => tool !== 'eraser');
const CENTER_LINE = { x: 20, y: 50, width: 260 };
const CROSS_SECTION = { x: 150, y: 0, height: 100 };

function readLineAlphas(rect, options) {
    const painting = openPainting();
    drawLine(painting, 50, options);
    return readAlphas(painting, rect);
}

test.each(COLOR_BRUSHES)('a tap with the %s makes a dot', (tool) => {
    const painting = openPainting();

    drawStroke(painting, [[50, 50]], { tool, size: 50 });

    expect(sumValues(readAlphas(painting, { x: 46, y: 46, width: 8, height: 8 })) / 64).toBeGreaterThan(50);
});

test('the marker has one alpha along a stroke that doubles back across tiles', () => {
    const painting = openPainting();

    drawStroke(
        painting,
        [10, 290, 290, 100].map((x) => [x, 50]),
    );

    expect(new Set(readAlphas(painting, CENTER_LINE))).toEqual(new Set([209]));
});

test('the crayon skips the same paper grain whatever the seed', () => {
    const firstAlphas = readLineAlphas(CENTER_LINE, { tool: 'crayon', pressure: 0.3, size: 50, seed: 1 });
    const secondAlphas = readLineAlphas(CENTER_LINE, { tool: 'crayon', pressure: 0.3, size: 50, seed: 999 });

    const alphasInValleys = secondAlphas.filter((_, index) => firstAlphas[index] === 0);
    expect(alphasInValleys.length).toBeGreaterThan(5);
    expect(Math.max(...alphasInValleys)).toBeLessThan(100);
});

test.each(['pencil', 'watercolor'])('a second %s stroke deepens the first', (tool) => {
    const painting = openPainting();
    drawLine(painting, 50, { tool });
    const firstTotal = sumValues(readAlphas(painting, CENTER_LINE));

    drawLine(painting, 50, { tool });

    expect(sumValues(readAlphas(painting, CENTER_LINE))).toBeGreaterThan(firstTotal * 1.2);
});

test('crisp watercolor is darker at its edge than at its center', () => {
    const alphas = readLineAlphas(CROSS_SECTION, { tool: 'watercolor', variant: 'crisp', size: 35 });

    expect(Math.max(...alphas.slice(0, 35))).toBeGreaterThan(alphas[50] * 1.2);
});

test('soft watercolor fades from its center without an edge', () => {
    const alphas = readLineAlphas(CROSS_SECTION, { tool: 'watercolor', variant: 'soft', size: 35 });

    const steps = alphas.slice(1).map((alpha, index) => Math.abs(alpha - alphas[index]));
    expect(alphas[50]).toBeGreaterThan(90);
    expect(Math.max(...steps)).toBeLessThan(10);
});

test('the pen is opaque', () => {
    expect(new Set(readLineAlphas(CENTER_LINE, { tool: 'pen' }))).toEqual(new Set([255]));
});

test('the pen tapers at both ends', () => {
    const painting = openPainting();

    drawStroke(
        painting,
        [20, 150, 280].map((x) => [x, 50]),
        { tool: 'pen', size: 30 },
    );

    const [start, middle, end] = [24, 150, 276].map((x) => sumValues(readAlphas(painting, { ...CROSS_SECTION, x })));
    expect(Math.max(start, end)).toBeLessThan(middle / 2);
});

test('the eraser removes color where it passes', () => {
    const painting = openPainting();
    fillAt(painting, 150, 150);

    drawLine(painting, 150, { tool: 'eraser' });

    expect([150, 110].map((y) => getColorAt(painting, 150, y))).toEqual([WHITE, RED]);
});

test('staysInLines clips a stroke to the region where it starts', () => {
    const painting = openPainting();

    drawStroke(
        painting,
        [150, 280].map((x) => [x, 150]),
        { staysInLines: true },
    );

    expect(readAlphas(painting, { x: 196, y: 150 })).toEqual([209]);
    expect(sumValues(readAlphas(painting, { x: 203, y: 150, width: 90 }))).toBe(0);
});

test.each([true, false])(
    'a stroke with staysInLines %s is not clipped to the region of the last one',
    (staysInLines) => {
        const painting = openPainting();
        drawStroke(painting, [[150, 150]], { staysInLines: true });

        drawStroke(painting, [[50, 50]], { tool: 'pen', color: BLUE, staysInLines });

        expect(getColorAt(painting, 50, 50)).toBe(BLUE);
    },
);

test.each(BRUSH_TOOLS)('the selection restricts the %s', (tool) => {
    const selection = [
        { x: 0, y: 0 },
        { x: 150, y: 0 },
        { x: 0, y: 150 },
    ];
    const painting = openPainting();
    fillAt(painting, 5, 5, { color: BLUE });

    drawLine(painting, 50, { tool, selection, pressure: 1 });

    expect(getColorAt(painting, 50, 50)).not.toBe(BLUE);
    expect(getColorAt(painting, 110, 50)).toBe(BLUE);
});

test('a cancelled stroke leaves no mark and no history step', () => {
    const painting = openPainting();
    beginStroke(
        painting,
        [20, 280].map((x) => [x, 50]),
    );
    painting.createColorPicture();

    painting.cancelStroke();

    expect(painting.hasColor()).toBe(false);
    expect(painting.store.getState().canUndo).toBe(false);
});

test('a cancelled stroke does not show through the next stroke', () => {
    const [painting, referencePainting] = [openPainting(), openPainting()];
    drawStroke(referencePainting, [[50, 50]]);
    beginStroke(painting, [[50, 50]], { size: 60 });
    painting.cancelStroke();

    drawStroke(painting, [[50, 50]]);

    expect(hashColorLayer(painting)).toBe(hashColorLayer(referencePainting));
});

test.each([
    ['erasing blank paper', 50, { tool: 'eraser' }],
    ['a stroke beside the page', -100, {}],
    ['a stroke that enters no region', -100, { staysInLines: true }],
])('%s adds no history step', (_, y, options) => {
    const painting = openPainting();

    drawLine(painting, y, options);

    expect(painting.store.getState()).toEqual({ revision: 0, canUndo: false, canRedo: false, isDrawing: false });
});

test.each([...COLOR_BRUSHES.map((tool) => ({ tool, size: 50 })), { tool: 'watercolor', variant: 'crisp', size: 50 }])(
    '%j gives the same pixels frame by frame as all at once',
    (settings) => {
        const positions = [30, 80, 130, 180, 230, 280].map((x, index) => [x, 230 + (index % 2) * 50]);
        const [livePainting, replayedPainting] = [openPainting(), openPainting()];
        drawStroke(replayedPainting, positions, settings);

        beginStroke(livePainting, positions.slice(0, 1), settings);
        for (const [x, y] of positions.slice(1)) {
            livePainting.createColorPicture();
            livePainting.extendStroke({ x, y, pressure: 0.7, tilt: 0 });
        }
        livePainting.finishStroke();

        expect(hashColorLayer(livePainting)).toBe(hashColorLayer(replayedPainting));
    },
);

test('a wide marker has no gaps as its pressure and direction change', () => {
    const painting = openPainting();
    beginStroke(painting, [[60, 150]], { size: 60, pressure: 0 });

    [
        [120, 0.2],
        [150, 1],
        [150, 1],
        [140, 0.1],
        [260, 0.1],
    ].forEach(([x, pressure]) => painting.extendStroke({ x, y: 150, pressure, tilt: 0 }));
    painting.finishStroke();

    expect(new Set(readAlphas(painting, { x: 118, y: 118, width: 60, height: 64 }))).toEqual(new Set([209]));
});

import { drawStroke, fillAt, getColorAt, openPainting, RED, WHITE } from '../../support/samplePainting';

// A frame around two columns, with a margin outside it.
const openFramedPage = () => openPainting({ path: 'M15 15H285V285H15ZM150 15V285' });
const PEN_IN_LINES = { tool: 'pen', size: 40, staysInLines: true };

const createRow = (xValues) => xValues.map((x) => [x, 150]);
const getRowColors = (painting, xValues) => xValues.map((x) => getColorAt(painting, x, 150));

test.each([
    ['beside the paper', [-100, -20, 5, 280]],
    ['the margin', [2, 8, 280]],
])('a stroke from %s colors only the first shape that it enters', (_, xValues) => {
    const painting = openFramedPage();

    drawStroke(painting, createRow(xValues), PEN_IN_LINES);

    expect(getRowColors(painting, [6, 80, 200])).toEqual([WHITE, RED, WHITE]);
});

test('a long stroke along the margin stays there when it slips into a shape', () => {
    const painting = openFramedPage();
    const marginPositions = [20, 280, 20, 280].map((y) => [5, y]);

    drawStroke(painting, [...marginPositions, ...createRow([5, 140, 140])], PEN_IN_LINES);

    expect(getRowColors(painting, [5, 100])).toEqual([RED, WHITE]);
});

test('the background of a page without a frame is a shape', () => {
    const painting = openPainting();

    drawStroke(painting, createRow([5, 280]), PEN_IN_LINES);

    expect(getRowColors(painting, [80, 150])).toEqual([RED, WHITE]);
});

test('the eraser crosses lines, also from an empty shape', () => {
    const painting = openFramedPage();
    fillAt(painting, 200, 150);

    drawStroke(painting, createRow([80, 280]), { tool: 'eraser', staysInLines: true });

    expect([150, 50].map((y) => getColorAt(painting, 200, y))).toEqual([WHITE, RED]);
});

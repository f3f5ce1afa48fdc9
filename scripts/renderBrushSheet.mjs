// npm run brush-sheet: draws a sample of every tool with the app's own engine into docs/images/brushes.png.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { renderPage } from '../src/graphics/page/renderPage';
import { createPainting } from '../src/graphics/painting/painting';
import { BRUSH_TOOLS, TOOLS } from '../src/utilities/canvas/canvasTools';
import { loadSkia } from './support/loadSkia.mjs';
import { openSwapFile } from './support/openSwapFile.mjs';

const OUTPUT_DIRECTORY = 'docs/images';
const FONT_PATH = 'node_modules/@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf';
const SHEET_SIZE = { width: 2480, height: 2320 };
const OUTPUT_SCALE = 0.55;
const ROW_HEIGHT = 320;
const BRUSH_SIZE = 55;
const [RASPBERRY, GOLD, BLUE, GREEN] = ['#E41366', '#FFD23F', '#2F8FE8', '#2E9E5B'];

const getRowCenter = (rowIndex) => 200 + rowIndex * ROW_HEIGHT;
const createCirclePath = (rowIndex) => `M2130 ${getRowCenter(rowIndex)}a130 130 0 1 0 260 0a130 130 0 1 0-260 0`;

function createPoints(pointCount, getPoint) {
    return Array.from({ length: pointCount }, (_, index) => ({
        pressure: 0.7,
        tilt: 0,
        ...getPoint(index / (pointCount - 1)),
    }));
}

function createWave({ left, width, y, amplitude, cycleCount, getStylus }) {
    return createPoints(20 + cycleCount * 16, (fraction) => ({
        x: left + fraction * width,
        y: y + Math.sin(fraction * cycleCount * 2 * Math.PI) * amplitude,
        ...getStylus?.(fraction),
    }));
}

function drawStroke(painting, settings, [firstPoint, ...otherPoints]) {
    painting.beginStroke(settings, firstPoint, Math.round(firstPoint.x * firstPoint.y));
    otherPoints.forEach(painting.extendStroke);
    painting.finishStroke();
}

function drawBrushRow(painting, { tool, variant }, y) {
    const drawWave = (color, wave, settings) =>
        drawStroke(painting, { tool, variant, color, size: BRUSH_SIZE, ...settings }, createWave({ y, ...wave }));
    const slope = { amplitude: 50, cycleCount: 1 };
    drawWave(RASPBERRY, { ...slope, left: 420, width: 480, getStylus: (fraction) => ({ pressure: fraction }) });
    drawWave(BLUE, { ...slope, left: 1080, width: 260, getStylus: (fraction) => ({ tilt: fraction * 1.3 }) });
    drawWave(GOLD, { left: 1540, width: 170, amplitude: 80, cycleCount: 4 });
    drawWave(BLUE, { left: 1660, width: 170, amplitude: 60, cycleCount: 3 });
    drawWave(RASPBERRY, { left: 2010, width: 0, amplitude: 0, cycleCount: 0 });
    drawWave(GREEN, { left: 2145, width: 250, amplitude: 170, cycleCount: 3 }, { staysInLines: true, size: 22 });
}

function drawFillRow(painting, y) {
    const selection = createPoints(60, (fraction) => ({
        x: 1180 + Math.cos(fraction * 2 * Math.PI) * 760,
        y: y + Math.sin(fraction * 2 * Math.PI) * 130,
    }));
    drawStroke(painting, { tool: 'fill', variant: 'glitter', color: GOLD, selection }, [{ x: 1180, y }]);
    drawStroke(
        painting,
        { tool: 'eraser', color: GOLD, size: 30 },
        createWave({ left: 700, width: 960, y, amplitude: 40, cycleCount: 3 }),
    );
    drawStroke(painting, { tool: 'fill', variant: 'radial', color: GREEN }, [{ x: 2220, y: y - 40 }]);
}

function encodeLabelledSheet(skia, image, labels) {
    const { Skia } = skia;
    const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(FONT_PATH))), 22);
    const surface = Skia.Surface.Make(image.width(), image.height());
    const canvas = surface.getCanvas();
    canvas.drawImage(image, 0, 0);
    labels.forEach((label, index) =>
        canvas.drawText(label, 20, getRowCenter(index) * OUTPUT_SCALE + 8, Skia.Paint(), font),
    );
    return surface.makeImageSnapshot().encodeToBytes();
}

const skia = await loadSkia();
const brushes = BRUSH_TOOLS.filter((tool) => TOOLS[tool].usesColor).flatMap((tool) =>
    TOOLS[tool].variants ? Object.keys(TOOLS[tool].variants).map((variant) => ({ tool, variant })) : [{ tool }],
);
const labels = [...brushes.map((brush) => Object.values(brush).join(', ')), 'lasso, fill, eraser'];
const circles = labels.map((_, rowIndex) => createCirclePath(rowIndex)).join('');
const lineArt = { ...SHEET_SIZE, strokes: [{ path: circles, width: 10 }], fills: [] };
const painting = createPainting(skia, { lineArt, swapFile: openSwapFile() });
brushes.forEach((brush, rowIndex) => drawBrushRow(painting, brush, getRowCenter(rowIndex)));
drawFillRow(painting, getRowCenter(brushes.length));

const colorSurface = skia.Skia.Surface.Make(SHEET_SIZE.width, SHEET_SIZE.height);
colorSurface.getCanvas().drawPicture(painting.createColorPicture());
const colorLayer = colorSurface.makeImageSnapshot();
const sheet = renderPage(skia, { lineArt, colorLayer }, { longEdge: SHEET_SIZE.width * OUTPUT_SCALE });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/brushes.png`, encodeLabelledSheet(skia, sheet, labels));

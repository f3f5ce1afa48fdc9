import { selectShapes } from '../../../../src/graphics/lineArt/details/selectShapes';
import { traceShapes } from '../../../../src/graphics/lineArt/details/traceShapes';
import { drawInkMap, formatDisc, formatRect } from '../../../support/lineArtSteps';

const FAINT_LINE = { path: formatRect(80, 90, 80, 3), color: '#601000' };
const BACKGROUND_LINE = { ...FAINT_LINE, path: formatRect(20, 20, 80, 3) };
const createUniformMap = (width, height, byte) => ({
    width,
    height,
    data: new Uint8Array(4 * width * height).fill(byte),
});
const createSpot = (x, y, radius = 6) => ({ path: formatDisc(x, y, radius), color: '#FF4000' });

function countSelected(shapes, { grain = 20, edgeStrength = 100, simplicity = 0 } = {}) {
    const inkMap = drawInkMap(shapes);
    const edgeMap = createUniformMap(160, 120, edgeStrength);
    const surroundingsMap = createUniformMap(60, 45, grain);
    const { strokes, features } = selectShapes(traceShapes(inkMap), { inkMap, edgeMap, surroundingsMap }, simplicity);
    return { strokeCount: strokes.length, featureCount: features.length };
}

test('selects a long faint line on a smooth surface as a stroke', () => {
    expect(countSelected([FAINT_LINE])).toEqual({ strokeCount: 1, featureCount: 0 });
});

test('drops the same line in grain', () => {
    expect(countSelected([FAINT_LINE], { grain: 90 }).strokeCount).toBe(0);
});

test('drops the same line at a high simplicity', () => {
    expect(countSelected([FAINT_LINE], { simplicity: 2 }).strokeCount).toBe(0);
});

test('drops a line that lies beside an outline', () => {
    expect(countSelected([{ ...FAINT_LINE, color: '#FFFFFF' }])).toEqual({ strokeCount: 0, featureCount: 0 });
});

test('keeps a background line that is in focus', () => {
    expect(countSelected([BACKGROUND_LINE]).strokeCount).toBe(1);
});

test('drops a background line that is out of focus', () => {
    expect(countSelected([BACKGROUND_LINE], { edgeStrength: 40 }).strokeCount).toBe(0);
});

test('keeps a soft line on the subject', () => {
    expect(countSelected([FAINT_LINE], { edgeStrength: 0 }).strokeCount).toBe(1);
});

test('drops a line along the edge of the picture', () => {
    expect(countSelected([{ ...FAINT_LINE, path: formatRect(20, 3, 200, 3) }]).strokeCount).toBe(0);
});

test('selects a salient spot in the middle as a feature', () => {
    expect(countSelected([createSpot(120, 90)])).toEqual({ strokeCount: 0, featureCount: 1 });
});

test('drops the same spot in the background', () => {
    expect(countSelected([createSpot(30, 30)]).featureCount).toBe(0);
});

test('keeps a spot near the corner when an outline encloses it', () => {
    const outlineClearance = { path: formatDisc(36, 36, 24), color: '#0000FF', strokeWidth: 18 };

    expect(countSelected([outlineClearance, createSpot(36, 36)]).featureCount).toBe(1);
});

test('drops a speck, however salient', () => {
    expect(countSelected([{ path: formatDisc(120, 90, 3), color: '#FFFF00' }]).featureCount).toBe(0);
});

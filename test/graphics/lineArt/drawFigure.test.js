import * as skia from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { offsetContours } from '../../../src/graphics/drawing/clipping';
import { containsPoint } from '../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { createConverter } from '../../../src/graphics/lineArt/createConverter';
import { strokeSilhouette } from '../../../src/graphics/lineArt/silhouette';
import { decodeImage } from '../../../src/graphics/page/decodeImage';
import { FILTER_PRESETS } from '../../../src/utilities/create/filterPresets';
import { measureLineLength } from '../../support/lineArtSteps';
import { labelPaperAreas } from '../../support/paperAreas';
import { realInference } from '../../support/realInference';
import { loadPicture } from '../subject/pictureSteps';

/** In pixels of the 512x512 sample portrait. */
const PARTS = { hair: [244, 44], face: [225, 85], neck: [222, 185], suit: [120, 240], background: [330, 60] };

let picture;
let converter;

const convertPortrait = (filterChanges) => converter.convert({ ...FILTER_PRESETS.standard, ...filterChanges });

function toPictureUnits([x, y]) {
    const { left, top, right, bottom } = picture.framing.crop;
    return {
        x: ((x / 512 - left) / (right - left)) * picture.width,
        y: ((y / 512 - top) / (bottom - top)) * picture.height,
    };
}

function listGridPoints({ width, height }) {
    return Array.from({ length: 40 * 40 }, (_, index) => ({
        x: (((index % 40) + 0.5) / 40) * width,
        y: ((Math.floor(index / 40) + 0.5) / 40) * height,
    }));
}

/** The page's frame closes the lines that leave the picture. */
function labelFramedAreas(drawing) {
    const { width, height, strokes } = drawing;
    const points = [
        { x: 0, y: 0 },
        { x: width, y: 0 },
        { x: width, y: height },
        { x: 0, y: height },
    ];
    return labelPaperAreas({ ...drawing, strokes: [...strokes, { points, width: 8, isClosed: true }] });
}

beforeAll(async () => {
    picture = await loadPicture(decodeImage(skia, readFileSync('dev/samples/photo.jpg')), {
        inference: realInference,
        isTraced: true,
    });
    converter = createConverter(skia, picture);
});

afterAll(() => converter.dispose());

test('filling the background never enters the subject', async () => {
    const { drawing, silhouette } = await convertPortrait();
    const { getLabel } = labelFramedAreas(drawing);
    const getLabels = (isInside) =>
        listGridPoints(drawing)
            .filter((point) => containsPoint(silhouette, point) === isInside)
            .map(getLabel);
    const backgroundLabels = new Set(getLabels(false).filter((label) => label > 0));

    expect(backgroundLabels.size).toBeGreaterThan(0);
    expect(getLabels(true).filter((label) => backgroundLabels.has(label))).toEqual([]);
});

test('draws nothing outside the subject', async () => {
    const { drawing, silhouette } = await convertPortrait();
    const subject = offsetContours(silhouette, 20);
    const points = [...drawing.strokes.flatMap((stroke) => stroke.points), ...drawing.fills.flat(2)];

    expect(points.filter((point) => !containsPoint(subject, point))).toEqual([]);
});

test('hair, face, neck, clothes and background each hold their own fill', async () => {
    const { getLabel } = labelFramedAreas((await convertPortrait()).drawing);

    // One of two neighboring points may lie on a strand or a fold, whose label is 0.
    const labels = Object.values(PARTS).map(
        ([x, y]) => getLabel(toPictureUnits([x, y])) || getLabel(toPictureUnits([x + 2, y + 2])),
    );

    expect(new Set(labels.filter((label) => label > 0)).size).toBe(5);
});

test('draws fewer lines as the threshold rises', async () => {
    const figures = await Promise.all([0, 50, 100].map((threshold) => convertPortrait({ threshold })));

    const [lowLength, middleLength, highLength] = figures.map(({ drawing }) => measureLineLength(drawing));

    expect(middleLength).toBeLessThan(0.85 * lowLength);
    expect(highLength).toBeLessThan(0.85 * middleLength);
});

test('draws a wider silhouette at each step of thickness', async () => {
    const figures = await Promise.all([1, 2, 3, 4, 5].map((thickness) => convertPortrait({ thickness })));

    const widths = figures.map(({ drawing }) => Math.round(Math.max(...drawing.strokes.map(({ width }) => width))));

    expect(widths).toEqual([13, 18, 24, 29, 35]);
});

test('narrows the silhouette beside a small face', () => {
    const contour = createEllipse({ x: 1000, y: 1000 }, 900, 900, 200);
    const face = { center: { x: 1000, y: 150 }, size: 200, outlineWidth: 5 };

    const { strokes } = strokeSilhouette([contour], { width: 2000, height: 2000 }, 20, [face]);

    const widths = strokes.map(({ width }) => width);
    expect([Math.min(...widths), Math.max(...widths)]).toEqual([7, 20]);
});

test('draws fewer lines at a high blur', async () => {
    const sharp = await convertPortrait({ blur: 0 });
    const soft = await convertPortrait({ blur: 10 });

    expect(measureLineLength(soft.drawing)).toBeLessThan(0.8 * measureLineLength(sharp.drawing));
});

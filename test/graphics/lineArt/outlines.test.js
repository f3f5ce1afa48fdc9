import {
    convertPicture,
    countLinesInRow,
    createWholePicture,
    drawPhoto,
    formatDisc,
    RIGHT_HALF,
} from '../../support/lineArtSteps';
import { labelPaperAreas } from '../../support/paperAreas';

/** Resolves to the Drawing of `photo`, in which the model found `ridges`, each `{ path, color }`. */
async function convertWithBoundaries(photo, ridges) {
    const boundaries = drawPhoto(
        '#141414',
        ridges.map((ridge) => ({ ...ridge, strokeWidth: 3, blur: 1.2 })),
    );
    return (await convertPicture({ ...createWholePicture(photo), boundaries })).drawing;
}

const getMaxWidth = (strokes) => Math.max(...strokes.map(({ width }) => width));

test('outlines a white part on white where the model finds its boundary', async () => {
    const drawing = await convertWithBoundaries(drawPhoto('white'), [{ path: formatDisc(60, 45, 30), color: '#CCC' }]);

    expect(labelPaperAreas(drawing).areas).toHaveLength(2);
});

test('closes a gap in a boundary', async () => {
    const drawing = await convertWithBoundaries(drawPhoto('white'), [{ path: 'M60 0V40M60 50V90', color: '#CCC' }]);

    expect(labelPaperAreas(drawing).areas).toHaveLength(2);
});

test('lets a fill pass a shadow along which the model finds no boundary', async () => {
    const photo = drawPhoto('#D09060', [{ path: RIGHT_HALF, color: '#704D33', blur: 2 }]);

    expect(labelPaperAreas(await convertWithBoundaries(photo, [])).areas).toHaveLength(1);
});

test('draws a faint boundary thinner than a clear one', async () => {
    const drawing = await convertWithBoundaries(drawPhoto('white'), [
        { path: 'M30 0V90', color: '#484848' },
        { path: 'M90 0V90', color: '#EEE' },
    ]);

    const faintStrokes = drawing.strokes.filter(({ points }) => points[0].x < drawing.width / 2);
    expect(countLinesInRow(drawing, 45)).toBe(2);
    expect(getMaxWidth(faintStrokes)).toBeLessThan(getMaxWidth(drawing.strokes));
});

test("draws a boundary on the photo's edge, although the model misplaces it", async () => {
    const photo = drawPhoto('beige', [{ path: RIGHT_HALF, color: 'teal' }]);

    const drawing = await convertWithBoundaries(photo, [{ path: 'M62 0L61 30L62.5 60L61.5 90', color: '#CCC' }]);

    const offsets = drawing.strokes.flatMap(({ points }) => points.map(({ x }) => Math.abs(x - drawing.width / 2)));
    expect(countLinesInRow(drawing, 45)).toBe(1);
    expect(Math.max(...offsets)).toBeLessThan(0.003 * drawing.width);
});

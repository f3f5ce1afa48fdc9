import { createEllipse } from '../../../src/graphics/drawing/shapes';
import { convertPicture, countLinesInRow, createWholePicture, drawPhoto, formatDisc } from '../../support/lineArtSteps';

const SILHOUETTE = [createEllipse({ x: 1240, y: 930 }, 830, 830, 90)];

async function convertBall(spotPath) {
    const image = drawPhoto('white', [
        { path: formatDisc(60, 45, 40), color: 'gold' },
        { path: spotPath, color: 'black' },
    ]);
    return (await convertPicture({ ...createWholePicture(image), silhouette: SILHOUETTE, hasBackground: false }))
        .drawing;
}

test('draws a level pair of dark spots as solid eyes', async () => {
    const drawing = await convertBall(formatDisc(48, 35, 4) + formatDisc(72, 35, 4));

    expect(countLinesInRow(drawing, 36, [35, 85])).toBe(2);
});

test('only outlines a dark spot low on the subject', async () => {
    expect(countLinesInRow(await convertBall(formatDisc(60, 68, 6)), 68, [45, 75])).toBe(2);
});

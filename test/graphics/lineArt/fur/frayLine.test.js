import { getDistance, getLength } from '../../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { convertPicture, createWholePicture, drawPhoto, formatDisc } from '../../../support/lineArtSteps';
import { labelPaperAreas } from '../../../support/paperAreas';

const SIZE = { width: 160, height: 160 };
const CENTER = { x: 1240, y: 1240 };
const CIRCLE = createEllipse(CENTER, 930, 930, 90);
const BALL = { path: formatDisc(80, 80, 60), color: '#C08040' };
const HAIRS = createEllipse({ x: 80, y: 80 }, 70, 70, 90)
    .map(({ x, y }) => `M80 80L${x} ${y}`)
    .join('');
const FURRY_BALL = [
    { ...BALL, blur: 3 },
    { path: HAIRS, color: '#A06830', strokeWidth: 1 },
];

const convertBall = (shapes) =>
    convertPicture({
        ...createWholePicture(drawPhoto('white', shapes, SIZE)),
        silhouette: [CIRCLE],
        hasBackground: false,
    });

test('keeps the silhouette of a hard object smooth', async () => {
    const { silhouette } = await convertBall([BALL]);

    expect(Math.max(...silhouette[0].map((point) => Math.abs(getDistance(point, CENTER) - 930)))).toBeLessThan(20);
});

describe('long fur', () => {
    let figure;

    beforeAll(async () => {
        figure = await convertBall(FURRY_BALL);
    });

    test('adds locks to the silhouette', () => {
        expect(getLength(figure.silhouette[0], true)).toBeGreaterThan(1.05 * getLength(CIRCLE, true));
    });

    test('leaves the silhouette closed', () => {
        const { areas } = labelPaperAreas(figure.drawing);

        expect(areas[0]).toBeLessThan(2480 ** 2 - Math.PI * 930 ** 2);
    });
});

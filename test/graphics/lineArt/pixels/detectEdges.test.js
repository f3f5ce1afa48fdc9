import { drawPhoto, readChannels, RIGHT_HALF, runStagesUntil } from '../../../support/lineArtSteps';

const detectEdges = (background, shape) => runStagesUntil('edges', drawPhoto(background, [shape])).edges;

test('finds an edge between two colors of equal lightness', () => {
    const edges = detectEdges('#FF4040', { path: RIGHT_HALF, color: '#40A140' });

    expect(readChannels(edges, 60, 45).green).toBeGreaterThan(200);
});

test('finds no edge in a flat area', () => {
    const edges = detectEdges('white', { path: RIGHT_HALF, color: 'black' });

    expect(readChannels(edges, 15, 45).green).toBe(0);
});

test('ranks a soft shadow far below a sharp edge of the same contrast', () => {
    const [sharp, soft] = [0, 8].map((blur) => detectEdges('white', { path: RIGHT_HALF, color: 'gray', blur }));

    expect(readChannels(soft, 60, 45).green).toBeLessThan(readChannels(sharp, 60, 45).green / 2);
});

test('is higher in the middle of a thin line than beside it', () => {
    const edges = detectEdges('white', { path: 'M60.4 0v90', color: 'black', strokeWidth: 2 });

    expect(readChannels(edges, 60.4, 45).red).toBeGreaterThan(readChannels(edges, 62, 45).red);
});

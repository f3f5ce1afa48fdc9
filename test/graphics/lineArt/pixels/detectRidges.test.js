import { drawPhoto, readChannels, RIGHT_HALF, runStagesUntil } from '../../../support/lineArtSteps';

const detectRidges = (background, shape) => runStagesUntil('ridges', drawPhoto(background, [shape])).ridges;

test('responds to a dark line', () => {
    const ridges = detectRidges('white', { path: 'M60 0v90', color: 'black', strokeWidth: 2 });

    expect(readChannels(ridges, 60, 45).red).toBeGreaterThan(200);
});

test('does not respond to a light line', () => {
    const ridges = detectRidges('black', { path: 'M60 0v90', color: 'white', strokeWidth: 2 });

    expect(readChannels(ridges, 60, 45).red).toBe(0);
});

test('responds only on the dark side of an edge', () => {
    const ridges = detectRidges('white', { path: RIGHT_HALF, color: 'black' });

    expect(readChannels(ridges, 59, 45).red).toBe(0);
    expect(readChannels(ridges, 61, 45).red).toBeGreaterThan(100);
});

import { drawPhoto, formatDisc, readChannels, runStagesUntil } from '../../../support/lineArtSteps';

function readMiddle(shape) {
    return readChannels(runStagesUntil('surroundings', drawPhoto('white', [shape])).surroundings, 60, 45);
}

test('gives a dark spot a lighter rim than a dark band of the same width', () => {
    const spot = readMiddle({ path: formatDisc(60, 45, 5), color: 'black' });
    const band = readMiddle({ path: 'M0 45h120', color: 'black', strokeWidth: 10 });

    expect(spot.red).toBeGreaterThan(1.5 * band.red);
});

test('finds far more grain in a field of lines than around one line', () => {
    const lines = Array.from({ length: 30 }, (_, index) => `M${4.3 * index} 0l-9 90`);

    const [single, field] = [lines[15], lines.join('')].map((path) =>
        readMiddle({ path, color: 'black', strokeWidth: 1 }),
    );

    expect(field.green).toBeGreaterThan(4 * single.green);
});

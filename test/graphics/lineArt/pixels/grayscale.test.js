import { drawPhoto, readChannels, RIGHT_HALF, runStagesUntil } from '../../../support/lineArtSteps';

function readHalves(leftColor, rightColor) {
    const { planes } = runStagesUntil('planes', drawPhoto(leftColor, [{ path: RIGHT_HALF, color: rightColor }]));
    return [readChannels(planes, 30, 45), readChannels(planes, 90, 45)];
}

test('stretches the 32 levels of a dark photo to more than 48', () => {
    const [left, right] = readHalves('#101010', '#303030');

    expect(right.red - left.red).toBeGreaterThan(48);
});

test('does not stretch the faint variation of a wall', () => {
    const [left, right] = readHalves('#C0C0C0', '#C4C4C4');

    expect(right.red - left.red).toBeLessThan(12);
});

test('separates two colors of equal lightness by chroma', () => {
    const [red, green] = readHalves('#FF4040', '#40A140');

    expect(Math.abs(red.red - green.red)).toBeLessThan(3);
    expect(red.green - green.green).toBeGreaterThan(100);
});

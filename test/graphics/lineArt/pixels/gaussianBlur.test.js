import { drawPhoto, readChannels, runStagesUntil } from '../../../support/lineArtSteps';

test.each(['outline', 'center', 'surround'])('a higher blur fades a thin line in the %s plane', (planeName) => {
    const photo = drawPhoto('white', [{ path: 'M60.5 0v90', color: 'black', strokeWidth: 1 }]);

    const [sharp, soft] = [0, 10].map((blur) => runStagesUntil('blurred', photo, blur).blurred[planeName]);

    expect(readChannels(soft, 60.5, 45).red).toBeGreaterThan(readChannels(sharp, 60.5, 45).red + 15);
});

import { drawPhoto, readChannels, runStagesUntil } from '../../../support/lineArtSteps';

function readFlowOnLine(path) {
    const { flowField } = runStagesUntil('flowField', drawPhoto('white', [{ path, color: 'black', strokeWidth: 2 }]));
    return readChannels(flowField.ridgeFlow, 60, 45);
}

test('adds up the opposite gradients on the two sides of a vertical line', () => {
    expect(readFlowOnLine('M60 0v90').red).toBeGreaterThan(200);
});

test('gives a horizontal line the opposite doubled angle', () => {
    expect(readFlowOnLine('M0 45h120').red).toBeLessThan(56);
});

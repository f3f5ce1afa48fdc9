import { drawPhoto, renderer } from '../../../support/lineArtSteps';

test('rejects the transparent pixels of a pass that the GPU did not run', () => {
    expect(() => renderer.readPixelMap(drawPhoto('transparent'))).toThrow('Cannot read pixels: width=120, height=90');
});

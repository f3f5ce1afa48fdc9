import { getImageSize } from '../../../../src/graphics/lineArt/pixels/renderer';
import { resizePhoto } from '../../../../src/graphics/lineArt/pixels/resizePhoto';
import { drawPhoto, readChannels, renderer } from '../../../support/lineArtSteps';

test('reduces the long edge to 800 pixels', () => {
    const { photo } = resizePhoto(renderer, drawPhoto('gray', [], { width: 100, height: 2400 }));

    expect(getImageSize(photo)).toEqual({ width: 33, height: 800 });
});

test('enlarges a small photo by a factor of 2 at most', () => {
    expect(getImageSize(resizePhoto(renderer, drawPhoto('gray')).photo)).toEqual({ width: 240, height: 180 });
});

test('turns transparency into white', () => {
    const { photo } = resizePhoto(renderer, drawPhoto('transparent'));

    expect(readChannels(photo, 60, 45)).toEqual({ red: 255, green: 255, blue: 255 });
});

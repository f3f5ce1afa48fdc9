import { decodeImage } from '../page/decodeImage';
import { createRgbaImage, readRgba, resizeImage } from '../skiaHelpers';

/** Cuts the saved PNG `bytes` into the tiles of `colorLayer`. Throws when they cannot be decoded. */
export function loadColorLayer(skia, colorLayer, bytes) {
    const { bounds } = colorLayer;
    const savedImage = decodeImage(skia, bytes);
    const hasLayerSize = savedImage.width() === bounds.width && savedImage.height() === bounds.height;
    const alphaType = colorLayer.getAlphaType();
    const copyRect = (source, rect) =>
        createRgbaImage(skia, readRgba(skia, source, rect, alphaType), { ...rect, alphaType });
    // Skia decodes lazily, and may decode again for each read, so the pixels are read once.
    const image = hasLayerSize ? copyRect(savedImage, bounds) : resizeImage(skia, savedImage, bounds);
    for (const cell of colorLayer.findCells(bounds)) {
        colorLayer.setTileImage(cell, copyRect(image, cell.rect));
    }
    [savedImage, image].forEach((resource) => resource.dispose());
}

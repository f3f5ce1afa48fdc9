import { getRasterSize } from '../page/pageSize';
import { THUMBNAIL_LONG_EDGE } from '../page/renderPage';
import { recordPicture } from '../skiaHelpers';

/**
 * Resolves to the PNG bytes of `{ colorLayer, thumbnail }` for `painting` as it is at the call. This thread only
 * records pictures; `imageEncoder` draws and encodes them. Keep `painting` open until the promise settles.
 */
export async function encodeSaveFiles(skia, painting, imageEncoder) {
    const resources = [];

    async function renderPicture(picture, { width, height }) {
        const surface = skia.Skia.Surface.Make(width, height);
        resources.push(picture, surface);
        const image = await imageEncoder.renderPicture(picture, surface);
        resources.push(image);
        return image;
    }

    try {
        const colorImage = await renderPicture(painting.createColorPicture(), painting.bounds);
        const thumbnailSize = getRasterSize(painting.bounds, THUMBNAIL_LONG_EDGE);
        const thumbnail = await renderPicture(
            recordThumbnail(skia, painting, colorImage, thumbnailSize),
            thumbnailSize,
        );
        return {
            colorLayer: await imageEncoder.encodePng(colorImage),
            thumbnail: await imageEncoder.encodePng(thumbnail),
        };
    } finally {
        resources.forEach((resource) => resource.dispose());
    }
}

function recordThumbnail(skia, { bounds, paperColor, lineLayer }, colorImage, { width, height }) {
    return recordPicture(skia, (canvas) => {
        canvas.drawColor(skia.Skia.Color(paperColor));
        canvas.scale(width / bounds.width, height / bounds.height);
        canvas.drawImageRectOptions(colorImage, bounds, bounds, skia.FilterMode.Linear, skia.MipmapMode.Nearest);
        lineLayer.draw(canvas);
    });
}

import { decodeImage } from '../page/decodeImage';
import { drawPage } from '../page/renderPage';
import { recordPicture } from '../skiaHelpers';

/** Returns a saved page as `{ picture, size }`, with its lines as vectors. The caller disposes of `picture`. */
export function recordArtwork(skia, { lineArt, colorLayerBytes, isInverted }) {
    const size = { width: lineArt.width, height: lineArt.height };
    const colorLayer = colorLayerBytes && decodeImage(skia, colorLayerBytes);
    const picture = recordPicture(skia, (canvas) => drawPage(skia, canvas, { lineArt, colorLayer, isInverted }, size));
    colorLayer?.dispose();
    return { picture, size };
}

import { decodeImage } from '../page/decodeImage';

// The type of a PNG file's last chunk, which a 4-byte checksum follows.
const PNG_END_CHUNK_TYPE = 'IEND';

/** Draws the saved PNG `bytes` on `colorLayer`. Throws when they are damaged. */
export function loadColorLayer(skia, colorLayer, bytes) {
    const { FilterMode, MipmapMode } = skia;
    // Skia decodes the rows of a truncated file without an error, and the next save would make the loss permanent.
    if (String.fromCharCode(...bytes.slice(-8, -4)) !== PNG_END_CHUNK_TYPE) {
        throw new Error(`The color layer has no ${PNG_END_CHUNK_TYPE} chunk at the end of its ${bytes.length} bytes`);
    }
    const image = decodeImage(skia, bytes);
    const source = { x: 0, y: 0, width: image.width(), height: image.height() };
    colorLayer.canvas.drawImageRectOptions(image, source, colorLayer.bounds, FilterMode.Nearest, MipmapMode.None);
    colorLayer.findCells(colorLayer.bounds).forEach((cell) => colorLayer.updateTile(cell));
    image.dispose();
}

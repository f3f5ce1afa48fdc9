import { getRotatedSize } from '../../utilities/create/framing';
import { getRasterSize } from '../page/pageSize';

// Larger than both the line-art working size and the on-screen preview.
const MAX_LONG_EDGE = 1600;

/** Rotates and crops `image` onto white. Returns an SkImage that the caller disposes of. */
export function framePhoto({ Skia, FilterMode, MipmapMode }, image, { quarterTurns, crop }) {
    const rotatedSize = getRotatedSize({ width: image.width(), height: image.height() }, quarterTurns);
    const cropSize = {
        width: (crop.right - crop.left) * rotatedSize.width,
        height: (crop.bottom - crop.top) * rotatedSize.height,
    };
    const longEdge = Math.min(MAX_LONG_EDGE, Math.max(cropSize.width, cropSize.height));
    const { width, height } = getRasterSize(cropSize, longEdge);

    const surface = Skia.Surface.Make(width, height);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.scale(width / cropSize.width, height / cropSize.height);
    canvas.translate((0.5 - crop.left) * rotatedSize.width, (0.5 - crop.top) * rotatedSize.height);
    canvas.rotate(quarterTurns * 90, 0, 0);
    canvas.drawImageOptions(image, -image.width() / 2, -image.height() / 2, FilterMode.Linear, MipmapMode.None);

    const framedImage = surface.makeImageSnapshot();
    surface.dispose();
    return framedImage;
}

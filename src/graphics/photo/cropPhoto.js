// A photo is `{ image, decodeCrop }`. `image` is the upright SkImage, reduced to the page size. `decodeCrop(crop,
// longEdge)` resolves to an SkImage of that part of the photo's file, and is absent when there is no file.
import { FULL_CROP, getRotatedSize, rotateFraming } from '../../utilities/create/framing';
import { getRasterSize, RASTER_LONG_EDGE } from '../page/pageSize';
import { drawLayer, renderView } from './layers';
import { getCenter, getLongEdge } from './rects';

// Larger than both the line-art working size and the on-screen preview.
const MAX_LONG_EDGE = 1600;

function getUnrotatedCrop(framing) {
    return framing.quarterTurns === 0 ? framing.crop : getUnrotatedCrop(rotateFraming(framing));
}

function getCropRect({ left, top, right, bottom }, { width, height }) {
    return { x: left * width, y: top * height, width: (right - left) * width, height: (bottom - top) * height };
}

/** Returns the framing of `rect`, a part of the area of `size` that `framing` shows. */
export function narrowFraming({ quarterTurns, crop }, size, rect) {
    const mapX = (x) => crop.left + (x / size.width) * (crop.right - crop.left);
    const mapY = (y) => crop.top + (y / size.height) * (crop.bottom - crop.top);
    const [right, bottom] = [mapX(rect.x + rect.width), mapY(rect.y + rect.height)];
    return { quarterTurns, crop: { left: mapX(rect.x), top: mapY(rect.y), right, bottom } };
}

/**
 * Resolves to an SkImage of what `framing` shows of `photo`, with its transparency. It decodes the file again if the
 * reduced image has too few pixels there. The caller disposes of the result.
 */
export async function cropPhoto(skia, { image, decodeCrop }, framing) {
    const imageSize = { width: image.width(), height: image.height() };
    const crop = getUnrotatedCrop(framing);
    const cropRect = getCropRect(crop, imageSize);
    // Decoders round the reduced size in either direction.
    const isReduced = getLongEdge(imageSize) >= RASTER_LONG_EDGE - 1;
    const needsDecoding = decodeCrop && isReduced && getLongEdge(cropRect) < MAX_LONG_EDGE;
    const cropImage = needsDecoding ? await decodeCrop(crop, MAX_LONG_EDGE) : null;
    const layer = cropImage ? { image: cropImage, rect: cropRect } : { image, rect: getCropRect(FULL_CROP, imageSize) };

    const { width, height } = getRotatedSize(cropRect, framing.quarterTurns);
    const center = getCenter(cropRect);
    const pixelLongEdge = (getLongEdge(cropRect) * layer.image.width()) / layer.rect.width;
    const view = {
        rect: { x: center.x - width / 2, y: center.y - height / 2, width, height },
        size: getRasterSize({ width, height }, Math.min(MAX_LONG_EDGE, pixelLongEdge)),
        angle: -90 * framing.quarterTurns,
    };
    const framedImage = renderView(skia, view, (canvas) => drawLayer(skia, canvas, layer));
    cropImage?.dispose();
    return framedImage;
}

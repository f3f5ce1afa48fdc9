import { formatContours } from '../drawing/formatLineArt';
import { createEvenOddPath } from '../page/evenOddPath';
import { getRasterSize } from '../page/pageSize';
import { createMapImage, drawLayer, renderView } from '../photo/layers';

const MASK_IMAGE_LONG_EDGE = 960;
const BOUNDARY_IMAGE_LONG_EDGE = 640;

export function renderMask(skia, silhouette, rect) {
    return renderView(skia, { rect, size: getRasterSize(rect, MASK_IMAGE_LONG_EDGE) }, (canvas) => {
        const path = createEvenOddPath(skia, formatContours(silhouette));
        const paint = skia.Skia.Paint();
        paint.setColor(skia.Skia.Color('white'));
        canvas.clear(skia.Skia.Color('black'));
        canvas.drawPath(path, paint);
        [path, paint].forEach((resource) => resource.dispose());
    });
}

/** Draws `maps`, each over its own tilted rect, on black. */
function renderMaps(skia, maps, view, blendMode) {
    return renderView(skia, view, (canvas) => {
        const paint = skia.Skia.Paint();
        paint.setBlendMode(blendMode);
        canvas.clear(skia.Skia.Color('black'));
        for (const { rect, angle, ...map } of maps) {
            const image = createMapImage(skia, map);
            drawLayer(skia, canvas, { image, rect, angle }, paint);
            image.dispose();
        }
        paint.dispose();
    });
}

export function renderBoundaries(skia, boundaries, rect) {
    const size = getRasterSize(rect, BOUNDARY_IMAGE_LONG_EDGE);
    return renderMaps(skia, boundaries, { rect, size }, skia.BlendMode.Lighten);
}

export function renderParts(skia, parts, rect) {
    const size = getRasterSize(rect, MASK_IMAGE_LONG_EDGE);
    return renderMaps(skia, parts, { rect, size }, skia.BlendMode.SrcOver);
}

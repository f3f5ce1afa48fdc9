import { transformPoints } from '../drawing/drawing';
import { formatContours } from '../drawing/formatLineArt';
import { createEvenOddPath } from '../page/evenOddPath';
import { getRasterSize, RASTER_LONG_EDGE } from '../page/pageSize';
import { narrowFraming } from '../photo/cropPhoto';
import { flattenLayer, renderView } from '../photo/layers';
import { containsRect, expandRect, getBoundingRect, getLongEdge, intersectRects } from '../photo/rects';

export function createPicture(skia, analysis, { background = 'auto', isCropped = true } = {}) {
    const { silhouette } = analysis;
    const hasBackground = !silhouette || background === 'photo' || (background === 'auto' && !analysis.isDistinct);
    const bounds = silhouette && getBoundingRect(silhouette.flat());
    const rect =
        !hasBackground && isCropped
            ? intersectRects(analysis.rect, expandRect(bounds, 0.04 * getLongEdge(bounds)))
            : analysis.rect;
    const scale = RASTER_LONG_EDGE / getLongEdge(rect);
    const placement = { scale, x: -rect.x * scale, y: -rect.y * scale };
    const image = flattenLayer(
        skia,
        analysis.layers.findLast((layer) => containsRect(layer.rect, rect)),
        rect,
    );
    const mask =
        silhouette &&
        renderView(skia, { rect, size: getRasterSize(rect, 960) }, (canvas) => {
            const paint = skia.Skia.Paint();
            paint.setColor(skia.Skia.Color('white'));
            canvas.clear(skia.Skia.Color('black'));
            canvas.drawPath(createEvenOddPath(skia, formatContours(silhouette)), paint);
        });
    return {
        ...getRasterSize(rect),
        image,
        mask,
        hasBackground,
        framing: narrowFraming(analysis.framing, analysis.rect, rect),
        silhouette: silhouette && silhouette.map((c) => transformPoints(c, placement)),
        faces: analysis.faces.map((face) => ({
            ...face,
            bounds: {
                ...transformPoints([face.bounds], placement)[0],
                width: face.bounds.width * scale,
                height: face.bounds.height * scale,
            },
            keypoints: transformPoints(face.keypoints, placement),
            landmarks: face.landmarks.map(({ x, y, z }) => ({
                x: x * scale + placement.x,
                y: y * scale + placement.y,
                z: z * scale,
            })),
        })),
        cutEdges: bounds
            ? {
                  left: bounds.x < rect.x + 2,
                  top: bounds.y < rect.y + 2,
                  right: bounds.x + bounds.width > rect.x + rect.width - 2,
                  bottom: bounds.y + bounds.height > rect.y + rect.height - 2,
              }
            : { left: true, top: true, right: true, bottom: true },
        dispose: () => [image, mask].forEach((resource) => resource?.dispose()),
    };
}

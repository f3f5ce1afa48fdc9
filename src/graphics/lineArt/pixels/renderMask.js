import { formatContours } from '../../drawing/formatLineArt';
import { createEvenOddPath } from '../../page/evenOddPath';

/** Returns an image that is white where lines are searched for: the subject or whole photo, without `holes`. */
export function renderMask(renderer, { picture, size, silhouette = picture.silhouette }, holes = []) {
    const { skia } = renderer;
    return renderer.renderImage(size, (canvas, paint) => {
        function fillContours(contours, color) {
            const path = createEvenOddPath(skia, formatContours(contours));
            paint.setColor(skia.Skia.Color(color));
            canvas.drawPath(path, paint);
            path.dispose();
        }

        canvas.clear(skia.Skia.Color(picture.hasBackground ? 'white' : 'black'));
        canvas.scale(size.width / picture.width, size.height / picture.height);
        if (!picture.hasBackground) {
            fillContours(silhouette, 'white');
        }
        holes.forEach((contour) => fillContours([contour], 'black'));
    });
}

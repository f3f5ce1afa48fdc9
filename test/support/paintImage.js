import { PaintStyle, Skia } from '@shopify/react-native-skia';

/** Each shape has a `color`, a `rect` of `[x, y, width, height]` or a `circle` of `[x, y, radius]`, and may have a `strokeWidth`. */
export function paintImage({ width, height, background }, shapes) {
    const surface = Skia.Surface.Make(width, height);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(background));
    for (const { color, rect, circle, strokeWidth } of shapes) {
        const paint = Skia.Paint();
        paint.setColor(Skia.Color(color));
        paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
        paint.setStrokeWidth(strokeWidth ?? 0);
        if (rect) {
            canvas.drawRect(Skia.XYWHRect(...rect), paint);
        } else {
            canvas.drawCircle(...circle, paint);
        }
    }
    return surface.makeImageSnapshot();
}

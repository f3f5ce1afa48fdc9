import { createEvenOddPath } from './evenOddPath';

/**
 * Draws a LineArt in its own units. A LineArt is `{ width, height, strokes: [{ path, width }], fills: [path] }`,
 * where each path is SVG path data.
 */
export function drawLineArt(skia, canvas, lineArt, inkColor) {
    const { Skia, PaintStyle, StrokeCap, StrokeJoin } = skia;
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(inkColor));

    for (const pathData of lineArt.fills) {
        const path = createEvenOddPath(skia, pathData);
        canvas.drawPath(path, paint);
        path.dispose();
    }

    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    for (const stroke of lineArt.strokes) {
        const path = Skia.Path.MakeFromSVGString(stroke.path);
        paint.setStrokeWidth(stroke.width);
        canvas.drawPath(path, paint);
        path.dispose();
    }
    paint.dispose();
}

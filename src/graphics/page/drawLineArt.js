/**
 * Draws a LineArt in its own units. A LineArt is `{ width, height, strokes: [{ path, width }], fills: [path] }`,
 * where each path is SVG path data.
 */
export function drawLineArt(skia, canvas, lineArt, inkColor) {
    const { Skia, FillType, PaintStyle, StrokeCap, StrokeJoin } = skia;
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(inkColor));

    for (const pathData of lineArt.fills) {
        const windingPath = Skia.Path.MakeFromSVGString(pathData);
        const builder = Skia.PathBuilder.MakeFromPath(windingPath).setFillType(FillType.EvenOdd);
        const evenOddPath = builder.build();
        canvas.drawPath(evenOddPath, paint);
        [windingPath, builder, evenOddPath].forEach((resource) => resource.dispose());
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

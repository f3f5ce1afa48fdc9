/** Returns an SkPath of SVG `pathData` with the even-odd fill rule. The caller disposes of it. */
export function createEvenOddPath({ Skia, FillType }, pathData) {
    const windingPath = Skia.Path.MakeFromSVGString(pathData);
    // CanvasKit's setFillType leaks a copy of the builder, so it is called while the builder is empty.
    const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd).addPath(windingPath);
    const path = builder.build();
    [windingPath, builder].forEach((resource) => resource.dispose());
    return path;
}

/** Returns an SkPath of SVG `pathData` with the even-odd fill rule. The caller disposes of it. */
export function createEvenOddPath({ Skia, FillType }, pathData) {
    const windingPath = Skia.Path.MakeFromSVGString(pathData);
    const builder = Skia.PathBuilder.MakeFromPath(windingPath).setFillType(FillType.EvenOdd);
    const path = builder.build();
    [windingPath, builder].forEach((resource) => resource.dispose());
    return path;
}

// A Drawing is line art as points: `{ width, height, strokes: [{ points, width, isClosed }], fills: [contours], shading }`.
// `points` and each contour are polylines of `{ x, y }`, and the contours of one fill combine by the even-odd rule.
// `shading` is absent or `{ jpeg, rect, clipContours }`. Ink is a Drawing's `{ strokes, fills }` alone.

export function mergeInk(inks) {
    return { strokes: inks.flatMap(({ strokes }) => strokes), fills: inks.flatMap(({ fills }) => fills) };
}

/** `placement` is `{ scale, x, y }`: a scale about the origin, then a translation. */
export function transformPoints(points, { scale, x, y }) {
    return points.map((point) => ({ x: point.x * scale + x, y: point.y * scale + y }));
}

/** Applies `mapCurve(points)` to each stroke and contour, and multiplies the strokes' widths by `widthFactor`. */
export function mapInk({ strokes, fills }, mapCurve, widthFactor = 1) {
    return {
        strokes: strokes.map((stroke) => ({
            ...stroke,
            points: mapCurve(stroke.points),
            width: stroke.width * widthFactor,
        })),
        fills: fills.map((contours) => contours.map((points) => mapCurve(points))),
    };
}

export function transformInk(ink, placement) {
    return mapInk(ink, (points) => transformPoints(points, placement), placement.scale);
}

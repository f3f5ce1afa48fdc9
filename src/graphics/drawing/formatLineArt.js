const roundToTenth = (value) => Math.round(value * 10) / 10;

export function formatPolyline(points, isClosed = false) {
    const coordinates = points.map(({ x, y }) => `${roundToTenth(x)} ${roundToTenth(y)}`);
    return `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`;
}

export function formatContours(contours) {
    return contours.map((points) => formatPolyline(points, true)).join('');
}

/** Converts a Drawing to LineArt, the format that is stored and drawn. Strokes of one width share a path. */
export function formatLineArt({ width, height, strokes, fills, shading }) {
    const pathsByWidth = new Map();
    for (const stroke of strokes) {
        const strokeWidth = roundToTenth(stroke.width);
        pathsByWidth.set(
            strokeWidth,
            (pathsByWidth.get(strokeWidth) ?? '') + formatPolyline(stroke.points, stroke.isClosed),
        );
    }
    return {
        width,
        height,
        strokes: Array.from(pathsByWidth, ([strokeWidth, path]) => ({ path, width: strokeWidth })),
        fills: fills.map(formatContours),
        ...(shading && {
            shading: { jpeg: shading.jpeg, rect: shading.rect, clipPath: formatContours(shading.clipContours) },
        }),
    };
}

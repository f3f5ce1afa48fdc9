import { formatFrame } from './pageFrame';
import { formatCurve } from './pathData';
import { selectDetails } from './selectDetails';
import { selectOutlines } from './selectOutlines';
import { smoothOutlines } from './smoothOutlines';

function smooth(points, n) {
    for (let k = 0; k < n; k++)
        points = points.map((p, i, a) =>
            i === 0 || i === a.length - 1
                ? p
                : { x: (a[i - 1].x + 2 * p.x + a[i + 1].x) / 4, y: (a[i - 1].y + 2 * p.y + a[i + 1].y) / 4 },
        );
    return points;
}

export function buildLineArt(analysis, { threshold, thickness, blur }) {
    const { merges, outlineSize, detailSize, pageSize } = analysis;
    const simplicity = (threshold - 50) / 25 + (blur - 3) / 12;
    const outlines = smoothOutlines(selectOutlines(merges, simplicity), outlineSize).map((line) =>
        line.map(({ x, y }) => ({
            x: (x * detailSize.width) / outlineSize.width,
            y: (y * detailSize.height) / outlineSize.height,
        })),
    );
    const { accents, strokes } = selectDetails(analysis, outlines, simplicity);
    const scale = pageSize.width / detailSize.width;
    const width = 3 + 3 * thickness;
    return {
        ...pageSize,
        strokes: [
            { path: formatFrame(pageSize), width: 2 * width },
            { path: outlines.map((line) => formatCurve(line, scale)).join(''), width },
            { path: strokes.map((line) => formatCurve(smooth(line, 3), scale)).join(''), width: 0.6 * width },
        ].filter((stroke) => stroke.path),
        fills: accents.map(({ contours }) => contours.map((contour) => `${formatCurve(contour, scale)}Z`).join('')),
    };
}

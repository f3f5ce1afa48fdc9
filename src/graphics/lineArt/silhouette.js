import { resampleCurve } from '../drawing/curves';
import { fitSilhouette } from './faces';
import { frayLine } from './fur/frayLine';
import { POINT_SPACING } from './lines/line';
import { toPictureUnits, toWorkingPixels } from './workingPixels';

/** Returns the picture's silhouette, moved onto the jaws and ears of its portraits and frayed where it has long fur. */
export function finishSilhouette(results) {
    const { picture, portraits, coat, size } = results;
    if (!picture.silhouette || !coat || coat === 'short') {
        return picture.silhouette && fitSilhouette(picture.silhouette, portraits);
    }
    // Scaling there and back must not move a point off the picture's edge, and no lock may cross it.
    const snap = (value, limit) => (value < 0.5 ? 0 : value > limit - 0.5 ? limit : value);
    return picture.silhouette.map((contour) => {
        const line = resampleCurve(toWorkingPixels(contour, size), POINT_SPACING, true);
        return toPictureUnits(frayLine(line, results), size).map(({ x, y }) => ({
            x: snap(x, picture.width),
            y: snap(y, picture.height),
        }));
    });
}

/** Splits a contour at the stretches that run along the picture's edge, where the page's frame closes it instead. */
function splitAtEdges(contour, { width, height }) {
    const isAlongEdge = (start, end) =>
        (start.x === end.x && start.x % width === 0) || (start.y === end.y && start.y % height === 0);
    const startIndex = contour.findIndex((point, index) => isAlongEdge(contour[(index || contour.length) - 1], point));
    if (startIndex < 0) {
        return [{ points: contour, isClosed: true }];
    }
    const points = [...contour.slice(startIndex), ...contour.slice(0, startIndex)];
    const runs = [];
    points.forEach((point, index) => {
        if (index === 0 || isAlongEdge(points[index - 1], point)) {
            runs.push([]);
        }
        runs[runs.length - 1].push(point);
    });
    return runs.filter((run) => run.length > 1).map((run) => ({ points: run, isClosed: false }));
}

/** Returns the ink of the `silhouette` of a picture of `size`. */
export function strokeSilhouette(silhouette, size, width) {
    const strokes = silhouette.flatMap((contour) => splitAtEdges(contour, size));
    return { strokes: strokes.map((stroke) => ({ ...stroke, width })), fills: [] };
}

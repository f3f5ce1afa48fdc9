// Leaves are too small to outline. Like an illustrator, the page gives a plant a scalloped edge and a few curls.
import { createRange } from '../../../utilities/math/series';
import { resampleCurve, smoothCurve } from '../../drawing/curves';
import { getMeanPrecision, getMeanSalience, isLoop, measureTurning, sampleSides } from '../lines/line';
import { createCurl } from '../strands/curl';
import { sampleFibers } from '../strands/fibers';
import { sampleColor } from '../workingPixels';

/** In working pixels. */
const SCALLOP_WIDTH = 21;
/** The points of a scallop as [along, outward], in its widths. */
const SCALLOP = createRange(1, 8).map((step) => [
    0.5 - 0.5 * Math.cos((step * Math.PI) / 8),
    0.3 * Math.sin((step * Math.PI) / 8),
]);
const MIN_AMPLITUDE = 0.5;

/** Foliage is green or yellow, and grainy. */
function isFoliage(results, point) {
    const { redness, yellowness } = sampleColor(results, point);
    return (
        yellowness > (redness < -2 ? 1 : Math.max(8, 3.2 * redness)) &&
        sampleFibers(results.textureMap, point).amplitude > MIN_AMPLITUDE
    );
}

/** Returns at how many of five points there is foliage on the left of `line`, and on its right. */
function countFoliage(results, line) {
    const sides = sampleSides(line, 0.65 * SCALLOP_WIDTH);
    return [0, 1].map((side) => sides.filter((points) => isFoliage(results, points[side])).length);
}

/** The edge of a plant is ragged, unlike that of a wall in front of it. */
export function isLeafy(results, line) {
    return (
        getMeanPrecision(line) < Math.min(0.6, 0.2 + (10 * measureTurning(line)) / line.length) &&
        Math.max(...countFoliage(results, line)) >= 3
    );
}

/** Returns `line` as scallops that bulge away from the foliage beside it. */
export function scallopLine(results, line) {
    const [leftCount, rightCount] = countFoliage(results, line);
    // Between two plants, the scallops point up.
    const isLeftOutside =
        Math.abs(leftCount - rightCount) < 2 ? line[0].x < line[line.length - 1].x : leftCount < rightCount;
    const joints = resampleCurve(smoothCurve(isLeftOutside ? line : line.slice().reverse(), 2), SCALLOP_WIDTH);
    const salience = getMeanSalience(line);
    const points = joints.slice(1).flatMap((end, index) => {
        const { x, y } = joints[index];
        const [dx, dy] = [end.x - x, end.y - y];
        return SCALLOP.map(([along, outward]) => ({
            x: x + along * dx + outward * dy,
            y: y + along * dy - outward * dx,
            salience,
        }));
    });
    const start = { ...joints[0], salience };
    const scallops = [start, ...points.slice(0, -1), isLoop(line) ? start : points[points.length - 1]];
    return isLeftOutside ? scallops : scallops.reverse();
}

/**
 * Adds curls to `layout` where foliage has room for them, and returns their lines. Grass, whose blades agree, gets
 * none.
 */
export function placeLeafCurls(layout, results, spacingFactor) {
    const { width, height } = results.size;
    const centers = createRange(0, height, SCALLOP_WIDTH).flatMap((y, row) =>
        createRange((row % 3) * 7, width, SCALLOP_WIDTH).map((x) => ({ x, y })),
    );
    const clearance = 1.4 * spacingFactor * SCALLOP_WIDTH;
    return centers.flatMap((center) => {
        const hasLeaves = isFoliage(results, center) && sampleFibers(results.textureMap, center).coherence < 0.12;
        if (!hasLeaves || !layout.isDrawable(center) || layout.hasLineNear(center, clearance)) {
            return [];
        }
        const lines = createCurl(center, Math.PI / 2, SCALLOP_WIDTH / 2.4);
        lines.forEach((line) => layout.addLine(line));
        return lines;
    });
}

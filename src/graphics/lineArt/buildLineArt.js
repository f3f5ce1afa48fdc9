import { buildDetails } from './details/buildDetails';
import { getLineWidths } from './lineWidths';
import { selectOutlines } from './outlines/selectOutlines';
import { smoothOutlines } from './outlines/smoothOutlines';
import { formatCurves, formatLoops } from './pathData';
import { thresholdInk } from './pixels/thresholdInk';

/** Returns 0 for the Standard preset, about 1 for Simple and about -1 for Detailed. */
const getSimplicity = ({ threshold, blur }) => (threshold - 50) / 28 + (blur - 3) / 8;

/** The threshold and dilate stages: selects outlines and details from the stages' `results` and gives them a width. */
export function buildLineArt(results, filter, renderer) {
    const { merges, edgeMap, surroundingsMap, pageSize } = results;
    const simplicity = getSimplicity(filter);
    const widths = getLineWidths(filter);

    const outlineScale = Math.max(pageSize.width / edgeMap.width, pageSize.height / edgeMap.height);
    const { majorLines, minorLines } = smoothOutlines(selectOutlines(merges, edgeMap, simplicity), edgeMap);
    const majorPath = formatCurves(majorLines, outlineScale);
    const minorPath = formatCurves(minorLines, outlineScale);

    const inkMap = thresholdInk(renderer, results, majorPath + minorPath, simplicity);
    const detailScale = pageSize.width / inkMap.width;
    const nodeScale = outlineScale / detailScale;
    const outlineNodes = [majorLines, minorLines].flat(2).map(({ x, y }) => ({ x: x * nodeScale, y: y * nodeScale }));
    const outset = widths.detailOutset / detailScale;
    const pixelMaps = { inkMap, edgeMap, surroundingsMap };
    const { shapes, bridges } = buildDetails(pixelMaps, outlineNodes, { simplicity, outset });

    return {
        ...pageSize,
        strokes: [
            { path: majorPath, width: widths.major },
            { path: minorPath + formatCurves(bridges, detailScale), width: widths.minor },
        ].filter((stroke) => stroke.path !== ''),
        fills: shapes.map((contours) => formatLoops(contours, detailScale)),
    };
}

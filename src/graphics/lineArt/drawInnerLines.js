import { clamp } from '../../utilities/clamp';
import { containsPoint, getBounds, resampleCurve } from '../drawing/curves';
import { transformPoints } from '../drawing/drawing';
import { taperStroke } from '../drawing/taperStroke';
import { createLineLayout } from './layout/lineLayout';
import { placeMajorLines } from './layout/placeMajorLines';
import { placeMinorLines } from './layout/placeMinorLines';
import { getLineLength, getMeanSalience, POINT_SPACING } from './lines/line';
import { selectOutlines } from './outlines/selectOutlines';
import { isInMask } from './sampleMaps';
import { placeFur } from './strands/placeFur';
import { placeHair } from './strands/placeHair';

/** The extra clearance of the silhouette and of features, whose edges in the photo lie a little beside them. */
const FIXED_LINE_MARGIN = 2.5;
/** A free end narrows over this length, in working pixels. */
const TAPER_LENGTH = 30;

/** Returns a layout in working pixels that holds `fixedStrokes` and the picture's edge, and excludes `clearContours`. */
function createPageLayout(results, { fixedStrokes, clearContours }, scale) {
    const { width, height } = results.fineMap;
    const toWorking = (points) => transformPoints(points, { scale: 1 / scale, x: 0, y: 0 });
    const clearAreas = clearContours.map(toWorking).map((contour) => ({ contours: [contour], ...getBounds(contour) }));
    const isInArea = ({ contours, left, top, right, bottom }, point) =>
        point.x > left && point.x < right && point.y > top && point.y < bottom && containsPoint(contours, point);
    const isDrawable = (point) => isInMask(results, point) && !clearAreas.some((area) => isInArea(area, point));

    const layout = createLineLayout({ width, height }, isDrawable);
    fixedStrokes.forEach(({ points, isClosed }) =>
        layout.addLine(resampleCurve(toWorking(points), POINT_SPACING, isClosed), FIXED_LINE_MARGIN),
    );
    const corners = [
        { x: 0, y: 0 },
        { x: width, y: 0 },
        { x: width, y: height },
        { x: 0, y: height },
    ];
    layout.addLine(resampleCurve(corners, 2 * POINT_SPACING, true));
    return layout;
}

function getWidth({ line, isOutline }, { outline, detail }) {
    return isOutline ? outline : clamp(detail * (0.65 + 0.2 * getMeanSalience(line)), 0.9 * detail, outline);
}

/**
 * The threshold and dilate stages. Returns the ink of every line but the `fixedStrokes` of the silhouette and the
 * features, in picture units. No line enters `clearContours`.
 */
export function drawInnerLines(results, fixedInk, style) {
    const { picture, candidates, hasFur, fineMap: size } = results;
    const scale = Math.max(picture.width, picture.height) / Math.max(size.width, size.height);
    const toPicture = (line) => transformPoints(line, { scale, x: 0, y: 0 });
    const layout = createPageLayout(results, fixedInk, scale);

    const majorStrokes = placeMajorLines(layout, { candidates, outlines: selectOutlines(results, style), size }, style);
    const minorStrokes = placeMinorLines(layout, candidates, style);
    const hairStrands = placeHair(layout, results, style.spacingFactor);
    const furStrands = hasFur ? placeFur(layout, results, style.spacingFactor) : [];

    const ink = { strokes: [], fills: [] };
    for (const stroke of majorStrokes.concat(minorStrokes)) {
        const { line, isJoined } = stroke;
        const width = getWidth(stroke, style.widths);
        if (isJoined.every(Boolean)) {
            ink.strokes.push({ points: toPicture(line), width: Math.round(width), isClosed: false });
        } else {
            const taper = Math.min(0.5, TAPER_LENGTH / getLineLength(line));
            const [startTaper, endTaper] = isJoined.map((isEndJoined) => (isEndJoined ? 0 : taper));
            ink.fills.push([taperStroke(toPicture(line), width, { startTaper, endTaper })]);
        }
    }
    hairStrands
        .concat(furStrands)
        .forEach((line) => ink.fills.push([taperStroke(toPicture(line), 0.9 * style.widths.detail)]));
    return ink;
}

import { containsPoint, getBounds, resampleCurve } from '../drawing/curves';
import { mergeInk } from '../drawing/drawing';
import { getCorners } from '../photo/rects';
import { placeAnatomy } from './anatomy/placeAnatomy';
import { joinPartOutlines, placePartOutlines } from './bodies/placePartOutlines';
import { placeCreases } from './creases/placeCreases';
import { drawFur } from './fur/drawFur';
import { frayStroke } from './fur/frayLine';
import { placeHair } from './hair/placeHair';
import { inkFineLine, inkLine } from './inkLine';
import { createLineLayout } from './layout/lineLayout';
import { POINT_SPACING } from './lines/line';
import { placeLeafCurls } from './outlines/foliage';
import { placeOutlines } from './outlines/placeOutlines';
import { isInMask, toPictureUnits, toWorkingPixels } from './workingPixels';

/** The extra clearance of the silhouette and of features, whose edges in the photo lie a little beside them. */
const FIXED_LINE_MARGIN = 2.5;

/**
 * Returns a layout in working pixels that holds `fixedStrokes` and the picture's edge, and excludes `clearContours`.
 */
function createPageLayout(results, { fixedStrokes, clearContours }) {
    const convertToWorking = (points) => toWorkingPixels(points, results.size);
    const clearAreas = clearContours
        .map(convertToWorking)
        .map((contour) => ({ contours: [contour], ...getBounds(contour) }));
    const isInArea = ({ contours, left, top, right, bottom }, point) =>
        point.x > left && point.x < right && point.y > top && point.y < bottom && containsPoint(contours, point);

    const layout = createLineLayout({
        size: results.size,
        isInMask: (point) => isInMask(results, point),
        isCleared: (point) => clearAreas.some((area) => isInArea(area, point)),
    });
    fixedStrokes.forEach(({ points, isClosed }) =>
        layout.addLine(resampleCurve(convertToWorking(points), POINT_SPACING, isClosed), FIXED_LINE_MARGIN),
    );
    layout.addLine(resampleCurve(getCorners({ x: 0, y: 0, ...results.size }), 2 * POINT_SPACING, true));
    return layout;
}

/**
 * The threshold and dilate stages. Returns the ink of every line but the `fixedStrokes` of the silhouette and the
 * features, in picture units. No line enters `clearContours`.
 */
export function drawInnerLines(results, { fixedStrokes, clearContours }, style) {
    const { picture, size } = results;
    const { widths, spacingFactor } = style;
    const layout = createPageLayout(results, { fixedStrokes, clearContours });
    const partOutlines = placePartOutlines(layout, results);
    const outlines = [
        ...placeAnatomy(layout, results),
        ...placeOutlines(layout, results, style),
        ...joinPartOutlines(layout, partOutlines),
    ];
    const hairFills = placeHair(layout, results, style);
    const fineStrokes = [
        ...(picture.silhouette ? [] : placeLeafCurls(layout, results, spacingFactor)).map((line) => ({
            line,
            isJoined: [false, false],
        })),
        ...placeCreases(layout, results, style),
    ];
    const inkOutline = (stroke) => ({ strokes: inkLine(stroke, toPictureUnits(stroke.line, size), widths), fills: [] });
    const fineFills = fineStrokes.map((stroke) => inkFineLine(stroke, toPictureUnits(stroke.line, size), widths));
    return mergeInk([
        ...outlines.map((stroke) => inkOutline(frayStroke(stroke, outlines, results))),
        { strokes: [], fills: [...hairFills, ...fineFills, ...drawFur(layout, results, style)] },
    ]);
}

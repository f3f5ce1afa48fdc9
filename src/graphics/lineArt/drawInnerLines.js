import { clamp } from '../../utilities/clamp';
import { containsPoint, getBounds, resampleCurve } from '../drawing/curves';
import { mergeInk } from '../drawing/drawing';
import { taperStroke } from '../drawing/taperStroke';
import { placeFur } from './fur/placeFur';
import { placeHeadLines } from './fur/placeHeadLines';
import { placeHair } from './hair/placeHair';
import { inkLine } from './inkLine';
import { createLineLayout } from './layout/lineLayout';
import { placeMajorLines } from './layout/placeMajorLines';
import { placeMinorLines } from './layout/placeMinorLines';
import { getMeanSalience, POINT_SPACING } from './lines/line';
import { selectOutlines } from './outlines/selectOutlines';
import { isInMask, toPictureUnits, toWorkingPixels } from './workingPixels';

/** The extra clearance of the silhouette and of features, whose edges in the photo lie a little beside them. */
const FIXED_LINE_MARGIN = 2.5;
/** Lines in fur are fitted this much more loosely, since their small bends are single hairs. */
const FUR_LOOSENESS = 1.5;

/** Returns a layout in working pixels that holds `fixedStrokes` and the picture's edge, and excludes `clearContours`. */
function createPageLayout(results, { fixedStrokes, clearContours }) {
    const { width, height } = results.size;
    const toWorking = (points) => toWorkingPixels(points, results.size);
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

/** On a page without a silhouette, the outlines take some of its weight. */
function getWidth({ line, isOutline }, { silhouette, outline, detail }, hasSilhouette) {
    if (isOutline) {
        return hasSilhouette ? outline : (outline + silhouette) / 2;
    }
    return clamp(detail * (0.65 + 0.2 * getMeanSalience(line)), 0.9 * detail, outline);
}

/**
 * The threshold and dilate stages. Returns the ink of every line but the `fixedStrokes` of the silhouette and the
 * features, in picture units. No line enters `clearContours`.
 */
export function drawInnerLines(results, fixedInk, style) {
    const { candidates, coat, size } = results;
    const { widths, spacingFactor } = style;
    const lineStyle = { ...style, looseness: coat ? FUR_LOOSENESS : 1 };
    const layout = createPageLayout(results, fixedInk);
    const headStrokes = placeHeadLines(layout, results);
    const { strokes: majorStrokes, minorCandidates } = placeMajorLines(
        layout,
        { candidates, outlines: selectOutlines(results, style), size },
        lineStyle,
    );
    const minorStrokes = placeMinorLines(layout, minorCandidates, lineStyle);
    const strands = [
        ...placeHair(layout, results, spacingFactor),
        ...(coat || results.eyeSpots.length > 0 ? placeFur(layout, results, spacingFactor) : []),
    ];

    const strokeInks = [...headStrokes, ...majorStrokes, ...minorStrokes].map((stroke) =>
        inkLine(
            toPictureUnits(stroke.line, size),
            Math.round(getWidth(stroke, widths, results.silhouette !== null)),
            stroke.isJoined,
        ),
    );
    const strandFills = strands.map((line) => [taperStroke(toPictureUnits(line, size), widths.detail)]);
    return mergeInk([...strokeInks, { strokes: [], fills: strandFills }]);
}

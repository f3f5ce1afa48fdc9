import { clamp } from '../../utilities/clamp';
import { containsPoint, getBounds, resampleCurve } from '../drawing/curves';
import { mergeInk } from '../drawing/drawing';
import { taperStroke } from '../drawing/taperStroke';
import { placeFur } from './fur/placeFur';
import { placeHeadLines } from './fur/placeHeadLines';
import { placeHair } from './hair/placeHair';
import { inkLine } from './inkLine';
import { closeStrokes, placePartLines } from './layout/closeParts';
import { fitLine } from './layout/fitLine';
import { fitRigidLine } from './layout/fitRigidLine';
import { createLineLayout } from './layout/lineLayout';
import { placeMajorLines } from './layout/placeMajorLines';
import { placeMarks, placeMinorLines } from './layout/placeMinorLines';
import { getMeanSalience, POINT_SPACING } from './lines/line';
import { selectOutlines } from './outlines/selectOutlines';
import { isInMask, toPictureUnits, toWorkingPixels } from './workingPixels';

/** The extra clearance of the silhouette and of features, whose edges in the photo lie a little beside them. */
const FIXED_LINE_MARGIN = 2.5;
/** Lines in fur are fitted this much more loosely, since their small bends are single hairs. */
const FUR_LOOSENESS = 1.5;

/**
 * Returns a layout in working pixels that holds `fixedStrokes` and the picture's edge, and excludes `clearContours`.
 */
function createPageLayout(results, { fixedStrokes, clearContours }) {
    const { width, height } = results.size;
    const convertToWorking = (points) => toWorkingPixels(points, results.size);
    const clearAreas = [
        ...clearContours.map(convertToWorking),
        ...results.petHeads.flatMap(({ ears }) => ears.map((ear) => ear.slice(ear.length / 10, -ear.length / 10))),
    ].map((contour) => ({ contours: [contour], ...getBounds(contour) }));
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

/** Adds the lines that the photo shows to `layout`, the most important first, and returns them as strokes. */
function placeStrokes(layout, results, style) {
    const { picture, candidates, coat, eyeSpots } = results;
    const isRigid = !coat && picture.faces.length === 0 && eyeSpots.length === 0;
    const lineStyle = { ...style, looseness: coat ? FUR_LOOSENESS : 1, fitLine: isRigid ? fitRigidLine : fitLine };
    const outlines = selectOutlines(results, style);

    const headStrokes = placeHeadLines(layout, results);
    const { strokes, minorCandidates } = placeMajorLines(layout, { results, outlines }, lineStyle);
    const majorStrokes = closeStrokes(layout, results, strokes);
    const partStrokes = placePartLines(layout, results);
    const marks = placeMarks(layout, candidates);
    const openStrokes = placeMinorLines(layout, minorCandidates, lineStyle);
    // Folds and fur fade out, whereas the petals and leaves of a close-up do not.
    const minorStrokes = isRigid && !picture.silhouette ? closeStrokes(layout, results, openStrokes) : openStrokes;
    return [...headStrokes, ...majorStrokes, ...partStrokes, ...marks, ...minorStrokes];
}

/**
 * The threshold and dilate stages. Returns the ink of every line but the `fixedStrokes` of the silhouette and the
 * features, in picture units. No line enters `clearContours`.
 */
export function drawInnerLines(results, { fixedStrokes, clearContours }, style) {
    const { silhouette, coat, eyeSpots, size } = results;
    const { widths, spacingFactor } = style;
    const layout = createPageLayout(results, { fixedStrokes, clearContours });
    const strokes = placeStrokes(layout, results, style);
    const hairStrands = placeHair(layout, results, spacingFactor);
    const furStrands = coat || eyeSpots.length > 0 ? placeFur(layout, results, spacingFactor) : [];

    const strokeInks = strokes.map((stroke) =>
        inkLine(
            toPictureUnits(stroke.line, size),
            Math.round(getWidth(stroke, widths, silhouette !== null)),
            stroke.isJoined,
        ),
    );
    const fills = [...hairStrands, ...furStrands].map((line) => [
        taperStroke(toPictureUnits(line, size), widths.detail),
    ]);
    return mergeInk([...strokeInks, { strokes: [], fills }]);
}

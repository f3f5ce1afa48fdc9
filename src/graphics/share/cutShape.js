// Cutting software follows the edges of filled shapes and ignores stroke widths. A CutShape is therefore
// `{ width, height, contours }`: one welded even-odd region, in the units of a page whose long edge is RASTER_LONG_EDGE.
import { FRAME_RADIUS, FRAME_WIDTH, getFrameBounds } from '../composition/pageStyle';
import {
    intersectContours,
    offsetContours,
    offsetPolyline,
    subtractContours,
    uniteContours,
} from '../drawing/clipping';
import { getBounds, getLength, getSignedArea, simplifyCurve, simplifyRegion } from '../drawing/curves';
import { transformInk, transformPoints } from '../drawing/drawing';
import { parseLineArt } from '../drawing/parseLineArt';
import { createRoundedRectangle, getHeight, getWidth, insetBounds } from '../drawing/rectangles';
import { getRasterSize, RASTER_LONG_EDGE } from '../page/pageSize';

// A whole page is 280 mm long, so it fits A4, Letter and a 12 inch mat.
export const UNITS_PER_MM = RASTER_LONG_EDGE / 280;

// Added to each side of a line, so that the finest ones hold together and near misses are welded.
const LINE_GROWTH = 0.15 * UNITS_PER_MM;
const TOLERANCE = 0.05 * UNITS_PER_MM;
const MIN_PIECE_AREA = 3 * UNITS_PER_MM ** 2;
const MIN_PIECE_WIDTH = 0.5 * UNITS_PER_MM;
const MIN_SILHOUETTE_WIDTH = 2.4 * UNITS_PER_MM;
// A narrower blank area that meets the frame is a stem or a branch, not background.
const MAX_STEM_WIDTH = 5.5 * UNITS_PER_MM;
const CUT_FRAME_WIDTH = 3 * UNITS_PER_MM;
const VIEW_BOX_MARGIN = UNITS_PER_MM;
// Just inside the page's own frame.
const OPENING_INSET = FRAME_WIDTH / 2 + 0.5 * UNITS_PER_MM;

const isOuterContour = (points) => getSignedArea(points) > 0;
const getArea = (points) => Math.abs(getSignedArea(points));
const getMeanWidth = (points) => (2 * getArea(points)) / getLength(points, true);

function createFrameContour(frame, inset) {
    return createRoundedRectangle(insetBounds(frame, inset), FRAME_RADIUS - inset);
}

/**
 * Welds all ink inside the page's frame into one region. `layout` is that of a photo page's stored recipe, or absent.
 * The result is the `weldedPage` of createCutShape.
 */
export function weldLines(lineArt, layout) {
    const size = getRasterSize(lineArt);
    const frame = layout?.frame ?? getFrameBounds(size);
    const { strokes, fills } = transformInk(parseLineArt(lineArt), { scale: size.width / lineArt.width, x: 0, y: 0 });
    const ink = uniteContours([
        // Only a photo's fills taper to a point. A library page's are wide enough as they are.
        ...fills
            .map((region) => simplifyRegion(region, TOLERANCE))
            .map((region) => (layout ? offsetContours(region, LINE_GROWTH) : region)),
        ...strokes.map(({ points, width, isClosed }) =>
            offsetPolyline(simplifyCurve(points, TOLERANCE), width / 2 + LINE_GROWTH, isClosed),
        ),
    ]);
    const opening = [createFrameContour(frame, OPENING_INSET)];
    // The region of a photo with its background is the photo's rectangle.
    const hasSubject = layout?.subjectRegion.flat().length > 4;
    return {
        frame,
        opening,
        lines: intersectContours(simplifyRegion(ink, TOLERANCE), opening),
        subjectRegion: hasSubject ? layout.subjectRegion : null,
    };
}

/** Fills everything but the background, which is the wide blank areas that meet the frame. */
function fillDrawing({ opening, lines }) {
    const edges = insetBounds(getBounds(opening[0]), 1);
    const isAtFrame = ({ x, y }) => x < edges.left || x > edges.right || y < edges.top || y > edges.bottom;
    const background = subtractContours(opening, lines).filter(
        (points) => isOuterContour(points) && getMeanWidth(points) > MAX_STEM_WIDTH && points.some(isAtFrame),
    );
    const closedShapes = lines.filter(isOuterContour).map((points) => [points]);
    return uniteContours([subtractContours(opening, background), ...closedShapes]);
}

function createSilhouette(weldedPage) {
    const solid = weldedPage.subjectRegion ?? fillDrawing(weldedPage);
    // Shrinking and regrowing removes whiskers, rays and other loose lines.
    const core = simplifyRegion(offsetContours(solid, -MIN_SILHOUETTE_WIDTH / 2), TOLERANCE).filter(isLargeEnough);
    const silhouette = offsetContours(core, MIN_SILHOUETTE_WIDTH / 2 + LINE_GROWTH);
    return intersectContours(simplifyRegion(silhouette, TOLERANCE), weldedPage.opening);
}

// A contour inside a dropped one is smaller still, so holes and pieces keep their roles.
function isLargeEnough(points) {
    return getArea(points) >= MIN_PIECE_AREA && getMeanWidth(points) >= MIN_PIECE_WIDTH;
}

function addFrame(region, frame) {
    const innerInset = OPENING_INSET + 2 * LINE_GROWTH;
    const band = [innerInset - CUT_FRAME_WIDTH, innerInset].map((inset) => createFrameContour(frame, inset));
    return uniteContours([region, band]);
}

/** `style` is 'lines' or 'silhouette'. Returns a CutShape that is trimmed to its content, or null if nothing is left. */
export function createCutShape(weldedPage, { style, hasFrame }) {
    const region = style === 'lines' ? weldedPage.lines : createSilhouette(weldedPage);
    const contours = (hasFrame ? addFrame(region, weldedPage.frame) : region).filter(isLargeEnough);
    if (contours.length === 0) {
        return null;
    }
    const bounds = insetBounds(getBounds(contours.flat()), -VIEW_BOX_MARGIN);
    const placement = { scale: 1, x: -bounds.left, y: -bounds.top };
    return {
        width: Math.ceil(getWidth(bounds)),
        height: Math.ceil(getHeight(bounds)),
        contours: contours.map((points) => transformPoints(points, placement)),
    };
}

export function countPieces({ contours }) {
    return contours.filter(isOuterContour).length;
}

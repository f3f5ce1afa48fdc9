import { interpolateSpline, resampleCurve, smoothCurve } from '../../../drawing/curves';
import { blendCurves, createShape, movePoint, positionShape, reverseCurve } from '../../../drawing/shapes';
import { getDepth, moveInside, moveOutward } from '../../featureKit/rays';
import { LIP_MIDDLE, selectPoints } from '../landmarks';
import { WEIGHTS } from '../lineStyle';

const POINT_SPACING = 2;
/** The share of the upper lip that a moustache covers. */
const LIP_COVERAGE = 0.6;
/** From each point of the mesh's `moustacheEdge` to the drawn one, on the right side. */
// prettier-ignore
const MOUSTACHE_OFFSETS = createShape([[0, -1], [0.45, -1], [0.9, -1], [1.35, -1], [1.8, -1], [2.25, 2.5]]);
/** The beard's edge on the cheek keeps this far inside the skin until it joins the outline. */
const MIN_EDGE_DEPTH = 2.5;
const EDGE_SIGMA = 1.5;

/** A hair of length 1 that leans by 1. */
// prettier-ignore
const HAIR = createShape([[-0.25, -0.5], [0, 0], [0.75, 0.5]]);
const HAIR_LENGTHS = { beard: 6, stubble: 2.5 };
/** Hairs follow the jaw at `inset`, alternately `stagger` nearer and farther. */
const HAIR_ROW = { inset: 6, spacing: 5, stagger: 1.2 };
/** Where the row ends, relative to the bottom of the lower lip. */
const ROW_TOPS = { jaw: -4, goatee: 7 };
/** The lean of a hair per unit of x from the middle of the face. */
const LEANS = { jaw: -0.009, moustache: 0.04 };
/** From the mesh's `moustache` points down to the hairs. */
const MOUSTACHE_HAIR_OFFSET = 1;

const createHair = (center, length, lean) => positionShape(HAIR, center, lean * length, length);

/** Returns hairs in a row inside the jaw, below `top`. */
function createHairRow({ contour }, top, length) {
    const { inset, spacing, stagger } = HAIR_ROW;
    // The contour starts at the chin. Starting it at the forehead keeps the jaw in one piece.
    const middle = contour.length >> 1;
    const jaw = [...contour.slice(middle), ...contour.slice(0, middle)]
        .map((point) => moveOutward(point, -inset))
        .filter(({ y }) => y > top);
    return (jaw.length > 1 ? resampleCurve(jaw, spacing) : []).map((point, index) =>
        createHair(moveOutward(point, index % 2 ? stagger : -stagger), length, LEANS.jaw * point.x),
    );
}

function createMoustacheHairs({ landmarks, visibleSides }, middleX) {
    return visibleSides
        .flatMap(({ moustache }) => selectPoints(landmarks, moustache))
        .map((point) => movePoint(point, 0, MOUSTACHE_HAIR_OFFSET))
        .map((point) => createHair(point, HAIR_LENGTHS.stubble, LEANS.moustache * (point.x - middleX)));
}

/** Returns the line from the `tip` of the moustache along `points` to the edge of the skin. */
function createCheekEdge(tip, points, skin) {
    const last = points[points.length - 1];
    const innerPoints = points.slice(1, -1).filter((point) => getDepth(skin, point) > MIN_EDGE_DEPTH);
    const edge = [tip, ...innerPoints, moveOutward(last, getDepth(skin, last))];
    return smoothCurve(resampleCurve(edge, POINT_SPACING), EDGE_SIGMA);
}

/** Returns the outline of one half of the moustache, and the beard's edge on that cheek if it is in view. */
function createSideEdges(side, { coversChin, coversJaw }, landmarks, { skin, mouth }) {
    const top = selectPoints(landmarks, side.moustacheEdge).map((point, index) =>
        movePoint(point, side.direction * MOUSTACHE_OFFSETS[index].x, MOUSTACHE_OFFSETS[index].y),
    );
    const tip = top[top.length - 1];
    const lip = blendCurves(mouth.outerUpper, mouth.innerUpper, LIP_COVERAGE);
    const bottom = side.direction < 0 ? lip.slice(0, LIP_MIDDLE + 1) : reverseCurve(lip.slice(LIP_MIDDLE));
    const moustache = [top, [tip, ...bottom]]
        .flatMap((points) => interpolateSpline(points, POINT_SPACING))
        .map((point) => moveInside(skin, point));
    const cheekPoints = selectPoints(landmarks, coversJaw ? side.beardEdge : side.goateeEdge);
    return coversChin && getDepth(skin, tip) > MIN_EDGE_DEPTH
        ? [moustache, createCheekEdge(tip, cheekPoints, skin)]
        : [moustache];
}

/** Returns the `edges` around a beard and its moustache, and its `hairs`. Stubble has hairs only. */
export function shapeBeard(beard, face, { skin, mouth }) {
    const { isStubble, coversChin, coversJaw } = beard;
    const rowTop = mouth.outerLower[LIP_MIDDLE].y + (coversJaw ? ROW_TOPS.jaw : ROW_TOPS.goatee);
    if (isStubble) {
        const moustacheHairs = createMoustacheHairs(face, mouth.innerUpper[LIP_MIDDLE].x);
        return { edges: [], hairs: [...createHairRow(skin, rowTop, HAIR_LENGTHS.stubble), ...moustacheHairs] };
    }
    return {
        edges: face.visibleSides.flatMap((side) => createSideEdges(side, beard, face.landmarks, { skin, mouth })),
        hairs: coversChin ? createHairRow(skin, rowTop, HAIR_LENGTHS.beard) : [],
    };
}

export const drawBeard = ({ edges, hairs }, pen) => ({
    strokes: edges.map((points) => ({ points, width: WEIGHTS.medium * pen.width, isClosed: false })),
    fills: hairs.map((hair) => pen.drawLine(hair, WEIGHTS.light)),
});

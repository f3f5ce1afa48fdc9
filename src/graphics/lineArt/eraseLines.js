import ClipperLib from 'clipper-lib';
import { flattenSubpath, formatPolyline, parsePoints, splitSubpaths } from './pathData';

const { Clipper, ClipperOffset, ClipType, EndType, JoinType, PolyFillType, PolyTree, PolyType } = ClipperLib;

/** Clipper works on integers: this many per line-art unit. */
const PRECISION = 10;
/** How far the polygon of a rubbed area may deviate from its round outline, in line-art units. */
const ARC_TOLERANCE = 0.5;

const toClipperPath = (points) =>
    points.map(({ x, y }) => ({ X: Math.round(x * PRECISION), Y: Math.round(y * PRECISION) }));
const formatClipperPath = (path) => formatPolyline(path.map(({ X, Y }) => ({ x: X / PRECISION, y: Y / PRECISION })));

function getBounds(points, margin = 0) {
    const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
    points.forEach(({ x, y }) => {
        bounds.left = Math.min(bounds.left, x - margin);
        bounds.top = Math.min(bounds.top, y - margin);
        bounds.right = Math.max(bounds.right, x + margin);
        bounds.bottom = Math.max(bounds.bottom, y + margin);
    });
    return bounds;
}

function doBoundsOverlap(first, second) {
    return (
        first.left <= second.right &&
        second.left <= first.right &&
        first.top <= second.bottom &&
        second.top <= first.bottom
    );
}

function createErasedArea({ radius, points }) {
    const offset = new ClipperOffset(undefined, ARC_TOLERANCE * PRECISION);
    const polygons = [];
    offset.AddPath(toClipperPath(points), JoinType.jtRound, EndType.etOpenRound);
    offset.Execute(polygons, radius * PRECISION);
    return { polygons, bounds: getBounds(points, radius) };
}

/** Returns `pathData` minus `areas`. Path data that no area comes near is returned as it is, curves included. */
function subtractAreas(pathData, areas, isFilled) {
    const bounds = getBounds(parsePoints(pathData));
    const nearbyAreas = areas.filter((area) => doBoundsOverlap(area.bounds, bounds));
    if (nearbyAreas.length === 0) {
        return pathData;
    }
    const clipper = new Clipper();
    const remainder = new PolyTree();
    clipper.AddPaths(splitSubpaths(pathData).map(flattenSubpath).map(toClipperPath), PolyType.ptSubject, isFilled);
    nearbyAreas.forEach((area) => clipper.AddPaths(area.polygons, PolyType.ptClip, true));
    clipper.Execute(ClipType.ctDifference, remainder, PolyFillType.pftEvenOdd, PolyFillType.pftNonZero);
    return Clipper.PolyTreeToPaths(remainder)
        .map((path) => formatClipperPath(path) + (isFilled ? 'Z' : ''))
        .join('');
}

/**
 * Returns a photo's `lineArt` without the parts under `erasures`, which are `[{ radius, points: [{ x, y }] }]` in
 * line-art units.
 */
export function eraseLines(lineArt, erasures) {
    if (erasures.length === 0) {
        return lineArt;
    }
    const areas = erasures.map(createErasedArea);
    const eraseSubpath = (subpath) => subtractAreas(subpath, areas, false);
    return {
        ...lineArt,
        strokes: lineArt.strokes
            .map((stroke) => ({ ...stroke, path: splitSubpaths(stroke.path).map(eraseSubpath).join('') }))
            .filter((stroke) => stroke.path !== ''),
        fills: lineArt.fills.map((fill) => subtractAreas(fill, areas, true)).filter((fill) => fill !== ''),
    };
}

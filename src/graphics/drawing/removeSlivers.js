import { findBest } from '../../utilities/math/series';
import { getLength, getSignedArea } from './curves';
import { buildPlanarGraph, removeEdge } from './planarGraph';

/** A sliver between fixed strokes is inked if its radius is below this share of `minRadius`, and otherwise stays. */
const MAX_INKED_SHARE = 0.55;

const getContour = (face) => [].concat(...face.map(({ points }) => points));
const isRemovable = (edge) => !edge.stroke.fixedGroup;
const isBetweenGroups = (face) => face.some(({ edge }) => edge.stroke.fixedGroup !== face[0].edge.stroke.fixedGroup);

const findLongestHalfEdge = (halfEdges) => findBest(halfEdges, ({ points }) => getLength(points)).item;

/** Marks a Layer's lines as ones that removeSlivers must keep. */
export function fixLayer({ ink, cover }, fixedGroup) {
    return { ink: { ...ink, strokes: ink.strokes.map((stroke) => ({ ...stroke, fixedGroup })) }, cover };
}

/**
 * Removes the areas that are too small to color where stacked layers meet. Strokes that must stay whole name
 * their layer in `fixedGroup`. An area is a sliver if twice its area over its perimeter, the radius of a triangle's
 * incircle, is below `minRadius`. It joins a neighbor by losing one edge that is not fixed, so no line is left
 * dangling and no two larger areas merge.
 */
export function removeSlivers({ strokes, fills }, minRadius) {
    const { edges, faces } = buildPlanarGraph(strokes);
    // The largest comes first, so that it opens its own long side and does not depend on a neighbor's short one.
    const pendingFaces = faces
        .filter(isBetweenGroups)
        .map((face) => ({ face, area: getSignedArea(getContour(face)) }))
        .sort((first, second) => second.area - first.area)
        .map(({ face }) => face);
    const inkedSlivers = [];

    while (pendingFaces.length > 0) {
        const face = pendingFaces.shift();
        const contour = getContour(face);
        // A face that has been merged since it was listed no longer owns its half-edges.
        const radius = face[0]?.face === face ? (2 * getSignedArea(contour)) / getLength(contour, true) : 0;
        if (radius <= 0 || radius >= minRadius) {
            continue;
        }
        const candidates = face.filter(({ edge, twin }) => isRemovable(edge) && twin.face !== face);
        if (candidates.length > 0) {
            pendingFaces.push(removeEdge(findLongestHalfEdge(candidates), isRemovable));
        } else if (radius < MAX_INKED_SHARE * minRadius) {
            inkedSlivers.push([copyPoints(contour)]);
        }
    }

    return {
        strokes: edges
            .filter((edge) => !edge.isRemoved)
            .map(({ stroke, points }) => ({ points: copyPoints(points), width: stroke.width, isClosed: false })),
        fills: fills.concat(inkedSlivers),
    };
}

/** The graph's nodes hold circular references, which must not reach a Drawing. */
function copyPoints(points) {
    return points.map(({ x, y }) => ({ x, y }));
}

import { getLength, getSignedArea } from './curves';
import { buildPlanarGraph } from './planarGraph';

/** A sliver between fixed strokes is inked if its radius is below this share of `minRadius`, and otherwise stays. */
const MAX_INKED_SHARE = 0.6;

const isBetweenGroups = (face) => face.some(({ edge }) => edge.stroke.fixedGroup !== face[0].edge.stroke.fixedGroup);

function findLongestEdge(halfEdges) {
    return halfEdges.reduce((longest, halfEdge) =>
        getLength(halfEdge.points) > getLength(longest.points) ? halfEdge : longest,
    ).edge;
}

/**
 * Removes the areas that are too small to color where stacked layers meet. Strokes that must stay whole name
 * their layer in `fixedGroup`. An area is a sliver if twice its area over its perimeter, the radius of a triangle's
 * incircle, is below `minRadius`. It joins a neighbor by losing one edge that is not fixed, so no line is left
 * dangling and no two larger areas merge.
 */
export function removeSlivers({ strokes, fills }, minRadius) {
    const { edges, faces } = buildPlanarGraph(strokes);
    const removedEdges = new Set();
    const inkedSlivers = [];

    for (const face of faces.filter(isBetweenGroups)) {
        const contour = [].concat(...face.map(({ points }) => points));
        const radius = (2 * getSignedArea(contour)) / getLength(contour, true);
        if (radius <= 0 || radius >= minRadius) {
            continue;
        }
        const candidates = face.filter(
            ({ edge, twin }) => !edge.stroke.fixedGroup && !removedEdges.has(edge) && twin.face !== face,
        );
        if (candidates.length > 0) {
            removedEdges.add(findLongestEdge(candidates));
        } else if (radius < MAX_INKED_SHARE * minRadius) {
            inkedSlivers.push([copyPoints(contour)]);
        }
    }

    return {
        strokes: edges
            .filter((edge) => !removedEdges.has(edge))
            .map(({ stroke, points }) => ({ points: copyPoints(points), width: stroke.width, isClosed: false })),
        fills: fills.concat(inkedSlivers),
    };
}

/** The graph's nodes hold circular references, which must not reach a Drawing. */
function copyPoints(points) {
    return points.map(({ x, y }) => ({ x, y }));
}

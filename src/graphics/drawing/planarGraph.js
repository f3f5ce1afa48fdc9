import { getBounds, getDistance, getLength, getSignedArea, interpolatePoints, projectOntoSegment } from './curves';
import { getCenter } from './rectangles';

/** A stroke's end that lies this close to another stroke, in drawing units, meets it. */
const JOIN_DISTANCE = 1;
const CELL_SIZE = 48;
/** An edge's direction at a node is taken over this distance, which rounding errors cannot reverse. */
const DIRECTION_DISTANCE = 3;

const getCellIndex = (value) => Math.floor(value / CELL_SIZE);
const getCellKey = (column, row) => row * 4096 + column;

/** Returns the nodes `{ x, y, halfEdges }` at the ends of `polylines`, listed under each grid cell that they touch. */
function indexNodes(polylines) {
    const nodesByCell = new Map();
    const endNodes = polylines.map((points) =>
        [points[0], points[points.length - 1]].map(({ x, y }) => {
            const nearNodes = nodesByCell.get(getCellKey(getCellIndex(x), getCellIndex(y)));
            const existingNode = nearNodes?.find((node) => getDistance(node, { x, y }) <= JOIN_DISTANCE);
            if (existingNode) {
                return existingNode;
            }
            const node = { x, y, halfEdges: [] };
            const corners = [-JOIN_DISTANCE, JOIN_DISTANCE].map((offset) => ({ x: x + offset, y: y + offset }));
            listCellKeys(...corners).forEach((key) => nodesByCell.set(key, (nodesByCell.get(key) ?? []).concat(node)));
            return node;
        }),
    );
    return { nodesByCell, endNodes };
}

function listCellKeys(start, end) {
    const keys = [];
    const lastRow = getCellIndex(Math.max(start.y, end.y));
    const lastColumn = getCellIndex(Math.max(start.x, end.x));
    for (let row = getCellIndex(Math.min(start.y, end.y)); row <= lastRow; row += 1) {
        for (let column = getCellIndex(Math.min(start.x, end.x)); column <= lastColumn; column += 1) {
            keys.push(getCellKey(column, row));
        }
    }
    return keys;
}

/** Returns the nodes on a segment as `{ node, share }`, ordered from `start` to `end`. */
function findNodesOnSegment(nodesByCell, start, end) {
    const matches = [];
    for (const key of listCellKeys(start, end)) {
        nodesByCell.get(key)?.forEach((node) => {
            const share = projectOntoSegment(node, start, end);
            if (getDistance(node, interpolatePoints(start, end, share)) <= JOIN_DISTANCE) {
                matches.push({ node, share });
            }
        });
    }
    return matches.length > 1 ? matches.sort((first, second) => first.share - second.share) : matches;
}

/** Splits a polyline at each node on it. Every part starts and ends with a node. */
function splitAtNodes(points, [startNode, endNode], nodesByCell) {
    const parts = [];
    const visitedNodes = new Set([startNode, endNode]);
    let part = [startNode];
    for (let index = 1; index < points.length; index += 1) {
        for (const { node } of findNodesOnSegment(nodesByCell, points[index - 1], points[index])) {
            if (!visitedNodes.has(node)) {
                visitedNodes.add(node);
                parts.push(part.concat(node));
                part = [node];
            }
        }
        part.push(index === points.length - 1 ? endNode : points[index]);
    }
    return [...parts, part];
}

/** Whether a part has no length, or retraces an edge, as the outlines of two abutting shapes do. */
function isRedundant(points) {
    const [startNode] = points;
    const isRetraced = ({ twin }) =>
        twin.points[0] === points[points.length - 1] &&
        // The areas of two equal loops from one node cancel out too.
        getDistance(getCenter(getBounds(points)), getCenter(getBounds(twin.points))) <= JOIN_DISTANCE &&
        Math.abs(getSignedArea(points.concat(twin.points))) < (JOIN_DISTANCE / 2) * getLength(points);
    return (
        points.every((point) => getDistance(startNode, point) <= JOIN_DISTANCE) || startNode.halfEdges.some(isRetraced)
    );
}

function addHalfEdge(edge, points) {
    const node = points[0];
    const ahead = points.find((point) => getDistance(node, point) > DIRECTION_DISTANCE) ?? points[points.length - 1];
    const halfEdge = { edge, points, angle: Math.atan2(ahead.y - node.y, ahead.x - node.x), twin: null, face: null };
    node.halfEdges.push(halfEdge);
    return halfEdge;
}

/** Follows the sharpest right turn at each node until it is back at `firstHalfEdge`. */
function traceFace(firstHalfEdge) {
    const face = [];
    let halfEdge = firstHalfEdge;
    while (!halfEdge.face) {
        halfEdge.face = face;
        face.push(halfEdge);
        const { halfEdges } = halfEdge.twin.points[0];
        halfEdge = halfEdges[(halfEdges.indexOf(halfEdge.twin) + halfEdges.length - 1) % halfEdges.length];
    }
    return face;
}

/**
 * Returns `{ edges, faces }` of strokes that meet only where one of them ends, as stacked layers do. An edge is
 * `{ stroke, points }`. A face is a cycle of half-edges `{ edge, points, twin, face }`, which runs clockwise on the
 * page around an enclosed area and counterclockwise around the outside of a connected group.
 */
export function buildPlanarGraph(strokes) {
    const polylines = strokes.map(({ points, isClosed }) => (isClosed ? points.concat(points[0]) : points));
    const { nodesByCell, endNodes } = indexNodes(polylines);
    const edges = [];
    const halfEdges = [];
    strokes.forEach((stroke, index) => {
        for (const points of splitAtNodes(polylines[index], endNodes[index], nodesByCell)) {
            if (!isRedundant(points)) {
                const edge = { stroke, points, isRemoved: false };
                const forward = addHalfEdge(edge, points);
                const backward = addHalfEdge(edge, points.slice().reverse());
                forward.twin = backward;
                backward.twin = forward;
                edges.push(edge);
                halfEdges.push(forward, backward);
            }
        }
    });
    new Set(endNodes.flat()).forEach((node) => node.halfEdges.sort((first, second) => first.angle - second.angle));
    return { edges, faces: halfEdges.map(traceFace).filter((face) => face.length > 0) };
}

/**
 * Removes the edge of `halfEdge`, and then each edge that this leaves with a loose end and that passes `isRemovable`.
 * Sets `isRemoved` on them. Returns the face that the two sides have become, which is empty if nothing bounds it.
 */
export function removeEdge(halfEdge, isRemovable) {
    function detachEdge(first) {
        const pair = [first, first.twin];
        first.edge.isRemoved = true;
        pair.forEach((item) => item.points[0].halfEdges.splice(item.points[0].halfEdges.indexOf(item), 1));
        for (const { halfEdges } of pair.map(({ points }) => points[0])) {
            if (halfEdges.length === 1 && isRemovable(halfEdges[0].edge)) {
                detachEdge(halfEdges[0]);
            }
        }
    }
    const boundary = halfEdge.face.concat(halfEdge.twin.face);
    detachEdge(halfEdge);
    for (const item of boundary) {
        item.face = null;
    }
    const remainingHalfEdge = boundary.find(({ edge }) => !edge.isRemoved);
    return remainingHalfEdge ? traceFace(remainingHalfEdge) : [];
}

import { createRange } from '../../../utilities/math/series';
import { getDirection } from '../../drawing/curves';
import { findNearestIndex, movePoint } from '../../drawing/shapes';
import { FACE_SIZE } from '../featureKit/faceSpace';
import { sampleFibers } from '../strands/fibers';
import { getPixelLength, isInMask, sampleBoundary, samplePart } from '../workingPixels';

const NO_HAIR = { roots: [], cells: [], containsPoint: () => false };
const CELLS_PER_FACE = 14;
/** In working pixels. */
const MIN_CELL_SIZE = 7;
/** How far hair reaches from the center of the face, in face sizes. */
const REACH = { side: 1.7, up: 1.6, short: 0.6, long: 3 };
/** The model is less sure than this where it takes wool or fur for hair. */
const MIN_CELL_PROBABILITY = 0.75;

function mapHair(hair, mapPoint) {
    return {
        ...hair,
        center: mapPoint(hair.center),
        crown: mapPoint(hair.crown),
        parting: mapPoint(hair.parting),
        roots: hair.roots.map(({ point, direction: { x, y }, isStraight }) => ({
            point: mapPoint(point),
            direction: getDirection(mapPoint(point), mapPoint(movePoint(point, x, y))),
            isStraight,
        })),
    };
}

const findNearestHead = (heads, point) => heads[findNearestIndex(heads, point)];

/** Returns the points of a grid that lie in the hair of `face`, innermost first. */
function listCells(results, face, isOwnCell) {
    const { x, y, size, isLong } = face;
    const cellSize = Math.max(MIN_CELL_SIZE, size / CELLS_PER_FACE);
    const columns = createRange(x - REACH.side * size, x + REACH.side * size, cellSize);
    return createRange(y - REACH.up * size, y + (isLong ? REACH.long : REACH.short) * size, cellSize)
        .flatMap((row) => columns.map((column) => ({ x: column, y: row })))
        .filter(isOwnCell)
        .map((cell) => ({
            ...cell,
            fibers: sampleFibers(results.textureMap, cell),
            boundary: sampleBoundary(results, cell),
        }))
        .sort((first, second) => first.boundary - second.boundary);
}

function locateHead({ hair, space }, pixelLength) {
    function convertToWorking(point) {
        const { x, y } = space.toPicture(point);
        return { x: x / pixelLength, y: y / pixelLength };
    }

    const face = { ...convertToWorking({ x: 0, y: 0 }), size: (FACE_SIZE * space.scale) / pixelLength };
    return { ...face, ...(hair ? mapHair(hair, convertToWorking) : NO_HAIR) };
}

/**
 * Returns `{ heads, containsPoint, findHead }` in working pixels. A head is the hair of a portrait, with the `x`, `y`
 * and `size` of its face, the `cells` at which its strands may start, and its own `containsPoint`.
 */
export function findHair(results) {
    const containsPoint = (point) => samplePart(results, 'hair', point) > 0.5 && isInMask(results, point);
    const faces = results.portraits.map((portrait) => locateHead(portrait, getPixelLength(results.size)));

    function addCells(head) {
        const isOwnCell = (cell) =>
            samplePart(results, 'hair', cell) > MIN_CELL_PROBABILITY &&
            isInMask(results, cell) &&
            !results.isOnPet(cell) &&
            findNearestHead(faces, cell) === head;
        return { ...head, containsPoint, cells: listCells(results, head, isOwnCell) };
    }

    const heads = results.portraits.map(({ hair }, index) => (hair ? addCells(faces[index]) : faces[index]));
    return { heads, containsPoint, findHead: (point) => containsPoint(point) && findNearestHead(heads, point) };
}

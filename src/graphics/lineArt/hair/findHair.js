import { getMedian } from '../../../utilities/math/series';
import { getDirection, interpolatePoints } from '../../drawing/curves';
import { compareMaterials } from '../materials';
import { sampleFibers } from '../strands/fibers';
import { getPixelLength, isInMask, sampleColor } from '../workingPixels';

const CELL_SIZE = 10;
/** Hair reaches this many face sizes from the face's center. */
const REACH = { x: 1.35, y: 1.75 };
const MAX_COLOR_DIFFERENCE = 0.4;
/** Hair is never much bluer or greener than gray. A hat or a veil can be. */
const MIN_CHROMA = -10;
const CROWN_ANGLES = [-1.2, -0.9, -0.6, -0.3, 0, 0.3, 0.6, 0.9, 1.2];
const CROWN_DISTANCES = [0.55, 0.62, 0.69, 0.76, 0.83, 0.9, 0.97, 1.04];

function describeHead({ bounds, keypoints }, results) {
    const scale = 1 / getPixelLength(results.size);
    const center = { x: (bounds.x + bounds.width / 2) * scale, y: (bounds.y + bounds.height / 2) * scale };
    const [rightEye, leftEye, , mouth] = keypoints;
    const up = getDirection(mouth, interpolatePoints(rightEye, leftEye, 0.5));
    return {
        ...center,
        skin: sampleColor(results, center),
        size: bounds.width * scale,
        upAngle: Math.atan2(up.y, up.x),
    };
}

/** Returns points just above the hairline. */
function findCrown(results, { x, y, size, upAngle }) {
    return CROWN_ANGLES.flatMap((angle) =>
        CROWN_DISTANCES.map((distance) => ({
            x: x + distance * size * Math.cos(upAngle + angle),
            y: y + distance * size * Math.sin(upAngle + angle),
        }))
            .filter((point) => isInMask(results, point))
            .slice(1, 4),
    );
}

/** Returns a dark and a light color of the hair at `crown`, or none if it is not hair. */
function sampleHairColors(results, crown) {
    const colors = crown.map((point) => sampleColor(results, point));
    colors.sort((first, second) => first.lightness - second.lightness);
    return [colors[colors.length >> 2], colors[(3 * colors.length) >> 2]].filter(
        (color) => color && color.redness > MIN_CHROMA && color.yellowness > MIN_CHROMA,
    );
}

/** Returns a test of whether the hair of `head` can extend to a cell. */
function createHairTest(head, hairColors) {
    const { skin } = head;
    return (cell) => {
        const { color, fibers } = cell;
        const right = (cell.x - head.x) / head.size;
        const down = (cell.y - head.y) / head.size;
        const matchesHair = (hairColor) =>
            compareMaterials(color, hairColor) <
            MAX_COLOR_DIFFERENCE * (color.lightness < hairColor.lightness ? 1.7 : 1);
        const isNeck =
            down > 0 &&
            fibers.amplitude < 0.5 &&
            (Math.abs(right) < 0.4 || fibers.coherence < 0.2) &&
            compareMaterials(color, skin) < 0.4 &&
            color.lightness > 0.4 * skin.lightness;
        // Below a small face, hair in shadow cannot be told from a dark collar.
        const canBeShadow = down < 0.3 || head.size > 150;
        return (
            Math.hypot(right / REACH.x, down / REACH.y) < 1 &&
            !isNeck &&
            hairColors.some(
                (hairColor) =>
                    matchesHair(hairColor) || (canBeShadow && color.lightness < Math.min(85, hairColor.lightness)),
            )
        );
    };
}

/** Returns 'straight' or 'curly', or null for a hat or a bald head. The lighter they are, the more fibers it takes. */
function classifyHair(cells) {
    const coherence = getMedian(cells.map(({ fibers }) => fibers.coherence));
    const amplitude = getMedian(cells.map(({ fibers }) => fibers.amplitude));
    const lightness = getMedian(cells.map(({ color }) => color.lightness / 255));
    const warmth = getMedian(cells.map(({ color }) => color.redness + color.yellowness));
    if (lightness > 0.4 && warmth < -2) {
        return null;
    }
    if (amplitude > 0.3 && coherence > 0.1 + lightness / 6) {
        return 'straight';
    }
    return amplitude > 0.5 && coherence < 0.12 && lightness < 0.6 ? 'curly' : null;
}

function floodHair(results, head, getCellIndex) {
    const queue = findCrown(results, head);
    const isHair = createHairTest(head, sampleHairColors(results, queue));
    const visitedIndexes = new Set();
    const cells = [];
    for (let queueIndex = 0; queueIndex < queue.length; queueIndex += 1) {
        const point = queue[queueIndex];
        const { x, y } = point;
        if (!visitedIndexes.has(getCellIndex(point)) && isInMask(results, point) && results.isOnSubject(point)) {
            visitedIndexes.add(getCellIndex(point));
            const cell = {
                x,
                y,
                head,
                color: sampleColor(results, point),
                fibers: sampleFibers(results.textureMap, point),
            };
            // Below the face, only fibers tell hair from clothes of its color, so the flood does not go far without
            // them.
            const isUnsure =
                y > head.y + head.size / 2 && Math.min(cell.fibers.coherence, cell.fibers.amplitude) < 0.17;
            const unsureLength = isUnsure
                ? (point.unsureLength ?? 0) + (cell.color.lightness < 95 ? 1 : 4) * CELL_SIZE
                : 0;
            if (unsureLength < head.size / 5 && isHair(cell)) {
                cells.push(cell);
                queue.push({ x: x + CELL_SIZE, y, unsureLength }, { x: x - CELL_SIZE, y, unsureLength });
                queue.push({ x, y: y + CELL_SIZE, unsureLength }, { x, y: y - CELL_SIZE, unsureLength });
            }
        }
    }
    return cells;
}

/**
 * Floods the hair of each face from its crown. Returns `{ heads, cells, getCellIndex, containsPoint }`, where a cell is
 * `{ x, y, head, color, fibers }` and those with the most distinct fibers come first.
 */
export function findHair(results) {
    const { picture, size } = results;
    const heads = picture.faces.map((face) => describeHead(face, results));
    const getCellIndex = ({ x, y }) => ((y / CELL_SIZE) | 0) * size.width + ((x / CELL_SIZE) | 0);
    const cells = heads.flatMap((head) => {
        const headCells = floodHair(results, head, getCellIndex);
        head.hairType = classifyHair(headCells.filter(({ y }) => y < head.y));
        // Curls show even in shadow, so what is smooth below them is the neck.
        const isNeck = ({ y, fibers }) => head.hairType === 'curly' && y > head.y && fibers.amplitude < 0.45;
        return head.hairType ? headCells.filter((cell) => !isNeck(cell)) : [];
    });
    const cellIndexes = new Set(cells.map(getCellIndex));
    return {
        heads,
        cells: cells.sort((first, second) => second.fibers.coherence - first.fibers.coherence),
        getCellIndex,
        containsPoint: (point) => cellIndexes.has(getCellIndex(point)),
    };
}

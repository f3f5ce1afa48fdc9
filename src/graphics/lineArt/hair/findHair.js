import { getDirection, interpolatePoints } from '../../drawing/curves';
import { compareMaterials } from '../outlines/materials';
import { sampleFibers } from '../strands/fibers';
import { isInMask, sampleColor } from '../workingPixels';

const CELL_SIZE = 7;
/** Hair reaches this many face sizes from the face's center. */
const REACH = { x: 1.35, y: 2.2 };
const MAX_COLOR_DIFFERENCE = 0.4;
/** Hair is never much bluer or greener than gray. A hat or a veil can be. */
const MIN_CHROMA = -10;
const CROWN_ANGLES = [-1.2, -0.9, -0.6, -0.3, 0, 0.3, 0.6, 0.9, 1.2];
const CROWN_DISTANCES = [0.55, 0.62, 0.69, 0.76, 0.83, 0.9, 0.97, 1.04];

function describeHead({ bounds, keypoints }, scale) {
    const [rightEye, leftEye, , mouth] = keypoints;
    const up = getDirection(mouth, interpolatePoints(rightEye, leftEye, 0.5));
    return {
        x: (bounds.x + bounds.width / 2) * scale,
        y: (bounds.y + bounds.height / 2) * scale,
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

/**
 * Floods the hair of each face from its crown, by color. Returns `{ cells, containsPoint }`, where a cell is
 * `{ x, y, head, fibers }` and those with the most distinct fibers come first.
 */
export function findHair(results) {
    const { picture, textureMap, fineMap } = results;
    const columnCount = Math.floor(fineMap.width / CELL_SIZE) + 1;
    const isHair = new Uint8Array(columnCount * (Math.floor(fineMap.height / CELL_SIZE) + 1));
    const getCell = ({ x, y }) => ((y / CELL_SIZE) | 0) * columnCount + ((x / CELL_SIZE) | 0);
    const cells = [];

    for (const face of picture.faces) {
        const head = describeHead(face, fineMap.width / picture.width);
        const queue = findCrown(results, head);
        const hairColors = sampleHairColors(results, queue);
        const isInReach = ({ x, y }) => Math.hypot((x - head.x) / REACH.x, (y - head.y) / REACH.y) < head.size;
        const hasHairColor = (color) =>
            hairColors.some((other) => compareMaterials(color, other) < MAX_COLOR_DIFFERENCE);
        const skin = sampleColor(results, { x: head.x, y: head.y + 0.05 * head.size });
        const own = [];
        while (queue.length > 0) {
            const point = queue.pop();
            const isCandidate = !isHair[getCell(point)] && isInMask(results, point) && isInReach(point);
            if (isCandidate && hasHairColor(sampleColor(results, point))) {
                const { x, y } = point;
                const fibers = sampleFibers(textureMap, point);
                // Below the face, only fibers tell hair from clothes of its color.
                if (y > head.y + 0.5 * head.size && (fibers.coherence < 0.1 || fibers.amplitude < 0.12)) {
                    continue;
                }
                const color = sampleColor(results, point);
                if (
                    y > head.y &&
                    Math.abs(x - head.x) < 0.4 * head.size &&
                    compareMaterials(color, skin) < 0.25 &&
                    fibers.amplitude < 0.5
                ) {
                    continue;
                }
                isHair[getCell(point)] = 1;
                own.push({ x, y, head, fibers });
                queue.push({ x: x + CELL_SIZE, y }, { x: x - CELL_SIZE, y });
                queue.push({ x, y: y + CELL_SIZE }, { x, y: y - CELL_SIZE });
            }
        }
        const top = own.filter(({ y }) => y < head.y);
        const med = (f) => top.map(f).sort((a, b) => a - b)[top.length >> 1];
        const [coherence, amplitude, lightness] = [
            med((c) => c.fibers.coherence),
            med((c) => c.fibers.amplitude),
            med((c) => sampleColor(results, c).lightness),
        ];
        head.isCurly = coherence < 0.12 && amplitude > 0.5;
        if (amplitude > 0.3 && (head.isCurly ? lightness < 150 : coherence > 0.1 + lightness / 1500)) {
            cells.push(...own);
        } else {
            own.forEach((cell) => (isHair[getCell(cell)] = 0));
        }
    }
    return {
        cells: cells.sort((first, second) => second.fibers.coherence - first.fibers.coherence),
        containsPoint: (point) => isHair[getCell(point)] === 1,
    };
}

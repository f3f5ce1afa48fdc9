import { getRasterSize } from '../page/pageSize';
import { createRect, getArea, intersectRects } from '../photo/rects';

const LONG_EDGE = 416;
/** The size of a cell in each of the model's grids, in pixels. */
const CELL_SIZES = [8, 16, 32];
const MIN_SCORE = 0.35;
/** Two boxes of a kind are of one object if they share more than this of their united area. */
const MIN_DUPLICATE_OVERLAP = 0.45;
/** By the index of their class in COCO. Classes that the model confuses share a kind. */
const KINDS = {
    0: 'person',
    1: 'bicycle',
    14: 'bird',
    15: 'cat',
    16: 'dog',
    17: 'horse',
    18: 'sheep',
    19: 'cow',
    // Bear and teddy bear
    21: 'bear',
    77: 'bear',
    // Frisbee and sports ball
    29: 'ball',
    32: 'ball',
    34: 'bat',
    36: 'skateboard',
    38: 'racket',
    55: 'cake',
};

export const isPet = ({ kind }) => kind === 'dog' || kind === 'cat';

export const isAnimal = (object) => isPet(object) || ['bird', 'horse', 'sheep', 'cow'].includes(object.kind);

function measureOverlap(first, second) {
    const sharedArea = getArea(intersectRects(first, second));
    return sharedArea / (getArea(first) + getArea(second) - sharedArea);
}

function removeDuplicateObjects(candidates) {
    const objects = [];
    for (const candidate of [...candidates].sort((first, second) => second.score - first.score)) {
        const isSame = ({ kind, bounds }) =>
            kind === candidate.kind && measureOverlap(bounds, candidate.bounds) > MIN_DUPLICATE_OVERLAP;
        if (!objects.some(isSame)) {
            objects.push(candidate);
        }
    }
    return objects;
}

/** Resolves to the `{ kind, score, bounds }` of each person, animal and plaything in `layer`, likeliest first. */
export async function detectObjects(runner, layer) {
    const { rect } = layer;
    const largestCellSize = Math.max(...CELL_SIZES);
    const [width, height] = Object.values(getRasterSize(rect, LONG_EDGE / largestCellSize)).map(
        (cellCount) => cellCount * largestCellSize,
    );
    const pixelMap = runner.readLayer(layer, { rect, size: { width, height } });
    const { scores, classIndexes, distances } = await runner.runModel('objectDetector', [pixelMap]);
    const candidates = [];
    let index = 0;
    for (const cellSize of CELL_SIZES) {
        const [columnCount, rowCount] = [width / cellSize, height / cellSize];
        for (let cell = 0; cell < columnCount * rowCount; cell += 1, index += 1) {
            if (scores[index] > MIN_SCORE && classIndexes[index] in KINDS) {
                const [left, top, right, bottom] = distances.subarray(4 * index);
                const toX = (offset) => rect.x + (((cell % columnCount) + 0.5 + offset) / columnCount) * rect.width;
                const toY = (offset) =>
                    rect.y + ((Math.floor(cell / columnCount) + 0.5 + offset) / rowCount) * rect.height;
                const bounds = intersectRects(rect, createRect(toX(-left), toY(-top), toX(right), toY(bottom)));
                candidates.push({ kind: KINDS[classIndexes[index]], score: scores[index], bounds });
            }
        }
    }
    return removeDuplicateObjects(candidates);
}

import { createViewMapper } from '../photo/layers';
import { createSquare, getArea, getCenter, getLongEdge, intersectRects } from '../photo/rects';

const INPUT_SIZE = { width: 192, height: 192 };
// The model has one anchor per cell of a square grid. Each predicts a center, a size and six keypoints.
const ANCHOR_STRIDE = 4;
const ANCHORS_PER_ROW = INPUT_SIZE.width / ANCHOR_STRIDE;
const VALUES_PER_ANCHOR = 16;
const KEYPOINT_OFFSETS = [4, 6, 8, 10, 12, 14];

const VIEW_ANGLES = [0, 45, -45, 100, -100, 180];
const TILE_SHARE = 0.56;
const MIN_SCORE = 0.6;
/** Two detections are of one face when this share of the smaller one lies inside the other. */
const MIN_DUPLICATE_OVERLAP = 0.5;

export function isSameFace(first, second) {
    const overlap = getArea(intersectRects(first.bounds, second.bounds));
    return overlap > MIN_DUPLICATE_OVERLAP * Math.min(getArea(first.bounds), getArea(second.bounds));
}

/** Keeps the detection with the highest score of each face, in descending order of score. */
function removeDuplicates(detections) {
    const uniqueDetections = [];
    for (const detection of [...detections].sort((first, second) => second.score - first.score)) {
        if (!uniqueDetections.some((other) => isSameFace(other, detection))) {
            uniqueDetections.push(detection);
        }
    }
    return uniqueDetections;
}

async function detectInView(runner, layer, view) {
    const { regressors, scores } = await runner.runModel('faceDetector', runner.readLayer(layer, view));
    const { scale, mapPoint } = createViewMapper(view);

    function decodeAnchor(index) {
        const anchorX = ((index % ANCHORS_PER_ROW) + 0.5) * ANCHOR_STRIDE;
        const anchorY = (Math.floor(index / ANCHORS_PER_ROW) + 0.5) * ANCHOR_STRIDE;
        const values = regressors.subarray(index * VALUES_PER_ANCHOR);
        const decodePoint = (offset) => mapPoint(anchorX + values[offset], anchorY + values[offset + 1]);
        return {
            score: scores[index],
            bounds: createSquare(decodePoint(0), scale * Math.max(values[2], values[3])),
            keypoints: KEYPOINT_OFFSETS.map(decodePoint),
        };
    }

    const detections = [];
    for (let index = 0; index < scores.length; index += 1) {
        if (scores[index] >= MIN_SCORE) {
            detections.push(decodeAnchor(index));
        }
    }
    return detections;
}

/** The model finds only faces that are about upright and at least a twentieth of its view, so it gets several views. */
function listViews(rect) {
    const center = getCenter(rect);
    const tileSize = TILE_SHARE * getLongEdge(rect);
    const listOffsets = (length) => (length > tileSize ? [(tileSize - length) / 2, (length - tileSize) / 2] : [0]);
    const tiles = listOffsets(rect.width).flatMap((dx) =>
        listOffsets(rect.height).map((dy) => createSquare({ x: center.x + dx, y: center.y + dy }, tileSize)),
    );
    return [
        ...VIEW_ANGLES.map((angle) => ({ rect: createSquare(center, getLongEdge(rect)), size: INPUT_SIZE, angle })),
        ...tiles.map((tile) => ({ rect: tile, size: INPUT_SIZE })),
    ];
}

/**
 * Resolves to `{ score, bounds, keypoints }` of each likely face in `layer`, best first. The keypoints are the two
 * eyes, the nose, the mouth and the two ears.
 */
export async function detectFaces(runner, layer) {
    const detections = [];
    for (const view of listViews(layer.rect)) {
        detections.push(...(await detectInView(runner, layer, view)));
    }
    return removeDuplicates(detections);
}

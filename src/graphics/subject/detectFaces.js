import { clamp } from '../../utilities/clamp';
import { createViewMapper } from '../photo/layers';
import { createSquare, getCenter, getLongEdge } from '../photo/rects';
import { isDuplicate, removeDuplicates } from './detections';

const INPUT_SIZE = { width: 192, height: 192 };
// The model has one anchor per cell of a square grid. Each predicts a center, a size and six keypoints.
const ANCHOR_STRIDE = 4;
const ANCHORS_PER_ROW = INPUT_SIZE.width / ANCHOR_STRIDE;
const VALUES_PER_ANCHOR = 16;
const KEYPOINT_OFFSETS = [4, 6, 8, 10, 12, 14];

const VIEW_ANGLES = [0, 45, -45, 100, -100, 180];
// Tile sizes are shares of the long edge. Once a face is known, tiles are sized to find the rest of its group.
const TILE_SHARE = 0.56;
const MIN_GROUP_TILE_SHARE = 0.3;
const FACES_PER_GROUP_TILE = 7;
const MAX_TILE_STEP = 0.8;

const FACES_PER_CLOSE_VIEW = 4;

const MIN_SCORE = 0.5;

async function detectInView(runner, layer, view) {
    const { regressors, scores } = await runner.runModel('faceDetector', [runner.readLayer(layer, view)]);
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

/** Returns views of overlapping squares of `tileSize` that cover `rect`. */
function listTiles(rect, tileSize) {
    function listCenters(start, length) {
        const count = Math.max(1, Math.ceil((length - tileSize) / (MAX_TILE_STEP * tileSize)) + 1);
        const step = count > 1 ? (length - tileSize) / (count - 1) : 0;
        return Array.from({ length: count }, (_, index) => start + length / 2 + (index - (count - 1) / 2) * step);
    }
    return listCenters(rect.x, rect.width).flatMap((x) =>
        listCenters(rect.y, rect.height).map((y) => ({ rect: createSquare({ x, y }, tileSize), size: INPUT_SIZE })),
    );
}

/** The model finds only faces that are about upright and not too small for its view, so it gets several views. */
function listViews(rect, knownFaces) {
    const longEdge = getLongEdge(rect);
    if (knownFaces.length > 0) {
        const faceSize = Math.min(...knownFaces.map(({ bounds }) => bounds.width));
        return listTiles(rect, clamp(FACES_PER_GROUP_TILE * faceSize, MIN_GROUP_TILE_SHARE * longEdge, longEdge));
    }
    const [wholeView] = listTiles(rect, longEdge);
    return [...VIEW_ANGLES.map((angle) => ({ ...wholeView, angle })), ...listTiles(rect, TILE_SHARE * longEdge)];
}

/**
 * Resolves to `{ score, bounds, keypoints }` of each likely face in `layer` that is not among `knownFaces`, best first.
 * The keypoints are the two eyes, the nose, the mouth and the two ears.
 */
export async function detectFaces(runner, layer, knownFaces) {
    const detections = [];
    for (const view of listViews(layer.rect, knownFaces)) {
        detections.push(...(await detectInView(runner, layer, view)));
    }
    return removeDuplicates(detections).filter((detection) => !knownFaces.some((face) => isDuplicate(face, detection)));
}

/** Resolves to the detection of `face` in a close, upright view of it, or to undefined if that shows none. */
export async function redetectFace(runner, layer, face) {
    const rect = createSquare(getCenter(face.bounds), FACES_PER_CLOSE_VIEW * face.bounds.width);
    const detections = await detectInView(runner, layer, { rect, size: INPUT_SIZE });
    return removeDuplicates(detections).find((detection) => isDuplicate(face, detection));
}

import { createViewMapper } from '../photo/layers';
import { createSquare, getArea, getCenter, getLongEdge, intersectRects } from '../photo/rects';

const INPUT_SIZE = { width: 192, height: 192 };
// The model has one anchor per cell of a square grid. Each predicts a center, a size and six keypoints.
const ANCHOR_STRIDE = 4;
const ANCHORS_PER_ROW = INPUT_SIZE.width / ANCHOR_STRIDE;
const VALUES_PER_ANCHOR = 16;
const KEYPOINT_OFFSETS = [4, 6, 8, 10, 12, 14];

const MIN_SCORE = 0.4;
/** Two detections are of one face when this share of the smaller one lies inside the other. */
const MIN_DUPLICATE_OVERLAP = 0.5;

export function isSameFace(first, second) {
    const overlap = getArea(intersectRects(first.bounds, second.bounds));
    return overlap > MIN_DUPLICATE_OVERLAP * Math.min(getArea(first.bounds), getArea(second.bounds));
}

/** Keeps the detection with the highest score of each face, in descending order of score. */
export function removeDuplicates(detections) {
    const uniqueDetections = [];
    for (const detection of [...detections].sort((first, second) => second.score - first.score)) {
        if (!uniqueDetections.some((other) => isSameFace(other, detection))) {
            uniqueDetections.push(detection);
        }
    }
    return uniqueDetections;
}

/**
 * Resolves to `{ score, bounds, keypoints }` of each face that is about upright in `rect` of `layer`, once that is
 * tilted by `angle` degrees. The keypoints are the right and left eye, the nose, the mouth, and the right and left ear.
 */
export async function detectFaces(runner, layer, rect, angle = 0) {
    const view = { rect: createSquare(getCenter(rect), getLongEdge(rect)), size: INPUT_SIZE, angle };
    const { regressors, scores } = await runner.runModel('faceDetector', layer, view);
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
    return removeDuplicates(detections);
}

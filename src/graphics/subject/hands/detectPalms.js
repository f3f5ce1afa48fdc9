import { createViewMapper } from '../../photo/layers';
import { createSquare } from '../../photo/rects';

const INPUT_SIZE = { width: 192, height: 192 };
/** The model's anchors lie on a fine grid and then on a coarse one. */
const ANCHOR_GRIDS = [
    { firstIndex: 0, stride: 8, anchorsPerCell: 2 },
    { firstIndex: 1152, stride: 16, anchorsPerCell: 6 },
];
/** A center, a size and seven keypoints, of which the first is the wrist and the third the middle knuckle. */
const VALUES_PER_ANCHOR = 18;
/** Low, because the landmark model judges each palm again. */
const MIN_SCORE = 0.3;

function getAnchor(index) {
    const { firstIndex, stride, anchorsPerCell } = ANCHOR_GRIDS[index < ANCHOR_GRIDS[1].firstIndex ? 0 : 1];
    const cellIndex = Math.floor((index - firstIndex) / anchorsPerCell);
    const cellsPerRow = INPUT_SIZE.width / stride;
    return { x: ((cellIndex % cellsPerRow) + 0.5) * stride, y: (Math.floor(cellIndex / cellsPerRow) + 0.5) * stride };
}

/** Resolves to `{ score, bounds, wrist, knuckle }` of each likely palm in `square` of `layer`, with duplicates. */
export async function detectPalms(runner, layer, square) {
    const view = { rect: square, size: INPUT_SIZE };
    const { regressors, scores } = await runner.runModel('palmDetector', [runner.readLayer(layer, view)]);
    const { scale, mapPoint } = createViewMapper(view);
    const palms = [];
    for (let index = 0; index < scores.length; index += 1) {
        if (scores[index] >= MIN_SCORE) {
            const { x, y } = getAnchor(index);
            const values = regressors.subarray(index * VALUES_PER_ANCHOR);
            const [center, wrist, knuckle] = [0, 4, 8].map((offset) =>
                mapPoint(x + values[offset], y + values[offset + 1]),
            );
            palms.push({ score: scores[index], bounds: createSquare(center, scale * values[2]), wrist, knuckle });
        }
    }
    return palms;
}

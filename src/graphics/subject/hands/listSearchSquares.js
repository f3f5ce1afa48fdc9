import { createRange } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { getCentroid } from '../../drawing/shapes';
import { createSquare, getBoundingRect, getCenter, getLongEdge } from '../../photo/rects';
import { MASK_LEVEL } from '../modelRunner';
import { PART_CHANNELS } from '../segmentPeople';

const MAX_SQUARE_COUNT = 4;
/** In pixels of the parts. */
const SAMPLE_SPACING = 6;
// In face sizes. Skin that is nearer to a face is a neck.
const MIN_FACE_DISTANCE = 1.1;
const SQUARE_SIZE = 2.6;

function listSkinPoints({ width, height, data, rect }) {
    const columns = createRange(0, width - 1, SAMPLE_SPACING);
    return createRange(0, height - 1, SAMPLE_SPACING).flatMap((y) =>
        columns
            .filter((x) => data[4 * (y * width + x) + PART_CHANNELS.body] > MASK_LEVEL)
            .map((x) => ({ x: rect.x + (x * rect.width) / width, y: rect.y + (y * rect.height) / height })),
    );
}

/** Returns a square around the whole subject, then close ones around the bare skin that is farthest from its faces. */
export function listSearchSquares({ silhouette, faces, parts: [bodyParts] }, faceSize) {
    const bounds = getBoundingRect(silhouette.flat());
    const squares = [createSquare(getCenter(bounds), getLongEdge(bounds))];
    const size = SQUARE_SIZE * faceSize;
    const centers = faces.map((face) => getCenter(face.bounds));
    let points = listSkinPoints(bodyParts)
        .map((point) => ({ ...point, faceDistance: Math.min(...centers.map((center) => getDistance(point, center))) }))
        .filter(({ faceDistance }) => faceDistance > MIN_FACE_DISTANCE * faceSize)
        .sort((first, second) => second.faceDistance - first.faceDistance);
    while (points.length > 0 && squares.length < MAX_SQUARE_COUNT) {
        const [tip] = points;
        const center = getCentroid(points.filter((point) => getDistance(point, tip) < faceSize));
        squares.push(createSquare(center, size));
        points = points.filter((point) => getDistance(point, center) > size / 2);
    }
    return squares;
}

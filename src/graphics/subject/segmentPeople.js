// Parts are `{ width, height, data, rect, angle }`: a pixel map of (hair, face skin, body skin) over a tilted rect of
// the photo. Clothes, hats, glasses and the background are black.
import { createRange } from '../../utilities/math/series';
import { movePoint } from '../drawing/shapes';
import { findSharpestLayer } from '../photo/layers';
import { createSquare, getBoundingRect, getCenter, getCorners, getLongEdge, intersectRects } from '../photo/rects';
import { getRollDegrees } from './faceKeypoints';
import { MASK_LEVEL } from './modelRunner';

export const PART_CHANNELS = { hair: 0, face: 1, body: 2 };

const INPUT_SIZE = { width: 256, height: 256 };
// In face sizes.
const BODY_SQUARE = { size: 12, drop: 3.5 };
const HEAD_SIZE = 2.8;
/** Bounds the inference time of a group, whose neighbors share a view. */
const MAX_HEAD_VIEW_COUNT = 3;
/** A view of a head adds nothing unless it magnifies by this factor or turns by this many degrees. */
const MIN_CHANGE = { zoom: 1.5, angle: 25 };

/** Returns the square that holds the bodies of `faces`, as far as they lie in `photoRect`. */
export function getBodyRect(faces, photoRect) {
    const corners = faces.flatMap(({ bounds }) => {
        const center = movePoint(getCenter(bounds), 0, BODY_SQUARE.drop * bounds.width);
        return getCorners(createSquare(center, BODY_SQUARE.size * bounds.width));
    });
    const bounds = intersectRects(photoRect, getBoundingRect(corners));
    const size = getLongEdge(bounds);
    // A body must end at the lower edge of the square, as it does in a photo.
    return { ...createSquare(getCenter(bounds), size), y: bounds.y + bounds.height - size };
}

/** Resolves to the mask of the people in a view of `layer`, with their `parts` and their `accessoryMask`. */
export async function segmentPeople(runner, layer, { rect, angle = 0 } = layer) {
    const pixelMap = runner.readLayer(layer, { rect, angle, size: INPUT_SIZE });
    const { mask, parts, accessories } = await runner.runModel('personSegmenter', [pixelMap]);
    const createMap = (data) => ({ ...INPUT_SIZE, data, rect, angle });
    return {
        ...runner.createMask(createMap(mask)),
        parts: createMap(parts),
        accessoryMask: runner.createMask(createMap(accessories)),
    };
}

export function isBareSkin({ width, height, data, rect }, { x, y }) {
    const column = Math.floor(((x - rect.x) / rect.width) * width);
    const row = Math.floor(((y - rect.y) / rect.height) * height);
    return data[4 * (row * width + column) + PART_CHANNELS.body] > MASK_LEVEL;
}

function createHeadView(faces) {
    const bounds = getBoundingRect(
        faces.flatMap((face) => getCorners(createSquare(getCenter(face.bounds), HEAD_SIZE * face.bounds.width))),
    );
    return {
        rect: createSquare(getCenter(bounds), getLongEdge(bounds)),
        angle: faces.length === 1 ? getRollDegrees(faces[0].keypoints) : 0,
    };
}

/** Resolves to the parts of those heads that are too small or too tilted in the last of `layers`. */
export async function segmentHeads(runner, layers, faces) {
    const sortedFaces = [...faces].sort((first, second) => first.bounds.x - second.bounds.x);
    const groupSize = Math.ceil(faces.length / MAX_HEAD_VIEW_COUNT);
    const maxSize = getLongEdge(layers[layers.length - 1].rect) / MIN_CHANGE.zoom;
    const masks = [];
    for (const startIndex of createRange(0, faces.length - 1, groupSize)) {
        const group = sortedFaces.slice(startIndex, startIndex + groupSize);
        const view = createHeadView(group);
        if (view.rect.width < maxSize || Math.abs(view.angle) > MIN_CHANGE.angle) {
            masks.push(await segmentPeople(runner, findSharpestLayer(layers, group[0].bounds), view));
        }
    }
    return masks.map(({ parts }) => parts);
}

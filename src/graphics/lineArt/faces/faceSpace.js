import { getDirection } from '../../drawing/curves';
import { CHIN, FOREHEAD_TOP, NOSE_TIP, SIDES } from './landmarks';
import { getCentroid } from './shapes';

// Face space has its origin at the center of the face and y pointing to the chin. A face is about 100 units tall,
// so every length in this directory is a percentage of the face's height unless it says otherwise.

const FACE_HEIGHT = 100;
const FACE_WIDTH = 84;

export const getDistance3d = (first, second) => Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);

/** `origin` and the unit vector `down` are in picture units, and `scale` is picture units per unit. */
export function createFaceSpace({ origin, down, scale }) {
    return {
        origin,
        scale,
        rollDegrees: (Math.atan2(-down.x, down.y) * 180) / Math.PI,
        fromPicture: ({ x, y }) => ({
            x: ((x - origin.x) * down.y - (y - origin.y) * down.x) / scale,
            y: ((x - origin.x) * down.x + (y - origin.y) * down.y) / scale,
        }),
        toPicture: ({ x, y }) => ({
            x: origin.x + scale * (x * down.y + y * down.x),
            y: origin.y + scale * (y * down.y - x * down.x),
        }),
    };
}

/** The scale comes from distances in three dimensions, so it does not change as the head turns. */
export function createMeshSpace(landmarks) {
    const [top, chin] = [landmarks[FOREHEAD_TOP], landmarks[CHIN]];
    const [left, right] = SIDES.map(({ tragus }) => landmarks[tragus]);
    return createFaceSpace({
        origin: getCentroid([top, chin, landmarks[NOSE_TIP], left, right]),
        down: getDirection(top, chin),
        scale: (getDistance3d(top, chin) + getDistance3d(left, right)) / (FACE_HEIGHT + FACE_WIDTH),
    });
}

export function mapInkToPicture({ strokes, fills }, { toPicture, scale }) {
    return {
        strokes: strokes.map(({ points, width, isClosed }) => ({
            points: points.map(toPicture),
            width: width * scale,
            isClosed,
        })),
        fills: fills.map((contours) => contours.map((points) => points.map(toPicture))),
    };
}

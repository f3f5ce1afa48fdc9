import { getDirection } from '../../drawing/curves';
import { CHIN, FOREHEAD_TOP, NOSE_TIP, SIDES } from './landmarks';

// Face space has its origin at the center of the face and y pointing to the chin. A face is about 100 units tall,
// so every length in this directory is a percentage of the face's height unless it says otherwise.

const FACE_HEIGHT = 100;
const FACE_WIDTH = 84;

const getDistance3d = (first, second) => Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);

/** Returns the mapping between picture units and the face space of `landmarks`. `scale` is picture units per unit. */
export function createFaceSpace(landmarks) {
    const [top, chin, nose] = [landmarks[FOREHEAD_TOP], landmarks[CHIN], landmarks[NOSE_TIP]];
    const [left, right] = SIDES.map(({ tragus }) => landmarks[tragus]);
    const scale = (getDistance3d(top, chin) + getDistance3d(left, right)) / (FACE_HEIGHT + FACE_WIDTH);
    const down = getDirection(top, chin);
    const origin = {
        x: (top.x + chin.x + nose.x + left.x + right.x) / 5,
        y: (top.y + chin.y + nose.y + left.y + right.y) / 5,
    };
    return {
        scale,
        origin,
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

// Face space has its origin in the middle of a person's or a pet's face, and y pointing to the chin.
import { mapInk } from '../../drawing/drawing';

/** The height of a person's face. */
export const FACE_SIZE = 100;
/** The signs of x on the left and on the right. */
export const SIDES = [-1, 1];

/** `origin` and the unit vector `down` are in picture units, and `scale` is picture units per unit. */
export function createFaceSpace({ origin, down, scale }) {
    return {
        origin,
        down,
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

export function mapInkToPicture(ink, { toPicture, scale }) {
    return mapInk(ink, (points) => points.map(toPicture), scale);
}

// A pet's head has the same kind of space as a human face: its origin is the detected nose, y points to the chin, and
// the eyes of a front view are EYE_DISTANCE apart. Every length in this directory is in these units.
import { getDistance } from '../../drawing/curves';
import { createEllipse, getCentroid } from '../../drawing/shapes';
import { createFaceSpace, SIDES } from '../featureKit/faceSpace';

export const EYE_DISTANCE = 40;
/** Beyond this turn, the muzzle hides the cheek on the far side. */
const MAX_FRONT_TURN = 0.3;
/** A muzzle that is shorter than this, from the eyes to the top of the nose, is flat. */
const MIN_BRIDGE_LENGTH = 7;
export const CIRCLE = createEllipse({ x: 0, y: 0 }, 1, 1, 14);

/** Returns the clockwise tilt in radians that puts the nose of a profile that looks up back below its eye. */
function getProfileTilt({ eyes: [eye], nose }) {
    return Math.sign(eye.x - nose.x) * Math.max(0, 0.2 - Math.atan2(nose.y - eye.y, Math.abs(nose.x - eye.x)));
}

/**
 * Returns the `space` of a pet of the Picture, and its parts in that space. `turn` is how far the nose points to the
 * right: 0 in a front view, and about 1 in profile.
 */
export function locateHead(pet) {
    const isProfile = pet.eyes.length === 1;
    const radians = isProfile ? getProfileTilt(pet) : (pet.angle * Math.PI) / 180;
    const down = { x: -Math.sin(radians), y: Math.cos(radians) };
    // A turn shortens the distance between the eyes, and a flat face shortens their distance from the nose.
    const size = Math.max((isProfile && pet.isCat ? 1.5 : 0.95) * pet.size, isProfile ? 0 : getDistance(...pet.eyes));
    const space = createFaceSpace({ origin: pet.nose, down, scale: size / EYE_DISTANCE });
    const eyePoints = pet.eyes.map(space.fromPicture);
    return {
        space,
        eyePoints,
        isProfile,
        isCat: pet.isCat,
        bodyRect: pet.bodyRect,
        isDistant: pet.isDistant,
        isGuessed: pet.isGuessed,
        isTabby: pet.isCat && pet.traits.tabby > 0,
        breed: pet.breed,
        hasLongFur: pet.breed.coat !== 'short',
        hasBeard: pet.breed.coat === 'shaggy' && !isProfile,
        eyeEvidence: Math.max(...pet.eyeEvidences),
        turn: -getCentroid(eyePoints).x / EYE_DISTANCE,
    };
}

export const isFarSide = (side, turn) => side * turn > MAX_FRONT_TURN;

export const listVisibleSides = ({ isProfile, turn }) => (isProfile ? [turn > 0 ? -1 : 1] : SIDES);

/** Returns the eye on `side`, or the only one of a profile. */
export const getEye = ({ eyes }, side) => eyes[side > 0 ? eyes.length - 1 : 0];

export const isFlatFace = ({ eyes, nose }) => nose.y - nose.radiusY - getCentroid(eyes).y <= MIN_BRIDGE_LENGTH;

export const isFrontView = (turn) => Math.abs(turn) <= MAX_FRONT_TURN;

/**
 * Returns `shape`, whose points are within about 1 of its origin, placed in `frame`: `{ x, y, radiusX, radiusY }` and
 * optionally `tilt`, the change of y per x, and `slant`, the change of x per y. A negative `radiusX` mirrors it.
 */
export function placeShape(shape, { x, y, radiusX, radiusY, tilt = 0, slant = 0 }, margin = 0) {
    const scaleX = radiusX + Math.sign(radiusX) * margin;
    const scaleY = radiusY + margin;
    return shape.map((point) => ({
        x: x + scaleX * point.x + slant * scaleY * point.y,
        y: y + scaleY * point.y + tilt * scaleX * point.x,
    }));
}

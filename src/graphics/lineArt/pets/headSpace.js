// A pet's head has the same kind of space as a human face: its origin is the nose, y points to the chin, and the eyes of a front view are
// EYE_DISTANCE apart. Every length in this directory is in these units.
import { getDistance } from '../../drawing/curves';
import { getCentroid, movePoint } from '../../drawing/shapes';
import { createFaceSpace } from '../featureKit/faceSpace';

const EYE_DISTANCE = 40;

/**
 * Returns the `space` of a pet of the Picture, and its parts in that space. `turn` is how far the nose points to the
 * right: 0 in a front view, and about 1 in profile.
 */
export function locateHead(pet) {
    const radians = (pet.angle * Math.PI) / 180;
    const down = { x: -Math.sin(radians), y: Math.cos(radians) };
    const isProfile = pet.eyes.length === 1;
    // A turn shortens the distance between the eyes, and a flat face shortens their distance from the nose.
    const size = Math.max(0.95 * pet.size, isProfile ? 0 : getDistance(...pet.eyes));
    const space = createFaceSpace({ origin: pet.nose, down, scale: size / EYE_DISTANCE });
    const eyes = pet.eyes.map(space.fromPicture);
    return {
        space,
        eyes,
        isProfile,
        isCat: pet.isCat,
        turn: -getCentroid(eyes).x / EYE_DISTANCE,
    };
}

/** Returns the points of `template`, a list of `[x, y]`, stretched by the radii of `ellipse` and moved to its center. */
export function fitTemplate(template, { center, radiusX, radiusY }) {
    return template.map(([x, y]) => movePoint(center, x * radiusX, y * radiusY));
}

/** Completes the right half of a closed template, whose first and last points lie on its axis. */
export function mirrorTemplate(half) {
    return [
        ...half,
        ...half
            .slice(1, -1)
            .reverse()
            .map(([x, y]) => [-x, y]),
    ];
}

import { createRange } from '../../../../../utilities/math/series';
import { getCentroid, movePoint } from '../../../../drawing/shapes';
import { SIDES } from '../../../featureKit/faceSpace';

// Above the eyes, in the space of pets/headSpace.js. A mask that is higher has filled the gap between the ears.
const MAX_SKULL_HEIGHT = 38;
const MIN_RISE = 10;

/** Returns the kind of ears of a `head` of pets/measurePets.js. Within a breed, some dogs prick theirs and some do not. */
export function readEars({ breed, eyes, edges, isGuessed, isProfile }) {
    const bridge = getCentroid(eyes);
    const measureHeight = (x) =>
        createRange(20, 110, 4).findLast((y) => edges.isOnSubject(movePoint(bridge, x, -y))) ?? 0;
    const skull = Math.min(...[-12, 0, 12].map(measureHeight));
    const rises = SIDES.map((side) => Math.max(...createRange(20, 68, 8).map((x) => measureHeight(side * x))) - skull);
    const isShown = !isGuessed && !isProfile && edges.isInPicture(movePoint(bridge, 0, -2 * MAX_SKULL_HEIGHT));
    const isFlat = isShown && skull < MAX_SKULL_HEIGHT && Math.max(...rises) < MIN_RISE;
    return isFlat && !breed.isCat && breed.ears === 'tall' ? 'folded' : breed.ears;
}

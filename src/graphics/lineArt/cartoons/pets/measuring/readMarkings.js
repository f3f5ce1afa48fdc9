// Lengths are in the space of pets/body/measureBody.js, where the eyes are 40 apart.
import { createRange } from '../../../../../utilities/math/series';
import { getDistance } from '../../../../drawing/curves';
import { movePoint } from '../../../../drawing/shapes';
import { findBlaze } from '../../../pets/blaze';
import { CHEST_RADIUS, isLargePatch, MIN_SPOT_COUNT } from '../../../pets/body/outlineCoat';
import { findBrowSpots } from '../../../pets/browSpots';
import { findMask } from '../../../pets/mask';

const HEAD = { x: 0, y: 2, radius: 46 };
const CHEST = { x: 0, y: 90 };

/** Returns the marking of a face as the photo shows it, or else as its `breed` has it. */
function readFace(head, breed) {
    const { patch, edges, isTabby, isGuessed } = head;
    if (isGuessed || ['cheeks', 'jowls'].includes(breed.face) || ['shaggy', 'curly'].includes(breed.coat)) {
        return breed.face;
    }
    const conditions = {
        stripes: isTabby,
        // The fold over a flat muzzle does not stop a blaze in long fur.
        blaze:
            findBlaze(patch, { ...head, ...(breed.coat === 'long' && { muzzleFold: null }) }, edges.isOnSubject)
                .length > 0,
        mask: breed.isCat && breed.coat === 'long' && findMask(patch, head, edges.isOnSubject).length > 0,
        browSpots: !breed.isCat && findBrowSpots(patch, head).length > 0,
    };
    return Object.keys(conditions).find((name) => conditions[name]) ?? breed.face;
}

/** Fur is gray, brown or yellow, and black fur can be bluish. */
const isDyed = ({ lightness, redness, yellowness }) =>
    redness > 26 + 1.5 * Math.max(0, yellowness) || (lightness > 90 && yellowness < -34);

/** A collar or a harness is a dyed band across the neck, wider than a tongue. */
function showsCollar({ edges, getColor }) {
    const isOnBand = (point) =>
        isDyed(getColor(point)) && [-8, 8].every((dx) => edges.isOnSubject(movePoint(point, dx, 0)));
    const measureBand = (x) => createRange(30, 110, 4).filter((y) => isOnBand({ x, y })).length;
    const columns = createRange(-60, 60, 5)
        .map(measureBand)
        .filter((sampleCount) => sampleCount > 0 && sampleCount < 6);
    return columns.length > 6;
}

/** Returns the `face` and the `pattern` of a `body`, and whether it `hasSocks` and `hasCollar`. */
export function readMarkings(body, breed) {
    const { pet, findPatches, findSpots } = body;
    const isHidden = (point) => getDistance(point, HEAD) < HEAD.radius;
    const face = readFace(pet, breed);
    const patches = !pet.isGuessed && !breed.isHairless ? findPatches(isHidden) : [];
    const bodyPatches = patches.filter((line) => line.some((point) => getDistance(point, CHEST) > CHEST_RADIUS));
    const isSpotted = () =>
        breed.coat === 'short' && findSpots().filter((spot) => !isHidden(spot)).length >= MIN_SPOT_COUNT;
    const plainPattern =
        bodyPatches.some(isLargePatch) && breed.pattern === 'plain' && face !== 'mask' ? 'patches' : breed.pattern;
    const isTwoTone = ['blaze', 'browSpots', 'cheeks', 'jowls'].includes(face);
    return {
        face,
        pattern: face === 'stripes' && breed.isCat ? (isSpotted() ? 'spots' : 'stripes') : plainPattern,
        hasSocks: isTwoTone || (breed.isCat && face === 'mask'),
        hasCollar: !pet.isGuessed && breed.coat === 'short' && showsCollar(body),
    };
}

// Lengths are in the space of pets/body/measureBody.js, where the eyes are 40 apart.
import { getMedian } from '../../../../../utilities/math/series';
import { getDistance, interpolatePoints } from '../../../../drawing/curves';
import { createShape, getCentroid, movePoint, positionShape } from '../../../../drawing/shapes';
import { findCollar } from '../../../pets/body/findCollar';
import { CHEST_RADIUS, isLargePatch, MIN_SPOT_COUNT } from '../../../pets/body/outlineCoat';
import { findBrowSpots } from '../../../pets/browSpots';
import { findMask } from '../../../pets/mask';

const HEAD = { x: 0, y: 2, radius: 46 };
const CHEST = { x: 0, y: 90 };
/** In levels of whiteness. The gleam on a black muzzle is darker. */
const BLAZE = { minLevel: 195, minContrast: 100 };
/** From the right eye. */
// prettier-ignore
const EYE_SURROUND = createShape([[0, -13], [9, -9], [12, 0], [9, 10], [0, 14]]);
/** A cartoon's analysis has no boundaries, which give half of the support of an edge. */
const SUPPORT_GAIN = 2;

const isOnHead = (point) => getDistance(point, HEAD) < HEAD.radius;

function showsBlaze({ pet: { eyes, nose, space: headSpace }, space, getWhiteness }) {
    const readLevels = (points) => points.map((point) => getWhiteness(space.fromPicture(headSpace.toPicture(point))));
    const bridge = getCentroid(eyes);
    const level = Math.max(...readLevels([movePoint(bridge, 0, -14), bridge, interpolatePoints(bridge, nose, 0.4)]));
    const isDarker = (eye) =>
        level - getMedian(readLevels(positionShape(EYE_SURROUND, eye, Math.sign(eye.radiusX)))) > BLAZE.minContrast;
    return eyes.length === 2 && level > BLAZE.minLevel && eyes.some(isDarker);
}

/** Returns the marking of a face as the photo shows it, or else as its `breed` has it. */
function readFace(body, breed) {
    const { pet: head } = body;
    const { patch, edges, isTabby, isGuessed } = head;
    if (
        isGuessed ||
        breed.isHairless ||
        ['cheeks', 'jowls'].includes(breed.face) ||
        ['shaggy', 'curly'].includes(breed.coat)
    ) {
        return breed.face;
    }
    const conditions = {
        stripes: isTabby && breed.isCat,
        blaze: showsBlaze(body),
        mask: breed.isCat && breed.coat === 'long' && findMask(patch, head, edges.isOnSubject).length > 0,
        browSpots: !breed.isCat && findBrowSpots(patch, head).length > 0,
    };
    return Object.keys(conditions).find((name) => conditions[name]) ?? breed.face;
}

/** A pet with white patches nearly always has white on its face. On any other, they are a shadow or a cushion. */
function readPattern({ findPatches, findSpots }, breed, face) {
    if (face === 'stripes') {
        const isSpotted =
            breed.coat === 'short' && findSpots().filter((spot) => !isOnHead(spot)).length >= MIN_SPOT_COUNT;
        return isSpotted ? 'spots' : 'stripes';
    }
    const isOnFlank = (line) => isLargePatch(line) && line.some((point) => getDistance(point, CHEST) > CHEST_RADIUS);
    return breed.pattern === 'plain' && face === 'blaze' && findPatches(isOnHead).some(isOnFlank)
        ? 'patches'
        : breed.pattern;
}

function showsCollar({ pet, edges, getColor }) {
    const rateCurve = (points) => SUPPORT_GAIN * edges.rateCurve(points);
    return (
        !pet.isGuessed &&
        findCollar({ turn: pet.turn, isHidden: isOnHead, getColor }, { ...edges, rateCurve }).length > 0
    );
}

/** A pet with a second color on its `face` has it on its paws too. */
export const impliesSocks = (face) => face !== 'plain' && face !== 'stripes';

/** Returns the `face` and the `pattern` of a `body`, and whether it `hasSocks` and `hasCollar`. */
export function readMarkings(body, breed) {
    const face = readFace(body, breed);
    return {
        face,
        pattern: readPattern(body, breed, face),
        hasSocks: impliesSocks(face),
        hasCollar: showsCollar(body),
    };
}

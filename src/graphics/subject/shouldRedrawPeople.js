// Tracing keeps most of a likeness, which suits the sharp portrait of one adult. Groups and limbs come out tangled, though,
// a veil shapeless, and a child's clothes as scraps of prints and folds.
import { getBounds, getSignedArea } from '../drawing/curves';
import { getCentroid } from '../drawing/shapes';
import { isChild, isClassified } from './classes/classifyFaces';
import { findProp, findSmallPetSpecies } from './classes/identifySubject';

/** In pixels of the photo. Below this width of a face, its head is too blurred to fill a page. */
const MIN_SHARP_PIXEL_COUNT = 105;
/** In face sizes: the height of a portrait, and how far below its face a hand can rest on the chin. */
const MAX_PORTRAIT_SIZES = { height: 5, hand: 1.2 };
/** In square face sizes. A larger thing, such as a bouquet, is a part of the portrait. */
const MAX_HELD_AREA = 0.9;

function isPortrait({ bounds, garments }, { silhouette, cutLine, hands, accessories }) {
    const { top, bottom } = getBounds(silhouette.flat());
    const isLargeHeldThing = (contour) =>
        getCentroid(contour).y > bounds.y + 1.5 * bounds.height &&
        getSignedArea(contour) > MAX_HELD_AREA * bounds.width ** 2;
    const isAtChin = ({ joints }) =>
        joints.some(
            ({ x, y }) =>
                x > bounds.x && x < bounds.x + bounds.width && y < bounds.y + MAX_PORTRAIT_SIZES.hand * bounds.height,
        );
    const isClose = (cutLine ?? bottom) - top < MAX_PORTRAIT_SIZES.height * bounds.width;
    return accessories.some(isLargeHeldThing) || (isClose && hands.every(isAtChin) && !(garments.veil > 0.6));
}

/** `faces` are those of `analysis` that belong to its subject. A crowd, or a horse, has no cartoon. */
export function shouldRedrawPeople(faces, analysis) {
    const needsCartoon = (face) =>
        isChild(face) || face.pixelCount < MIN_SHARP_PIXEL_COUNT || !isPortrait(face, analysis);
    const hasOtherAnimal =
        analysis.animals.some(({ kind }) => kind !== 'toy') ||
        analysis.pets.some(({ isOtherSpecies }) => isOtherSpecies);
    if (hasOtherAnimal && !findSmallPetSpecies(analysis)) {
        return false;
    }
    const people = faces.filter(isClassified);
    return people.length > 1 || people.some((face) => needsCartoon(face) || findProp(analysis) !== null);
}

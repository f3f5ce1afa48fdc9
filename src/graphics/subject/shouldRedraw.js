// Traced, groups and limbs come out tangled, hair shapeless, and clothes as scraps of prints and folds. People and pets
// are therefore redrawn, unless that would lose what the photo is about.
import { getSignedArea } from '../drawing/curves';
import { getCentroid } from '../drawing/shapes';
import { isChild, isClassified } from './classes/classifyFaces';
import { getProfileDirection } from './faceKeypoints';
import { MIN_PRESENCE_LOGIT } from './findFaces';
import { containsFace } from './removeSpecks';

/** In pixels of the photo. Below this width of a face, its head is too blurred to fill a page. */
const MIN_SHARP_PIXEL_COUNT = 105;
/** In square face sizes. A larger thing, such as a bouquet, is a part of the portrait. */
const MAX_HELD_AREA = 0.9;

/** The landmarks do not fit it. */
const isProfile = ({ keypoints, presenceLogit }) =>
    getProfileDirection(keypoints) !== 0 && presenceLogit < MIN_PRESENCE_LOGIT;

const holdsLargeThing = ({ bounds }, { accessories }) =>
    accessories.some(
        (contour) =>
            getCentroid(contour).y > bounds.y + 1.5 * bounds.height &&
            getSignedArea(contour) > MAX_HELD_AREA * bounds.width ** 2,
    );

/** At the same distance, a person's face is at least twice as wide as a pet's eyes are apart. */
const isFarBehindPets = ({ bounds, bodyRect }, { pets }) =>
    !bodyRect && pets.some(({ size, isGuessed }) => !isGuessed && bounds.width < 0.9 * size);

/** The position of such a face is too rough to test against a mask. */
export const isGuessedFromBody = ({ isGuessed, bodyRect }) => Boolean(isGuessed && bodyRect);

export const selectCartoonFaces = (analysis) =>
    analysis.faces.filter(
        (face) =>
            (isGuessedFromBody(face) || containsFace(analysis.silhouette, face)) && !isFarBehindPets(face, analysis),
    );

const listAnimals = ({ pets, animals }) => [...pets, ...animals].filter(({ kind, breed }) => breed || kind !== 'toy');

/** A fox or an eagle has no cartoon, so it is traced with whoever is beside it. */
const lacksCartoon = ({ breed, isWild }) => !breed || isWild;

/**
 * True if the people with `faces`, who belong to the subject of `analysis`, and its pets are better redrawn than
 * traced.
 */
export function shouldRedraw(faces, analysis) {
    const people = faces.filter(isClassified);
    const animals = listAnimals(analysis);
    // A crowd has no cartoon either.
    if (animals.some(lacksCartoon) || analysis.isPetPortrait || (faces.length > 0 && people.length === 0)) {
        return false;
    }
    const needsCartoon = (face) =>
        isChild(face) ||
        face.pixelCount < MIN_SHARP_PIXEL_COUNT ||
        Boolean(analysis.prop) ||
        isProfile(face) ||
        !holdsLargeThing(face, analysis);
    return animals.length > 0 || people.length > 1 || people.some(needsCartoon);
}

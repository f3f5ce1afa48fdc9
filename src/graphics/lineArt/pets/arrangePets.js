import { intersectContours, offsetContours, subtractContours, uniteContours } from '../../drawing/clipping';
import { containsPoint } from '../../drawing/curves';
import { mapRegion } from '../../drawing/shapes';
import { stackParts } from '../anatomy/parts';
import { getPixelLength } from '../workingPixels';
import { isBust, locateBridge, measureBody } from './body/measureBody';
import { outlineCoat } from './body/outlineCoat';
import { redrawBodies } from './body/redrawBodies';
import { smoothSilhouette } from './body/smoothSilhouette';
import { fitHead, redrawHead } from './finishHead';
import { placeShape } from './headSpace';
import { TONGUE } from './measureTongue';

function stackHead({ space, parts, edges, mouth: { tongue } }) {
    const frontContours = tongue ? [placeShape(TONGUE, tongue, 1)] : [];
    return { space, parts, lines: stackParts(parts, frontContours, edges) };
}

function stackBody(body) {
    const { space, edges, frontContours, limbs = [] } = body;
    const coat = outlineCoat(body);
    const [nearLegs, otherLimbs] = [true, false].map((isNear) =>
        limbs.filter((limb) => Boolean(limb.isNear) === isNear),
    );
    const [patches, otherMarkings] = [true, false].map((isPatch) =>
        coat.filter((part) => Boolean(part.isPatch) === isPatch),
    );
    const parts = [...otherMarkings, ...nearLegs, ...patches, ...otherLimbs];
    return { space, parts, lines: stackParts(parts, frontContours, edges) };
}

/** Returns `silhouette` with the parts that a mask can cut off: a cat's pale muzzle and a dark ear. */
function includeParts(silhouette, { pets, size }) {
    const addedRegion = uniteContours(pets.map(({ missingRegion }) => missingRegion));
    // The silhouette is left open where it touches the picture's edge, so no added part may.
    const innerRegion = offsetContours(pets[0].pictureRegion, -2 * getPixelLength(size));
    const gaps = pets.flatMap(({ gapContours, space }) => mapRegion(gapContours, space.toPicture));
    return uniteContours([subtractContours(silhouette, gaps), intersectContours(addedRegion, innerRegion)]);
}

/** Only dogs and cats have bodies to draw. */
const canRedrawAnimals = ({ canComplete, animals, pets }) =>
    canComplete && animals.length === 0 && !pets.some(({ isOtherSpecies }) => isOtherSpecies);

/** Returns the result of redrawBodies for the pets of `results`, whose fur is `region`. */
function redrawPets(results, region, renderer) {
    const pets = results.pets.map(redrawHead);
    return redrawBodies(pets.map((pet) => measureBody(pet, region, { ...results, pets }, renderer)));
}

/** Returns `{ silhouette, heads, bodies, isRedrawn, isComplete }`. Beside a traced person, a pet has only a head. */
function listBodies(results, renderer) {
    const { pets, picture } = results;
    const isSubject = pets.length > 0 && containsPoint(picture.silhouette ?? [], locateBridge(pets[0]));
    const isAlone = isSubject && picture.faces.length === 0;
    const isPortrait = isAlone && pets.length === 1 && isBust(pets[0], results);
    if (isAlone && !isPortrait && canRedrawAnimals(picture)) {
        return { ...redrawPets(results, picture.silhouette, renderer), isRedrawn: true, isComplete: true };
    }
    const heads = pets.map((pet) => fitHead(pet, picture));
    const fittedResults = { ...results, pets: heads };
    const silhouette = isAlone ? smoothSilhouette(fittedResults) : picture.silhouette;
    return {
        silhouette: isSubject ? includeParts(silhouette, fittedResults) : silhouette,
        heads,
        // The bodies of a group share one silhouette, so they get only traced outlines.
        bodies: isAlone && heads.length === 1 ? [measureBody(heads[0], silhouette, fittedResults, renderer)] : [],
        isComplete: isPortrait,
    };
}

const stackPets = ({ heads, bodies, ...arrangement }) => ({
    ...arrangement,
    pets: heads,
    stacks: [...heads.map(stackHead), ...bodies.map(stackBody)],
});

/** Returns the arrangement of anatomy/index.js for the pets of the picture. */
export const arrangePets = (results, renderer) => stackPets(listBodies(results, renderer));

/** Returns the `silhouette` and the `stacks` of the pets that are redrawn beside people, from their fur. */
export function redrawCompanions(results, renderer) {
    const { furRegion, silhouette } = results.picture;
    return stackPets(redrawPets(results, intersectContours(furRegion, silhouette), renderer));
}

import { intersectContours, offsetContours, subtractContours, uniteContours } from '../../drawing/clipping';
import { indexRegion } from '../../drawing/clipRegion';
import { containsPoint } from '../../drawing/curves';
import { mapRegion } from '../../drawing/shapes';
import { stackParts } from '../anatomy/parts';
import { getPixelLength } from '../workingPixels';
import { isBust, locateBridge, measureBody } from './body/measureBody';
import { outlineCoat } from './body/outlineCoat';
import { redrawBodies } from './body/redrawBodies';
import { smoothSilhouette } from './body/smoothSilhouette';
import { placeShape } from './headSpace';
import { TONGUE } from './measureTongue';

function stackHead({ space, parts, skull, edges, isHeadOnly, mouth: { tongue } }) {
    const frontContours = tongue ? [placeShape(TONGUE, tongue, 1)] : [];
    const innerParts = parts.filter((part) => !(isHeadOnly && part === skull));
    return { space, parts, lines: stackParts(innerParts, frontContours, edges) };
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

/** Returns `{ silhouette, heads, bodies, isRedrawn, isComplete }`. Beside a person, a pet has only a head. */
function listBodies(results, renderer) {
    const { pets: heads, picture } = results;
    if (heads.length === 0 || !containsPoint(picture.silhouette ?? [], locateBridge(heads[0]))) {
        return { silhouette: picture.silhouette, heads, bodies: [] };
    }
    if (picture.faces.length > 0 || heads[0].isHeadOnly) {
        return { silhouette: includeParts(picture.silhouette, results), heads, bodies: [] };
    }
    const silhouette = smoothSilhouette(results);
    const bodies = heads.map((pet) => measureBody(pet, silhouette, results, renderer));
    const areBusts = bodies.every(isBust);
    if (picture.canComplete && picture.animals.length === 0 && !areBusts) {
        return { ...redrawBodies(bodies), isRedrawn: true, isComplete: true };
    }
    // The bodies of a group share one silhouette, so they get only traced outlines.
    const isAlone = bodies.length === 1;
    return {
        silhouette: includeParts(silhouette, results),
        heads,
        bodies: isAlone ? bodies : [],
        isComplete: isAlone && areBusts,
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
    const { pets, picture } = results;
    const fur = intersectContours(picture.furRegion, picture.silhouette);
    const isInFur = indexRegion(fur).containsPoint;
    const bodies = pets
        .map((pet) => measureBody(pet, fur, results, renderer))
        .map((body) => ({
            ...body,
            findPatches: () => [],
            edges: { ...body.edges, isOnSubject: (point) => isInFur(body.space.toPicture(point)) },
        }));
    return stackPets(redrawBodies(bodies));
}

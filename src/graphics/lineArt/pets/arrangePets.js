import { intersectContours, offsetContours, subtractContours, uniteContours } from '../../drawing/clipping';
import { containsPoint } from '../../drawing/curves';
import { mapRegion } from '../../drawing/shapes';
import { stackParts } from '../anatomy/parts';
import { getPixelLength } from '../workingPixels';
import { locateBridge, measureBody } from './body/measureBody';
import { outlineCoat } from './body/outlineCoat';
import { smoothSilhouette } from './body/smoothSilhouette';
import { fitHead } from './finishHead';
import { placeShape } from './headSpace';
import { TONGUE } from './measureTongue';

function stackHead({ space, parts, edges, mouth: { tongue } }) {
    const frontContours = tongue ? [placeShape(TONGUE, tongue, 1)] : [];
    return { space, parts, lines: stackParts(parts, frontContours, edges) };
}

function stackBody(body) {
    const { pet, space, edges } = body;
    const frontContours = mapRegion(pet.contours, space.fromPicture);
    const skull = pet.skull.contour.map(pet.space.toPicture).map(space.fromPicture);
    const parts = outlineCoat({ ...body, frontContours, skull });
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

/** Returns the arrangement of anatomy/index.js for the traced pets of the picture. Beside a person, a pet has only a head. */
export function arrangePets(results, renderer) {
    const { pets, picture } = results;
    const isSubject = pets.length > 0 && containsPoint(picture.silhouette ?? [], locateBridge(pets[0]));
    const isAlone = isSubject && picture.faces.length === 0;
    const heads = pets.map((pet) => fitHead(pet, picture));
    const fittedResults = { ...results, pets: heads };
    const silhouette = isAlone ? smoothSilhouette(fittedResults) : picture.silhouette;
    // The bodies of a group share one silhouette, so they get only traced outlines.
    const bodies = isAlone && heads.length === 1 ? [measureBody(heads[0], silhouette, fittedResults, renderer)] : [];
    return {
        silhouette: isSubject ? includeParts(silhouette, fittedResults) : silhouette,
        pets: heads,
        stacks: [...heads.map(stackHead), ...bodies.map(stackBody)],
        isComplete: isAlone && picture.isPetPortrait,
    };
}

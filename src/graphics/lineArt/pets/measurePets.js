import { getCentroid, movePoint } from '../../drawing/shapes';
import { createEdgeReader } from '../anatomy/supportMap';
import { EYE_DISTANCE, isFrontView, locateHead } from './headSpace';
import { measureClosedMouth } from './lips';
import { measureEyes } from './measureEyes';
import { measureOpenMouth } from './measureOpenMouth';
import { createMuzzleFold } from './muzzle';
import { measureNose } from './nose';
import { readHead } from './readHead';

const MARGIN = 3;

/** An eye is drawn larger than it is, and must not touch the silhouette. */
function moveInward(eye, isOnSubject) {
    const side = Math.sign(eye.radiusX);
    const shift = [0, 2, 4].find((offset) => isOnSubject(movePoint(eye, eye.radiusX + side * (MARGIN - offset), 0)));
    return { ...eye, x: eye.x - side * (shift ?? 4) };
}

function measurePet(pet, { picture, supportMap }, renderer) {
    const head = locateHead(pet);
    const patch = readHead(renderer, picture, head.space);
    const edges = createEdgeReader(supportMap, head.space);
    const { isOnSubject } = edges;
    head.eyes = measureEyes(patch, head).map((eye) => moveInward(eye, isOnSubject));
    head.nose = measureNose(patch, head);
    head.turn = (head.nose.x - getCentroid(head.eyes).x) / EYE_DISTANCE;
    head.mouth =
        (!head.isCat && measureOpenMouth(patch, head, isOnSubject)) || measureClosedMouth(patch, head, isOnSubject);
    const isChinOfJaw = head.isCat || (head.mouth.tongue && isFrontView(head.turn));
    // Where nothing lies under the chin, the silhouette draws it.
    const { chin } = head.mouth;
    head.mouth.hasChin =
        !isChinOfJaw && chin.filter((point) => isOnSubject(movePoint(point, 0, 2 * MARGIN))).length > chin.length / 3;
    return { ...head, muzzleFold: createMuzzleFold(head), patch, edges };
}

/** Fits the features of each pet of `picture` to the photo. See finishHead.js for the rest of a head. */
export function measurePets(results, renderer) {
    return results.picture.pets.map((pet) => measurePet(pet, results, renderer));
}

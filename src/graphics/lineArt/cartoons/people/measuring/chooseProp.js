import { isInsideRect } from '../../../../photo/rects';
import { isChild } from '../../../../subject/classes/classifyFaces';
import { findBouquets } from '../../../flowers/findBouquets';

/** In square face sizes. */
const MIN_BOUQUET_AREA = 0.7;

/** A rider's face lies above the back of a horse, and their hips in its upper half. */
function ridesAnimal({ head, space, torsoLength }, { breed, bodyRect }) {
    if (breed?.species !== 'horse' || !bodyRect) {
        return false;
    }
    const { x, y, width, height } = bodyRect;
    const hips = space.toPicture({ x: 0, y: torsoLength });
    return (
        head.space.origin.y < y + height / 10 &&
        isInsideRect({ x, y: y - height / 4, width, height: 0.7 * height }, hips)
    );
}

/**
 * Returns the name in props/index.js of what a person holds or rides, or null. In a group, the `youngest` has it, but all
 * children get a swing, and everybody swims with a child.
 */
export function chooseProp(person, youngest, results, renderer) {
    const { prop, pets, animals } = results.picture;
    if ([...pets, ...animals].some((animal) => ridesAnimal(person, animal))) {
        return 'horse';
    }
    if (prop === 'swimRing') {
        return isChild(youngest) ? prop : null;
    }
    if (prop) {
        return person === youngest || (prop === 'swing' && isChild(person)) ? prop : null;
    }
    return person.heldThing?.area > MIN_BOUQUET_AREA && findBouquets(results, renderer).length > 0 ? 'bouquet' : null;
}

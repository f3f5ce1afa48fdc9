import { isChild } from '../../../../subject/classes/classifyFaces';
import { findBouquets } from '../../../flowers/findBouquets';

/** In square face sizes. */
const MIN_BOUQUET_AREA = 0.7;

/** Returns the name in props/index.js of what a person holds or rides, or null. In a group, the youngest has it, but all children get a swing. */
export function chooseProp(person, isYoungest, results, renderer) {
    const { prop } = results.picture;
    if (prop) {
        return isYoungest || (prop === 'swing' && isChild(person)) ? prop : null;
    }
    return person.heldThing?.area > MIN_BOUQUET_AREA && findBouquets(results, renderer).length > 0 ? 'bouquet' : null;
}

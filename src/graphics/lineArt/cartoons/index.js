// A cartoon is drawn from templates, which what the photo shows chooses and shapes:
//   people/     children and adults
//   portraits/  their heads and shoulders, from their own face and hair
//   pets/       dogs and cats
//   species/    other pets and farm animals
//   toys/       soft toys
import { getLineScale } from '../style';
import { arrangeFamily } from './arrangeFamily';
import { arrangeToy } from './toys/arrangeToy';

const DEFAULTS = { faces: [], palms: [], looks: [], isCut: false, findHairRegion: () => [] };

/**
 * Returns the `cartoon` and its `lineScale` of style.js, or a null `cartoon` if the picture is traced. See
 * stackFigures.js for its fields. It also has the `looks` of its people and pets.
 */
export function arrangeCartoon(results, renderer) {
    const cartoon = results.picture.isCartoon ? arrangeFamily(results, renderer) : arrangeToy(results);
    return cartoon
        ? { cartoon: { ...DEFAULTS, ...cartoon }, lineScale: getLineScale(cartoon.silhouette, results.picture) }
        : { cartoon: null };
}

// The face of a rabbit or a hamster would be traced as a cat's. Each species has one drawing instead, which looks right
// and stands on y = 0. It keeps only the number of the animals, where they look, and the marks of a few breeds.
import { uniteContours } from '../../../drawing/clipping';
import { getBounds, getSignedArea } from '../../../drawing/curves';
import { centerBounds } from '../../../drawing/rectangles';
import { getCentroid } from '../../../drawing/shapes';
import { joinLayers, stackLayers, transformLayer } from '../../../drawing/stackLayers';
import { getBoundingRect, getLongEdge } from '../../../photo/rects';
import { findSmallPetSpecies } from '../../../subject/classes/identifySubject';
import { drawParrot } from './parrot';
import { drawRabbit } from './rabbit';
import { drawGuineaPig, drawHamster } from './rodents';
import { drawTurtle } from './turtle';

const SPECIES = {
    rabbit: drawRabbit,
    hamster: drawHamster,
    guineaPig: drawGuineaPig,
    parrot: drawParrot,
    turtle: drawTurtle,
};
const GAP = 14;

/** Returns the Layer of the small pets of `picture` in a row, or null if it shows none. */
export function drawSmallPets(picture) {
    const species = findSmallPetSpecies(picture);
    if (!species) {
        return null;
    }
    const animal = stackLayers(SPECIES[species](picture.classes));
    const { left, right } = getBounds(animal.cover.flat());
    const middleX = getCentroid(picture.silhouette.flat()).x;
    const headXs = [...picture.pets, ...picture.animals]
        .map(({ center }) => center.x)
        .sort((first, second) => first - second);
    const layers = (headXs.length > 0 ? headXs : [middleX]).map((headX, index, { length }) => {
        // Several animals look at each other.
        const isMirrored = length > 1 ? index >= length / 2 : headX < middleX;
        return transformLayer(animal, { x: index * (right - left + GAP) + (isMirrored ? right : -left), isMirrored });
    });
    return joinLayers(layers);
}

/** Returns the cartoon of ../index.js for small pets that are alone in the picture, or null. */
export function arrangeSmallPets({ picture }) {
    const row = picture.canComplete && picture.faces.length === 0 && drawSmallPets(picture);
    if (!row) {
        return null;
    }
    const [drawn, real] = [row.cover, picture.silhouette].map((region) => region.flat());
    // A silhouette is left open where it runs along the picture's edge.
    const scale = (0.9 * getLongEdge(getBoundingRect(real))) / getLongEdge(getBoundingRect(drawn));
    const { ink, cover } = transformLayer(row, centerBounds(getBounds(drawn), getBounds(real), scale));
    const silhouette = uniteContours([cover]).filter((contour) => getSignedArea(contour) > 0);
    return { silhouette, ink };
}

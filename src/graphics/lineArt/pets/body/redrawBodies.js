// The silhouette of a whole pet is mostly a lump: it hides folded legs, and grass or a cushion hides paws and tails.
// Each pet gets the body of the usual posture that covers its silhouette best.
import { findBest } from '../../../../utilities/math/series';
import { uniteContours } from '../../../drawing/clipping';
import { indexRegion } from '../../../drawing/clipRegion';
import { getSignedArea, simplifyRegion } from '../../../drawing/curves';
import { mapRegion } from '../../../drawing/shapes';
import { createRegionEdges } from '../../anatomy/parts';
import { fitPosture } from './fitPosture';
import { lineUpBodies } from './lineUpBodies';
import { outlinePosture } from './outlinePosture';

/** Returns `body` with its `limbs` and, in picture units, its whole `region`. */
function redrawBody(body) {
    const limbs = outlinePosture(fitPosture(body), body);
    const limbRegions = limbs
        .filter(({ contour }) => contour.length > 0)
        .map(({ contour }) => simplifyRegion([contour.map(body.space.toPicture)], 0.25));
    // The last of the contours only surrounds the muzzle.
    const headRegions = body.pet.contours.slice(0, -1).map((contour) => [contour]);
    return { ...body, limbs, region: [findBest(uniteContours([...headRegions, ...limbRegions]), getSignedArea).item] };
}

/** Returns `{ silhouette, heads, bodies }` for the results of measureBody. */
export function redrawBodies(tracedBodies) {
    const bodies = tracedBodies.length > 0 ? lineUpBodies(tracedBodies.map(redrawBody)) : [];
    const silhouette = bodies.flatMap(({ region }) => region);
    const silhouetteIndex = indexRegion(silhouette);
    const createEdges = ({ edges, space }) => ({ ...edges, ...createRegionEdges(silhouetteIndex, space) });
    return {
        silhouette,
        heads: bodies.map(({ pet }) => ({ ...pet, edges: createEdges(pet), subjectRegion: silhouette, isWhole: true })),
        bodies: bodies.map((body) => ({
            ...body,
            edges: createEdges(body),
            contours: mapRegion(body.region, body.space.fromPicture),
            frontContours: mapRegion(body.pet.contours, body.space.fromPicture),
        })),
    };
}

// The space of a body is upright, has its origin between the eyes, and has the units of headSpace.js.
import { indexRegion } from '../../../drawing/clipRegion';
import { getCentroid, mapRegion } from '../../../drawing/shapes';
import { createEdgeReader } from '../../anatomy/supportMap';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { sampleColor, toWorkingPixels } from '../../workingPixels';
import { findSpots } from './findSpots';
import { readWhiteness } from './readWhiteness';
import { tracePatches } from './tracePatches';

export const locateBridge = ({ eyes, space }) => space.toPicture(getCentroid(eyes));

const createBodySpace = (pet) =>
    createFaceSpace({ origin: locateBridge(pet), down: { x: 0, y: 1 }, scale: pet.space.scale });

/**
 * Returns the body of a `pet` in its `space`: the `contours` of the silhouette and its `edges`, and readers of the photo.
 */
export function measureBody(pet, silhouette, results, renderer) {
    const { pets, coat, supportMap, picture, size } = results;
    const space = createBodySpace(pet);
    const edges = createEdgeReader(supportMap, space);
    // The mask of the support map includes any people.
    const isCompanion = picture.faces.length > 0;
    const isInFur = isCompanion && indexRegion(silhouette).containsPoint;
    const whiteness = readWhiteness(results, renderer);
    const convertPoint = (point) => toWorkingPixels([space.toPicture(point)], size)[0];
    return {
        pet,
        space,
        coat,
        edges: isCompanion ? { ...edges, isOnSubject: (point) => isInFur(space.toPicture(point)) } : edges,
        contours: mapRegion(silhouette, space.fromPicture),
        getColor: (point) => sampleColor(results, convertPoint(point)),
        getWhiteness: (point) => whiteness.getWhiteness(convertPoint(point)),
        findSpots: () => findSpots(results, space, renderer),
        findPatches: (isHidden) =>
            isCompanion || pets.length > 1 ? [] : tracePatches(results, { space, isHidden }, whiteness),
    };
}

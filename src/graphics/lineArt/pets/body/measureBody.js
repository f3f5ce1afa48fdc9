// The space of a body is upright, has its origin between the eyes, and has the units of headSpace.js.
import { createRange } from '../../../../utilities/math/series';
import { indexRegion } from '../../../drawing/clipRegion';
import { getBounds } from '../../../drawing/curves';
import { getCentroid } from '../../../drawing/shapes';
import { createEdgeReader } from '../../anatomy/supportMap';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { sampleColor, toWorkingPixels } from '../../workingPixels';
import { EYE_DISTANCE } from '../headSpace';
import { findSpots } from './findSpots';
import { tracePatches } from './tracePatches';

/** A bust ends between the throat and the elbows. The photo cuts it off over `minCutShare` of its width. */
const BUST = { minDepth: 72, maxDepth: 140, maxReach: 160, minCutShare: 0.65, minEyePixels: 110 };

export const locateBridge = ({ eyes, space }) => space.toPicture(getCentroid(eyes));

const createBodySpace = (pet) =>
    createFaceSpace({ origin: locateBridge(pet), down: { x: 0, y: 1 }, scale: pet.space.scale });

/**
 * Returns the body of a `pet` in its `space`: the `contours` of the silhouette and its `edges`, the `frontContours` of
 * all heads, its own `skull` among them, the `otherHeads` with their `scale`, and readers of the photo.
 */
export function measureBody(pet, silhouette, results, renderer) {
    const { pets, coat, supportMap, picture, size } = results;
    const space = createBodySpace(pet);
    const edges = createEdgeReader(supportMap, space);
    // The mask of the support map includes any people.
    const isCompanion = picture.faces.length > 0;
    const isInFur = isCompanion && indexRegion(silhouette).containsPoint;
    const convertContour = (contour) => contour.map(space.fromPicture);
    return {
        pet,
        space,
        coat: coat ?? (pet.hasLongFur ? 'long' : 'short'),
        edges: isCompanion ? { ...edges, isOnSubject: (point) => isInFur(space.toPicture(point)) } : edges,
        contours: silhouette.map(convertContour),
        frontContours: pets.flatMap(({ contours }) => contours).map(convertContour),
        skull: convertContour(pet.skull.contour.map(pet.space.toPicture)),
        otherHeads: pets
            .filter((other) => other !== pet)
            .map((other) => ({ ...space.fromPicture(locateBridge(other)), scale: other.space.scale / space.scale })),
        getColor: (point) => sampleColor(results, toWorkingPixels([space.toPicture(point)], size)[0]),
        findSpots: () => findSpots(results, space, renderer),
        findPatches: (isHidden) => (isCompanion ? [] : tracePatches(results, { space, isHidden }, renderer)),
    };
}

/** True if the photo is a sharp portrait of `pet` that shows both its eyes, and all of its head. */
export function isBust(pet, { picture, supportMap }) {
    const space = createBodySpace(pet);
    const { isOnSubject, isInPicture } = createEdgeReader(supportMap, space);
    const { left, top, right, bottom } = getBounds(picture.silhouette.flat().map(space.fromPicture));
    const baseline = createRange(left, right, 4).map((x) => ({ x, y: bottom - 10 }));
    // Above the photo's own edge, only grass or leaves cut a pet off, and long fur leaves it no shape there.
    const isCut = picture.cutEdges.bottom && (!pet.breed.hasLongFur || picture.framing.crop.bottom > 0.95);
    const cutShare = isCut ? baseline.filter(isOnSubject).length / baseline.length : 0;
    const risesBesideHead = [left, right].some((x) => isOnSubject({ x, y: top }) && !isInPicture({ x, y: top - 1 }));
    const isHeadCut = [left - 1, right + 1].some((x) => isOnSubject({ x, y: 0 }) && !isInPicture({ x, y: 0 }));
    const isBlurred = (EYE_DISTANCE * space.scale * picture.image.width()) / picture.width < BUST.minEyePixels;
    return (
        !(pet.isProfile || pet.isGuessed || isBlurred || risesBesideHead || isHeadCut) &&
        bottom > BUST.minDepth &&
        bottom < BUST.maxDepth &&
        Math.max(-left, right) < BUST.maxReach &&
        cutShare > BUST.minCutShare
    );
}

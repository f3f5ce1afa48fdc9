// The space of a body is upright, has its origin between the eyes, and has the units of headSpace.js.
import { createRange } from '../../../../utilities/math/series';
import { getBounds } from '../../../drawing/curves';
import { getCentroid } from '../../../drawing/shapes';
import { createEdgeReader } from '../../anatomy/supportMap';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { sampleColor, toWorkingPixels } from '../../workingPixels';
import { findSpots } from './findSpots';
import { tracePatches } from './tracePatches';

/** A bust ends above the elbows. The photo cuts it off over `minCutShare` of its width, or right under its chin. */
const BUST = { maxDepth: 140, chinDepth: 80, maxReach: 160, minCutShare: 0.5 };

export const locateBridge = ({ eyes, space }) => space.toPicture(getCentroid(eyes));

/**
 * Returns the body of a `pet` in its `space`: the `contours` of the silhouette and its `edges`, the `frontContours` of
 * all heads, its own `skull` among them, the `otherHeads` with their `scale`, and readers of the photo.
 */
export function measureBody(pet, silhouette, results, renderer) {
    const { pets, coat, supportMap, size } = results;
    const space = createFaceSpace({ origin: locateBridge(pet), down: { x: 0, y: 1 }, scale: pet.space.scale });
    const convertContour = (contour) => contour.map(space.fromPicture);
    return {
        pet,
        space,
        coat: coat ?? (pet.hasLongFur ? 'long' : 'short'),
        edges: createEdgeReader(supportMap, space),
        contours: silhouette.map(convertContour),
        frontContours: pets.flatMap(({ contours }) => contours).map(convertContour),
        skull: convertContour(pet.skull.contour.map(pet.space.toPicture)),
        otherHeads: pets
            .filter((other) => other !== pet)
            .map((other) => ({ ...space.fromPicture(locateBridge(other)), scale: other.space.scale / space.scale })),
        getColor: (point) => sampleColor(results, toWorkingPixels([space.toPicture(point)], size)[0]),
        findSpots: () => findSpots(results, space, renderer),
        findPatches: (isHidden) => tracePatches(results, { space, isHidden }, renderer),
    };
}

/** A body that leaves the photo above the head, beside it, is no bust. */
export function isBust({ contours, edges: { isOnSubject, isInPicture } }) {
    const { left, top, right, bottom } = getBounds(contours.flat());
    const baseline = createRange(left, right, 4).map((x) => ({ x, y: bottom - 10 }));
    const isCut = !isInPicture({ x: 0, y: bottom + 1 });
    const cutShare = isCut ? baseline.filter(isOnSubject).length / baseline.length : 0;
    const minCutShare = bottom < BUST.chinDepth ? 0 : BUST.minCutShare;
    const risesBesideHead = [left, right].some((x) => isOnSubject({ x, y: top }) && !isInPicture({ x, y: top - 1 }));
    return (
        bottom < BUST.maxDepth && Math.max(-left, right) < BUST.maxReach && cutShare > minCutShare && !risesBesideHead
    );
}

// The silhouette of a whole pet is mostly a lump: it hides folded legs, and grass or a cushion hides paws and tails.
// Each pet keeps its own head, and gets the body of the usual posture that covers its silhouette best.
import { findBest } from '../../../../utilities/math/series';
import { intersectContours, offsetContours, subtractContours, uniteContours } from '../../../drawing/clipping';
import { indexRegion } from '../../../drawing/clipRegion';
import { getBounds, getSignedArea, resampleCurve, simplifyRegion, smoothCurve } from '../../../drawing/curves';
import { mapRegion } from '../../../drawing/shapes';
import { createCoverTest, createPart, createRegionEdges, MARGINS, setMargin } from '../../anatomy/parts';
import { isFrontView } from '../headSpace';
import { fitPosture } from './fitPosture';
import { outlinePosture } from './outlinePosture';

/** Returns the strip of the real silhouette around a fitted `head`, wherever no body lies behind that. */
function findRim(head, { subjectRegion, space: { scale } }) {
    const surround = offsetContours(simplifyRegion(head, scale), MARGINS.ear * scale);
    const body = simplifyRegion(subtractContours(subjectRegion, surround), scale);
    return intersectContours(subtractContours(surround, offsetContours(body, 2 * MARGINS.ear * scale)), subjectRegion);
}

/** Returns the region of the head of a `pet`. The templates fit a profile or a turned dog only roughly. */
function outlineHead(pet) {
    const {
        contours,
        clearContours: [muzzle],
        pictureRegion,
        subjectRegion,
        isCat,
        isProfile,
        space: { scale },
    } = pet;
    const head = uniteContours(contours.map((contour) => [contour]));
    const background = subtractContours(pictureRegion, uniteContours([subjectRegion, isProfile ? [] : [muzzle]]));
    const region =
        (isCat || isFrontView(pet.turn)) && !isProfile
            ? head
            : subtractContours(uniteContours([head, findRim(head, pet)]), background);
    return offsetContours(region, scale).map((contour) =>
        smoothCurve(resampleCurve(contour, scale, true), isCat ? 2 : 3.5, true),
    );
}

/** Returns `body` with its `limbs` and, in picture units, its whole `region`. */
function redrawBody(body) {
    const limbs = outlinePosture(fitPosture(body), body);
    const limbRegions = limbs.map(({ contour }) => simplifyRegion([contour.map(body.space.toPicture)], 0.5));
    const head = outlineHead(body.pet);
    const region = uniteContours([simplifyRegion(head, 0.3), ...limbRegions]);
    // Where the photo has the background under a jaw, the head has no line of its own.
    const jaws = head.map((contour) =>
        createPart(setMargin([...contour, contour[0]].map(body.space.fromPicture), 2), {
            contour: [],
            isSoft: false,
            isSpare: true,
        }),
    );
    return { ...body, limbs: [...jaws, ...limbs], region: [findBest(region, getSignedArea).item] };
}

const getGroundY = ({ region }) => getBounds(region.flat()).bottom;

/** Returns `{ silhouette, heads, bodies }` for the results of measureBody. */
export function redrawBodies(tracedBodies) {
    const bodies = tracedBodies.map(redrawBody).sort((first, second) => getGroundY(second) - getGroundY(first));
    const silhouette = uniteContours(bodies.map(({ region }) => region));
    const silhouetteIndex = indexRegion(silhouette);
    const createEdges = ({ edges, space }) => ({ ...edges, ...createRegionEdges(silhouetteIndex, space) });

    function placeBehindOthers(body, index) {
        const convertRegion = ({ region }) => mapRegion(region, body.space.fromPicture);
        const nearerBodies = bodies.slice(0, index).flatMap(convertRegion);
        const isCovered = createCoverTest([...body.frontContours, ...nearerBodies]);
        return {
            ...body,
            edges: createEdges(body),
            contours: convertRegion(body),
            frontContours: [...body.frontContours, ...nearerBodies],
            limbs: body.limbs.map((limb) => ({
                ...limb,
                clefts: limb.clefts?.filter((cleft) => !cleft.some(isCovered)),
            })),
        };
    }

    return {
        silhouette,
        heads: bodies.map(({ pet }) => ({ ...pet, edges: createEdges(pet), subjectRegion: silhouette, isWhole: true })),
        bodies: bodies.map(placeBehindOthers),
    };
}

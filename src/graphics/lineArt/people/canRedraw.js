// Tracing keeps a person's own clothes and what they hold. It suits an adult, whose tailored clothes have clear lines,
// and a close portrait. A child's are mostly prints and folds, over short limbs that the silhouette hides.
import { intersectContours, subtractContours } from '../../drawing/clipping';
import { getRegionArea, interpolatePoints, simplifyRegion } from '../../drawing/curves';
import { getCentroid } from '../../drawing/shapes';
import { FACE_SIZE, SIDES } from '../featureKit/faceSpace';
import { isOnEdge } from '../workingPixels';

/** The shares of the silhouette that the drawn bodies cover, and of those bodies that lie on the silhouette. */
const COVERAGES = { min: 0.52, guessed: 0.73, close: 0.86 };
const MIN_PRECISION = 0.72;
/** In square face sizes. */
const MAX_HELD_AREA = 0.22;

/** A veil or a hood covers the crown and runs down beside the jaw. An adult's loose scarf may show only beside it. */
function isVeiled({ portrait, space, childRating, isCloth }) {
    const isCovered = (x, y) => isCloth(space.fromPicture(portrait.space.toPicture({ x, y })));
    const hasHeadwear = portrait.hair?.isCovered || [-70, -85].some((y) => isCovered(0, y));
    const hasColumn = (x, depths) => SIDES.some((side) => depths.every((y) => isCovered(side * x, y)));
    const hasLooseScarf = childRating < 0.35 && [50, 62, 74, 86].some((x) => hasColumn(x, [0, 20, 40]));
    return hasLooseScarf || (hasHeadwear && hasColumn(45, [25, 38, 50]));
}

/** The length of a torso is only a guess unless the picture shows its hips. */
function mayBeChild({ childRating, torsoLength, space }, { height }) {
    const showsHips = space.toPicture({ x: 0, y: torsoLength }).y < height;
    return childRating > 0.25 || (showsHips && torsoLength < 2.33 * FACE_SIZE);
}

/** A torso that is shorter than a face belongs to a failed pose. */
export function canRedraw(people, picture) {
    const isRuledOut = (person) => isVeiled(person) || person.torsoLength < 0.9 * FACE_SIZE;
    return people.some((person) => mayBeChild(person, picture)) && !people.some(isRuledOut);
}

/** True for an accessory that touches the bare skin of `person` above the hips. Those below are shoes. */
function isHeld(contour, { space, torsoLength, isSkin }) {
    const points = contour.map(space.fromPicture);
    const center = getCentroid(points);
    return center.y < torsoLength && points.some((point) => isSkin(interpolatePoints(center, point, 1.3)));
}

/** True if the regions `bodies` and `heads` of the drawn `people` lose nothing that tracing would show well. */
export function matchesPhoto(people, { bodies, heads }, picture) {
    const { silhouette, accessories, height } = picture;
    const [{ space }] = people;
    const excludeHeads = (region) => subtractContours(simplifyRegion(region, 8), simplifyRegion(heads, 8));
    const [drawn, real] = [bodies, silhouette].map(excludeHeads);
    const sharedArea = getRegionArea(intersectContours(drawn, real));
    const coverage = sharedArea / getRegionArea(real);
    const precision = sharedArea / getRegionArea(drawn);
    // What leaves the picture is a swing or a handlebar.
    const heldThings = accessories.filter(
        (contour) =>
            !contour.some((point) => isOnEdge(point, picture)) && people.some((person) => isHeld(contour, person)),
    );
    const isHolding =
        getRegionArea(intersectContours(heldThings, real)) > MAX_HELD_AREA * (FACE_SIZE * space.scale) ** 2;
    const isCutAt = (share) =>
        people.every((person) => person.space.toPicture({ x: 0, y: share * person.torsoLength }).y > height);
    const isPortrait = isCutAt(coverage > COVERAGES.close ? 0.55 : 0.36);
    // A head above water or a blanket would float on the page.
    if (isPortrait && !picture.cutEdges.bottom) {
        return true;
    }
    return (
        !isHolding &&
        !isPortrait &&
        coverage > COVERAGES[people.some(({ isGuessed }) => isGuessed) ? 'guessed' : 'min'] &&
        precision > MIN_PRECISION
    );
}

// People are drawn around the joints of their poses, in plain clothes with the neckline, the sleeves and the trousers or
// the skirt of their own. They keep their own heads and hair.
import { clamp } from '../../../utilities/clamp';
import { findBest } from '../../../utilities/math/series';
import { intersectContours, subtractContours, uniteContours } from '../../drawing/clipping';
import { indexRegion } from '../../drawing/clipRegion';
import { getDirection, getDistance, getSignedArea, interpolatePoints, simplifyRegion } from '../../drawing/curves';
import { createRect, getCorners } from '../../photo/rects';
import { findCutEdges } from '../../subject/findCutEdges';
import { createFaceSpace } from '../featureKit/faceSpace';
import { redrawCompanions } from '../pets/arrangePets';
import { canRedraw, isChild, matchesPhoto } from './canRedraw';
import { measurePerson } from './measurePerson';
import { outlinePerson, uniteParts } from './outlinePerson';
import { stackOutline, stackPerson } from './stackPerson';
import { traceHeads } from './traceHeads';

/** In square units of a face space. A smaller gap between limbs would be all ink. */
const MIN_HOLE_AREA = 900;
/** A larger group gets no poses. */
const MAX_PERSON_COUNT = 6;
/** A child's body is drawn within this range of its size, with its shoulders this far apart if possible. */
const CHILD_BODY = { scaleRange: [0.68, 0.86], shoulderSpan: 112 };

/** Clips `region` at those sides of `picture` that are `cutEdges`. */
function clipRegion(region, { width, height }, { left, top, right, bottom }) {
    const frame = createRect(left ? 0 : -width, top ? 0 : -height, (right ? 1 : 2) * width, (bottom ? 1 : 3) * height);
    return intersectContours(region, [getCorners(frame)]);
}

const showsKnees = ({ legs, space }, { height }) => legs.every(([, knee]) => space.toPicture(knee).y < height);

/** Shrinks the body of a child toward its neck, since in lines alone its true proportions look adult. */
function shrinkBody(person) {
    const { space, region, radius, arms } = person;
    const scale = clamp(CHILD_BODY.shoulderSpan / getDistance(arms[0][0], arms[1][0]), ...CHILD_BODY.scaleRange);
    const neck = space.toPicture({ x: 0, y: -1.2 * radius });
    const shrinkPoint = (point) => interpolatePoints(neck, point, scale);
    const down = getDirection(neck, space.origin);
    return {
        ...person,
        space: createFaceSpace({ origin: shrinkPoint(space.origin), down, scale: scale * space.scale }),
        region: region.map((contour) => contour.map(shrinkPoint)),
    };
}

/** Returns the people of the picture from front to back, or none if they cannot be redrawn. */
function measurePeople(results) {
    const { picture, portraits } = results;
    if (
        !picture.canComplete ||
        portraits.length === 0 ||
        portraits.length > MAX_PERSON_COUNT ||
        picture.animals.length > 0
    ) {
        return [];
    }
    const { containsPoint } = indexRegion(picture.silhouette);
    const people = [...portraits]
        .sort((first, second) => second.space.origin.y - first.space.origin.y)
        .map((portrait) => measurePerson(portrait, containsPoint, results));
    return canRedraw(people, picture.faces) ? people : [];
}

/** Returns the arrangement of anatomy/index.js for the people of the picture and their pets, or null to trace them. */
export function arrangePeople(results, renderer) {
    const { picture, portraits, pets } = results;
    const lifeSizePeople = measurePeople(results).map((person) => {
        const parts = outlinePerson(person);
        return { ...person, parts, region: uniteParts(parts, person) };
    });
    if (lifeSizePeople.length === 0) {
        return null;
    }
    const companions = redrawCompanions(results, renderer);
    const uniteBodies = (people) => uniteContours([...people.map(({ region }) => region), companions.silhouette]);
    const { hair, heads } = traceHeads(results);
    const holes = uniteContours(portraits.map(({ contour }) => simplifyRegion([contour], 0.5)));
    const bodies = clipRegion(uniteBodies(lifeSizePeople), picture, picture.cutEdges);
    const isFaceHidden = intersectContours(holes, companions.silhouette).length > 0;
    if (isFaceHidden || !matchesPhoto(lifeSizePeople, { bodies, heads }, picture)) {
        return null;
    }
    const wholePeople = lifeSizePeople.map((person) => (isChild(person, picture.faces) ? shrinkBody(person) : person));
    // Hands and feet that the photo cuts off are completed.
    const isBust = picture.cutEdges.bottom && !wholePeople.every((person) => showsKnees(person, picture));
    const cutEdges = { ...findCutEdges(heads, picture), bottom: isBust };
    const minArea = MIN_HOLE_AREA * portraits[0].space.scale ** 2;
    const finishRegion = (region) =>
        clipRegion(region, picture, cutEdges).filter((contour) => Math.abs(getSignedArea(contour)) > minArea);
    const people = wholePeople.map((person) => ({ ...person, region: finishRegion(person.region) }));
    const silhouette = finishRegion(uniteContours([heads, uniteBodies(people)]));
    const silhouetteIndex = indexRegion(silhouette);

    function listStacks(person, index) {
        const front = [
            ...hair,
            ...holes,
            ...companions.silhouette,
            ...people.slice(0, index).flatMap(({ region }) => region),
        ];
        const hasSomebodyBehind = index < people.length - 1;
        return [
            ...(hasSomebodyBehind ? [stackOutline(person, front, silhouetteIndex)] : []),
            stackPerson(person, front),
        ];
    }

    // The traced edge of the hair has gaps where the clothes are of its color.
    const hairOutline = stackOutline(
        { space: findBest(portraits, ({ space }) => space.scale).item.space, region: hair, isSpare: true },
        [...holes, ...companions.silhouette],
        silhouetteIndex,
    );
    const petOutlines = pets
        .slice(0, 1)
        .map(({ space }) => stackOutline({ space, region: companions.silhouette }, holes, silhouetteIndex));
    return {
        silhouette,
        holes,
        hands: [],
        pets: companions.pets,
        stacks: [...petOutlines, ...companions.stacks, ...people.flatMap(listStacks), hairOutline],
        clothes: subtractContours(
            uniteContours(people.map(({ region }) => region)),
            uniteContours([heads, companions.silhouette]),
        ),
        isComplete: true,
        isRedrawn: true,
    };
}

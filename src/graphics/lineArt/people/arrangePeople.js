// People keep their own heads and hair. Their bodies are drawn around the joints of their poses, in plain clothes with
// their own neckline, length of sleeve, and trousers or skirt.
import { intersectContours, subtractContours, uniteContours } from '../../drawing/clipping';
import { indexRegion } from '../../drawing/clipRegion';
import { getSignedArea, simplifyRegion } from '../../drawing/curves';
import { createRect, getCorners } from '../../photo/rects';
import { findCutEdges } from '../../subject/findCutEdges';
import { redrawCompanions } from '../pets/arrangePets';
import { canRedraw, matchesPhoto } from './canRedraw';
import { measurePerson } from './measurePerson';
import { outlinePerson, uniteParts } from './outlinePerson';
import { shrinkBody } from './shrinkBody';
import { stackPeople } from './stackPeople';
import { traceHeads } from './traceHeads';

/** In square units of a face space. A smaller gap between limbs would be all ink. */
const MIN_HOLE_AREA = 900;
/** A larger group gets no poses. */
const MAX_PERSON_COUNT = 6;

/** Clips `region` at those sides of `picture` that are `cutEdges`. */
function clipRegion(region, { width, height }, { left, top, right, bottom }) {
    const frame = createRect(left ? 0 : -width, top ? 0 : -height, (right ? 1 : 2) * width, (bottom ? 1 : 9) * height);
    return intersectContours(region, [getCorners(frame)]);
}

const showsKnees = ({ legs, space }, { height }) => legs.every(([, knee]) => space.toPicture(knee).y < height);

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
    return canRedraw(people, picture) ? people : [];
}

/** Returns the arrangement of anatomy/index.js for the people of the picture and their pets, or null to trace them. */
export function arrangePeople(results, renderer) {
    const { picture, portraits } = results;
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
    const wholePeople = lifeSizePeople.map(shrinkBody);
    // Hands and feet that the photo cuts off are completed.
    const isBust = picture.cutEdges.bottom && !wholePeople.every((person) => showsKnees(person, picture));
    const cutEdges = { ...findCutEdges(heads, picture), bottom: isBust };
    const minArea = MIN_HOLE_AREA * portraits[0].space.scale ** 2;
    const finishRegion = (region) =>
        clipRegion(region, picture, cutEdges).filter((contour) => Math.abs(getSignedArea(contour)) > minArea);
    const people = wholePeople.map((person) => ({ ...person, region: finishRegion(person.region) }));
    const silhouette = finishRegion(uniteContours([heads, uniteBodies(people)]));
    return {
        silhouette,
        holes,
        hands: [],
        pets: companions.pets,
        stacks: stackPeople(people, { companions, hair, faces: holes, silhouette }),
        clothes: subtractContours(
            uniteContours(people.map(({ region }) => region)),
            uniteContours([heads, companions.silhouette]),
        ),
        isComplete: true,
        isRedrawn: true,
    };
}

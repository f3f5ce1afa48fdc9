// People are drawn around the joints of their poses, in plain clothes with the neckline, the sleeves and the trousers or
// the skirt of their own. They keep their heads, their hair and the hands that the hand model has found.
import { intersectContours, uniteContours } from '../../drawing/clipping';
import { indexRegion } from '../../drawing/clipRegion';
import { getSignedArea } from '../../drawing/curves';
import { createRect, getCorners } from '../../photo/rects';
import { redrawCompanions } from '../pets/arrangePets';
import { canRedraw, matchesPhoto } from './canRedraw';
import { measurePerson } from './measurePerson';
import { outlinePerson, uniteParts } from './outlinePerson';
import { locateShirt } from './selectSeams';
import { stackOutline, stackPerson } from './stackPerson';
import { traceHeads } from './traceHeads';

/** In square units of a face space. A smaller gap between limbs would be all ink. */
const MIN_HOLE_AREA = 900;
/** A larger group gets no poses. */
const MAX_PERSON_COUNT = 6;

/** Returns the region that reaches far beyond each side of `picture` that does not cut its subject. */
function getFrameRegion({ width, height, cutEdges: { left, top, right, bottom } }) {
    return [
        getCorners(
            createRect(left ? 0 : -width, top ? 0 : -height, right ? width : 2 * width, bottom ? height : 2 * height),
        ),
    ];
}

const uniteOutlines = (items) => uniteContours(items.map(({ contour }) => [contour]));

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
    const finishRegion = (region) =>
        intersectContours(region, getFrameRegion(picture)).filter(
            (contour) => Math.abs(getSignedArea(contour)) > MIN_HOLE_AREA * portraits[0].space.scale ** 2,
        );
    const people = measurePeople(results).map((person) => {
        const parts = outlinePerson(person);
        return { ...person, parts, region: finishRegion(uniteParts(parts, person)) };
    });
    if (people.length === 0) {
        return null;
    }
    const hands = results.hands.filter((hand) =>
        people.some(({ arms }) => arms.some(([, , wrist]) => wrist.hand === hand)),
    );
    const companions = redrawCompanions(results, renderer);
    const bodies = uniteContours([...people.map(({ region }) => region), uniteOutlines(hands), companions.silhouette]);
    const { hair, heads } = traceHeads(results);
    const isFaceHidden = intersectContours(uniteOutlines(portraits), companions.silhouette).length > 0;
    if (isFaceHidden || !matchesPhoto(people, { bodies, heads }, picture)) {
        return null;
    }
    const holes = uniteOutlines([...portraits, ...hands]);
    const silhouette = finishRegion(uniteContours([heads, bodies]));
    const silhouetteIndex = indexRegion(silhouette);

    function listStacks(person, index) {
        const front = [
            ...hair,
            ...holes,
            ...companions.silhouette,
            ...people.slice(0, index).flatMap(({ region }) => region),
        ];
        return [stackOutline(person, front, silhouetteIndex), stackPerson(person, front)];
    }

    // The traced edge of the hair has gaps where the clothes are of its color.
    const hairOutline = stackOutline(
        { space: people[0].space, region: hair, isSpare: true },
        [...holes, ...companions.silhouette],
        silhouetteIndex,
    );
    const petOutlines = pets
        .slice(0, 1)
        .map(({ space }) => stackOutline({ space, region: companions.silhouette }, holes, silhouetteIndex));
    return {
        silhouette,
        holes,
        hands,
        pets: companions.pets,
        stacks: [...petOutlines, ...companions.stacks, ...people.flatMap(listStacks), hairOutline],
        shirts: people.map((person) => locateShirt(person, results.size)),
        isRedrawn: true,
    };
}

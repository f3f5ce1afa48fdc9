// People keep their own faces. Their hair, hats, clothes and limbs are drawn after the photo:
//   measuring/  reads a person's pose and outfit
//   head/       draws hair and hats
//   body/       draws everything below the chin, without the photo
import { indexRegion } from '../../drawing/clipRegion';
import { canRedrawAnimals, redrawCompanions } from '../pets/arrangePets';
import { chooseFraming } from './chooseFraming';
import { drawPerson, placePerson } from './drawPerson';
import { lineUpPeople } from './lineUpPeople';
import { measureGroup } from './measuring/measureGroup';
import { stackPeople } from './stackPeople';

/** A larger group gets no poses. */
const MAX_PERSON_COUNT = 6;
const MIN_PROP_PROBABILITIES = { swing: 0.95, guitar: 0.3, basketball: 0.7, soccerBall: 0.75 };
/** Where each framing cuts off a body, as a share of its torso. */
const CUT_SHARES = { bust: 0.42, half: 1.42 };

const findProp = ({ classes }) =>
    Object.keys(MIN_PROP_PROBABILITIES).find((name) => classes[name] > MIN_PROP_PROBABILITIES[name]) ?? null;

/** Returns the arrangement of anatomy/index.js for the people of the picture and their pets, or null to trace them. */
export function arrangePeople(earlierResults, renderer) {
    const { picture, portraits } = earlierResults;
    if (!canRedrawAnimals(picture) || portraits.length === 0 || portraits.length > MAX_PERSON_COUNT) {
        return null;
    }
    const results = { ...earlierResults, isInSilhouette: indexRegion(picture.silhouette).containsPoint };
    const people = measureGroup(results);
    const prop = people.length === 1 ? findProp(picture) : null;
    const framing = chooseFraming(people, picture, Boolean(prop));
    if (!framing) {
        return null;
    }
    const companions = redrawCompanions(results, renderer);
    const drawings = people.map((person) => drawPerson(person, { framing, prop }, results));
    // In a close portrait, the heads stay where they are.
    const spaces =
        framing === 'bust' ? drawings.map(({ bodySpace }) => bodySpace) : lineUpPeople(drawings, people, companions);
    const placedPeople = drawings.map((drawing, index) => placePerson(drawing, spaces[index]));
    const cutY =
        framing === 'whole' ? null : Math.max(...placedPeople.map(({ locateRow }) => locateRow(CUT_SHARES[framing])));
    return {
        ...stackPeople(placedPeople, companions.silhouette, cutY),
        cutEdges: { left: false, top: false, right: false, bottom: cutY !== null },
        hands: [],
        pets: companions.pets,
        stacks: companions.stacks,
        isComplete: true,
        isRedrawn: true,
    };
}

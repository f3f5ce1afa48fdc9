import { arrangeRow } from './arrangeRow';
import { createAddedPerson } from './people/createAddedPerson';
import { describeLook } from './people/looks';
import { measureGroup } from './people/measuring/measureGroup';
import { describePetLook } from './pets/looks';
import { createAddedPet, describePets } from './pets/measuring/describePets';
import { arrangeBusts } from './portraits/arrangeBusts';
import { suitsBusts } from './portraits/planBusts';
import { stackFigures } from './stackFigures';

/** A page needs somebody, so the first stays if the looks hide all. */
function selectShown(members) {
    const shownMembers = members.filter(({ look }) => look.isShown !== false);
    return shownMembers.length > 0 ? shownMembers : members.slice(0, 1);
}

/** Returns the `allPeople` and the `allPets` of the picture, and both as `allMembers` in the order of their looks. */
function listMembers(results, renderer) {
    const { looks } = results.picture;
    const people = measureGroup(results, renderer);
    const pets = describePets(results, looks.slice(people.length), renderer);
    const createMember = (look, index) =>
        look.addedKind === 'pet'
            ? createAddedPet(look, pets)
            : createAddedPerson({ look, index, neighbor: people[people.length - 1] }, results, renderer);
    const addedMembers = looks
        .slice(people.length + pets.length)
        .filter(({ addedKind }) => addedKind)
        .map(createMember);
    const listAdded = (kind) => addedMembers.filter(({ look }) => look.addedKind === kind);
    return {
        allPeople: [...people, ...listAdded('person')],
        allPets: [...pets, ...listAdded('pet')],
        allMembers: [...people, ...pets, ...addedMembers],
    };
}

/** Returns the cartoon of index.js for the people and the pets of the picture. */
export function arrangeFamily(results, renderer) {
    const { picture } = results;
    const { allPeople, allPets, allMembers } = listMembers(results, renderer);
    const members = selectShown(allMembers);
    const [people, pets] = [allPeople, allPets].map((all) => all.filter((member) => members.includes(member)));
    const canBePortrait = !pets.some(({ species }) => species) && people.some(({ portrait }) => portrait);
    const isPortrait = canBePortrait && (allPeople[0].look.isPortrait ?? suitsBusts(people, picture));
    const { figures, cut, drawnPets } = isPortrait ? arrangeBusts(people, pets) : arrangeRow(people, pets);
    const describePerson = (person) => ({ ...describeLook(person, isPortrait), ...(canBePortrait && { isPortrait }) });
    const describeDrawnPet = (pet) => describePetLook(drawnPets[pets.indexOf(pet)] ?? pet, isPortrait);
    // The last one on the page cannot be hidden.
    const describeMember = (member) => ({
        ...(allPeople.includes(member) ? describePerson(member) : describeDrawnPet(member)),
        ...(members.some((other) => other !== member) && { isShown: members.includes(member) }),
    });
    return {
        ...stackFigures(figures, picture, cut),
        looks: allMembers.map(describeMember),
    };
}

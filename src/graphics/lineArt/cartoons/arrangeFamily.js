import { arrangeRow } from './arrangeRow';
import { describeLook } from './people/looks';
import { measureGroup } from './people/measuring/measureGroup';
import { describePetLook } from './pets/looks';
import { describePets } from './pets/measuring/describePets';
import { arrangeBusts } from './portraits/arrangeBusts';
import { suitsBusts } from './portraits/planBusts';
import { stackFigures } from './stackFigures';

/** A page needs somebody, so the first stays if the looks hide all. */
function selectShown(members) {
    const shownMembers = members.filter(({ look }) => look.isShown !== false);
    return shownMembers.length > 0 ? shownMembers : members.slice(0, 1);
}

/** Returns the cartoon of index.js for the people and the pets of the picture. */
export function arrangeFamily(results, renderer) {
    const { picture } = results;
    const allPeople = measureGroup(results, renderer);
    const allPets = describePets(results, picture.looks.slice(allPeople.length), renderer);
    const members = selectShown([...allPeople, ...allPets]);
    const [people, pets] = [allPeople, allPets].map((all) => all.filter((member) => members.includes(member)));
    const canBePortrait =
        people.length > 0 && !pets.some(({ species }) => species) && people.every(({ portrait }) => portrait);
    const isPortrait = canBePortrait && (allPeople[0].look.isPortrait ?? suitsBusts(people, picture));
    const { figures, cut, drawnPets } = isPortrait ? arrangeBusts(people, pets) : arrangeRow(people, pets);
    const describePerson = (person) => ({ ...describeLook(person, isPortrait), ...(canBePortrait && { isPortrait }) });
    const describeDrawnPet = (pet) => describePetLook(drawnPets[pets.indexOf(pet)] ?? pet, isPortrait);
    // The last one on the page cannot be hidden.
    const addVisibility = (describeMember) => (member) => ({
        ...describeMember(member),
        ...(members.some((other) => other !== member) && { isShown: members.includes(member) }),
    });
    return {
        ...stackFigures(figures, picture, cut),
        looks: [...allPeople.map(addVisibility(describePerson)), ...allPets.map(addVisibility(describeDrawnPet))],
    };
}

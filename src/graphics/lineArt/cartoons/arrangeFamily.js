import { transformLayer } from '../../drawing/stackLayers';
import { createPlainFigure } from './figure';
import { lineUpFigures } from './lineUpFigures';
import { drawPerson } from './people/drawPerson';
import { describeLook } from './people/looks';
import { measureGroup } from './people/measuring/measureGroup';
import { planGroup } from './people/planGroup';
import { drawPetsInRow } from './pets/drawPetsInRow';
import { describePetLook } from './pets/looks';
import { describePets } from './pets/measuring/describePets';
import { arrangeBusts } from './portraits/arrangeBusts';
import { suitsBusts } from './portraits/planBusts';
import { drawSmallPets } from './smallPets';
import { stackFigures } from './stackFigures';

/** Beside people. */
const SMALL_PET_SCALE = 0.75;

/** A page needs somebody, so the first stays if the looks hide all. */
function selectShown(members) {
    const shownMembers = members.filter(({ look }) => look.isShown !== false);
    return shownMembers.length > 0 ? shownMembers : members.slice(0, 1);
}

const drawPersonInRow = (plan) => [
    { ...drawPerson(plan), isLinked: plan.gestures[0].isLinked },
    ...(plan.layersBeside ? [createPlainFigure(plan.layersBeside)] : []),
];

/** Whole figures stand in a row, with the pets at its ends. */
function arrangeRow(people, pets, smallPets) {
    const { plans, cut } = planGroup(people, { canCut: pets.length === 0 && !smallPets });
    const { drawnPets, ...petFigures } = drawPetsInRow(pets, people);
    const figures = lineUpFigures([
        ...petFigures.left,
        ...plans.flatMap(drawPersonInRow),
        ...petFigures.right,
        ...(smallPets ? [createPlainFigure([transformLayer(smallPets, { scale: SMALL_PET_SCALE })])] : []),
    ]);
    return { figures, cut, drawnPets };
}

/** Returns the cartoon of index.js for the people and the pets of the picture. */
export function arrangeFamily(results, renderer) {
    const { picture } = results;
    const smallPets = drawSmallPets(picture);
    const allPeople = measureGroup(results, renderer);
    const allPets = smallPets ? [] : describePets(results, picture.looks.slice(allPeople.length), renderer);
    const members = selectShown([...allPeople, ...allPets]);
    const [people, pets] = [allPeople, allPets].map((all) => all.filter((member) => members.includes(member)));
    const canBePortrait = people.length > 0 && !smallPets && people.every(({ portrait }) => portrait);
    const isPortrait = canBePortrait && (allPeople[0].look.isPortrait ?? suitsBusts(people, picture));
    const { figures, cut, drawnPets } = isPortrait ? arrangeBusts(people, pets) : arrangeRow(people, pets, smallPets);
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

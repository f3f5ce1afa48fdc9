import { createPlainFigure } from './figure';
import { lineUpFigures } from './lineUpFigures';
import { drawPerson } from './people/drawPerson';
import { describeLook } from './people/looks';
import { measureGroup } from './people/measuring/measureGroup';
import { patPets } from './people/patPets';
import { planGroup } from './people/planGroup';
import { drawPetsInRow } from './pets/drawPetsInRow';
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

const drawPersonInRow = (plan) => [
    { ...drawPerson(plan), isLinked: plan.gestures[0].isLinked },
    ...(plan.layersBeside ? [createPlainFigure(plan.layersBeside)] : []),
];

/** Whole figures stand in a row, with the pets that nobody rides at its ends. */
function arrangeRow(people, allPets) {
    const riders = people.filter(({ prop }) => prop === 'horse');
    const mounts = allPets.filter(({ species }) => species === 'horse').slice(0, riders.length);
    const pets = allPets.filter((pet) => !mounts.includes(pet));
    const { plans, cut } = planGroup(
        people.map((person) => ({ ...person, mount: mounts[riders.indexOf(person)] })),
        { canCut: pets.length === 0 },
    );
    const { drawnPets, ...petFigures } = drawPetsInRow(pets, people);
    const { left, right } = petFigures;
    const pattingPlans = patPets(plans, petFigures);
    const personFigures = pattingPlans.flatMap(drawPersonInRow);
    const isPatted = pattingPlans[plans.length - 1]?.gestures[1].isLinked;
    const row = lineUpFigures([
        ...left,
        ...personFigures,
        ...right.map((figure, index) => ({ ...figure, isLinked: index === 0 && isPatted })),
    ]);
    // A hand lies in front of the pet that it pats.
    const figures = [...row.slice(row.length - right.length), ...row.slice(0, row.length - right.length)];
    return { figures, cut, drawnPets: allPets.map((pet) => drawnPets[pets.indexOf(pet)] ?? pet) };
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

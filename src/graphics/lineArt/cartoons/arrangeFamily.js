import { transformLayer } from '../../drawing/stackLayers';
import { createPlainFigure, placeFigure } from './figure';
import { lineUpFigures } from './lineUpFigures';
import { drawPerson } from './people/drawPerson';
import { describeLook } from './people/looks';
import { measureGroup } from './people/measuring/measureGroup';
import { planGroup } from './people/planGroup';
import { drawPet } from './pets/drawPet';
import { describePetLook } from './pets/looks';
import { describePets } from './pets/measuring/describePets';
import { drawSmallPets } from './smallPets';
import { stackFigures } from './stackFigures';

/** Beside people, by a pet's build. */
const PET_SCALES = { small: 0.68, stocky: 0.7, low: 0.7, medium: 0.76, broad: 0.76, large: 0.84 };
/** Of a pet with a smaller head than another's. */
const MIN_RELATIVE_SCALE = 0.65;

/** A page needs somebody, so the first stays if the user hides all. */
function selectShown(members) {
    const shownMembers = members.filter(({ look }) => look.isShown !== false);
    return shownMembers.length > 0 ? shownMembers : members.slice(0, 1);
}

/** Pets in company sit with their tails at the ends of the row, which leaves it narrow and their faces large. */
function drawPetInRow(pet, index, { memberCount, hasPeople, maxHeadSize }) {
    if (memberCount === 1) {
        return drawPet(pet);
    }
    const isAtEnd = index === 0 || index === memberCount - 1;
    const posture = pet.look.posture ?? (isAtEnd && !hasPeople ? 'sitting' : 'upright');
    const scale = PET_SCALES[pet.build] * Math.max(MIN_RELATIVE_SCALE, pet.headSize / maxHeadSize);
    return placeFigure(
        drawPet({ ...pet, posture, rumpSide: index === 0 ? -1 : 1, hidesTail: posture === 'upright' && !isAtEnd }),
        { scale },
    );
}

const drawPersonInRow = (plan) => [
    { ...drawPerson(plan), isLinked: plan.gestures[0].isLinked },
    ...(plan.layersBeside ? [createPlainFigure(plan.layersBeside)] : []),
];

/** Returns the cartoon of index.js for the people and the pets of the picture, who stand in a row with the pets at its ends. */
export function arrangeFamily(results, renderer) {
    const { picture } = results;
    const smallPets = drawSmallPets(picture);
    const allPeople = measureGroup(results, renderer);
    const allPets = smallPets ? [] : describePets(results, picture.looks.slice(allPeople.length), renderer);
    const members = selectShown([...allPeople, ...allPets]);
    const [people, pets] = [allPeople, allPets].map((all) => all.filter((member) => members.includes(member)));
    const { plans, cutDepth } = planGroup(people, { canCut: pets.length === 0 && !smallPets });
    const leftCount =
        people.length > 0 ? pets.filter(({ x }) => x < people[0].head.space.origin.x).length : pets.length >> 1;
    const row = {
        memberCount: pets.length + plans.length,
        hasPeople: plans.length > 0,
        maxHeadSize: Math.max(...pets.map(({ headSize }) => headSize)),
    };
    const petFigures = pets.map((pet, index) =>
        drawPetInRow(pet, index < leftCount ? index : index + plans.length, row),
    );
    const figures = lineUpFigures([
        ...petFigures.slice(0, leftCount),
        ...plans.flatMap(drawPersonInRow),
        ...petFigures.slice(leftCount),
        ...(smallPets ? [createPlainFigure([transformLayer(smallPets, { scale: PET_SCALES.medium })])] : []),
    ]);
    // The last one on the page cannot be hidden.
    const addVisibility = (describeMember) => (member) => ({
        ...describeMember(member),
        ...(members.some((other) => other !== member) && { isShown: members.includes(member) }),
    });
    return {
        ...stackFigures(figures, picture, cutDepth),
        looks: [...allPeople.map(addVisibility(describeLook)), ...allPets.map(addVisibility(describePetLook))],
    };
}

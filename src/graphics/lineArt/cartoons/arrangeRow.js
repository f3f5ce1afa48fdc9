import { createPlainFigure } from './figure';
import { lineUpFigures } from './lineUpFigures';
import { drawPerson } from './people/drawPerson';
import { patPets } from './people/patPets';
import { planGroup } from './people/planGroup';
import { drawPetsInRow } from './pets/drawPetsInRow';

const drawPersonInRow = (plan) => [
    { ...drawPerson(plan), isLinked: plan.gestures[0].isLinked },
    ...(plan.layersBeside ? [createPlainFigure(plan.layersBeside)] : []),
];

/** Returns the figures of `plans` between those of the pets on the `left` and the `right`, from back to front. */
function lineUpWithPets(plans, { left, right }) {
    const isPatted = plans[plans.length - 1]?.gestures[1].isLinked;
    const leadingFigures = [...left, ...plans.flatMap(drawPersonInRow)];
    const row = lineUpFigures([
        ...leadingFigures,
        ...right.map((figure, index) => ({ ...figure, isLinked: index === 0 && isPatted })),
    ]);
    // A hand lies in front of the pet that it pats.
    return [...row.slice(leadingFigures.length), ...row.slice(0, leadingFigures.length)];
}

/**
 * Returns the whole `figures` of `people` in a row with the pets that nobody rides at its ends, their `cut` and the
 * `drawnPets`.
 */
export function arrangeRow(people, allPets) {
    const riders = people.filter(({ prop }) => prop === 'horse');
    const mounts = allPets.filter(({ species }) => species === 'horse').slice(0, riders.length);
    const pets = allPets.filter((pet) => !mounts.includes(pet));
    const { plans, cut } = planGroup(
        people.map((person) => ({ ...person, mount: mounts[riders.indexOf(person)] })),
        { canCut: pets.length === 0 },
    );
    const { drawnPets, ...petFigures } = drawPetsInRow(pets, people, plans);
    return {
        figures: lineUpWithPets(patPets(plans, petFigures), petFigures),
        cut,
        drawnPets: allPets.map((pet) => drawnPets[pets.indexOf(pet)] ?? pet),
    };
}

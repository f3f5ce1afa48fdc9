// Pets in company have their tails at the ends of the row. Most sit, which leaves it narrow and their faces large.
import { clamp } from '../../../../utilities/clamp';
import { getArea } from '../../../photo/rects';
import { placeFigure } from '../figure';
import { STANCES } from '../people/body/stances';
import { SPECIES } from '../species';
import { drawPet } from './drawPet';

/** Beside people, by a pet's build. */
const USUAL_SCALES = { small: 0.68, stocky: 0.7, low: 0.7, medium: 0.76, broad: 0.76, large: 0.8 };
/** Of its usual scale, for a pet that the photo shows smaller than its company. */
const MIN_SCALE_SHARE = 0.72;

function measureScale(pet, pets, people) {
    const personRect = people[0]?.detectedFace.bodyRect;
    const share =
        personRect && pet.bodyRect
            ? 1.6 * Math.sqrt(getArea(pet.bodyRect) / getArea(personRect))
            : pet.headSize / Math.max(...pets.map(({ headSize }) => headSize));
    return (SPECIES[pet.species]?.scale ?? USUAL_SCALES[pet.build]) * clamp(share, MIN_SCALE_SHARE, 1);
}

/** Trotting takes no more room than sitting from the side. */
function choosePosture({ posture, look }, isAtEnd, isBesidePeople) {
    if (look.posture || !isAtEnd) {
        return look.posture ?? 'upright';
    }
    if (posture === 'running' || posture === 'trotting') {
        return 'trotting';
    }
    return isBesidePeople ? 'upright' : 'sitting';
}

/** A dog at an end of the row keeps up with a `runner` among the people. */
function arrangePet(pet, { rowIndex, rowLength, isBesidePeople, runner }) {
    const isAtEnd = rowIndex === 0 || rowIndex === rowLength - 1;
    if (runner && isAtEnd && !pet.isCat && !pet.species && !pet.look.posture) {
        return { ...pet, posture: 'running', rumpSide: -runner.heading };
    }
    const posture = choosePosture(pet, isAtEnd, isBesidePeople);
    return {
        ...pet,
        posture,
        rumpSide: rowIndex < (rowLength - 1) / 2 ? -1 : 1,
        hidesTail: posture === 'upright' && !isAtEnd,
    };
}

/**
 * Returns `pets` in their postures as `drawnPets`, and their figures that go to the `left` and to the `right` of `people`,
 * who have `plans`.
 */
export function drawPetsInRow(pets, people, plans) {
    const rowLength = pets.length + people.length;
    if (rowLength === 1) {
        return { drawnPets: pets, left: [], right: pets.map(drawPet) };
    }
    const leftCount = pets.filter(({ x }) => x < people[0]?.head.space.origin.x).length;
    const drawnPets = pets.map((pet, index) =>
        arrangePet(pet, {
            rowIndex: index < leftCount ? index : index + people.length,
            rowLength,
            isBesidePeople: people.length > 0,
            runner: plans.find(({ stance }) => stance === STANCES.running),
        }),
    );
    const figures = drawnPets.map((pet) => placeFigure(drawPet(pet), { scale: measureScale(pet, pets, people) }));
    return { drawnPets, left: figures.slice(0, leftCount), right: figures.slice(leftCount) };
}

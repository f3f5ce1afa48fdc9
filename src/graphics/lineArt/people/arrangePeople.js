// People are redrawn as cartoons that keep their features, hair, clothes and pose:
//   measuring/  reads those from the photo
//   head/       draws the face's outline, hair and hats
//   features/   draws what lies inside the face
//   body/       draws everything below the chin
//   props/      draws what a person holds or sits on
import { transformLayer } from '../../drawing/stackLayers';
import { redrawCompanions } from '../pets/arrangePets';
import { drawSmallPets } from '../smallPets';
import { drawPerson } from './drawPerson';
import { lineUpPeople } from './lineUpPeople';
import { describeLook } from './looks';
import { measureGroup } from './measuring/measureGroup';
import { planGroup } from './planGroup';
import { stackPeople } from './stackPeople';

const createPetFigure = (layer) => ({
    layers: [transformLayer(layer, { scale: 0.75 })],
    palms: [],
    hips: { x: 0, y: 0 },
});

/** Returns the arrangement of anatomy/index.js for the people of the picture and their pets. */
export function arrangePeople(results, renderer) {
    const { picture } = results;
    const people = measureGroup(results, renderer);
    const { plans, cutDepth } = planGroup(people, picture);
    const smallPets = drawSmallPets(picture);
    const companions = redrawCompanions(smallPets ? { ...results, pets: [] } : results, renderer);
    const { space, figures } = lineUpPeople(
        [...plans.map(drawPerson), ...(smallPets ? [createPetFigure(smallPets)] : [])],
        plans,
        companions,
    );
    return {
        ...stackPeople(figures, { space, cutDepth, petRegion: companions.silhouette }),
        isCut: cutDepth !== null,
        looks: people.map(describeLook),
        pets: companions.pets,
        stacks: companions.stacks,
        isComplete: true,
        isRedrawn: true,
    };
}

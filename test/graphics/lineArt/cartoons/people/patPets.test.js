import { getDistance } from '../../../../../src/graphics/drawing/curves';
import { placeFigure } from '../../../../../src/graphics/lineArt/cartoons/figure';
import { lineUpFigures } from '../../../../../src/graphics/lineArt/cartoons/lineUpFigures';
import { drawPerson } from '../../../../../src/graphics/lineArt/cartoons/people/drawPerson';
import { measureGroup } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/measureGroup';
import { patPets } from '../../../../../src/graphics/lineArt/cartoons/people/patPets';
import { planGroup } from '../../../../../src/graphics/lineArt/cartoons/people/planGroup';
import { drawPet } from '../../../../../src/graphics/lineArt/cartoons/pets/drawPet';
import { BREEDS } from '../../../../../src/graphics/subject/classes/breeds';
import { createResults } from './childSteps';

const drawDog = (scale, posture = 'upright') =>
    placeFigure(drawPet({ ...BREEDS.labrador, posture, turn: 0, headTilt: 0, rumpSide: 1 }), { scale });

const planChild = (options) => planGroup(measureGroup(createResults(options)), { canCut: false }).plans;

test('rests a hand on the head of the dog beside it', () => {
    const dog = drawDog(0.7);
    const [plan] = patPets(planChild(), { left: [], right: [dog] });

    const [child, pattedDog] = lineUpFigures([drawPerson(plan), { ...dog, isLinked: true }]);

    expect(getDistance(child.palms[1], pattedDog.palms[0])).toBeLessThan(6);
});

test.each([
    ['a dog out of reach', 0.3, {}, 'upright'],
    ['a child with a guitar', 0.7, { prop: 'guitar' }, 'upright'],
    ['a running dog', 0.7, {}, 'running'],
])('keeps the plan for %s', (_, scale, options, posture) => {
    const plans = planChild(options);

    expect(patPets(plans, { left: [], right: [drawDog(scale, posture)] })[0]).toBe(plans[0]);
});

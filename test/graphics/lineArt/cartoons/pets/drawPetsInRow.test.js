import { STANCES } from '../../../../../src/graphics/lineArt/cartoons/people/body/stances';
import { drawPetsInRow } from '../../../../../src/graphics/lineArt/cartoons/pets/drawPetsInRow';
import { BREEDS } from '../../../../../src/graphics/subject/classes/breeds';

const DOG = { ...BREEDS.labrador, posture: 'sitting', turn: 0, headTilt: 0, x: 900, headSize: 1, look: {} };
const CHILD = { head: { space: { origin: { x: 300 } } }, detectedFace: {} };

function arrangeBesideChild(fields, stance) {
    return drawPetsInRow([{ ...DOG, ...fields }], [CHILD], [{ stance, heading: 1 }]).drawnPets[0];
}

test('lets a dog run the way that its child runs', () => {
    expect(arrangeBesideChild({}, STANCES.running)).toMatchObject({ posture: 'running', rumpSide: -1 });
});

test('keeps the chosen posture of a dog beside a running child', () => {
    expect(arrangeBesideChild({ look: { posture: 'lying' } }, STANCES.running).posture).toBe('lying');
});

test.each([
    ['running', 'trotting'],
    ['lying', 'upright'],
])('draws a dog that is %s beside a standing child as %s', (posture, expected) => {
    expect(arrangeBesideChild({ posture }, STANCES.standing).posture).toBe(expected);
});

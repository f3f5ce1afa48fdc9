import { BREEDS } from '../../../../src/graphics/subject/classes/breeds';
import { findMistakenDogs } from '../../../../src/graphics/subject/pets/findMistakenDogs';

const LAYER = { rect: { x: 0, y: 0, width: 1000, height: 1000 }, image: { width: () => 1000, height: () => 1000 } };
const [OWNER, OTHER] = [100, 500].map((x) => ({ kind: 'person', bounds: { x, y: 200, width: 300, height: 500 } }));

async function listKinds(dogProbability, faces) {
    const probabilities = new Float32Array(1000);
    probabilities[BREEDS.labrador.classes[0]] = dogProbability;
    const runner = { readLayer: () => null, runModel: async () => ({ probabilities }) };
    const objects = await findMistakenDogs(runner, [LAYER], { objects: [OWNER, OTHER], faces });
    return objects.map(({ kind }) => kind);
}

test.each([
    [0.9, 'dog'],
    [0.3, 'person'],
])('with dogProbability=%d, takes a faceless body beside a person for a %s', async (dogProbability, expected) => {
    expect(await listKinds(dogProbability, [{ bodyRect: OWNER.bounds }])).toEqual(['person', expected]);
});

test('changes nothing in a photo without faces', async () => {
    expect(await listKinds(0.9, [])).toEqual(['person', 'person']);
});

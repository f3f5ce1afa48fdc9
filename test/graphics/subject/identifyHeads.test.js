import { identifyHeads } from '../../../src/graphics/subject/classes/identifyHeads';
import { createRange } from '../../../src/utilities/math/series';

const CLASSES = {
    goldfish: 1,
    lorikeet: 90,
    chihuahua: 151,
    basset: 161,
    pug: 254,
    pomeranian: 259,
    dingo: 273,
    redFox: 277,
    persianCat: 283,
    hare: 331,
    sorrel: 339,
    zebra: 340,
    ox: 345,
    balloon: 417,
    daisy: 985,
};
const LAYERS = [{ rect: { x: 0, y: 0, width: 1000, height: 1000 } }];
const HEAD = { center: { x: 500, y: 500 }, size: 100, traits: { longFur: 0 } };

const createProbabilities = (classIndex, probability) =>
    new Float32Array(1000).map((_, index) => (index === classIndex ? probability : 0));

/** Resolves to the head of a `kind` after a classifier that gives the class at `classIndex`, if any, this `probability`. */
async function identifyHead(kind, classIndex, probability = 1, fields = {}) {
    const probabilities = createProbabilities(classIndex, probability);
    const runner = { readLayer: () => null, runModel: async () => ({ probabilities }) };
    const head = { ...HEAD, kind, ...fields };
    return (await identifyHeads(runner, LAYERS, [head], probabilities))[0];
}

test.each([
    ['dog', 'basset', { ears: 'long', coat: 'short' }],
    ['dog', 'pug', { ears: 'folded', muzzle: 'flat', tail: 'curled' }],
    ['dog', 'pomeranian', { ears: 'small', coat: 'long' }],
    ['cat', 'persianCat', { ears: 'small', coat: 'long' }],
])('describes a %s of the class %s', async (kind, className, expected) => {
    expect((await identifyHead(kind, CLASSES[className])).breed).toMatchObject(expected);
});

test('knows each of the 118 breeds of dog', async () => {
    const heads = await Promise.all(createRange(151, 268).map((classIndex) => identifyHead('dog', classIndex)));

    expect(heads.filter(({ isWild }) => !isWild)).toHaveLength(118);
});

test.each([
    [0.95, 'dog'],
    [0.6, 'cat'],
])('takes the face of a cat that is a chihuahua with probability %s for a %s', async (probability, expected) => {
    expect((await identifyHead('cat', CLASSES.chihuahua, probability)).kind).toBe(expected);
});

test('gives a dingo with sleek fur no ruff', async () => {
    expect((await identifyHead('dog', CLASSES.dingo, 1, { traits: { longFur: -5 } })).breed.hasRuff).toBeUndefined();
});

test.each([
    ['pug', 'dog'],
    ['redFox', undefined],
])('takes a faceless body of the class %s for the kind %s', async (className, expected) => {
    expect((await identifyHead('dog', CLASSES[className], 1, { isGuessed: true }))?.kind).toBe(expected);
});

test('marks a fox as wild', async () => {
    expect((await identifyHead('dog', CLASSES.redFox)).isWild).toBe(true);
});

test.each([
    ['dog', 'daisy'],
    ['toy', 'balloon'],
])('drops the face of a %s on a %s', async (kind, className) => {
    expect(await identifyHead(kind, CLASSES[className])).toBeUndefined();
});

test('keeps the face of a toy that is of no class', async () => {
    expect(await identifyHead('toy')).toMatchObject({ kind: 'toy' });
});

test.each([
    ['hoofed', 'ox', 'cow'],
    ['cat', 'hare', 'rabbit'],
    ['bird', 'goldfish', 'fish'],
])('takes the face of a %s of the class %s for that of a %s', async (kind, className, expected) => {
    expect((await identifyHead(kind, CLASSES[className])).breed.species).toBe(expected);
});

test('gives a dog the breed of a dog, even if a rabbit is slightly likelier', async () => {
    expect((await identifyHead('dog', CLASSES.hare, 0.3)).breed.species).toBeUndefined();
});

test('takes a bird whose head is only likeliest a lorikeet for a parrot', async () => {
    expect((await identifyHead('bird', CLASSES.lorikeet, 0.3)).breed.species).toBe('parrot');
});

test.each([
    ['sorrel', 0.2, 'horse'],
    ['zebra', 1, undefined],
])(
    'takes the body of a horse of the class %s with probability %s for a %s',
    async (className, probability, expected) => {
        const fields = { isGuessed: true, body: { kind: 'horse', score: 0.6 } };

        expect((await identifyHead('dog', CLASSES[className], probability, fields))?.breed.species).toBe(expected);
    },
);

/** Resolves to the species of animals that each list the kind of their body and their class. */
async function identifySpecies(...animals) {
    const outputs = animals.map(([, className]) => ({ probabilities: createProbabilities(CLASSES[className], 1) }));
    const runner = { readLayer: () => null, runModel: async () => outputs.shift() };
    const heads = animals.map(([kind]) => ({ ...HEAD, kind: 'dog', body: { kind, score: 0.6 } }));
    return (await identifyHeads(runner, LAYERS, heads)).map(({ breed }) => breed.species);
}

test('gives all of a herd the breed of its surest animal', async () => {
    expect(await identifySpecies(['cow', 'ox'], ['cow', 'basset'])).toEqual(['cow', 'cow']);
});

test('keeps a horse apart from the cow beside it', async () => {
    expect(await identifySpecies(['cow', 'ox'], ['horse', 'sorrel'])).toEqual(['cow', 'horse']);
});

test('adds a hoofed animal of no species to the herd beside it', async () => {
    expect(await identifySpecies(['horse', 'sorrel'], ['sheep', 'basset'])).toEqual(['horse', 'horse']);
});

import { identifyHeads } from '../../../src/graphics/subject/classes/identifyHeads';
import { createRange } from '../../../src/utilities/math/series';

const CLASSES = {
    chihuahua: 151,
    basset: 161,
    pug: 254,
    pomeranian: 259,
    dingo: 273,
    redFox: 277,
    persianCat: 283,
    balloon: 417,
    daisy: 985,
};
const LAYERS = [{ rect: { x: 0, y: 0, width: 1000, height: 1000 } }];

/** Resolves to the head of a `kind` after a classifier that gives the class at `classIndex`, if any, this `probability`. */
async function identifyHead(kind, classIndex, probability = 1, fields = {}) {
    const probabilities = new Float32Array(1000).map((_, index) => (index === classIndex ? probability : 0));
    const runner = { readLayer: () => null, runModel: async () => ({ probabilities }) };
    const head = { kind, center: { x: 500, y: 500 }, size: 100, traits: { longFur: 0 }, ...fields };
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

    expect(heads.filter(({ isOtherSpecies }) => !isOtherSpecies)).toHaveLength(118);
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

test('marks a fox as another species', async () => {
    expect((await identifyHead('dog', CLASSES.redFox)).isOtherSpecies).toBe(true);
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

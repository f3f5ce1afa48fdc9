import { selectAnimals } from '../../../../src/graphics/subject/pets/selectAnimals';

const createDog = (x, score) => ({ kind: 'dog', center: { x, y: 0 }, size: 50, score, animalEvidence: 9 });
const selectOnSubject = (heads) => selectAnimals(heads, { isExpected: true });

test('keeps a doubtful head if it is the only one on its subject', () => {
    expect(selectOnSubject([createDog(0, 1)])).toHaveLength(1);
});

test('keeps a dog whose eyes barely show, if all else is plainly an animal', () => {
    expect(selectOnSubject([createDog(0, -1)])).toHaveLength(1);
});

test('drops a doubtful head on what looks like no animal', () => {
    expect(selectOnSubject([{ ...createDog(0, 2), animalEvidence: 2 }])).toEqual([]);
});

test('drops a doubtful head beside people', () => {
    expect(selectAnimals([createDog(0, 1)], { isExpected: false })).toEqual([]);
});

test('drops a doubtful second head', () => {
    expect(selectOnSubject([createDog(0, 1), createDog(200, 12)])).toEqual([createDog(200, 12)]);
});

test('keeps a doubtful third dog beside two certain ones', () => {
    expect(selectOnSubject([createDog(0, 12), createDog(200, 12), createDog(400, 0)])).toHaveLength(3);
});

test('keeps the better of two fits of one head', () => {
    expect(selectOnSubject([createDog(0, 8), createDog(20, 12)])).toEqual([createDog(20, 12)]);
});

test('gives a doubtful kind of head the kind of its body', () => {
    const head = { kind: 'cat', nose: { x: 0, y: 30 }, score: 6, animalEvidence: 9, center: { x: 0, y: 0 }, size: 100 };

    expect(selectAnimals([head], { isExpected: true, petKind: 'dog' })[0].kind).toBe('dog');
});

test('keeps a certain cat beside a dog a cat', () => {
    const heads = [createDog(0, 12), { ...createDog(200, 12), kind: 'cat', nose: { x: 200, y: 30 } }];

    expect(selectAnimals(heads, { isExpected: true, petKind: 'dog' }).map(({ kind }) => kind)).toEqual(['dog', 'cat']);
});

test('drops the head of a bird on what is surely a dog', () => {
    expect(selectAnimals([{ ...createDog(0, 12), kind: 'bird' }], { isExpected: true, petKind: 'dog' })).toEqual([]);
});

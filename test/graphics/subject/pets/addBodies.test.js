import { addBodies } from '../../../../src/graphics/subject/pets/addBodies';

const PHOTO_RECT = { x: 0, y: 0, width: 1000, height: 1000 };
const CAT = { kind: 'cat', score: 0.6, bounds: { x: 100, y: 100, width: 400, height: 400 } };
const HEAD = { kind: 'cat', score: 12, center: { x: 200, y: 200 }, size: 50 };

test('guesses a head for a body without one', () => {
    expect(addBodies([], [CAT], PHOTO_RECT)).toMatchObject([{ kind: 'cat', isGuessed: true, bodyRect: CAT.bounds }]);
});

test('gives a head the body around it', () => {
    expect(addBodies([HEAD], [CAT], PHOTO_RECT)).toEqual([
        { ...HEAD, body: CAT, bodyRect: CAT.bounds, isDistant: true },
    ]);
});

test('counts a body that is taken for both a cat and a dog once', () => {
    expect(addBodies([], [CAT, { ...CAT, kind: 'dog', score: 0.4 }], PHOTO_RECT)).toMatchObject([{ kind: 'cat' }]);
});

test.each([
    [3, 'cat'],
    [12, 'dog'],
])('takes the head of a dog with the score %s on the body of a cat for a %s', (score, expected) => {
    expect(addBodies([{ ...HEAD, kind: 'dog', score }], [CAT], PHOTO_RECT)[0].kind).toBe(expected);
});

test('guesses heads for at most three of a herd', () => {
    const herd = [0, 200, 400, 600, 800].map((x) => ({
        kind: 'sheep',
        score: 0.6,
        bounds: { x, y: 0, width: 200, height: 200 },
    }));

    expect(addBodies([], herd, PHOTO_RECT)).toHaveLength(3);
});

test('leaves out a faceless pet in the background', () => {
    const distantCat = { ...CAT, bounds: { x: 800, y: 100, width: 120, height: 120 } };

    expect(addBodies([HEAD], [CAT, distantCat], PHOTO_RECT)).toHaveLength(1);
});

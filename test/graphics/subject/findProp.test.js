import { findProp, showsPetBall } from '../../../src/graphics/subject/findProp';

const CHILD = { classes: {}, objects: [], poses: [], faces: [{ bounds: { x: 500, y: 100, width: 100, height: 100 } }] };

const createObject = (kind, bounds, score = 0.9) => ({
    kind,
    score,
    bounds: { x: 300, y: 400, width: 150, height: 150, ...bounds },
});

test.each([
    ['bear', 'teddy'],
    ['ball', 'soccerBall'],
    ['bicycle', 'bicycle'],
])('takes an object of the kind %s beside a child for a %s', (kind, expected) => {
    expect(findProp({ ...CHILD, objects: [createObject(kind)] })).toBe(expected);
});

test.each([
    [{ sled: 0.5 }, 'sled'],
    [{ skis: 1 }, 'skis'],
    [{ skis: 0.6 }, null],
])('takes the classes %j of a child in snow for %s', (classes, expected) => {
    expect(findProp({ ...CHILD, classes })).toBe(expected);
});

test('takes swimming gear for a swim ring', () => {
    expect(findProp({ ...CHILD, classes: { swimRing: 0.3 } })).toBe('swimRing');
});

test.each([
    ['beside it', {}, true],
    ['far from it', { x: 2000 }, false],
    ['nearly as large as it', { width: 450 }, false],
])('tells whether a dog plays with a ball that is %s', (_, bounds, expected) => {
    const pets = [{ bodyRect: { x: 500, y: 200, width: 500, height: 400 } }];

    expect(showsPetBall({ classes: {}, objects: [createObject('ball', bounds)], pets })).toBe(expected);
});

test('prefers a bat to its ball', () => {
    expect(findProp({ ...CHILD, objects: [createObject('ball'), createObject('bat')] })).toBe('bat');
});

test.each([
    ['a doubtful ball', createObject('ball', {}, 0.4)],
    ['a tiny ball', createObject('ball', { width: 30, height: 30 })],
    ['a distant bicycle', createObject('bicycle', { x: 2000 })],
    ['a bear that is the child', createObject('bear', { x: 480, y: 80 })],
])('ignores %s', (_, object) => {
    expect(findProp({ ...CHILD, objects: [object] })).toBeNull();
});

test.each([
    [1, 'guitar'],
    [0, null],
])('with %s visible hands, takes the class guitar for %s', (handCount, expected) => {
    const poses = [{ hands: new Array(handCount).fill({}) }];

    expect(findProp({ ...CHILD, classes: { guitar: 0.5 }, poses })).toBe(expected);
});

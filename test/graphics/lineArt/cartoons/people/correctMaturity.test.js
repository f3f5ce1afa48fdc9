import { correctMaturity } from '../../../../../src/graphics/lineArt/cartoons/people/measuring/correctMaturity';
import { isChild } from '../../../../../src/graphics/subject/classes/classifyFaces';

const createPerson = ({ maturity, height = 500, scale = 1, youth = 0, adultProbability = 0.8 }) => ({
    maturity,
    isGuessed: true,
    head: { youth, space: { scale, origin: { y: 0 } } },
    detectedFace: { bounds: { width: 100 * scale }, bodyRect: { width: 200, height }, adultProbability },
});

test.each([
    ['twice as tall as a child beside them', { height: 1000 }, false],
    ['as tall as a child beside them', {}, true],
    ['a head taller than a child and likely an adult', { height: 700, adultProbability: 0.9 }, false],
    ['a head taller than a child and less likely an adult', { height: 700 }, true],
    ['twice as near as a child', { height: 1000, scale: 2 }, true],
])('tells whether somebody with an unclear face who is %s is a child', (_, fields, expected) => {
    const person = createPerson({ maturity: 0.52, ...fields });

    const maturity = correctMaturity(person, [person, createPerson({ maturity: 0.35 })]);

    expect(isChild({ maturity })).toBe(expected);
});

test.each([
    ['as tall as', 500, false],
    ['far shorter than', 300, true],
])('tells whether somebody with an unclear face who is %s an adult is a child', (_, height, expected) => {
    const person = createPerson({ maturity: 0.52, height });

    expect(isChild({ maturity: correctMaturity(person, [person, createPerson({ maturity: 1 })]) })).toBe(expected);
});

test('takes a face with the proportions of a child for one', () => {
    const person = createPerson({ maturity: 0.9, youth: 1 });

    expect(isChild({ maturity: correctMaturity(person, [person]) })).toBe(true);
});

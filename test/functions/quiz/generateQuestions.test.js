import { differenceCiede2000 } from 'culori';
import * as fc from 'fast-check';
import { generateQuestions } from '../../../functions/service/quiz/generateQuestions';
import { NAMED_COLORS } from '../../../functions/service/quiz/namedColors';

const getDistance = differenceCiede2000();
const hexByName = Object.fromEntries(NAMED_COLORS.map(({ name, hex }) => [name, hex]));

const questionsArbitrary = fc
    .infiniteStream(fc.noBias(fc.nat(999_999)))
    .map((stream) => generateQuestions(() => stream.next().value / 1_000_000));
const sampleDays = fc.sample(questionsArbitrary, { seed: 1, numRuns: 60 });

function getDistractorDistances({ hex, options, answerIndex }) {
    return options.filter((_, index) => index !== answerIndex).map((name) => getDistance(hex, hexByName[name]));
}

test('has at least 150 distinct color names', () => {
    expect(Object.keys(hexByName).length).toBeGreaterThanOrEqual(150);
});

test('gives each name its own six-digit hex value', () => {
    const validValues = Object.values(hexByName).filter((hex) => /^#[\dA-F]{6}$/.test(hex));

    expect(new Set(validValues).size).toBe(NAMED_COLORS.length);
});

test('generates five questions with four options each', () => {
    for (const questions of sampleDays) {
        expect(questions.map(({ options }) => options.length)).toEqual([4, 4, 4, 4, 4]);
    }
});

test('uses no name twice in a day', () => {
    for (const questions of sampleDays) {
        expect(new Set(questions.flatMap(({ options }) => options)).size).toBe(20);
    }
});

test('puts the name of the swatch at answerIndex', () => {
    for (const { hex, options, answerIndex } of sampleDays.flat()) {
        expect(hexByName[options[answerIndex]]).toBe(hex);
    }
});

test('keeps every distractor between 16 and 45 CIEDE2000 units from the swatch', () => {
    const distances = sampleDays.flat().flatMap(getDistractorDistances);

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(16);
    expect(Math.max(...distances)).toBeLessThan(45);
});

test('moves the distractors closer to the swatch with each question', () => {
    for (const questions of sampleDays) {
        const nearestDistances = questions.map((question) => Math.min(...getDistractorDistances(question)));

        expect(nearestDistances).toEqual(nearestDistances.toSorted((first, second) => second - first));
    }
});

test.each([0, 1, 2, 3])('uses answerIndex %i in more than 50 of 300 questions', (answerIndex) => {
    const matchingQuestions = sampleDays.flat().filter((question) => question.answerIndex === answerIndex);

    expect(matchingQuestions.length).toBeGreaterThan(50);
});

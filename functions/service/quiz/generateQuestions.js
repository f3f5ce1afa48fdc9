import { differenceCiede2000 } from 'culori';
import { NAMED_COLORS } from './namedColors.js';
import { OPTION_COUNT } from './scoreAnswers.js';

// CIEDE2000 distance from the swatch to its distractors (wrong options), per question. Closer is harder.
// A distance of 2 is barely visible; 16 separates cobalt from navy.
const DISTRACTOR_DISTANCE_RANGES = [
    { min: 35, max: 45 },
    { min: 30, max: 35 },
    { min: 25, max: 30 },
    { min: 20, max: 25 },
    { min: 16, max: 20 },
];
const MIN_DISTANCE_BETWEEN_SWATCHES = 20;
const DISTRACTOR_COUNT = OPTION_COUNT - 1;

const getDistance = differenceCiede2000();

function shuffleItems(items, random) {
    return items
        .map((item) => ({ item, sortKey: random() }))
        .sort((first, second) => first.sortKey - second.sortKey)
        .map(({ item }) => item);
}

function generateQuestion({ min, max }, previousQuestions, random) {
    const usedNames = previousQuestions.flatMap(({ options }) => options);
    const unusedColors = shuffleItems(NAMED_COLORS, random).filter(({ name }) => !usedNames.includes(name));

    const findDistractors = (swatch) =>
        unusedColors.filter(({ hex }) => {
            const distance = getDistance(swatch.hex, hex);
            return distance >= min && distance < max;
        });
    const isDistinctSwatch = (swatch) =>
        previousQuestions.every(({ hex }) => getDistance(swatch.hex, hex) >= MIN_DISTANCE_BETWEEN_SWATCHES);

    const swatch = unusedColors.find(
        (color) => isDistinctSwatch(color) && findDistractors(color).length >= DISTRACTOR_COUNT,
    );
    const answerIndex = Math.floor(random() * OPTION_COUNT);
    const options = findDistractors(swatch).slice(0, DISTRACTOR_COUNT).toSpliced(answerIndex, 0, swatch);
    return { hex: swatch.hex, options: options.map(({ name }) => name), answerIndex };
}

/** Returns one day's questions, easiest first. No name occurs twice. `random` returns a number in [0, 1). */
export function generateQuestions(random = Math.random) {
    const questions = [];
    for (const distanceRange of DISTRACTOR_DISTANCE_RANGES) {
        questions.push(generateQuestion(distanceRange, questions, random));
    }
    return questions;
}

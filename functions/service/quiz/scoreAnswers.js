export const QUESTION_COUNT = 5;
export const OPTION_COUNT = 4;
export const QUESTION_TIME_LIMIT_MS = 15_000;

const CORRECT_ANSWER_POINTS = 100;
const MAX_SPEED_BONUS = 50;
const MAX_SCORE = QUESTION_COUNT * (CORRECT_ANSWER_POINTS + MAX_SPEED_BONUS);
// Exceeds the longest durationMs (75,000), so that duration only breaks ties.
const RANK_VALUE_PER_POINT = 100_000;

function getPoints({ answerIndex }, { choiceIndex, elapsedMs }) {
    if (choiceIndex !== answerIndex) {
        return 0;
    }
    const remainingMs = QUESTION_TIME_LIMIT_MS - elapsedMs;
    return CORRECT_ANSWER_POINTS + Math.round((MAX_SPEED_BONUS * remainingMs) / QUESTION_TIME_LIMIT_MS);
}

/** An unanswered question (`choiceIndex: null`) counts as the whole time limit. */
export function getDurationMs(answers) {
    return answers.reduce(
        (total, { choiceIndex, elapsedMs }) => total + (choiceIndex === null ? QUESTION_TIME_LIMIT_MS : elapsedMs),
        0,
    );
}

/** `answers` has one `{ choiceIndex, elapsedMs }` per question. */
export function scoreAnswers(questions, answers) {
    const scoredAnswers = questions.map((question, index) => ({
        ...question,
        choiceIndex: answers[index].choiceIndex,
        points: getPoints(question, answers[index]),
    }));
    return {
        score: scoredAnswers.reduce((total, { points }) => total + points, 0),
        correct: scoredAnswers.filter(({ points }) => points > 0).length,
        durationMs: getDurationMs(answers),
        answers: scoredAnswers,
    };
}

/** Orders results by one integer, lowest first: higher score, then shorter duration. */
export function getRankValue({ score, durationMs }) {
    return (MAX_SCORE - score) * RANK_VALUE_PER_POINT + durationMs;
}

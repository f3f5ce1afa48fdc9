import * as fc from 'fast-check';
import { getDurationMs, getRankValue, scoreAnswers } from '../../../functions/service/quiz/scoreAnswers';
import { SAMPLE_QUESTIONS } from '../../support/sampleQuiz';

test.each([
    { choiceIndex: 1, elapsedMs: 0, expectedScore: 150 },
    { choiceIndex: 1, elapsedMs: 1000, expectedScore: 147 },
    { choiceIndex: 1, elapsedMs: 7500, expectedScore: 125 },
    { choiceIndex: 1, elapsedMs: 15_000, expectedScore: 100 },
    { choiceIndex: 0, elapsedMs: 0, expectedScore: 0 },
    { choiceIndex: null, elapsedMs: 0, expectedScore: 0 },
])('scores choiceIndex $choiceIndex after $elapsedMs ms as $expectedScore', ({ expectedScore, ...answer }) => {
    const { score } = scoreAnswers([{ answerIndex: 1 }], [answer]);

    expect(score).toBe(expectedScore);
});

test('rounds each speed bonus before adding them', () => {
    const answers = [1, 0, 3, 2, 1].map((choiceIndex) => ({ choiceIndex, elapsedMs: 1000 }));

    const scoredAttempt = scoreAnswers(SAMPLE_QUESTIONS, answers);

    expect(scoredAttempt).toMatchObject({ score: 735, correct: 5, durationMs: 5000 });
});

test('counts an unanswered question as 15,000 ms whatever its elapsedMs', () => {
    const durationMs = getDurationMs([
        { choiceIndex: 2, elapsedMs: 3000 },
        { choiceIndex: null, elapsedMs: 10 },
    ]);

    expect(durationMs).toBe(18_000);
});

test('ranks one more point above any difference in duration', () => {
    const property = fc.property(fc.nat(749), fc.nat(75_000), fc.nat(75_000), (score, firstMs, secondMs) => {
        expect(getRankValue({ score: score + 1, durationMs: firstMs })).toBeLessThan(
            getRankValue({ score, durationMs: secondMs }),
        );
    });

    fc.assert(property, { seed: 1 });
});

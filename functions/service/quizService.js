import { ApiError } from '../apiError.js';
import { generateQuestions } from './quiz/generateQuestions.js';
import { getRankValue, scoreAnswers } from './quiz/scoreAnswers.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const LEADER_COUNT = 3;

function getUtcDate(time) {
    return new Date(time).toISOString().slice(0, 10);
}

export function createQuizService({ quizRepository, getTime = Date.now }) {
    async function findOrCreateDay(date) {
        const quizDay = await quizRepository.findDay(date);
        if (quizDay) {
            return quizDay;
        }
        // Of simultaneous first requests one creates the day, and all read that version.
        await quizRepository.createDay({ date, questions: generateQuestions() });
        return quizRepository.findDay(date);
    }

    // Yesterday's quiz stays open for attempts that crossed midnight or were finished offline.
    async function getOpenDay(date) {
        const openDates = [getUtcDate(getTime()), getUtcDate(getTime() - DAY_MS)];
        const quizDay = openDates.includes(date) && (await quizRepository.findDay(date));
        if (!quizDay) {
            throw new ApiError(410, 'quiz-closed', `No quiz accepts submissions for date ${date}`);
        }
        return quizDay;
    }

    async function rankResult({ userId, date, score, correct, durationMs, answers, rankValue }) {
        const [{ betterCount, playerCount }, bestResults] = await Promise.all([
            quizRepository.countPlayers(date, rankValue),
            quizRepository.listBestResults(date, LEADER_COUNT),
        ]);
        const rank = betterCount + 1;
        const leaders = bestResults.map((leader) => ({
            rank: 1 + bestResults.filter((other) => other.rankValue < leader.rankValue).length,
            score: leader.score,
            isOwn: leader.userId === userId,
        }));
        return {
            date,
            score,
            correct,
            durationMs,
            answers,
            rank,
            playerCount,
            percentile: rank / playerCount,
            leaders,
        };
    }

    return {
        async getQuizDay() {
            const { date, questions } = await findOrCreateDay(getUtcDate(getTime()));
            return { date, questions: questions.map(({ hex, options }) => ({ hex, options })) };
        },

        async submitQuiz(uid, { date, answers }) {
            const { questions } = await getOpenDay(date);
            const scoredAttempt = scoreAnswers(questions, answers);
            const result = {
                ...scoredAttempt,
                userId: uid,
                date,
                rankValue: getRankValue(scoredAttempt),
                submittedAt: new Date(getTime()),
            };
            const isCreated = await quizRepository.createResult(result);
            if (!isCreated) {
                throw new ApiError(409, 'already-submitted', `A result for date ${date} already exists`, {
                    result: await rankResult(await quizRepository.findResult(uid, date)),
                });
            }
            return rankResult(result);
        },

        /** `requestedDate` defaults to today. */
        async getQuizResult(uid, requestedDate) {
            const time = getTime();
            const date = requestedDate ?? getUtcDate(time);
            const result = await quizRepository.findResult(uid, date);
            return { date, nextQuizInMs: DAY_MS - (time % DAY_MS), result: result ? await rankResult(result) : null };
        },
    };
}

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
        const ranking = await quizRepository.getRanking({ date, rankValue }, LEADER_COUNT);
        const { betterCount, playerCount, bestResults } = ranking;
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

    async function assertNotSubmitted(uid, date) {
        const result = await quizRepository.findResult(uid, date);
        if (result) {
            throw new ApiError(409, 'already-submitted', `A result for date ${date} already exists`, {
                result: await rankResult(result),
            });
        }
    }

    async function hasOtherAttempt(uid, date, attemptId) {
        const attempt = await quizRepository.findAttempt(uid, date);
        return attempt !== undefined && attempt.attemptId !== attemptId;
    }

    async function assertOwnAttempt(uid, date, attemptId) {
        if (await hasOtherAttempt(uid, date, attemptId)) {
            throw new ApiError(409, 'started-elsewhere', `The attempt for date ${date} has another attemptId`);
        }
    }

    return {
        /** Starts today's attempt. Until it is submitted, a call with the same `attemptId` can be repeated. */
        async getQuizDay(uid, { attemptId = null } = {}) {
            const { date, questions } = await findOrCreateDay(getUtcDate(getTime()));
            await assertNotSubmitted(uid, date);
            // Of simultaneous starts one creates the attempt, and the others are refused.
            await quizRepository.createAttempt(uid, { date, attemptId, startedAt: new Date(getTime()) });
            await assertOwnAttempt(uid, date, attemptId);
            return { date, questions: questions.map(({ hex, options }) => ({ hex, options })) };
        },

        async submitQuiz(uid, { date, answers, attemptId = null }) {
            const { questions } = await getOpenDay(date);
            await assertNotSubmitted(uid, date);
            await assertOwnAttempt(uid, date, attemptId);
            const scoredAttempt = scoreAnswers(questions, answers);
            const result = {
                ...scoredAttempt,
                userId: uid,
                date,
                rankValue: getRankValue(scoredAttempt),
                submittedAt: new Date(getTime()),
            };
            const isCreated = await quizRepository.createResults([result]);
            if (!isCreated) {
                // A simultaneous submission was stored first.
                await assertNotSubmitted(uid, date);
            }
            return rankResult(result);
        },

        /** `date` defaults to today. */
        async getQuizResult(uid, { date: requestedDate, attemptId = null } = {}) {
            const time = getTime();
            const date = requestedDate ?? getUtcDate(time);
            const result = await quizRepository.findResult(uid, date);
            return {
                date,
                nextQuizInMs: DAY_MS - (time % DAY_MS),
                result: result ? await rankResult(result) : null,
                isStartedElsewhere: !result && (await hasOtherAttempt(uid, date, attemptId)),
            };
        },
    };
}

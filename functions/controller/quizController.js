import { z } from 'zod';
import { getDurationMs, OPTION_COUNT, QUESTION_COUNT, QUESTION_TIME_LIMIT_MS } from '../service/quiz/scoreAnswers.js';

const answerSchema = z.object({
    choiceIndex: z.int().min(0).lt(OPTION_COUNT).nullable(),
    elapsedMs: z.int().min(0).max(QUESTION_TIME_LIMIT_MS),
});

const attemptSchema = z.object({ attemptId: z.uuid().toLowerCase().nullish() });

const submissionSchema = attemptSchema
    .extend({ date: z.iso.date(), answers: z.array(answerSchema).length(QUESTION_COUNT), durationMs: z.int() })
    .refine(({ answers, durationMs }) => durationMs === getDurationMs(answers), {
        path: ['durationMs'],
        error: `must be the sum of elapsedMs, with ${QUESTION_TIME_LIMIT_MS} for each unanswered question`,
    });

const resultRequestSchema = attemptSchema.extend({ date: z.iso.date().optional() });

export function createQuizController({ createEndpoint, entitlementService, quizService }) {
    function createPremiumEndpoint(bodySchema, handleRequest) {
        return createEndpoint({ bodySchema }, async (request) => {
            await entitlementService.requirePremium(request.uid);
            return handleRequest(request);
        });
    }

    return {
        getQuizDay: createPremiumEndpoint(attemptSchema, ({ uid, body }) => quizService.getQuizDay(uid, body)),

        submitQuiz: createPremiumEndpoint(submissionSchema, ({ uid, body }) => quizService.submitQuiz(uid, body)),

        getQuizResult: createPremiumEndpoint(resultRequestSchema, ({ uid, body }) =>
            quizService.getQuizResult(uid, body),
        ),
    };
}

// functions/ is deployed without src/, so both declare these limits.
import * as serverQuiz from '../../functions/service/quiz/scoreAnswers';
import * as serverSupport from '../../functions/service/supportService';
import { QUESTION_COUNT, QUESTION_TIME_LIMIT_MS } from '../../src/utilities/quiz/quizAttempt';
import { MAX_MESSAGE_LENGTH } from '../../src/utilities/support/supportMessages';

test('the app and the server have the same quiz limits', () => {
    expect(serverQuiz).toMatchObject({ QUESTION_COUNT, QUESTION_TIME_LIMIT_MS });
});

test('the app and the server have the same message length limit', () => {
    expect(serverSupport.MAX_MESSAGE_LENGTH).toBe(MAX_MESSAGE_LENGTH);
});

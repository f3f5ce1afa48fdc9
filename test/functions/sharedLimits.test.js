// functions/ is deployed without src/, so both declare these limits.
import * as serverEntitlement from '../../functions/service/entitlementRules';
import * as serverQuiz from '../../functions/service/quiz/scoreAnswers';
import { generateCode, normalizeCode } from '../../functions/service/signInCode';
import * as serverSignIn from '../../functions/service/signInService';
import * as serverSupport from '../../functions/service/supportService';
import { PLAN_IDS } from '../../src/utilities/account/plans';
import { CODE_LIFETIME_MINUTES, codeFormSchema, formatCode } from '../../src/utilities/account/signInInput';
import { QUESTION_COUNT, QUESTION_TIME_LIMIT_MS } from '../../src/utilities/quiz/quizAttempt';
import {
    MAX_MESSAGE_LENGTH,
    MESSAGE_PAGE_SIZE,
    VISIBLE_CHARACTER_PATTERN,
} from '../../src/utilities/support/supportMessages';

test('the app and the server have the same quiz limits', () => {
    expect(serverQuiz).toMatchObject({ QUESTION_COUNT, QUESTION_TIME_LIMIT_MS });
});

test('the app and the server have the same message limits', () => {
    expect(serverSupport).toMatchObject({ MAX_MESSAGE_LENGTH, PAGE_SIZE: MESSAGE_PAGE_SIZE });
});

test('the app and the server count the same characters as visible', () => {
    expect(serverSupport.VISIBLE_CHARACTER_PATTERN).toEqual(VISIBLE_CHARACTER_PATTERN);
});

test('the app and the server have the same plan ids', () => {
    expect(serverEntitlement.PLAN_IDS).toEqual(PLAN_IDS);
});

test('the app and the server have the same sign-in code lifetime', () => {
    expect(serverSignIn.CODE_LIFETIME_MINUTES).toBe(CODE_LIFETIME_MINUTES);
});

test('the app formats a sign-in code as the server mails it', () => {
    const code = generateCode();

    expect(formatCode(normalizeCode(code))).toBe(code);
});

test('the app and the server normalize a typed sign-in code alike', () => {
    const typedCode = ` ${generateCode().toLowerCase().replace('-', ' – ')} `;

    expect(codeFormSchema.parse({ code: typedCode }).code).toBe(normalizeCode(typedCode));
});

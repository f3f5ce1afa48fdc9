import { callFunction, createEmail, readLatestMail } from '../../support/backend';

let mail;

beforeAll(async () => {
    const email = createEmail();
    await callFunction('requestSignInLink', { email, secretHash: 'a'.repeat(64), client: 'console' });
    mail = await readLatestMail(email);
});

describe.each(['text', 'html'])("the %s of the console's sign-in mail", (part) => {
    test('says where to type the code', () => {
        expect(mail[part]).toContain('Type this code into the support console');
    });

    test('does not refer to the phone app', () => {
        expect(mail[part]).not.toMatch(/phone|the app|openApp/);
    });
});

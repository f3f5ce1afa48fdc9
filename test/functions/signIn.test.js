import { randomUUID } from 'node:crypto';
import { getBackendUrls } from '../../dev/ports';
import { hashText } from '../../functions/hash';
import { createSignInCodeRepository } from '../../functions/repository/signInCodeRepository';
import { createSignInService } from '../../functions/service/signInService';
import { auth, firestore } from '../support/admin';
import {
    callFunction,
    createEmail,
    createUser,
    readLatestMail,
    readMails,
    signInWithCustomToken,
} from '../support/backend';
import { getError } from './support/getError';

const SECRET = 'device-secret';
// No generated code contains a zero.
const WRONG_CODE = '0000-0000';

let email;

beforeEach(() => {
    email = createEmail();
});

function requestLink({ address = email, secret = SECRET, headers } = {}) {
    return callFunction('requestSignInLink', { email: address, secretHash: hashText(secret) }, { headers });
}

async function requestCode(options) {
    await requestLink(options);
    return (await readLatestMail(email)).code;
}

function redeemCode(code, overrides) {
    return callFunction('redeemSignInCode', { email, code, secret: SECRET, ...overrides });
}

async function signInByEmail() {
    const { data } = await redeemCode(await requestCode());
    const { uid } = await signInWithCustomToken(data.customToken);
    return auth.getUser(uid);
}

async function repeatRequest(count, sendRequest) {
    for (let index = 0; index < count; index += 1) {
        await sendRequest();
    }
}

function getCodeDocument() {
    return firestore.doc(`signInCodes/${hashText(`${hashText(SECRET)}:${email}`)}`);
}

describe('requestSignInLink', () => {
    test('mails a link to the openApp page with the code in its fragment', async () => {
        await requestLink();

        const { link, code } = await readLatestMail(email);
        expect(link).toBe(`${getBackendUrls().functionsUrl}/openApp#code=${code}`);
    });

    test('shows the code in the HTML part of the mail', async () => {
        await requestLink();

        const { html, code } = await readLatestMail(email);
        expect(html).toMatch(new RegExp(`>\\s*${code}\\s*<`));
    });

    test('stores only a hash of the code', async () => {
        await requestLink();

        expect((await getCodeDocument().get()).data()).toEqual({
            codeHash: expect.stringMatching(/^[\da-f]{64}$/),
            expiresAt: expect.anything(),
            failedAttemptCount: 0,
        });
    });

    test('sets the code to expire after 10 minutes', async () => {
        await requestLink();

        const snapshot = await getCodeDocument().get();
        expect(Math.round((snapshot.get('expiresAt').seconds - snapshot.createTime.seconds) / 60)).toBe(10);
    });

    test('gives known and unknown addresses the same reply', async () => {
        const user = await createUser();

        const knownResponse = await requestLink({ address: user.email });
        const unknownResponse = await requestLink();

        expect([knownResponse.status, knownResponse.data]).toEqual([200, {}]);
        expect([unknownResponse.status, unknownResponse.data]).toEqual([200, {}]);
    });

    test('answers 503 when the SMTP server refuses the mail', async () => {
        expect(getError(await requestLink({ address: `refused-${email}` }))).toBe('503 mail-unavailable');
    });

    test('refuses a sixth mail to one address', async () => {
        await repeatRequest(5, requestLink);

        const response = await requestLink({ address: email.toUpperCase() });

        expect(getError(response)).toBe('429 rate-limited');
        expect(await readMails(email)).toHaveLength(5);
    });

    test('refuses a 41st mail from the last address in X-Forwarded-For', async () => {
        const ipAddress = `2001:db8::${randomUUID().slice(9, 23).replaceAll('-', ':')}`;
        await repeatRequest(40, () =>
            requestLink({ address: createEmail(), headers: { 'X-Forwarded-For': ipAddress } }),
        );

        const response = await requestLink({ headers: { 'X-Forwarded-For': `192.0.2.1, ${ipAddress}` } });

        expect(getError(response)).toBe('429 rate-limited');
    });

    test.each(['', 'no-at-sign', 'a@example.com, b@example.com', `${'a'.repeat(250)}@example.com`])(
        'refuses malformed address %#',
        async (address) => {
            expect(getError(await requestLink({ address }))).toBe('400 invalid-body');
        },
    );
});

describe('redeemSignInCode', () => {
    test('creates a verified account for a new address', async () => {
        expect(await signInByEmail()).toMatchObject({ email, emailVerified: true });
    });

    test('signs in to the existing account of the address', async () => {
        const { uid } = await createUser({ email });

        expect(await signInByEmail()).toMatchObject({ uid });
    });

    test('ignores case and surrounding spaces in the address', async () => {
        const code = await requestCode({ address: ` ${email.toUpperCase()} ` });

        expect((await redeemCode(code)).status).toBe(200);
    });

    test('ignores case, spaces and dashes in the code', async () => {
        const code = await requestCode();

        expect((await redeemCode(` ${code.toLowerCase().replace('-', ' – ')} `)).status).toBe(200);
    });

    test('accepts a code again when its token was never used', async () => {
        const code = await requestCode();
        await redeemCode(code);

        expect((await redeemCode(code)).status).toBe(200);
    });

    test('refuses a code that has signed in', async () => {
        // lastSignInTime has a resolution of one second, so the account's previous sign-in must be older.
        await auth.importUsers([
            { uid: randomUUID(), email, emailVerified: true, metadata: { lastSignInTime: '2020-01-01T00:00:00Z' } },
        ]);
        const code = await requestCode();
        await signInWithCustomToken((await redeemCode(code)).data.customToken);

        expect(getError(await redeemCode(code))).toBe('400 expired-code');
    });

    test('refuses an expired code', async () => {
        const code = await requestCode();
        await getCodeDocument().update({ expiresAt: new Date(Date.now() - 1000) });

        expect(getError(await redeemCode(code))).toBe('400 expired-code');
    });

    test('refuses a code with the secret of another device', async () => {
        const code = await requestCode();

        expect(getError(await redeemCode(code, { secret: 'other-secret' }))).toBe('400 invalid-code');
    });

    test('refuses a code with the address of another user', async () => {
        const code = await requestCode();
        const otherUser = await createUser();

        expect(getError(await redeemCode(code, { email: otherUser.email }))).toBe('400 invalid-code');
    });

    test('refuses the earlier code after a resend', async () => {
        const earlierCode = await requestCode();
        await requestLink();

        expect(getError(await redeemCode(earlierCode))).toBe('400 invalid-code');
    });

    test('accepts the earlier code after a resend whose mail was refused', async () => {
        const earlierCode = await requestCode();
        const failingService = createSignInService({
            signInCodeRepository: createSignInCodeRepository(firestore),
            rateLimiter: { consumeRequest: async () => {} },
            mailer: { sendSignInMail: () => Promise.reject(new Error('SMTP refused')) },
        });
        await expect(failingService.sendSignInLink({ email, secretHash: hashText(SECRET) })).rejects.toThrow('SMTP');

        expect((await redeemCode(earlierCode)).status).toBe(200);
    });

    test('accepts a code after another device requested one for the same address', async () => {
        const code = await requestCode();
        await requestLink({ secret: 'other-secret' });

        expect((await redeemCode(code)).status).toBe(200);
    });

    test('accepts the right code after four wrong ones', async () => {
        const code = await requestCode();
        await repeatRequest(4, () => redeemCode(WRONG_CODE));

        expect((await redeemCode(code)).status).toBe(200);
    });

    test('refuses the right code after five wrong ones', async () => {
        const code = await requestCode();
        await repeatRequest(5, () => redeemCode(WRONG_CODE));

        expect(getError(await redeemCode(code))).toBe('400 too-many-attempts');
    });

    test('counts each of three simultaneous wrong codes', async () => {
        await requestLink();

        await Promise.all([redeemCode(WRONG_CODE), redeemCode(WRONG_CODE), redeemCode(WRONG_CODE)]);

        expect((await getCodeDocument().get()).get('failedAttemptCount')).toBe(3);
    });

    test('gives two simultaneous redemptions one account', async () => {
        const code = await requestCode();

        const responses = await Promise.all([redeemCode(code), redeemCode(code)]);

        const sessions = await Promise.all(responses.map(({ data }) => signInWithCustomToken(data.customToken)));
        expect(sessions[0].uid).toBe(sessions[1].uid);
    });

    test('removes the password and providers of an account whose address was unverified', async () => {
        const { uid } = await auth.createUser({ email, password: 'old-password', emailVerified: false });
        await auth.updateUser(uid, { providerToLink: { providerId: 'google.com', uid: randomUUID() } });

        const user = await signInByEmail();

        expect(user).toMatchObject({ uid, email, emailVerified: true, passwordHash: undefined, providerData: [] });
    });

    test('keeps the providers of an account whose address is verified', async () => {
        const { uid } = await createUser({ email });
        await auth.updateUser(uid, { providerToLink: { providerId: 'google.com', uid: randomUUID() } });

        const user = await signInByEmail();

        expect(user.providerData).toMatchObject([{ providerId: 'google.com' }]);
    });
});

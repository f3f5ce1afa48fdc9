import { getBackendUrls } from '../../dev/ports';
import { launchBrowser } from '../../scripts/support/openApp';
import {
    openConsole,
    openConsoleThread,
    requestConsoleCode,
    sendConsoleReply,
    signInToConsole,
    submitConsoleCode,
} from '../../scripts/support/supportConsole';
import { firestore } from '../support/admin';
import { createUser, revokeTokens } from '../support/backend';
import { seedThread } from '../support/seedThread';
import { createAgent, createUserWithMessage, listMessageBodies, postMessage } from '../support/supportRequests';

let browser;
let page;
let agent;

beforeAll(async () => {
    browser = await launchBrowser();
});

beforeEach(async () => {
    [page, agent] = await Promise.all([openConsole(browser), createAgent()]);
});

afterEach(() => page.close());

afterAll(() => browser.close());

async function signInAndOpenThread(user) {
    await signInToConsole(page, agent.email);
    return openConsoleThread(page, user.email);
}

const readThread = async ({ uid }) => (await firestore.doc(`users/${uid}/supportThreads/main`).get()).data();
const readSignInError = () => page.locator('#sign-in').getByRole('alert').textContent();

describe('session', () => {
    test('explains a wrong code', async () => {
        await requestConsoleCode(page, agent.email);

        await submitConsoleCode(page, '0000-0000');

        expect(await readSignInError()).toBe('That code isn’t right. Check the email and try again.');
    });

    test('returns a user without the agent role to the sign-in form', async () => {
        await signInToConsole(page, (await createUser()).email);

        expect(await readSignInError()).toBe('This account isn’t a support agent.');
    });

    test('ends when its tokens are revoked', async () => {
        await signInAndOpenThread(await createUserWithMessage());

        await revokeTokens(agent);

        expect(await readSignInError()).toBe('Your session has ended. Sign in again.');
    });

    test('is not restored after sign-out', async () => {
        await signInToConsole(page, agent.email);
        await page.getByRole('button', { name: 'Sign out' }).click();

        await page.reload();

        expect(await page.getByLabel('Work email').isVisible()).toBe(true);
    });

    test('shows no draft to the next agent', async () => {
        const user = await createUserWithMessage();
        await signInAndOpenThread(user);
        await page.getByRole('textbox', { name: 'Reply' }).fill('Draft');
        await page.getByRole('button', { name: 'Sign out' }).click();

        agent = await createAgent();
        await signInAndOpenThread(user);

        expect(await page.getByRole('textbox', { name: 'Reply' }).inputValue()).toBe('');
    });

    test('contacts only the Functions and Auth servers when it is restored', async () => {
        const user = await createUserWithMessage();
        await signInAndOpenThread(user);
        const origins = new Set();
        page.on('request', (request) => origins.add(new URL(request.url()).origin));

        await page.reload();
        await openConsoleThread(page, user.email);

        const { functionsUrl, authUrl } = getBackendUrls();
        expect([...origins]).toEqual([new URL(functionsUrl).origin, authUrl]);
    });
});

describe('thread', () => {
    test('shows markup in a message as text', async () => {
        const messageBodies = await signInAndOpenThread(await createUserWithMessage('<img src="x"> & <b>bold</b>'));

        expect(await messageBodies.allTextContents()).toEqual(['<img src="x"> & <b>bold</b>']);
        expect(await page.locator('#workspace :is(img, b)').count()).toBe(0);
    });

    test('adds a message that arrives while it is open', async () => {
        const user = await createUserWithMessage('Hello');
        const messageBodies = await signInAndOpenThread(user);

        await postMessage(user, 'Anyone there?');

        expect(await messageBodies.nth(1).textContent()).toBe('Anyone there?');
    });

    test('loads earlier messages', async () => {
        const user = await createUser();
        await seedThread(user, 31);
        const messageBodies = await signInAndOpenThread(user);

        await page.getByRole('button', { name: 'Show earlier messages' }).click();

        expect(await messageBodies.nth(30).textContent()).toBe('Message 31');
    });

    test('keeps a draft with its own thread', async () => {
        const [user, otherUser] = await Promise.all([createUserWithMessage(), createUserWithMessage()]);
        const replyInput = page.getByRole('textbox', { name: 'Reply' });
        await signInAndOpenThread(user);
        await replyInput.fill('Draft');

        await openConsoleThread(page, otherUser.email);
        const otherDraft = await replyInput.inputValue();
        await openConsoleThread(page, user.email);

        expect([otherDraft, await replyInput.inputValue()]).toEqual(['', 'Draft']);
    });

    test("keeps a failed reply's error with its own thread", async () => {
        const [user, otherUser] = await Promise.all([createUserWithMessage(), createUserWithMessage()]);
        const replyError = page.getByText('The reply wasn’t sent.');
        const pendingRoute = new Promise((resolve) => page.route('**/postSupportReply', resolve));
        await signInAndOpenThread(user);
        await sendConsoleReply(page, 'Hi');
        await openConsoleThread(page, otherUser.email);

        await Promise.all([page.waitForEvent('requestfailed'), (await pendingRoute).abort()]);
        const otherErrorCount = await replyError.count();
        await openConsoleThread(page, user.email);

        expect([otherErrorCount, await replyError.count()]).toEqual([0, 1]);
    });

    test('is resolved without a reply', async () => {
        const user = await createUserWithMessage('Thanks');
        await signInAndOpenThread(user);

        await page.getByRole('button', { name: 'Resolve' }).click();

        await page.getByText('Choose a conversation').waitFor();
        expect(await readThread(user)).toMatchObject({ waitingSince: null, messageCount: 1 });
    });

    test('still needs a reply when a question arrives just before one is sent', async () => {
        const user = await createUserWithMessage('Hello');
        await signInAndOpenThread(user);
        await page.getByRole('textbox', { name: 'Reply' }).fill('Hi');
        await postMessage(user, 'How do I print?');

        await page.getByRole('button', { name: 'Send reply' }).click();

        await page.getByText('0 of 2000 characters').waitFor();
        expect(await readThread(user)).toMatchObject({ waitingSince: expect.anything(), messageCount: 3 });
    });

    test('stores one reply when it is sent again after a lost response', async () => {
        const user = await createUserWithMessage('Hello');
        await signInAndOpenThread(user);
        await page.route('**/postSupportReply', (route) => route.fetch().then(() => route.abort()), { times: 1 });
        await sendConsoleReply(page, 'Hi');
        await page.getByText('The reply wasn’t sent.').waitFor();

        await page.getByRole('button', { name: 'Send reply' }).click();

        await page.getByText('0 of 2000 characters').waitFor();
        expect(await listMessageBodies(user)).toEqual(['Hello', 'Hi']);
    });
});

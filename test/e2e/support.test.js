import { launchBrowser, openApp } from '../../scripts/support/openApp';
import {
    openConsole,
    openConsoleThread,
    sendConsoleReply,
    signInToConsole,
} from '../../scripts/support/supportConsole';
import { createUser } from '../support/backend';
import { createAgent } from '../support/supportRequests';

let browser;

beforeAll(async () => {
    browser = await launchBrowser();
});

afterAll(() => browser.close());

test('a message from the app is answered in the console, and the reply appears in the open chat', async () => {
    const [user, agent] = await Promise.all([createUser(), createAgent()]);
    const appPage = await openApp(browser, { email: user.email });
    await appPage.getByRole('tab', { name: 'Settings' }).click();
    await appPage.getByRole('button', { name: 'Chat with support' }).click();
    await appPage.getByRole('textbox', { name: 'Message' }).fill('How do I print?');
    await appPage.getByRole('button', { name: 'Send' }).click();
    await appPage.getByText(/^Sent · /).waitFor();

    const consolePage = await openConsole(browser);
    await signInToConsole(consolePage, agent.email);
    const consoleMessages = await openConsoleThread(consolePage, user.email);
    await sendConsoleReply(consolePage, 'Tap the <b>printer</b>.');

    expect(await consoleMessages.first().textContent()).toBe('How do I print?');
    expect(await appPage.getByText('Tap the').textContent()).toBe('Tap the <b>printer</b>.');
}, 300_000);

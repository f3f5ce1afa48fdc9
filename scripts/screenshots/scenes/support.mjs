import browserSupport from '../../support/openApp.js';
import supportConsole from '../../support/supportConsole.js';

// tsx loads test/ as CommonJS, whose named exports a static import cannot see.
const { createUser } = await import('../../../test/support/backend.js');
const { createAgent, createUserWithMessage, postReply } = await import('../../../test/support/supportRequests.js');
const { openConsole, openConsoleThread, sendConsoleReply, signInToConsole } = supportConsole;
const REPLY = 'Yes! Tap Select in the Library, choose your pages, then set “Copies of each” to 28.';

async function sendMessage(page, body) {
    await page.getByRole('textbox', { name: 'Message' }).fill(body);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function captureConsole(appPage, userEmail, capture) {
    const agent = await createAgent();
    const page = await openConsole(appPage.context().browser(), { viewport: appPage.viewportSize() });
    await page.getByLabel('Work email').waitFor();
    await capture(page, 'console-sign-in');

    await signInToConsole(page, agent.email);
    await page.getByRole('heading', { name: 'Needs a reply' }).waitFor();
    await capture(page, 'console-inbox');

    await openConsoleThread(page, userEmail);
    await capture(page, 'console-unanswered');

    await sendConsoleReply(page, REPLY);
    await page.getByRole('list', { name: 'Messages' }).getByText(REPLY).waitFor();
    await capture(page, 'console-thread');
    await page.close();
}

async function captureReplyOutOfView(page, user, capture) {
    const agent = await createAgent();
    await postReply(agent, user, `A few more tips:${'\n\nThick paper holds marker best.'.repeat(30)}`);
    await page.getByText('A few more tips').waitFor();
    await page.getByText('How can we help?').scrollIntoViewIfNeeded();
    await postReply(agent, user, 'Happy coloring!');
    await page.getByRole('button', { name: 'New reply', exact: true }).waitFor();
    await capture(page, 'support-reply-out-of-view');
}

async function capturePaywallMarker(openApp, capture) {
    const user = await createUserWithMessage('Is there a plan for schools?');
    await postReply(await createAgent(), user, 'One subscription prints for a whole class.');
    const page = await openApp({ isSignedOut: true });
    await page.getByRole('button', { name: 'Skip' }).click();
    await browserSupport.signIn(page, user.email);
    await page.getByRole('button', { name: 'Settings, New reply' }).waitFor();
    await capture(page, 'paywall-unread-reply');
}

export async function captureScenes({ openApp, capture }) {
    const user = await createUser();
    const { email } = user;
    const page = await openApp({ email });
    await page.route('**/listSupportMessages', (route) => route.fulfill({ status: 503, json: {} }));
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Chat with support' }).click();
    await page.getByText('We couldn’t load your chat').waitFor();
    await capture(page, 'support-error');

    await page.unroute('**/listSupportMessages');
    await page.getByText('How can we help?').waitFor();
    await capture(page, 'support-empty');

    await page.context().setOffline(true);
    await capture(page, 'support-empty-offline');
    await page.context().setOffline(false);

    await sendMessage(page, 'Hi! Can I print the same page for my whole class?');
    await page.getByText(/^Sent/).waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
    await captureConsole(page, email, capture);
    await page.getByText('New reply').scrollIntoViewIfNeeded();
    await capture(page, 'settings-unread-reply');

    await page.getByRole('button', { name: 'Chat with support' }).click();
    await sendMessage(page, 'That worked, thank you.');
    await page.getByText(/^Sent/).nth(1).waitFor();
    await capture(page, 'support-thread');
    await captureReplyOutOfView(page, user, capture);

    await page.context().setOffline(true);
    await sendMessage(page, 'Does it work with Letter paper too?');
    await capture(page, 'support-offline');

    await page.route('**/postSupportMessage', (route) => route.fulfill({ status: 503, json: {} }));
    await page.context().setOffline(false);
    await page.getByText('Not sent. Tap').waitFor();
    await capture(page, 'support-failed');

    await page.getByRole('textbox', { name: 'Message' }).fill('A very long message. '.repeat(100));
    await capture(page, 'support-too-long');

    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await capture(page, 'settings-message-not-sent');

    await capturePaywallMarker(openApp, capture);
}

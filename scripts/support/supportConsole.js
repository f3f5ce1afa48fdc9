// CommonJS, because both Node scripts and Jest load this file.
const { getBackendUrls } = require('../../dev/ports');
const { readLatestMail } = require('../../test/support/backend');

const CONSOLE_URL = `${getBackendUrls().functionsUrl}/supportConsole`;

/** Opens the support console, signed out, in a fresh profile. */
async function openConsole(browser, pageOptions) {
    const page = await browser.newPage(pageOptions);
    page.setDefaultTimeout(60_000);
    page.on('pageerror', (error) => console.error(error));
    await page.goto(CONSOLE_URL);
    return page;
}

async function requestConsoleCode(page, email) {
    await page.getByLabel('Work email').fill(email);
    await page.getByRole('button', { name: 'Email me a code' }).click();
    await page.getByLabel('Sign-in code').waitFor();
}

async function submitConsoleCode(page, code) {
    await page.getByLabel('Sign-in code').fill(code);
    await page.getByRole('button', { name: 'Sign in' }).click();
}

async function signInToConsole(page, email) {
    await requestConsoleCode(page, email);
    await submitConsoleCode(page, (await readLatestMail(email)).code);
}

/** Opens the thread of `email`, on whichever inbox page it is. Returns the locator of its message bodies. */
async function openConsoleThread(page, email) {
    const rows = page.getByRole('navigation').getByRole('listitem');
    const threadButton = page.getByRole('button', { name: email });
    await rows.first().waitFor();
    while (!(await threadButton.isVisible())) {
        const rowCount = await rows.count();
        await page.getByRole('button', { name: 'Show more conversations' }).click();
        await rows.nth(rowCount).waitFor();
    }
    await threadButton.click();

    const messageBodies = page.getByRole('list', { name: 'Messages' }).getByRole('paragraph');
    await messageBodies.first().waitFor();
    return messageBodies;
}

async function sendConsoleReply(page, body) {
    await page.getByRole('textbox', { name: 'Reply' }).fill(body);
    await page.getByRole('button', { name: 'Send reply' }).click();
}

module.exports = {
    openConsole,
    openConsoleThread,
    requestConsoleCode,
    sendConsoleReply,
    signInToConsole,
    submitConsoleCode,
};

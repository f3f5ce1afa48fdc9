// CommonJS, because both Node scripts and Jest load this file.
const { randomUUID } = require('node:crypto');
const { chromium } = require('playwright-core');
const which = require('which');
const { ports } = require('../../dev/ports');
const { getCdpSession } = require('./cdpSession');

// `insets` are the status bar and the home bar.
const SCREEN_SIZES = {
    small: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
    phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
    tablet: { viewport: { width: 1366, height: 1024 }, insets: { top: 24, bottom: 20 } },
};
const FIRST_BUNDLE_TIMEOUT_MS = 300_000;

function launchBrowser() {
    return chromium.launch({
        executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
        args: ['--enable-unsafe-swiftshader'],
    });
}

/** Goes from Sign-in to the Paywall through the test login. The default `email` creates a new account. */
async function signIn(page, email = `tester-${randomUUID().slice(0, 8)}@example.com`) {
    await page.evaluate((address) => globalThis.linnet.socialSignIn.setEmail(address), email);
    await page.getByRole('button', { name: 'Continue with Google' }).click();
}

/**
 * Opens the browser preview in a fresh profile and returns the Playwright page: at the Tour when `isSignedOut`,
 * otherwise at Home as a new subscriber. `email` selects an existing account that has no subscription.
 */
async function openApp(browser, { size = 'phone', deviceScaleFactor = 1, isSignedOut = false, email } = {}) {
    const { viewport, insets } = SCREEN_SIZES[size];
    const page = await browser.newPage({ viewport, deviceScaleFactor, hasTouch: true, locale: 'en-GB' });
    page.setDefaultTimeout(120_000);
    page.on('pageerror', (error) => console.error(error));
    // Without Metro's sockets, an edit to a source file cannot reload the page.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    const session = await getCdpSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await page.goto(`http://localhost:${ports.app}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await page.getByRole('button', { name: 'Skip' }).waitFor();
    if (isSignedOut) {
        return page;
    }

    await page.getByRole('button', { name: 'Skip' }).click();
    await signIn(page, email);
    await page.getByRole('button', { name: 'Subscribe' }).click();
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    return page;
}

module.exports = { SCREEN_SIZES, launchBrowser, openApp, signIn };

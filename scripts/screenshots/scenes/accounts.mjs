import appSteps from '../../support/appSteps.js';
import browserSupport from '../../support/openApp.js';

const { clickControl } = appSteps;
const { signIn } = browserSupport;

function setStoreBehavior(page, behavior) {
    return page.evaluate((overrides) => globalThis.linnet.subscription.setBehavior(overrides), behavior);
}

async function captureTour(page, captureState) {
    for (const cardName of ['create', 'filters', 'tools']) {
        await captureState(`tour-${cardName}`, 'Next');
        await clickControl(page, 'Next');
    }
    await captureState('tour-print', 'Done');
    await clickControl(page, 'Done');
}

async function captureSignIn(page, captureState) {
    await captureState('sign-in', 'Email me a link');

    await page.getByRole('textbox').fill('robin@example');
    await clickControl(page, 'Email me a link');
    await captureState('sign-in-invalid-email', 'look like an email address');

    await page.getByRole('textbox').fill(`robin${Date.now() % 10000}@example.com`);
    await page.context().setOffline(true);
    await clickControl(page, 'Email me a link');
    await captureState('sign-in-offline', 'You’re offline');

    await page.context().setOffline(false);
    await clickControl(page, 'Try again');
    await captureState('sign-in-check-email', 'Send a new link');

    await page.getByRole('textbox').fill('k7qm2xwp');
    await clickControl(page, 'Sign in');
    await captureState('sign-in-wrong-code', 'That code doesn’t match');
    await clickControl(page, 'Change email');
}

async function capturePaywall(page, captureState) {
    await setStoreBehavior(page, { delayMs: 4000, isReachable: false });
    await signIn(page);
    await captureState('paywall-checking', 'Checking your subscription');
    await captureState('paywall-store-unreachable', 'Reload prices');

    await setStoreBehavior(page, { delayMs: 3000 });
    await clickControl(page, 'Reload prices');
    await captureState('paywall-loading', 'Color everything you love');
    await captureState('paywall', 'Yearly');

    await setStoreBehavior(page, { delayMs: 3000, purchaseResult: 'cancelled' });
    await clickControl(page, 'Subscribe');
    await captureState('paywall-purchasing', 'Yearly');
    await captureState('paywall-cancelled', 'Purchase cancelled');

    await setStoreBehavior(page, { purchaseResult: 'failed' });
    await clickControl(page, 'Subscribe');
    await captureState('paywall-failed', 'didn’t go through');

    await setStoreBehavior(page, { purchaseResult: 'pending' });
    await clickControl(page, 'Subscribe');
    await captureState('paywall-pending', 'waiting for approval');

    await clickControl(page, 'Restore purchases');
    await captureState('paywall-nothing-to-restore', 'no subscription to restore');
}

async function captureSettings(page, captureState) {
    await clickControl(page, 'Settings');
    await captureState('settings-without-premium', 'Get Premium');
    await clickControl(page, 'Back');

    await setStoreBehavior(page, {});
    await clickControl(page, 'Subscribe');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await captureState('settings', 'Linnet Premium');

    await clickControl(page, 'Credits');
    await captureState('settings-credits', 'ONNX Runtime');
    await clickControl(page, 'Back');

    await clickControl(page, 'Sign out');
    await captureState('settings-sign-out', 'Sign out?');
    await clickControl(page, 'Cancel');

    await clickControl(page, 'Delete account');
    await captureState('settings-delete-account', 'Delete your account?');
    await page.getByRole('textbox').fill('DELETE');
    await captureState('settings-delete-confirmed', 'Delete your account?');

    await page.context().setOffline(true);
    await clickControl(page, 'Delete forever');
    await captureState('settings-delete-offline', 'Check your connection');
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp({ isSignedOut: true });

    async function captureState(name, expectedText) {
        await page.getByText(expectedText).last().waitFor();
        await capture(page, name);
    }

    for (const captureScreen of [captureTour, captureSignIn, capturePaywall, captureSettings]) {
        await captureScreen(page, captureState);
    }

    for (const earlierPurchaseState of ['on-hold', 'paused']) {
        const suspendedPage = await openApp({ isSignedOut: true });
        await clickControl(suspendedPage, 'Skip');
        await signIn(suspendedPage);
        await setStoreBehavior(suspendedPage, { hasEarlierPurchase: true, earlierPurchaseState });
        await clickControl(suspendedPage, 'Restore purchases');
        await suspendedPage.getByText('hasn’t restarted yet').waitFor();
        await suspendedPage.reload();
        await suspendedPage.getByText('Your subscription is').waitFor();
        await capture(suspendedPage, `paywall-${earlierPurchaseState}`);
    }
}

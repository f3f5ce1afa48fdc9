import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';
import { restartWithRecord, restartWithStreak } from '../storageSteps.mjs';

const { clickControl } = appSteps;

/** Leaves the app and returns to it, which makes it read its permissions again. */
function reenterForeground(page) {
    return page.evaluate(() => {
        const { document } = globalThis;
        for (const value of ['hidden', 'visible']) {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
        }
    });
}

async function captureStreak(page, capture) {
    await restartWithRecord(page, 'streak', { current: 'damaged' });
    await capture(page, 'streak-error');
    await restartWithStreak(page);
    await capture(page, 'streak-open');
}

async function captureReminder(page, capture) {
    const setPermission = (isPermissionGranted) =>
        page.evaluate((changes) => void Object.assign(globalThis.linnet.reminders, changes), { isPermissionGranted });

    await clickControl(page, 'Settings', 'tab');
    await setPermission(false);
    await clickControl(page, 'Daily reminder', 'switch');
    await capture(page, 'reminder-denied');
    await setPermission(true);
    await reenterForeground(page);
    await clickControl(page, /Reminder time/);
    await page.getByLabel('Time', { exact: true }).fill('20:30');
    await capture(page, 'reminder-time');
}

async function captureAppLockSetup(page, capture) {
    await clickControl(page, /App lock/);
    await capture(page, 'app-lock-disclosure');

    await page.evaluate(() => {
        const { appLock } = globalThis.linnet;
        const { listApps } = appLock;
        appLock.listApps = () => {
            appLock.listApps = listApps;
            return new Promise((resolve, reject) => (globalThis.rejectAppList = reject));
        };
    });
    await clickControl(page, 'Agree and open settings');
    await capture(page, 'app-lock-loading');
    await page.evaluate(() => globalThis.rejectAppList(new Error('Simulated listApps failure')));
    await capture(page, 'app-lock-error');

    await clickControl(page, 'Try again');
    await clickControl(page, 'Lock Block Party', 'switch');
    await clickControl(page, 'Lock Chatter', 'switch');
    await capture(page, 'app-lock-apps');
    await page.getByLabel('Search apps').fill('zebra');
    await capture(page, 'app-lock-no-match');
    await clickControl(page, 'Back');
    await clickControl(page, 'Home', 'tab');
    await capture(page, 'app-lock-home');
}

async function captureCelebration(page, capture) {
    await canvasInput.openLibraryPage(page, 'Songbird');
    await clickControl(page, 'Mark finished');
    await clickControl(page, 'Yes, on paper');
    await page.getByText('Page finished!').waitFor();
    await capture(page, 'celebration-apps-unlocked');
    await clickControl(page, 'Done');
}

async function captureRevocation(page, capture) {
    await page.evaluate(() => globalThis.linnet.appLock.revokePermission());
    await reenterForeground(page);
    await capture(page, 'app-lock-revoked-home');
    await clickControl(page, 'Turn it back on');
    await capture(page, 'app-lock-revoked');
}

export async function captureScenes({ openApp, capture }) {
    const page = await openApp();
    await captureStreak(page, capture);
    await captureReminder(page, capture);
    await captureAppLockSetup(page, capture);
    await captureCelebration(page, capture);
    await captureRevocation(page, capture);
}

import { addDays, getLocalDate } from '../../../src/utilities/localDate.js';
import appSteps from '../../support/appSteps.js';
import canvasInput from '../../support/canvasInput.js';

const { clickControl } = appSteps;

// Fractions of the Songbird page.
const FILL_POSITIONS = { 'Sky blue': [0.2, 0.55], Raspberry: [0.72, 0.55], Yellow: [0.52, 0.58], Orange: [0.47, 0.43] };

/** Sends the event that makes the app read its permissions again. */
function enterForeground(page) {
    return page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')));
}

async function restartWithStreak(page, streak) {
    await page.evaluate(
        async (json) => {
            const { storage } = globalThis.linnet;
            const entitlementKey = (await storage.getAllKeys()).find((key) => key.endsWith('/entitlement'));
            await storage.setItem(entitlementKey.replace('/entitlement', '/streak'), json);
        },
        JSON.stringify({ schemaVersion: 1, ...streak }),
    );
    await page.evaluate(() => globalThis.history.replaceState(null, '', '/'));
    await page.reload();
    await page.getByRole('tab', { name: 'Home' }).waitFor();
}

async function captureStreak(page, capture) {
    await capture(page, 'streak-none');
    await restartWithStreak(page, { current: 'damaged' });
    await capture(page, 'streak-error');
    const recentDates = [-3, -2, -1].map((dayCount) => addDays(getLocalDate(), dayCount));
    await restartWithStreak(page, { current: 3, best: 12, lastColoredDate: recentDates.at(-1), recentDates });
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
    await enterForeground(page);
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
}

async function captureCelebration(page, capture) {
    const canvas = await canvasInput.openLibraryPage(page, 'Songbird');
    await clickControl(page, 'Fill', 'radio');
    for (const [colorName, position] of Object.entries(FILL_POSITIONS)) {
        await page.getByRole('radio', { name: colorName, exact: true }).last().click();
        await canvas.tap(position);
    }
    await clickControl(page, 'Mark finished');
    await page.getByText('Page finished!').waitFor();
    await capture(page, 'celebration');
    await clickControl(page, 'Done');
    await capture(page, 'streak-colored-today');
}

async function captureRevocation(page, capture) {
    await page.evaluate(() => globalThis.linnet.appLock.revokePermission());
    await enterForeground(page);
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

import { addDays, getLocalDate } from '../../src/utilities/localDate.js';

/** Stores `fields` as the signed-in user's record `name`, and restarts the app on Home. */
export async function restartWithRecord(page, name, fields) {
    await page.evaluate(
        async (record) => {
            const { storage } = globalThis.linnet;
            const entitlementKey = (await storage.getAllKeys()).find((key) => key.endsWith('/entitlement'));
            await storage.setItem(entitlementKey.replace(/entitlement$/, record.name), record.json);
            globalThis.history.replaceState(null, '', '/');
        },
        { name, json: JSON.stringify({ schemaVersion: 1, ...fields }) },
    );
    await page.reload();
    await page.getByRole('tab', { name: 'Home' }).waitFor();
}

/** The streak is three days long and ended yesterday. */
export function restartWithStreak(page) {
    const recentDates = [-3, -2, -1].map((dayCount) => addDays(getLocalDate(new Date()), dayCount));
    return restartWithRecord(page, 'streak', {
        current: 3,
        best: 12,
        lastColoredDate: recentDates.at(-1),
        recentDates,
    });
}

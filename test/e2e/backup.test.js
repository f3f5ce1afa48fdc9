import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { clickControl } from '../../scripts/support/appSteps';
import { saveBackup, startBackup, startRestore } from '../../scripts/support/backupSteps';
import { openLibraryPage } from '../../scripts/support/canvasInput';
import { launchBrowser, openApp } from '../../scripts/support/openApp';

const SKY_LINE = [0.07, 0.15, 0.22].map((x) => [x, 0.55]);

let browser;
beforeEach(async () => {
    browser = await launchBrowser();
});
afterEach(() => browser.close());

/** Shares Songbird as a full-size picture and returns to Home. */
async function exportPixels(page) {
    await clickControl(page, 'Home', 'tab');
    await clickControl(page, 'Actions for Songbird');
    await clickControl(page, 'Share');
    await page.getByLabel('Preview of Songbird').waitFor();
    const [download] = await Promise.all([page.waitForEvent('download'), clickControl(page, 'Share')]);
    const { data } = PNG.sync.read(await readFile(await download.path()));
    await clickControl(page, 'Back');
    return {
        hash: createHash('sha256').update(data).digest('hex'),
        hasColor: data.some((red, index) => index % 4 === 0 && red - data[index + 1] > 80),
    };
}

test('a backup restores a pixel-identical page in another empty profile', async () => {
    const oldDevice = await openApp(browser);
    const canvas = await openLibraryPage(oldDevice, 'Songbird');
    await canvas.drawWithFinger(SKY_LINE);
    await clickControl(oldDevice, 'Back');
    const { hash } = await exportPixels(oldDevice);
    await startBackup(oldDevice);
    const backupFile = await saveBackup(oldDevice);
    const newDevice = await openApp(browser);

    await startRestore(newDevice, backupFile);
    await clickControl(newDevice, 'OK');

    expect(await exportPixels(newDevice)).toEqual({ hash, hasColor: true });
});

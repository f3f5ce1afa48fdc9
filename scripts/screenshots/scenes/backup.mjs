import appSteps from '../../support/appSteps.js';
import backupSteps from '../../support/backupSteps.js';
import canvasInput from '../../support/canvasInput.js';
import { restartWithRecord } from '../storageSteps.mjs';

const { clickControl } = appSteps;
const { saveBackup, startBackup, startRestore } = backupSteps;

/** Suspends call number `callNumber` of a media store method. The returned function makes that call fail. */
async function suspendCall(page, method, callNumber) {
    await page.evaluate(
        (call) => {
            const { mediaStore } = globalThis.linnet;
            const originalMethod = mediaStore[call.method];
            let callCount = 0;
            mediaStore[call.method] = (...callArguments) =>
                ++callCount === call.callNumber
                    ? new Promise((_, reject) => (globalThis.rejectCall = reject))
                    : originalMethod(...callArguments);
        },
        { method, callNumber },
    );
    return () => page.evaluate(() => globalThis.rejectCall(new Error('Simulated storage failure')));
}

async function captureBackup(page, captureState) {
    await startBackup(page);
    await captureState('backup-ready', 'Your backup is ready');
    const file = await saveBackup(page);
    await captureState('backup-shared', 'Save somewhere else', 'Done');
    await captureState('settings-backup', 'Save 3 pages');

    const failRead = await suspendCall(page, 'read', 3);
    await startBackup(page);
    await captureState('backup-progress', 'Packing page 2 of 3');
    await failRead();
    await captureState('backup-skipped-page', 'We left out', 'Not now');

    await page.evaluate(() => {
        globalThis.linnet.sharing.createExport = () => {
            throw new Error('Simulated storage failure');
        };
    });
    await startBackup(page);
    await captureState('backup-failed', 'We couldn’t make the backup', 'Close');
    return file;
}

async function captureRestore(page, captureState, file) {
    await startRestore(page, { ...file, buffer: file.buffer.subarray(0, 1000) });
    await captureState('restore-refused', 'incomplete or damaged', 'OK');
    await captureState('settings-backup-empty', 'No pages to back up yet');

    const failSave = await suspendCall(page, 'save', 3);
    await startRestore(page, file);
    await captureState('restore-progress', 'Restoring page 2 of 3');
    await failSave();
    await captureState('restore-failed', 'We couldn’t finish restoring', 'OK');

    await startRestore(page, file);
    await captureState('restore-done', '2 pages restored', 'OK');
    await startRestore(page, file);
    await captureState('restore-up-to-date', 'You’re up to date', 'OK');
}

async function captureUnreadableSettings(page, captureState) {
    await restartWithRecord(page, 'reminder', {});
    await clickControl(page, 'Settings', 'tab');
    await captureState('settings-unreadable', 'some of your settings', 'Try again');
    await captureState('settings-reset', 'Reset these settings?');
}

export async function captureScenes({ openApp, capture }) {
    const bindCapture = (page) => async (name, expectedText, nextButtonLabel) => {
        await page.getByText(expectedText).waitFor();
        await capture(page, name);
        if (nextButtonLabel) {
            await clickControl(page, nextButtonLabel);
        }
    };

    const oldDevice = await openApp();
    for (const title of ['Songbird', 'Woodland Fox', 'Songbird']) {
        await canvasInput.openLibraryPage(oldDevice, title);
        await clickControl(oldDevice, 'Back');
    }
    const file = await captureBackup(oldDevice, bindCapture(oldDevice));
    await oldDevice.close();

    const newDevice = await openApp();
    await captureRestore(newDevice, bindCapture(newDevice), file);
    await captureUnreadableSettings(newDevice, bindCapture(newDevice));
}

// User steps in the browser preview. CommonJS, because both Node scripts and Jest load this file.
const { readFile } = require('node:fs/promises');
const { clickControl } = require('./appSteps');

async function startBackup(page) {
    await clickControl(page, 'Settings', 'tab');
    await clickControl(page, /Back up my pages/);
}

/** From the dialog of a finished backup. Resolves to a Playwright file payload. */
async function saveBackup(page) {
    const [download] = await Promise.all([page.waitForEvent('download'), clickControl(page, 'Save backup')]);
    const buffer = await readFile(await download.path());
    return { name: download.suggestedFilename(), mimeType: 'application/zip', buffer };
}

async function startRestore(page, file) {
    await clickControl(page, 'Settings', 'tab');
    const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        clickControl(page, /Restore from a backup/),
    ]);
    await fileChooser.setFiles(file);
}

module.exports = { saveBackup, startBackup, startRestore };

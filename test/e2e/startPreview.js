const { spawn } = require('node:child_process');
const waitOn = require('wait-on');
const { ports } = require('../../dev/ports');
const { launchBrowser, openApp } = require('../../scripts/support/openApp');

const START_TIMEOUT_MS = 120_000;

/** Serves the dev entry point to the browser tests. */
module.exports = async function startPreview() {
    globalThis.previewProcess = spawn(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(ports.app)],
        {
            stdio: 'ignore',
            env: {
                ...process.env,
                NODE_ENV: 'development',
                CI: '1',
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                EXPO_UNSTABLE_HEADLESS: '1',
            },
        },
    );
    const previewUrl = `http://localhost:${ports.app}`;
    await waitOn({ resources: [previewUrl], proxy: false, timeout: START_TIMEOUT_MS });

    // Opening the app once keeps the first build of the bundle out of the tests' timeouts.
    const browser = await launchBrowser();
    await openApp(browser);
    await browser.close();
};

// Loads functions/index.js in a Node process of its own, as a deployment does. No function is invoked.
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

async function evaluateInNode(expression, env = {}) {
    const script = `console.log(JSON.stringify(${expression}))`;
    const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '--eval', script], {
        env: { METADATA_SERVER_DETECTION: 'none', FIREBASE_CONFIG: '{"projectId":"demo-linnet"}', ...env },
    });
    return JSON.parse(stdout);
}

function listSettingNames() {
    return evaluateInNode(`await import('./functions/settings.js')
        .then(() => import('firebase-functions/params'))
        .then(({ declaredParams }) => declaredParams.map(({ name }) => name))`);
}

async function readSettings(overrides) {
    const env = Object.fromEntries((await listSettingNames()).map((name) => [name, `value of ${name}`]));
    return evaluateInNode("(await import('./functions/settings.js')).getSettings()", { ...env, ...overrides });
}

test('deploys the same functions that the emulator runs', async () => {
    const deployedNames = await evaluateInNode("Object.keys(await import('./functions/index.js'))");
    const emulatedNames = await evaluateInNode("Object.keys((await import('./dev/functions/index.js')).default)");

    expect(deployedNames.sort()).toEqual(emulatedNames.sort());
});

test('binds the secrets to a deployed function', async () => {
    const endpoint = await evaluateInNode("(await import('./functions/index.js')).verifyPurchase.__endpoint");

    expect(endpoint.secretEnvironmentVariables).toEqual([{ key: 'SMTP_URL' }, { key: 'APPLE_PRIVATE_KEY' }]);
});

test('derives functionsUrl from the project id', async () => {
    expect((await readSettings()).functionsUrl).toBe('https://us-central1-demo-linnet.cloudfunctions.net');
});

test('names every missing setting', async () => {
    await expect(readSettings({ SMTP_URL: '', MAIL_FROM: '' })).rejects.toThrow(
        'Missing Functions settings: SMTP_URL, MAIL_FROM\n',
    );
});

test('.env.example lists every setting', async () => {
    const example = readFileSync('.env.example', 'utf8');

    const unlistedNames = (await listSettingNames()).filter((name) => !example.includes(name));

    expect(unlistedNames).toEqual([]);
});

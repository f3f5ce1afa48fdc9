// Loads functions/index.js in a Node process of its own, as a deployment does. No function is invoked.
import { readFileSync } from 'node:fs';
import { evaluateInNode, listDeployedFunctions } from './support/evaluateInNode';

function listSettingNames() {
    return evaluateInNode(`await import('./functions/settings.js')
        .then(() => import('firebase-functions/params'))
        .then(({ declaredParams }) => declaredParams.map(({ name }) => name))`);
}

function readSettings(overrides) {
    const env = Object.fromEntries(listSettingNames().map((name) => [name, `value of ${name}`]));
    return evaluateInNode("(await import('./functions/settings.js')).getSettings()", { ...env, ...overrides });
}

test('deploys the same functions that the emulator runs', () => {
    const deployedNames = listDeployedFunctions();
    const emulatedNames = evaluateInNode("Object.keys((await import('./dev/functions/index.js')).default)");

    expect(deployedNames.sort()).toEqual(emulatedNames.sort());
});

test('binds the secrets to a deployed function', () => {
    const endpoint = evaluateInNode("(await import('./functions/index.js')).verifyPurchase.__endpoint");

    expect(endpoint.secretEnvironmentVariables).toEqual([{ key: 'SMTP_URL' }, { key: 'APPLE_PRIVATE_KEY' }]);
});

test('derives functionsUrl from the project id', () => {
    expect(readSettings().functionsUrl).toBe('https://us-central1-demo-linnet.cloudfunctions.net');
});

test('names every missing setting', () => {
    expect(() => readSettings({ SMTP_URL: '', MAIL_FROM: '' })).toThrow(
        'Missing Functions settings: SMTP_URL, MAIL_FROM\n',
    );
});

test('.env.example lists every setting', () => {
    const example = readFileSync('.env.example', 'utf8');

    const unlistedNames = listSettingNames().filter((name) => !example.includes(name));

    expect(unlistedNames).toEqual([]);
});

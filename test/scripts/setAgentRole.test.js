import { spawnSync } from 'node:child_process';
import { projectId } from '../../dev/ports';
import { auth } from '../support/admin';
import { createEmail, createUser } from '../support/backend';
import { createAgent } from '../support/supportRequests';

const SCRIPT_PATH = require.resolve('../../scripts/admin/setAgentRole.mjs');

// process.env holds the emulator's address, which support/admin sets.
function runScript(...scriptArguments) {
    const options = { encoding: 'utf8', env: process.env };
    return spawnSync(process.execPath, [SCRIPT_PATH, ...scriptArguments, '--project', projectId], options);
}

test('grant adds the claim and keeps other claims', async () => {
    const { uid, email } = await createUser({ claims: { team: 'blue' } });

    runScript('grant', email.toUpperCase());

    expect((await auth.getUser(uid)).customClaims).toEqual({ team: 'blue', supportAgent: true });
});

test('revoke clears the claim', async () => {
    const { uid, email } = await createAgent();

    runScript('revoke', email);

    expect((await auth.getUser(uid)).customClaims).toEqual({ supportAgent: false });
});

test('grant refuses an unverified address', async () => {
    const { email } = await auth.createUser({ email: createEmail() });

    expect(runScript('grant', email)).toMatchObject({ status: 1, stderr: expect.stringContaining('emailVerified') });
});

test('grant refuses an unknown address', () => {
    expect(runScript('grant', createEmail())).toMatchObject({ status: 1, stderr: expect.stringContaining('no user') });
});

test('prints the usage for an unknown action', () => {
    expect(runScript('promote', createEmail())).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage:') });
});

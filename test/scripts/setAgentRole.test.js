import { auth } from '../support/admin';
import { createEmail, createUser } from '../support/backend';
import { runAdminScript } from '../support/runAdminScript';
import { createAgent } from '../support/supportRequests';

const runScript = (...scriptArguments) => runAdminScript('setAgentRole.mjs', scriptArguments);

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

// Grants or revokes the support agent role. Authenticates with Application Default Credentials.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run agent-role -- grant|revoke EMAIL --project PROJECT_ID';

async function setAgentRole(auth, email, isAgent) {
    const { uid, emailVerified, customClaims } = await auth.getUserByEmail(email);
    // Anyone can register an address that they do not own.
    if (isAgent && !emailVerified) {
        throw new Error(`The account of ${email} has emailVerified false; its owner must sign in by email first`);
    }
    await auth.setCustomUserClaims(uid, { ...customClaims, supportAgent: isAgent });
    if (!isAgent) {
        // Issued ID tokens would otherwise keep the claim for up to an hour.
        await auth.revokeRefreshTokens(uid);
    }
}

try {
    const { values, positionals } = parseArgs({ allowPositionals: true, options: { project: { type: 'string' } } });
    const [action, email] = positionals;
    if (!['grant', 'revoke'].includes(action) || positionals.length !== 2 || !values.project) {
        throw new Error(USAGE);
    }
    const isAgent = action === 'grant';
    await setAgentRole(getAuth(initializeApp({ projectId: values.project })), email.trim().toLowerCase(), isAgent);
    console.log(`Set supportAgent to ${isAgent} for ${email}`);
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}

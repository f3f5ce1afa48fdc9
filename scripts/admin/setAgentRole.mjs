// Grants or revokes the support agent role.
import { getAuth } from 'firebase-admin/auth';
import { runGrantCommand } from './runGrantCommand.mjs';

await runGrantCommand('agent-role', async ({ uid, customClaims }, isAgent) => {
    await getAuth().setCustomUserClaims(uid, { ...customClaims, supportAgent: isAgent });
    if (!isAgent) {
        // Issued ID tokens would otherwise keep the claim for up to an hour.
        await getAuth().revokeRefreshTokens(uid);
    }
});

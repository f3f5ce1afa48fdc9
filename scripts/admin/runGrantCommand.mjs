import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { parseArgs } from 'node:util';

/**
 * Runs `npm run SCRIPT_NAME -- grant|revoke EMAIL --project PROJECT_ID` with Application Default Credentials.
 * `setGranted(user, isGranted)` makes the change, and can use the default Firebase app.
 */
export async function runGrantCommand(scriptName, setGranted) {
    try {
        const { values, positionals } = parseArgs({ allowPositionals: true, options: { project: { type: 'string' } } });
        const [action, email] = positionals;
        if (!['grant', 'revoke'].includes(action) || positionals.length !== 2 || !values.project) {
            throw new Error(`Usage: npm run ${scriptName} -- grant|revoke EMAIL --project PROJECT_ID`);
        }
        initializeApp({ projectId: values.project });
        const user = await getAuth().getUserByEmail(email.trim().toLowerCase());
        const isGranted = action === 'grant';
        // Anyone can register an address that they do not own.
        if (isGranted && !user.emailVerified) {
            throw new Error(`The account of ${email} has emailVerified false; its owner must sign in by email first`);
        }
        await setGranted(user, isGranted);
        console.log(`${isGranted ? 'Granted' : 'Revoked'} ${scriptName} for ${user.email}`);
    } catch (error) {
        console.error(error.message);
        process.exitCode = 1;
    }
}

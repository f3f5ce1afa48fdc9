import axios from 'axios';
import { getBackendUrls, projectId } from './ports.js';

const TEST_AGENT = { localId: 'test-agent', email: 'agent@linnet.test', emailVerified: true };

/** Creates a support agent in the Auth emulator. It signs in with the mailed code that `npm run dev` prints. */
export async function createTestAgent() {
    const { authUrl, functionsUrl } = getBackendUrls();
    const accountsUrl = `${authUrl}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts`;
    // The Auth emulator treats the token "owner" as an administrator.
    const options = { headers: { Authorization: 'Bearer owner' } };
    const customAttributes = JSON.stringify({ supportAgent: true });

    await axios.post(accountsUrl, TEST_AGENT, options);
    await axios.post(`${accountsUrl}:update`, { localId: TEST_AGENT.localId, customAttributes }, options);
    console.log(`Support console: ${functionsUrl}/supportConsole (sign in as ${TEST_AGENT.email})`);
}

import { setGlobalOptions } from 'firebase-functions/options';
import { GoogleAuth } from 'google-auth-library';
import { createFunctions } from './createFunctions.js';
import { createAppleVerifier } from './gateway/appleVerifier.js';
import { createGoogleVerifier } from './gateway/googleVerifier.js';
import { getSettings, region, secrets } from './settings.js';

// maxInstances caps the cost of a traffic spike.
setGlobalOptions({ region, secrets, maxInstances: 20, memory: '512MiB' });

// Authenticates as the functions' own service account, which needs access in the Play Console.
const authClient = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });

export const {
    requestSignInLink,
    redeemSignInCode,
    getEntitlement,
    verifyPurchase,
    deleteAccount,
    getAccountStatus,
    getQuizDay,
    submitQuiz,
    getQuizResult,
    postSupportMessage,
    listSupportMessages,
    listSupportThreads,
    listThreadMessages,
    postSupportReply,
    resolveSupportThread,
    openApp,
    terms,
    privacy,
    accountDeletion,
    supportConsole,
} = createFunctions({
    getSettings,
    storeVerifiers: {
        apple: createAppleVerifier({ getSettings }),
        google: createGoogleVerifier({ getSettings, authClient }),
    },
});

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { createApi } from '../src/api/api';
import { createAuth } from '../src/services/auth';
import { createUserProfile } from '../src/services/userProfile';
import { createFakeSocialSignIn } from './fakeSocialSignIn';
import { createFakeSubscription } from './fakeSubscription';
import { getBackendUrls, loopbackHost, ports, projectId } from './ports';

/**
 * The account services, connected to the emulators on `host`. `persistence` is a Firebase Auth
 * persistence. Each call in one JavaScript runtime needs its own `appName`.
 */
export function createEmulatedServices({ host = loopbackHost, persistence, appName }) {
    const { authUrl, functionsUrl } = getBackendUrls(host);
    const firebaseApp = initializeApp({ apiKey: 'emulator', projectId }, appName);
    const firebaseAuth = initializeAuth(firebaseApp, { persistence });
    connectAuthEmulator(firebaseAuth, authUrl, { disableWarnings: true });
    const firestore = getFirestore(firebaseApp);
    connectFirestoreEmulator(firestore, host, ports.firestore);

    const auth = createAuth(firebaseAuth);
    const api = createApi({ baseUrl: functionsUrl, getIdToken: auth.getIdToken });
    return {
        api,
        auth,
        socialSignIn: createFakeSocialSignIn(),
        subscription: createFakeSubscription({ entitlementApi: api.entitlement }),
        userProfile: createUserProfile(firestore),
    };
}

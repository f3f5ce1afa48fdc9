/**
 * Runs the React Native build of Firebase and expo-secure-store's JavaScript over an in-memory Keychain.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import { deleteApp, getApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { keychainItems } from '../support/nativeModules';
import { createSecureStorage } from '../../src/services/secureStorage';
import { createSessionStorage } from '../../src/services/sessionStorage';
import { createFakeStorage } from '../fakes/fakeStorage';
import { createUser } from '../support/backend';
import { createBackendServices } from '../support/backendServices';

const APP_NAME = '[DEFAULT]';

let storage;
let sessionStorage;

beforeEach(() => {
    keychainItems.clear();
    storage = createFakeStorage();
    sessionStorage = createSessionStorage({ secureStorage: createSecureStorage(), storage });
});

/** One run of the app. Resolves to the user that Firebase restored from `authStorage`. */
async function runApp(authStorage, performAction) {
    const { auth } = createBackendServices({ persistence: getReactNativePersistence(authStorage), appName: APP_NAME });
    const restoredUser = await new Promise(auth.subscribe);
    await performAction?.(auth);
    await deleteApp(getApp(APP_NAME));
    return restoredUser;
}

async function signIn(authStorage) {
    const user = await createUser();
    await runApp(authStorage, (auth) => auth.signInWithCustomToken(user.customToken));
    return user;
}

test('keeps a new session in a Keychain item that stays on this device, and nowhere else', async () => {
    await signIn(sessionStorage);

    expect([...keychainItems.values()]).toMatchObject([{ keychainAccessible: 'this device only' }]);
    expect(await storage.getAllKeys()).toEqual([]);
});

describe('a session of version 1.0.0', () => {
    test('is still signed in on the second launch after the upgrade', async () => {
        const { uid } = await signIn(storage);
        await runApp(sessionStorage);

        expect(await runApp(sessionStorage)).toMatchObject({ uid });
    });

    test('leaves the storage that is backed up', async () => {
        await signIn(storage);

        await runApp(sessionStorage);

        expect(await storage.getAllKeys()).toEqual([]);
    });

    test('does not return after signing out', async () => {
        await signIn(storage);
        await runApp(sessionStorage, (auth) => auth.signOut());

        expect(await runApp(sessionStorage)).toBeNull();
    });
});

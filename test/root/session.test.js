/**
 * Uses the React Native build of Firebase, which has getReactNativePersistence.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import { act, screen, waitFor } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { OFFLINE_ERROR } from '../fakes/fakeApi';
import { createFakeMediaStore } from '../fakes/fakeMediaStore';
import { createFakeStorage } from '../fakes/fakeStorage';
import { deleteAccount, launchToSignIn, returnToForeground, signInByMail, signOut } from '../support/accountSteps';
import { callFunction, createUser } from '../support/backend';
import { createBackendServices } from '../support/backendServices';
import { launchApp, pressControl } from '../support/renderApp';
import { seedPage } from '../support/seedPage';

const APP_NAME = 'session-test';
const nodeFetch = globalThis.fetch;

afterEach(async () => {
    globalThis.fetch = nodeFetch;
    await deleteApp(getApp(APP_NAME));
});

function createLaunchServices({ storage, mediaStore }) {
    const persistence = getReactNativePersistence(storage);
    return createBackendServices({ storage, mediaStore, persistence, appName: APP_NAME });
}

/** Discards everything but the storage, as the end of the process does. */
async function quitApp() {
    screen.unmount();
    await deleteApp(getApp(APP_NAME));
}

/** Leaves every request unanswered until the returned function makes them all fail. */
function suspendRequests() {
    let rejectResponse;
    const response = new Promise((resolve, reject) => {
        rejectResponse = reject;
    });
    globalThis.fetch = () => response;
    return () => rejectResponse(new TypeError('Network request failed'));
}

/** Signs in, subscribes and stops at Home, which shows the page "Garden". */
async function launchAsSubscriber() {
    const user = await createUser();
    const services = createLaunchServices({ storage: createFakeStorage(), mediaStore: createFakeMediaStore() });
    await seedPage(services, { uid: user.uid, title: 'Garden' });
    await launchToSignIn(services);
    await signInByMail(user.email);
    await pressControl('Subscribe');
    await screen.findByText('Garden');
    return { user, services };
}

test('offline, a subscriber reaches Home before any request has ended', async () => {
    const { services } = await launchAsSubscriber();
    await quitApp();
    const failRequests = suspendRequests();
    const authListener = jest.fn();

    const { auth } = launchApp(createLaunchServices(services));
    auth.subscribe(authListener);

    expect(await screen.findByText('Garden')).toBeVisible();
    expect(authListener).not.toHaveBeenCalled();
    await act(async () => failRequests());
});

test('offline, a subscriber stays at Home after every request has failed', async () => {
    const { services } = await launchAsSubscriber();
    await quitApp();
    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

    const { api } = launchApp(createLaunchServices(services));
    await screen.findByText('Garden');
    await act(() => expect(api.entitlement.getEntitlement()).rejects.toMatchObject({ kind: 'offline' }));

    expect(screen.getByText('Garden')).toBeVisible();
});

test('a restart keeps the Firebase session', async () => {
    const { services } = await launchAsSubscriber();
    await quitApp();

    const { api } = createLaunchServices(services);

    expect(await api.entitlement.getEntitlement()).toMatchObject({ isPremium: true });
});

test('a restart after signing out shows Sign-in', async () => {
    const { services } = await launchAsSubscriber();
    await signOut();
    await quitApp();

    launchApp(createLaunchServices(services));

    expect(await screen.findByLabelText('Sign in with your email')).toBeVisible();
});

describe('a second account on the device', () => {
    test('cannot restore the first account’s premium', async () => {
        const secondUser = await createUser();
        await launchAsSubscriber();
        await signOut();
        await signInByMail(secondUser.email);

        await pressControl('Restore purchases');

        expect(await screen.findByRole('alert')).toHaveTextContent(/belongs to another Linnet account/);
    });

    test('sees none of the first account’s pages', async () => {
        const secondUser = await createUser();
        await launchAsSubscriber();
        await signOut();

        await signInByMail(secondUser.email);
        await pressControl('Subscribe');

        expect(await screen.findByText('Make your first page')).toBeVisible();
    });
});

describe('account deletion', () => {
    test('releases the purchase to a new account, which has no pages', async () => {
        const { user } = await launchAsSubscriber();

        await deleteAccount();
        await signInByMail(user.email);

        expect(await screen.findByText('Make your first page')).toBeVisible();
    });

    test('removes the local pages when only its response was lost', async () => {
        const { user, services } = await launchAsSubscriber();
        jest.spyOn(services.api.account, 'deleteAccount').mockRejectedValueOnce(OFFLINE_ERROR);
        await deleteAccount();
        await screen.findByText(/You’re offline/);
        await act(() => callFunction('deleteAccount', {}, user));

        await returnToForeground(services);
        await screen.findByLabelText('Sign in with your email');

        await waitFor(() => expect(services.mediaStore.files.size).toBe(0));
    });

    test('that failed keeps the pages when the session ends later', async () => {
        const { user, services } = await launchAsSubscriber();
        jest.spyOn(services.api.account, 'deleteAccount').mockRejectedValueOnce(OFFLINE_ERROR);
        await deleteAccount();
        await pressControl('Delete account');
        await pressControl('Keep my account');

        await act(() => services.auth.signOut());
        await signInByMail(user.email);

        expect(await screen.findByText('Garden')).toBeVisible();
    });

    test('on another device signs this device out', async () => {
        const { user, services } = await launchAsSubscriber();
        await act(() => callFunction('deleteAccount', {}, user));

        await returnToForeground(services);

        expect(await screen.findByLabelText('Sign in with your email')).toBeVisible();
    });
});

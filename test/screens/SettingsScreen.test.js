import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { OFFLINE_ERROR } from '../fakes/fakeApi';
import { createFakeAuth, TEST_USER } from '../fakes/fakeAuth';
import { createFakeServices } from '../fakes/fakeServices';
import { deleteAccount, signOut } from '../support/accountSteps';
import { pressControl, renderApp } from '../support/renderApp';
import { loadStoredPages, seedPage } from '../support/seedPage';

async function openSettings() {
    const services = await renderApp();
    await pressControl('Settings', 'tab');
    return services;
}

function renderAppleAccount() {
    return renderApp(createFakeServices({ auth: createFakeAuth({ ...TEST_USER, hasAppleId: true }) }));
}

function findSignInForm() {
    return screen.findByLabelText('Sign in with your email');
}

test('shows the account and the end of the paid period', async () => {
    await openSettings();

    expect(await screen.findByText('tester@example.com')).toBeVisible();
    expect(screen.getByText('Paid through Jun 15, 2099')).toBeVisible();
});

test.each([
    [/Manage subscription/, 'https://apps.apple.com/account/subscriptions'],
    ['Terms', 'https://functions.example.com/terms'],
    ['Privacy', 'https://functions.example.com/privacy'],
])('%s opens %s', async (rowName, expectedUrl) => {
    const { device } = await openSettings();

    await pressControl(rowName);

    expect(device.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('shows the address of a page that cannot be opened', async () => {
    const { device } = await openSettings();
    device.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressControl('Terms');

    expect(await screen.findByText('You can find it at https://functions.example.com/terms')).toBeOnTheScreen();
});

test('pages survive signing out and in', async () => {
    const services = createFakeServices();
    await seedPage(services, { title: 'Garden' });
    await renderApp(services);

    await signOut();
    await pressControl('Continue with Google');

    expect(await screen.findByText('Garden')).toBeVisible();
});

describe('Delete account', () => {
    test('first warns that store billing continues', async () => {
        await openSettings();

        await pressControl('Delete account');

        expect(await screen.findByText(/Billing continues until you cancel it in the App Store/)).toBeOnTheScreen();
    });

    test.each(['', 'DELET', 'yes'])('is disabled while the typed text is "%s"', async (text) => {
        await openSettings();
        await pressControl('Delete account');

        fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);

        expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
    });

    test('accepts the word in any case and with a trailing space', async () => {
        await openSettings();
        await pressControl('Delete account');

        fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'Delete ');

        expect(screen.getByRole('button', { name: 'Delete forever' })).toBeEnabled();
    });

    test('does nothing when the user keeps the account', async () => {
        const { api } = await openSettings();
        await pressControl('Delete account');

        await pressControl('Keep my account');
        await screen.findByRole('button', { name: 'Delete account' });

        expect(api.account.deleteAccount).not.toHaveBeenCalled();
    });

    test('removes the keys and files of that uid only', async () => {
        const services = createFakeServices();
        await seedPage(services);
        const otherPage = await seedPage(services, { uid: 'test-uid-2' });
        await renderApp(services);

        await deleteAccount();
        await findSignInForm();

        const keys = await services.storage.getAllKeys();
        expect(keys.sort()).toEqual(['accountDeletions', 'tour', `users/test-uid-2/pages/${otherPage.id}`]);
        expect([...services.mediaStore.files.keys()]).toEqual([otherPage.lineArtPath, otherPage.thumbPath]);
    });

    test('keeps the pages when the request fails, also after signing out', async () => {
        const services = createFakeServices();
        services.api.account.deleteAccount.mockRejectedValue(OFFLINE_ERROR);
        await seedPage(services);
        await renderApp(services);

        await deleteAccount();
        await screen.findByText(/You’re offline/);
        await signOut();

        expect((await loadStoredPages(services)).pages).toHaveLength(1);
    });

    test('Try again completes a failed deletion', async () => {
        const { api } = await renderApp();
        api.account.deleteAccount.mockRejectedValueOnce(OFFLINE_ERROR);
        await deleteAccount();

        await pressControl('Try again');

        expect(await findSignInForm()).toBeVisible();
    });

    test('revokes the token of an Apple account', async () => {
        const { socialSignIn } = await renderAppleAccount();
        const revokeAppleToken = jest.spyOn(socialSignIn, 'revokeAppleToken');

        await deleteAccount();
        await findSignInForm();

        expect(revokeAppleToken).toHaveBeenCalledTimes(1);
    });

    test('stops when the user closes Apple’s sheet', async () => {
        const { api, socialSignIn } = await renderAppleAccount();
        const revokeAppleToken = jest.spyOn(socialSignIn, 'revokeAppleToken').mockResolvedValue(false);

        await deleteAccount();
        await waitFor(() => expect(revokeAppleToken).toHaveBeenCalled());

        expect(api.account.deleteAccount).not.toHaveBeenCalled();
    });

    test('continues when the Apple revocation fails', async () => {
        const { socialSignIn } = await renderAppleAccount();
        jest.spyOn(socialSignIn, 'revokeAppleToken').mockRejectedValue(new Error('Not signed in to iCloud'));

        await deleteAccount();

        expect(await findSignInForm()).toBeVisible();
    });
});

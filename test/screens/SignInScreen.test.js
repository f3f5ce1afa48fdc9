import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { RequestError } from '../../src/utilities/requestError';
import { OFFLINE_ERROR } from '../fakes/fakeApi';
import { launchToSignIn, openLink, requestLink, setLaunchUrl, signOut, submitCode } from '../support/accountSteps';
import { createEmail, createPremiumUser, readLatestMail } from '../support/backend';
import { createBackendServices } from '../support/backendServices';
import { launchApp, pressControl } from '../support/renderApp';

/** Requests a link for a subscriber and stops at "Check your email". */
async function launchToCodeEntry() {
    const { email } = await createPremiumUser();
    const services = await launchToSignIn(createBackendServices());
    await requestLink(email);
    await screen.findByText('Check your email');
    return { services, email, code: (await readLatestMail(email)).code };
}

/** Lets the next call of `api[methodName]` reach the server, and then fail. */
function dropNextResponse(api, methodName) {
    const sendRequest = api[methodName];
    jest.spyOn(api, methodName).mockImplementationOnce(async (body) => {
        await sendRequest(body);
        throw OFFLINE_ERROR;
    });
}

function findHomeTab() {
    return screen.findByRole('tab', { name: 'Home' });
}

describe('email form', () => {
    test('shows an inline error for a malformed address', async () => {
        await launchToSignIn(createBackendServices());

        await requestLink('tester@example');

        expect(await screen.findByRole('alert')).toHaveTextContent('That doesn’t look like an email address.');
    });

    test('mails an address typed in capitals to its lower-case form', async () => {
        const email = createEmail();
        await launchToSignIn(createBackendServices());

        await requestLink(` ${email.toUpperCase()} `);
        await screen.findByText('Check your email');

        expect(await readLatestMail(email)).toMatchObject({ to: email });
    });

    test.each([
        [{ kind: 'offline' }, /You’re offline/],
        [{ kind: 'timeout' }, /taking longer than it should/],
        [{ kind: 'server', code: 'internal' }, /went wrong on our side/],
        [{ kind: 'refused', code: 'rate-limited' }, /wait 15 minutes/],
        [{ kind: 'refused', code: 'invalid-body' }, /We couldn’t sign you in/],
    ])('explains the failure %j', async (failure, expectedMessage) => {
        const { api } = await launchToSignIn(createBackendServices());
        jest.spyOn(api.signIn, 'requestLink').mockRejectedValue(new RequestError('Request failed', failure));

        await requestLink(createEmail());

        expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    });

    test('hides the branding while the keyboard is open', async () => {
        await launchToSignIn(createBackendServices());

        act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
        expect(screen.queryByRole('heading', { name: 'Linnet' })).toBeNull();
        act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

        expect(screen.getByRole('heading', { name: 'Linnet' })).toBeVisible();
    });

    test('Try again repeats a failed request', async () => {
        const { api } = await launchToSignIn(createBackendServices());
        jest.spyOn(api.signIn, 'requestLink').mockRejectedValueOnce(OFFLINE_ERROR);
        await requestLink(createEmail());

        await pressControl('Try again');

        expect(await screen.findByText('Check your email')).toBeVisible();
    });

    test('editing the address removes the retry for the previous address', async () => {
        const { api } = await launchToSignIn(createBackendServices());
        jest.spyOn(api.signIn, 'requestLink').mockRejectedValue(OFFLINE_ERROR);
        await requestLink(createEmail());
        await screen.findByText('Try again');

        fireEvent.changeText(screen.getByLabelText('Sign in with your email'), createEmail());

        await waitFor(() => expect(screen.queryByText('Try again')).toBeNull());
    });
});

describe('code entry', () => {
    test('the mailed code, typed in lower case, takes a subscriber to Home', async () => {
        const { code } = await launchToCodeEntry();

        await submitCode(code.toLowerCase());

        expect(await findHomeTab()).toBeVisible();
    });

    test('a wrong code shows an inline error', async () => {
        await launchToCodeEntry();

        await submitCode('0000-0000');

        expect(await screen.findByRole('alert')).toHaveTextContent(/That code doesn’t match/);
    });

    test('the code of a resent mail signs in', async () => {
        const { email } = await launchToCodeEntry();
        await pressControl('Send a new link');
        await screen.findByText('A new link is on its way.');

        await submitCode((await readLatestMail(email)).code);

        expect(await findHomeTab()).toBeVisible();
    });

    test('Try again signs in after the response to the right code was lost', async () => {
        const { services, code } = await launchToCodeEntry();
        dropNextResponse(services.api.signIn, 'redeemCode');
        await submitCode(code);

        await pressControl('Try again');

        expect(await findHomeTab()).toBeVisible();
    });

    test('editing the code removes the retry for the previous code', async () => {
        const { services, code } = await launchToCodeEntry();
        jest.spyOn(services.api.signIn, 'redeemCode').mockRejectedValueOnce(OFFLINE_ERROR);
        await submitCode('0000-0000');
        await screen.findByText('Try again');

        fireEvent.changeText(screen.getByLabelText('Or enter the email’s code'), code);

        await waitFor(() => expect(screen.queryByText('Try again')).toBeNull());
    });

    test('the code of a request whose response was lost signs in', async () => {
        const { email } = await createPremiumUser();
        const { api } = await launchToSignIn(createBackendServices());
        dropNextResponse(api.signIn, 'requestLink');
        await requestLink(email);
        await screen.findByText(/You’re offline/);

        await pressControl('I already have a code');
        await submitCode((await readLatestMail(email)).code);

        expect(await findHomeTab()).toBeVisible();
    });

    test('the newest code signs in after the rate limit', async () => {
        const { email } = await launchToCodeEntry();
        for (let resendCount = 0; resendCount < 5; resendCount += 1) {
            await pressControl('Change email');
            await requestLink(email);
        }
        await screen.findByText(/wait 15 minutes/);

        await pressControl('I already have a code');
        await submitCode((await readLatestMail(email)).code);

        expect(await findHomeTab()).toBeVisible();
    });

    test('Change email returns to the form with the address filled in', async () => {
        const { email } = await launchToCodeEntry();

        await pressControl('Change email');

        expect(await screen.findByLabelText('Sign in with your email')).toHaveDisplayValue(email);
    });
});

describe('sign-in link', () => {
    test('signs in while the app is running', async () => {
        const { code } = await launchToCodeEntry();

        await openLink(`linnet://sign-in?code=${code}`);

        expect(await findHomeTab()).toBeVisible();
    });

    test('signs in when it launches the app', async () => {
        const { services, code } = await launchToCodeEntry();
        screen.unmount();
        setLaunchUrl(`linnet://sign-in?code=${code}`);

        launchApp(services);

        expect(await findHomeTab()).toBeVisible();
    });

    test('is not redeemed again after signing out', async () => {
        const { services, code } = await launchToCodeEntry();
        screen.unmount();
        setLaunchUrl(`linnet://sign-in?code=${code}`);
        launchApp(services);
        await findHomeTab();
        const readSecret = jest.spyOn(services.secureStorage, 'getItem');

        await signOut();

        expect(readSecret).not.toHaveBeenCalled();
    });

    test('explains a link that this device has already used', async () => {
        const { code } = await launchToCodeEntry();
        await submitCode(code);
        await signOut();

        await openLink(`linnet://sign-in?code=${code}`);

        expect(await screen.findByRole('alert')).toHaveTextContent(/has been used already/);
    });

    test('explains a link that another device requested', async () => {
        await launchToSignIn(createBackendServices());

        await openLink('linnet://sign-in?code=K7QM-2XWP');

        expect(await screen.findByRole('alert')).toHaveTextContent(/wasn’t asked for here/);
    });
});

describe('social sign-in', () => {
    test.each(['Apple', 'Google'])('%s takes a new user to the Paywall', async (providerName) => {
        const { socialSignIn } = await launchToSignIn(createBackendServices());
        socialSignIn.setEmail(createEmail());

        await pressControl(`Continue with ${providerName}`);

        expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
    });

    test('a token that Firebase refuses shows an error with a retry', async () => {
        const { socialSignIn } = await launchToSignIn(createBackendServices());
        jest.spyOn(socialSignIn, 'requestToken').mockResolvedValue({ provider: 'google', idToken: 'malformed' });

        await pressControl('Continue with Google');

        expect(await screen.findByRole('alert')).toHaveTextContent('We couldn’t sign you in.');
        expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
    });
});

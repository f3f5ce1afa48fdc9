import { act, screen, waitFor } from '@testing-library/react-native';
import { createConverter } from '../../src/graphics/lineArt/createConverter';
import { createFakeApi, NO_ENTITLEMENT } from '../fakes/fakeApi';
import { createFakeAuth, TEST_USER } from '../fakes/fakeAuth';
import { createFakeConverter } from '../fakes/fakeConverter';
import { createFakeServices } from '../fakes/fakeServices';
import { confirmAccountDeletion } from '../support/accountSteps';
import { launchApp, pressControl, renderApp } from '../support/renderApp';
import { SAMPLE_PHOTO } from '../support/samplePhoto';
import { loadStoredPages } from '../support/seedPage';

jest.mock('../../src/graphics/lineArt/createConverter');

const ARTWORK_LABEL = 'Your photo and its coloring page';
const DAY_MS = 24 * 60 * 60 * 1000;

function createNewUserServices() {
    return createFakeServices({ auth: createFakeAuth(null), api: createFakeApi({ entitlement: NO_ENTITLEMENT }) });
}

async function startTrial(services = createNewUserServices()) {
    launchApp(services);
    await pressControl('Try your photo');
    return services;
}

/** Ends at Sign-in. Returns the services. */
async function completeTrial() {
    const services = await startTrial();
    await pressControl('Continue');
    await pressControl('Skip');
    return services;
}

async function signIn({ auth }, user = TEST_USER) {
    await screen.findByLabelText('Sign in with your email');
    await act(async () => auth.setUser(user));
    await screen.findByRole('button', { name: 'Subscribe', disabled: false });
}

async function subscribeAfterTrial() {
    const services = await completeTrial();
    await signIn(services);
    await pressControl('Subscribe');
    return services;
}

beforeEach(() => createConverter.mockImplementation(createFakeConverter));

describe('Try your photo', () => {
    test('previews the page before sign-in, with no way to save, color, print or share it', async () => {
        await startTrial();

        await screen.findByRole('img', { name: 'Your coloring page' });
        expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
            'Back',
            'Try another',
            'Continue',
        ]);
    });

    test('continues with the second card', async () => {
        await startTrial();

        await pressControl('Continue');

        expect(screen.getByRole('heading')).toHaveTextContent('Get the lines just right');
    });

    test('refuses a photo above 250 megapixels without decoding it', async () => {
        const services = createNewUserServices();
        const photo = { ...SAMPLE_PHOTO, width: 20_000, height: 12_501 };
        services.photoPicker.pickFromGallery.mockResolvedValue({ status: 'picked', photo });

        await startTrial(services);

        await screen.findByText('This photo is too large');
        expect(services.photoDecoder.downsamplePhoto).not.toHaveBeenCalled();
    });

    test('converts another photo after an unreadable one', async () => {
        const services = createNewUserServices();
        services.photoDecoder.downsamplePhoto.mockRejectedValueOnce(new Error('Failed to load an image'));
        await startTrial(services);

        await pressControl('Choose another photo');

        expect(await screen.findByText('Here’s your page')).toBeVisible();
    });

    test('retries a failed conversion', async () => {
        createConverter.mockReturnValueOnce({ convert: () => Promise.reject(new Error('No surface')), dispose() {} });
        await startTrial();

        await pressControl('Try again');

        expect(await screen.findByText('Here’s your page')).toBeVisible();
    });

    test('says when the page cannot be kept', async () => {
        const services = createNewUserServices();
        jest.spyOn(services.mediaStore, 'save').mockRejectedValue(new Error('ENOSPC'));

        await startTrial(services);

        expect(await screen.findByText(/We couldn’t keep this page for later/)).toBeVisible();
    });

    test('keeps only the latest photo', async () => {
        const { mediaStore } = await startTrial();
        await screen.findByText('Here’s your page');

        await pressControl('Try another');
        await pressControl('Continue');

        expect([...mediaStore.files.keys()].filter((path) => path.endsWith('photo.jpg'))).toHaveLength(1);
    });

    test('resumes when Android has destroyed the activity behind the gallery', async () => {
        const services = createNewUserServices();
        services.photoPicker.getPendingPhoto.mockResolvedValueOnce({ status: 'picked', photo: SAMPLE_PHOTO });

        launchApp(services);

        expect(await screen.findByText('Here’s your page')).toBeVisible();
    });

    test('opens Adjust for a subscriber', async () => {
        await renderApp();
        await pressControl('Settings', 'tab');
        await pressControl('Take the tour');

        await pressControl('Try your photo');

        expect(await screen.findByRole('button', { name: /^Save/, disabled: false })).toBeVisible();
    });
});

describe('the Paywall', () => {
    test('shows the trial page after a restart during sign-in', async () => {
        const services = await completeTrial();
        screen.unmount();
        launchApp(services);

        await signIn(services);

        expect(screen.getByLabelText(ARTWORK_LABEL)).toBeVisible();
    });

    test('does not show it to the next user', async () => {
        const services = await completeTrial();
        await signIn(services);
        await act(services.auth.signOut);

        await signIn(services, { ...TEST_USER, uid: 'other-uid' });

        expect(screen.queryByLabelText(ARTWORK_LABEL)).not.toBeOnTheScreen();
    });

    test('does not show it when the first sign-in comes over a day later', async () => {
        const services = await completeTrial();
        const getNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS + 1);

        await signIn(services).finally(() => getNow.mockRestore());

        expect(screen.queryByLabelText(ARTWORK_LABEL)).not.toBeOnTheScreen();
    });
});

test('without premium the trial page is not among the user’s pages', async () => {
    const services = await completeTrial();

    await signIn(services);

    expect((await loadStoredPages(services)).pages).toEqual([]);
});

test('deleting the account removes the trial page’s files', async () => {
    const services = await completeTrial();
    await signIn(services);
    await pressControl('Settings');

    await confirmAccountDeletion();

    await waitFor(() => expect([...services.mediaStore.files.keys()]).toEqual([]));
});

describe('the offer after subscribing', () => {
    test('opens the page on the canvas', async () => {
        await subscribeAfterTrial();

        await pressControl('Color it now');

        expect(await screen.findByTestId('coloring-canvas')).toBeOnTheScreen();
    });

    test.each([
        ['Save to My Pages', 1],
        ['Discard it', 0],
    ])('closes after "%s", with %i saved pages', async (label, expectedCount) => {
        const services = await subscribeAfterTrial();

        await pressControl(label);

        await screen.findByRole('tab', { name: 'Home' });
        await waitFor(() => expect(screen.queryAllByText('Your page is waiting').length).toBe(0));
        expect((await loadStoredPages(services)).pages).toHaveLength(expectedCount);
    });

    test('returns at the next launch after a failed save', async () => {
        const services = await subscribeAfterTrial();
        jest.spyOn(services.mediaStore, 'save').mockRejectedValueOnce(new Error('ENOSPC'));
        await pressControl('Color it now');
        await pressControl('Ask me next time');

        screen.unmount();
        launchApp(services);

        expect(await screen.findByText('Your page is waiting')).toBeOnTheScreen();
    });
});

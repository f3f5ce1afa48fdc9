import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NO_ENTITLEMENT } from '../fakes/fakeApi';
import { openLink, returnToForeground, setLaunchUrl } from '../support/accountSteps';
import { mockAndroidBack, pressAndroidBack } from '../support/androidBack';
import { findChooser, handToChild, passGate, pressDigits, readGateCode, renderChildMode } from '../support/childSteps';
import { launchApp, pressControl, renderApp } from '../support/renderApp';
import { SAMPLE_PHOTO } from '../support/samplePhoto';

const WRONG_CODE = [1, 2, 3, 4];
const LINKS = ['linnet://', 'linnet://library', 'linnet://canvas/page-1', 'linnet://sign-in?code=K7QM2XWP'];

const findHome = () => screen.findByRole('tab', { name: 'Home' });
const findPausedScreen = () => screen.findByText('Let’s find a grown-up');
const listButtonLabels = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

function restartApp(services) {
    screen.unmount();
    launchApp(services);
}

beforeEach(mockAndroidBack);
// Child mode never reads the launch URL, which would reach the next test.
afterEach(() => Linking.getInitialURL.mockReset());

describe('the gate', () => {
    test('leads to Home after the spelled digits', async () => {
        await renderChildMode();

        await passGate();

        expect(await findHome()).toBeVisible();
    });

    test('allows a second attempt after a wrong code', async () => {
        await renderChildMode();
        await pressControl('Leave child mode');
        await pressDigits(WRONG_CODE);

        await pressDigits(readGateCode());

        expect(await findHome()).toBeVisible();
    });

    test('closes after two wrong codes', async () => {
        await renderChildMode();
        await pressControl('Leave child mode');

        await pressDigits([...WRONG_CODE, ...WRONG_CODE]);

        expect(screen.queryByText('For grown-ups')).not.toBeOnTheScreen();
        expect(await findChooser()).toBeVisible();
    });

    test('stays passed after a restart', async () => {
        const services = await renderChildMode();
        await passGate();

        restartApp(services);

        expect(await findHome()).toBeVisible();
    });

    test('works when the storage is full', async () => {
        const { storage } = await renderChildMode();
        jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

        await passGate();

        expect(await findHome()).toBeVisible();
    });
});

describe('child mode continues after', () => {
    test('Android Back, which does not close the app either', async () => {
        await renderChildMode();

        const isHandled = await pressAndroidBack();

        expect(isHandled).toBe(true);
        expect(await findChooser()).toBeVisible();
    });

    test.each(LINKS)('opening %s', async (url) => {
        await renderChildMode();

        await openLink(url);

        expect(await findChooser()).toBeVisible();
    });

    test('a restart with a pending camera result', async () => {
        const services = await renderChildMode();
        services.photoPicker.getPendingPhoto.mockResolvedValue({ status: 'picked', photo: SAMPLE_PHOTO });

        restartApp(services);

        expect(await findChooser()).toBeVisible();
    });

    test('a restart by a link', async () => {
        const services = await renderChildMode();
        setLaunchUrl('linnet://library');

        restartApp(services);

        expect(await findChooser()).toBeVisible();
    });
});

describe.each([
    {
        cause: 'a lapsed subscription',
        async interrupt(services) {
            services.api.entitlement.getEntitlement.mockResolvedValue(NO_ENTITLEMENT);
            await returnToForeground(services);
        },
        expectedButton: 'Subscribe',
    },
    {
        cause: 'an ended session',
        interrupt: ({ auth }) => act(auth.signOut),
        expectedButton: 'Email me a link',
    },
    {
        cause: 'a damaged record',
        async interrupt(services) {
            await services.storage.setItem('childMode', '{');
            restartApp(services);
        },
        expectedButton: 'New from photo',
    },
])('after $cause', ({ interrupt, expectedButton }) => {
    beforeEach(async () => {
        await interrupt(await renderChildMode());
        await findPausedScreen();
    });

    test('the gate is the only control', () => {
        expect(listButtonLabels()).toEqual(['Leave child mode']);
    });

    test(`the gate leads to "${expectedButton}"`, async () => {
        await passGate();

        expect(await screen.findByRole('button', { name: expectedButton })).toBeVisible();
    });
});

test('child mode does not start when it cannot be stored', async () => {
    const { storage } = await renderApp();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await handToChild();

    expect(await screen.findByText('We couldn’t start child mode')).toBeOnTheScreen();
    await pressControl('OK');
    expect(await findHome()).toBeVisible();
});

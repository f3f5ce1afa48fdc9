import { act, screen } from '@testing-library/react-native';
import { createFakeApi, NO_ENTITLEMENT } from '../fakes/fakeApi';
import { createFakeServices } from '../fakes/fakeServices';
import { launchApp, pressControl, renderApp, TEST_UID } from '../support/renderApp';
import { QUESTION, REPLY } from '../support/sampleThread';
import { openSupportChat } from '../support/supportSteps';

let services;
let userProfile;

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-14T12:00:00Z') });
    services = createFakeServices();
    userProfile = services.userProfile;
    services.api.support.listMessages.mockResolvedValue([QUESTION, REPLY]);
});

afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const findMarker = () => screen.findByLabelText('Settings, New reply');
const queryMarker = () => screen.queryByLabelText('Settings, New reply');

test.each([
    { readAt: null, expectedCount: 1 },
    { readAt: '2027-03-13T12:29:00.000Z', expectedCount: 1 },
    { readAt: '2027-03-13T12:30:00.000Z', expectedCount: 0 },
])('Settings shows "New reply" $expectedCount times for supportReadAt $readAt', async ({ readAt, expectedCount }) => {
    userProfile.getSupportReadAt.mockResolvedValue(readAt);
    await renderApp(services);

    await pressControl(/^Settings/, 'tab');
    await advanceTime(100);

    expect(screen.queryAllByText('New reply')).toHaveLength(expectedCount);
});

test('marks the Settings tab when a reply arrives while Home is open', async () => {
    services.api.support.listMessages.mockResolvedValueOnce([QUESTION]);
    await renderApp(services);

    await advanceTime(30_000);

    expect(await findMarker()).toBeOnTheScreen();
});

test("marks the Paywall's Settings button", async () => {
    const { entitlement } = createFakeApi({ entitlement: NO_ENTITLEMENT });

    launchApp(createFakeServices({ api: { entitlement, support: services.api.support } }));

    expect(await screen.findByRole('button', { name: 'Settings, New reply' })).toBeOnTheScreen();
});

test('appears after a failed read of the thread', async () => {
    services.api.support.listMessages.mockRejectedValueOnce(new Error('Unavailable'));
    await renderApp(services);

    await advanceTime(30_000);

    expect(await findMarker()).toBeOnTheScreen();
});

test('appears after a failed read of supportReadAt', async () => {
    userProfile.getSupportReadAt.mockRejectedValueOnce(new Error('Unavailable'));

    await renderApp(services);

    expect(await findMarker()).toBeOnTheScreen();
});

test('is cleared by opening the chat', async () => {
    await renderApp(services);
    await findMarker();

    await openSupportChat();
    await pressControl('Back');

    expect(queryMarker()).not.toBeOnTheScreen();
    expect(userProfile.setSupportReadAt).toHaveBeenLastCalledWith(TEST_UID, '2027-03-13T12:30:00.000Z');
});

test('is cleared when another device reads the reply', async () => {
    await renderApp(services);
    await findMarker();

    userProfile.getSupportReadAt.mockResolvedValue('2027-03-13T12:30:00.000Z');
    await advanceTime(30_000);

    expect(queryMarker()).not.toBeOnTheScreen();
});

test('tells the server about a reply that was read offline', async () => {
    await renderApp(services);
    await findMarker();
    await act(async () => services.network.setIsOnline(false));
    await openSupportChat();

    await act(async () => services.network.setIsOnline(true));
    await advanceTime(100);

    expect(userProfile.setSupportReadAt.mock.calls).toEqual([[TEST_UID, '2027-03-13T12:30:00.000Z']]);
});

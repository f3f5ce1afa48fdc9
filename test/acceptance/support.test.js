import { act, screen, waitFor } from '@testing-library/react-native';
import { RequestError } from '../../src/utilities/requestError';
import { createPremiumUser } from '../support/backend';
import { createSignedInServices } from '../support/backendServices';
import { renderApp } from '../support/renderApp';
import { createAgent, listMessageBodies, postMessage, postReply } from '../support/supportRequests';
import { openSupportChat, sendMessage } from '../support/supportSteps';

let user;
let services;

beforeEach(async () => {
    user = await createPremiumUser();
    services = await renderApp(await createSignedInServices(user));
});

test('check 12: a message written offline goes from queued to sent on reconnection', async () => {
    act(() => services.network.setIsOnline(false));
    await openSupportChat();
    await sendMessage('How do I print?');
    await screen.findByText('Waiting to send');
    expect(await act(() => listMessageBodies(user))).toEqual([]);

    act(() => services.network.setIsOnline(true));

    expect(await screen.findByText(/^Sent · /)).toBeOnTheScreen();
    expect(screen.queryByText('Waiting to send')).not.toBeOnTheScreen();
    expect(await act(() => listMessageBodies(user))).toEqual(['How do I print?']);
});

test('a message whose response is lost is stored and shown once', async () => {
    const sendRequest = services.api.support.postMessage;
    jest.spyOn(services.api.support, 'postMessage').mockImplementationOnce(async (message) => {
        await sendRequest(message);
        throw new RequestError('postSupportMessage timed out', { kind: 'timeout' });
    });
    await openSupportChat();

    await sendMessage('How do I print?');
    await screen.findByText(/^Sent · /);

    expect(screen.getAllByText('How do I print?')).toHaveLength(1);
    expect(await act(() => listMessageBodies(user))).toEqual(['How do I print?']);
});

test('a reply that was read on another device is no longer marked', async () => {
    await screen.unmountAsync();
    await postMessage(user, 'How do I print?');
    await postReply(await createAgent(), user, 'Tap the printer.');
    await renderApp(services);
    await screen.findByRole('tab', { name: 'Settings, New reply' });
    await screen.unmountAsync();
    const otherDevice = await renderApp(await createSignedInServices(user));
    await openSupportChat();
    await waitFor(async () => expect(await otherDevice.userProfile.getSupportReadAt(user.uid)).not.toBeNull());
    await screen.unmountAsync();
    services.network.setIsOnline(false);
    await renderApp(services);
    await screen.findByRole('tab', { name: 'Settings, New reply' });

    act(() => services.network.setIsOnline(true));

    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { RequestError } from '../../src/utilities/requestError';
import { createPremiumUser } from '../support/backend';
import { createSignedInServices } from '../support/backendServices';
import { renderApp } from '../support/renderApp';
import { listMessageBodies } from '../support/supportRequests';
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
    const { postMessage } = services.api.support;
    const postSpy = jest.spyOn(services.api.support, 'postMessage').mockImplementationOnce(async (message) => {
        await postMessage(message);
        throw new RequestError('postSupportMessage timed out', { kind: 'timeout' });
    });
    await openSupportChat();

    await sendMessage('How do I print?');
    await waitFor(() => expect(postSpy).toHaveBeenCalledTimes(2));
    await act(() => postSpy.mock.results[1].value);

    expect(screen.getAllByText('How do I print?')).toHaveLength(1);
    expect(await act(() => listMessageBodies(user))).toEqual(['How do I print?']);
});

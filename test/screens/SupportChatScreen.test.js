import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RequestError } from '../../src/utilities/requestError';
import { createFakeServices } from '../fakes/fakeServices';
import { signOut } from '../support/accountSteps';
import { pressControl, renderApp, TEST_UID } from '../support/renderApp';
import { QUESTION, REPLY } from '../support/sampleThread';
import { openSupportChat, sendMessage, typeMessage } from '../support/supportSteps';

const SERVER_ERROR = new RequestError('Unavailable', { kind: 'server', status: 503 });

let services;
let supportApi;

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-03-14T12:00:00Z') });
    services = createFakeServices();
    supportApi = services.api.support;
    supportApi.postMessage.mockResolvedValue({ createdAt: '2027-03-14T12:00:00.000Z' });
});

afterEach(() => jest.useRealTimers());

async function renderChat() {
    await renderApp(services);
    await openSupportChat();
}

describe('thread', () => {
    test('invites a first message', async () => {
        await renderChat();

        expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
    });

    test('shows the offline state without a connection', async () => {
        services.network.setIsOnline(false);

        await renderChat();

        expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    });

    test('offers a retry when the thread cannot be loaded', async () => {
        supportApi.listMessages.mockRejectedValue(SERVER_ERROR);
        await renderChat();
        await screen.findByText('We couldn’t load your chat');
        supportApi.listMessages.mockResolvedValue([QUESTION]);

        await pressControl('Try again');

        expect(await screen.findByText('How do I print?', {}, { timeout: 1000 })).toBeOnTheScreen();
    });

    test('adds a reply that arrives while the chat is open', async () => {
        supportApi.listMessages.mockResolvedValue([QUESTION]);
        await renderChat();
        await screen.findByText('How do I print?');

        supportApi.listMessages.mockImplementation(async ({ after }) => (after === 1 ? [REPLY] : []));

        expect(await screen.findByText('Tap the printer.')).toBeOnTheScreen();
        expect(screen.getByText('How do I print?')).toBeOnTheScreen();
    });

    test('loads earlier messages', async () => {
        supportApi.listMessages.mockImplementation(async ({ before }) => (before === 2 ? [QUESTION] : [REPLY]));
        await renderChat();

        await pressControl('Show earlier messages');

        expect(await screen.findByText('How do I print?')).toBeOnTheScreen();
    });

    test('does not poll in the background', async () => {
        await renderChat();
        await act(async () => services.lifecycle.setIsForeground(false));
        supportApi.listMessages.mockClear();

        await act(() => jest.advanceTimersByTimeAsync(60_000));

        expect(supportApi.listMessages).not.toHaveBeenCalled();
    });
});

describe('composer', () => {
    beforeEach(renderChat);

    test('refuses 2,001 characters and says why', async () => {
        await typeMessage('a'.repeat(2001));

        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
        expect(screen.getByText('Too long to send: 2001 of 2000 characters')).toBeOnTheScreen();
    });

    test('keeps unsent text after leaving the chat', async () => {
        await typeMessage('How do I');

        await pressControl('Back');
        await openSupportChat();

        expect(await screen.findByLabelText('Message')).toHaveDisplayValue('How do I');
    });

    test('keeps the text when the message cannot be stored', async () => {
        jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

        await sendMessage('Hello');
        await pressControl('OK');

        expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
    });
});

describe('queue', () => {
    test('sends a message from before a restart while Home is open', async () => {
        services.network.setIsOnline(false);
        await renderChat();
        await sendMessage('Hello');
        await screen.findByText('Waiting to send');
        screen.unmount();
        await renderApp(services);

        await act(async () => services.network.setIsOnline(true));

        expect(supportApi.postMessage.mock.calls).toEqual([[{ id: expect.any(String), body: 'Hello' }]]);
    });

    test('stops retrying after sign-out', async () => {
        supportApi.postMessage.mockRejectedValue(SERVER_ERROR);
        await renderChat();
        await sendMessage('Hello');
        await pressControl('Back');
        await signOut();
        supportApi.postMessage.mockClear();

        await act(() => jest.advanceTimersByTimeAsync(60_000));

        expect(supportApi.postMessage).not.toHaveBeenCalled();
    });
});

describe('failed message', () => {
    beforeEach(async () => {
        supportApi.postMessage.mockRejectedValue(SERVER_ERROR);
        await renderChat();
        await sendMessage('Hello');
        await act(() => jest.advanceTimersByTimeAsync(15_000));
    });

    test('is sent again on a tap', async () => {
        supportApi.postMessage.mockResolvedValue({ createdAt: '2027-03-14T12:01:00.000Z' });

        await pressControl('Not sent. Send again: Hello');

        expect(await screen.findByText(/^Sent · /)).toBeOnTheScreen();
    });

    test('marks the Settings tab', async () => {
        await pressControl('Back');

        expect(screen.getByRole('tab', { name: 'Settings, Not sent' })).toBeOnTheScreen();
    });

    test('is deleted after a confirmation', async () => {
        await pressControl('Delete message');
        await pressControl('Delete');

        await waitFor(() => expect(screen.queryByText('Hello')).not.toBeOnTheScreen());
    });
});

describe('scrolled up', () => {
    beforeEach(async () => {
        supportApi.listMessages.mockResolvedValue([QUESTION]);
        await renderChat();
        fireEvent.scroll(await screen.findByText('How do I print?'), {
            nativeEvent: {
                contentOffset: { y: 400 },
                contentSize: { width: 390, height: 2000 },
                layoutMeasurement: { width: 390, height: 600 },
            },
        });
        supportApi.listMessages.mockResolvedValue([REPLY]);
        await screen.findByRole('button', { name: 'New reply' });
    });

    test('leaves a new reply unread', async () => {
        await pressControl('Back');

        expect(await screen.findByRole('tab', { name: 'Settings, New reply' })).toBeOnTheScreen();
    });

    test.each([
        ['"New reply" is pressed', () => pressControl('New reply')],
        ['a message is sent', () => sendMessage('Hello')],
    ])('returns to the latest message when %s', async (_, performAction) => {
        await performAction();

        await waitFor(() => expect(services.userProfile.setSupportReadAt).toHaveBeenCalled());
        expect(screen.queryByRole('button', { name: 'New reply' })).not.toBeOnTheScreen();
    });
});

describe('offline after a restart', () => {
    async function restartOffline() {
        await screen.unmountAsync();
        services.network.setIsOnline(false);
        await renderChat();
    }

    test('shows the conversation', async () => {
        supportApi.listMessages.mockResolvedValue([QUESTION, REPLY]);
        await renderChat();

        await restartOffline();

        expect(screen.getByText('Tap the printer.')).toBeOnTheScreen();
    });

    test('shows the conversation that replaced a damaged record', async () => {
        await services.storage.setItem(`users/${TEST_UID}/supportThread`, '{');
        supportApi.listMessages.mockResolvedValue([QUESTION, REPLY]);
        await renderChat();

        await restartOffline();

        expect(screen.getByText('Tap the printer.')).toBeOnTheScreen();
    });

    test('shows the unsent text', async () => {
        await renderChat();
        await typeMessage('How do I');

        await restartOffline();

        expect(screen.getByLabelText('Message')).toHaveDisplayValue('How do I');
    });

    test('shows a sent message that no poll had returned yet', async () => {
        await renderChat();
        await sendMessage('Hello');

        await restartOffline();

        expect(screen.getByText(/^Sent · /)).toBeOnTheScreen();
    });

    test('shows a delivered message as sent although every response was lost', async () => {
        supportApi.postMessage.mockRejectedValue(SERVER_ERROR);
        await renderChat();
        await sendMessage('Hello');
        await act(() => jest.advanceTimersByTimeAsync(15_000));
        supportApi.listMessages.mockResolvedValue([{ ...QUESTION, ...supportApi.postMessage.mock.lastCall[0] }]);
        await screen.findByText(/^Sent · /);

        await restartOffline();

        expect(screen.getByText(/^Sent · /)).toBeOnTheScreen();
        expect(screen.queryByText(/Not sent/)).not.toBeOnTheScreen();
    });
});

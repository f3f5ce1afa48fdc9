import { act, screen, waitFor } from '@testing-library/react-native';
import { RequestError } from '../../src/utilities/requestError';
import { createFakeServices } from '../fakes/fakeServices';
import { signOut } from '../support/accountSteps';
import { pressControl, renderApp, TEST_UID } from '../support/renderApp';
import { openSupportChat, sendMessage, typeMessage } from '../support/supportSteps';

const QUESTION = {
    id: 'a',
    sequence: 1,
    fromAgent: false,
    body: 'How do I print?',
    createdAt: '2027-03-13T12:00:00.000Z',
};
const REPLY = {
    id: 'b',
    sequence: 2,
    fromAgent: true,
    body: 'Tap the printer.',
    createdAt: '2027-03-13T12:30:00.000Z',
};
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

    test('is deleted after a confirmation', async () => {
        await pressControl('Delete message');
        await pressControl('Delete');

        await waitFor(() => expect(screen.queryByText('Hello')).not.toBeOnTheScreen());
    });
});

describe('unread marker', () => {
    beforeEach(() => supportApi.listMessages.mockResolvedValue([QUESTION, REPLY]));

    test.each([
        { readAt: null, expectedCount: 1 },
        { readAt: '2027-03-13T12:29:00.000Z', expectedCount: 1 },
        { readAt: '2027-03-13T12:30:00.000Z', expectedCount: 0 },
    ])('appears $expectedCount times for supportReadAt $readAt', async ({ readAt, expectedCount }) => {
        services.userProfile.getSupportReadAt.mockResolvedValue(readAt);
        await renderApp(services);

        await pressControl('Settings', 'tab');
        await waitFor(() => expect(services.userProfile.getSupportReadAt).toHaveBeenCalled());
        await act(() => jest.advanceTimersByTimeAsync(100));

        expect(screen.queryAllByText('New reply')).toHaveLength(expectedCount);
    });

    test('is cleared by opening the chat', async () => {
        await renderChat();
        await waitFor(() => expect(services.userProfile.setSupportReadAt).toHaveBeenCalled());

        await pressControl('Back');

        expect(screen.queryByText('New reply')).not.toBeOnTheScreen();
        expect(services.userProfile.setSupportReadAt.mock.calls).toEqual([[TEST_UID, '2027-03-13T12:30:00.000Z']]);
    });
});

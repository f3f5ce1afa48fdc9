import { randomUUID } from 'node:crypto';
import { createMessageQueueStore } from '../../src/stores/messageQueueStore';
import { RequestError } from '../../src/utilities/requestError';
import { createFakeStorage } from '../fakes/fakeStorage';

const SERVER_ERROR = new RequestError('Unavailable', { kind: 'server', status: 503 });
// The sum of the four delays between five attempts.
const TOTAL_BACKOFF_MS = 15_000;

let services;
let postMessage;

beforeEach(() => {
    jest.useFakeTimers();
    postMessage = jest.fn(async (message) => ({ ...message, createdAt: '2027-03-14T12:00:00.000Z' }));
    services = {
        api: { support: { postMessage } },
        crashReporter: { reportError: jest.fn() },
        device: { createUuid: randomUUID },
        storage: createFakeStorage(),
    };
});

afterEach(() => jest.useRealTimers());

/** Loads a paused store and queues `bodies`. */
async function loadStore(bodies = [], uid = 'user-1') {
    const store = createMessageQueueStore({ services, uid });
    await store.getState().load();
    for (const body of bodies) {
        await store.getState().enqueueMessage(body);
    }
    return store;
}

async function runQueue(store, durationMs = 0) {
    store.getState().resumeSending();
    await jest.advanceTimersByTimeAsync(durationMs);
}

function rejectNextPosts(count, error = SERVER_ERROR) {
    for (let index = 0; index < count; index += 1) {
        postMessage.mockRejectedValueOnce(error);
    }
}

const getLocalStates = (store) => store.getState().messages.map(({ localState }) => localState);
const getPostedBodies = () => postMessage.mock.calls.map(([{ body }]) => body);

describe('sending', () => {
    test('posts queued messages in order', async () => {
        const store = await loadStore(['One', 'Two', 'Three']);

        await runQueue(store);

        expect(getPostedBodies()).toEqual(['One', 'Two', 'Three']);
        expect(getLocalStates(store)).toEqual(['sent', 'sent', 'sent']);
    });

    test('holds later messages while an earlier one waits for a retry', async () => {
        rejectNextPosts(1);
        const store = await loadStore(['One']);
        await runQueue(store);

        await store.getState().enqueueMessage('Two');
        await jest.advanceTimersByTimeAsync(1000);

        expect(getPostedBodies()).toEqual(['One', 'One', 'Two']);
    });

    test('starts no second request when resumed during a request', async () => {
        const store = await loadStore(['One']);
        store.getState().resumeSending();

        await runQueue(store);

        expect(postMessage).toHaveBeenCalledTimes(1);
    });

    test('cancels a scheduled retry when paused', async () => {
        rejectNextPosts(1);
        const store = await loadStore(['One']);
        await runQueue(store);

        store.getState().pauseSending();
        await jest.advanceTimersByTimeAsync(60_000);

        expect(postMessage).toHaveBeenCalledTimes(1);
    });
});

describe('failures', () => {
    test('marks a message failed after 5 attempts', async () => {
        postMessage.mockRejectedValue(SERVER_ERROR);
        const store = await loadStore(['One']);

        await runQueue(store, 600_000);

        expect(postMessage).toHaveBeenCalledTimes(5);
        expect(getLocalStates(store)).toEqual(['failed']);
    });

    test.each([{ kind: 'offline' }, { kind: 'refused', code: 'rate-limited' }])(
        'counts no attempt for %j',
        async (details) => {
            rejectNextPosts(8, new RequestError('Failed', details));
            const store = await loadStore(['One']);

            await runQueue(store, 80_000);

            expect(getLocalStates(store)).toEqual(['sent']);
        },
    );

    test('continues with the next message after a failed one', async () => {
        rejectNextPosts(5);
        const store = await loadStore(['One', 'Two']);

        await runQueue(store, TOTAL_BACKOFF_MS);

        expect(getLocalStates(store)).toEqual(['failed', 'sent']);
    });

    test('sends a failed message under the same id on retryMessage', async () => {
        rejectNextPosts(5);
        const store = await loadStore(['One']);
        await runQueue(store, TOTAL_BACKOFF_MS);
        const [message] = store.getState().messages;

        await store.getState().retryMessage(message);

        expect(postMessage.mock.calls).toEqual(Array(6).fill([{ id: message.id, body: 'One' }]));
    });

    test('queues nothing when the message cannot be stored', async () => {
        const store = await loadStore();
        jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

        await expect(store.getState().enqueueMessage('One')).rejects.toThrow('ENOSPC');

        expect(store.getState().messages).toEqual([]);
    });

    test('refuses a blank message', async () => {
        await expect(loadStore(['  '])).rejects.toThrow('text must have 1 to 2000 characters');
    });
});

describe('after a restart', () => {
    test('keeps the queue order when the clock was set back', async () => {
        await loadStore(['One', 'Two']);
        jest.setSystemTime(Date.now() - 3_600_000);
        await loadStore(['Three']);

        await runQueue(await loadStore());

        expect(getPostedBodies()).toEqual(['One', 'Two', 'Three']);
    });

    test('does not post a sent message again', async () => {
        await runQueue(await loadStore(['One']));

        await runQueue(await loadStore());

        expect(getPostedBodies()).toEqual(['One']);
    });

    test('does not restore a message that the loaded thread had', async () => {
        const { messages, removeDeliveredMessages } = (await loadStore(['One', 'Two'])).getState();
        removeDeliveredMessages([{ id: messages[0].id, sequence: 1 }]);

        expect((await loadStore()).getState().messages).toMatchObject([{ body: 'Two' }]);
    });

    test('restores a failed message as failed', async () => {
        rejectNextPosts(5);
        await runQueue(await loadStore(['One']), TOTAL_BACKOFF_MS);

        expect(getLocalStates(await loadStore())).toEqual(['failed']);
    });

    test('restores the other messages when one record is damaged', async () => {
        await loadStore(['One']);
        await services.storage.setItem('users/user-1/messageQueue/damaged', '{');

        expect(getLocalStates(await loadStore())).toEqual(['queued']);
    });

    test("does not load another user's queue", async () => {
        await loadStore(['One']);

        expect(getLocalStates(await loadStore([], 'user-2'))).toEqual([]);
    });
});

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { isInHistory, isValidMessage, MAX_MESSAGE_LENGTH } from '../utilities/support/supportMessages';
import { createRecordCollection, getUserKey } from './storedRecord';

const MAX_ATTEMPT_COUNT = 5;
// Doubles after each failed attempt.
const INITIAL_BACKOFF_MS = 1000;
// The delay after a failure that is not counted as an attempt: no connection, or the rate limit.
const UNCOUNTED_RETRY_DELAY_MS = 10_000;

const messageSchema = z.object({
    id: z.string(),
    body: z.string(),
    createdAt: z.iso.datetime(),
    localState: z.enum(['queued', 'sent', 'failed']),
    // The server's sequence number of a sent message.
    sequence: z.int().optional(),
    attemptCount: z.int(),
    // Orders the queue. createdAt cannot, because the device clock can change.
    queueIndex: z.int(),
});

const messageRecordType = {
    schema: messageSchema,
    migrations: [({ tryCount, ...message }) => ({ ...message, attemptCount: tryCount })],
};

function sortByQueueIndex(messages) {
    return [...messages].sort((first, second) => first.queueIndex - second.queueIndex);
}

/**
 * Outgoing support messages, posted one at a time in order between `resumeSending` and `pauseSending`.
 * Each has its own storage key, so a damaged record affects no other. It stays until the loaded thread has it.
 */
export function createMessageQueueStore({ services, uid }) {
    const { reportError } = services.crashReporter;
    const keyPrefix = getUserKey(uid, 'messageQueue/');
    const collection = createRecordCollection(services.storage, keyPrefix, messageRecordType);

    let lastQueueIndex = 0;
    let isPaused = true;
    let isPosting = false;
    let retryTimer = null;

    return createStore((set, get) => {
        const getOtherMessages = (messageId) => get().messages.filter(({ id }) => id !== messageId);
        const setMessage = (message) => set({ messages: sortByQueueIndex([...getOtherMessages(message.id), message]) });

        async function updateMessage(message) {
            setMessage(message);
            await collection.write(message).catch(reportError);
        }

        async function appendMessage(id, body) {
            lastQueueIndex += 1;
            const createdAt = new Date().toISOString();
            const message = { id, body, createdAt, localState: 'queued', attemptCount: 0, queueIndex: lastQueueIndex };
            await collection.write(message);
            setMessage(message);
            postNextMessage();
        }

        async function postNextMessage() {
            const message = get().messages.find(({ localState }) => localState === 'queued');
            if (!message || isPaused || isPosting || retryTimer !== null) {
                return;
            }
            isPosting = true;
            try {
                const { createdAt, sequence } = await services.api.support.postMessage({
                    id: message.id,
                    body: message.body,
                });
                await updateMessage({ ...message, createdAt, sequence, localState: 'sent' });
            } catch (error) {
                await handleFailure(message, error);
            }
            isPosting = false;
            postNextMessage();
        }

        async function handleFailure(message, error) {
            if (error.kind === 'offline' || error.code === 'rate-limited' || isPaused) {
                scheduleRetry(UNCOUNTED_RETRY_DELAY_MS);
                return;
            }
            const attemptCount = message.attemptCount + 1;
            const hasFailed = attemptCount >= MAX_ATTEMPT_COUNT;
            if (!hasFailed) {
                scheduleRetry(INITIAL_BACKOFF_MS * 2 ** message.attemptCount);
            }
            await updateMessage({ ...message, attemptCount, localState: hasFailed ? 'failed' : 'queued' });
        }

        function scheduleRetry(delayMs) {
            if (!isPaused) {
                retryTimer = setTimeout(get().resumeSending, delayMs);
            }
        }

        function cancelRetry() {
            clearTimeout(retryTimer);
            retryTimer = null;
        }

        return {
            messages: [],
            hasLoadFailed: false,

            async load() {
                try {
                    const messages = sortByQueueIndex((await collection.readAll()).records);
                    lastQueueIndex = messages.at(-1)?.queueIndex ?? 0;
                    set({ messages, hasLoadFailed: false });
                    postNextMessage();
                } catch (error) {
                    reportError(error);
                    set({ hasLoadFailed: true });
                }
            },

            /** Resolves once the message is stored. Rejects, and queues nothing, when it cannot be stored. */
            async enqueueMessage(text) {
                if (!isValidMessage(text)) {
                    throw new RangeError(
                        `text must have 1 to ${MAX_MESSAGE_LENGTH} characters, at least one of them visible`,
                    );
                }
                await appendMessage(services.device.createUuid(), text.trim());
            },

            /** Moves a failed message to the end of the queue. It keeps its id, in case an earlier attempt was stored. */
            retryMessage: ({ id, body }) => appendMessage(id, body),

            async discardMessage({ id }) {
                await collection.remove(id);
                set({ messages: getOtherMessages(id) });
            },

            /** Removes the messages that `history` has, including those whose response was lost. */
            removeDeliveredMessages(history) {
                for (const { id } of get().messages.filter((message) => isInHistory(message, history))) {
                    set({ messages: getOtherMessages(id) });
                    collection.remove(id).catch(reportError);
                }
            },

            resumeSending() {
                isPaused = false;
                cancelRetry();
                postNextMessage();
            },

            pauseSending() {
                isPaused = true;
                cancelRetry();
            },
        };
    });
}

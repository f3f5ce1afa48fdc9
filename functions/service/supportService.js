import { ApiError } from '../apiError.js';

export const MAX_MESSAGE_LENGTH = 2000;

const PAGE_SIZE = 30;
const PREVIEW_LENGTH = 120;
const POST_RATE_LIMIT = { name: 'support-message-per-user', limit: 20, windowMs: 60_000 };

// Omits agentId, which users must not see.
function getPublicMessage({ id, sequence, userId, fromAgent, body, createdAt }) {
    return { id, sequence, userId, fromAgent, body, createdAt };
}

/** Returns the message that follows the last one in `thread`, and the updated thread. */
function createRecords(thread, content) {
    const createdAt = new Date();
    const sequence = thread.messageCount + 1;
    return {
        message: { ...content, userId: thread.userId, sequence, createdAt },
        thread: {
            ...thread,
            messageCount: sequence,
            preview: [...content.body].slice(0, PREVIEW_LENGTH).join(''),
            updatedAt: createdAt,
            waitingSince: content.fromAgent ? null : (thread.waitingSince ?? createdAt),
        },
    };
}

export function createSupportService({ supportRepository, rateLimiter }) {
    return {
        /** Idempotent per `id`. A repeated post does not count toward the rate limit. */
        async postMessage({ uid, email = null }, { id, body }) {
            const storedMessage = await supportRepository.findMessage(uid, id);
            if (storedMessage) {
                return getPublicMessage(storedMessage);
            }
            await rateLimiter.consumeRequest(POST_RATE_LIMIT, uid);
            const emptyThread = { userId: uid, messageCount: 0, waitingSince: null };
            const message = await supportRepository.appendMessage(uid, id, (thread = emptyThread) =>
                createRecords({ ...thread, email }, { id, body, fromAgent: false }),
            );
            return getPublicMessage(message);
        },

        /** Idempotent per `id`. Never creates a thread, so a reply cannot restore records of a deleted account. */
        async postReply(agentId, { userId, id, body }) {
            const message = await supportRepository.appendMessage(userId, id, (thread) => {
                if (!thread) {
                    throw new ApiError(404, 'thread-not-found', `No support thread has userId ${userId}`);
                }
                return createRecords(thread, { id, body, fromAgent: true, agentId });
            });
            return getPublicMessage(message);
        },

        async listMessages(uid, { before, after }) {
            const messages = await supportRepository.listMessages(uid, { before, after, limit: PAGE_SIZE });
            return messages.map(getPublicMessage);
        },

        async listThreads(cursor) {
            // The extra thread shows whether another page exists.
            const threads = await supportRepository.listThreads({ cursor, limit: PAGE_SIZE + 1 });
            const page = threads.slice(0, PAGE_SIZE);
            return { threads: page, nextCursor: threads.length > PAGE_SIZE ? page.at(-1).inboxKey : null };
        },
    };
}

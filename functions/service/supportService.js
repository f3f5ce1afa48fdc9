import { ApiError } from '../apiError.js';

export const MAX_MESSAGE_LENGTH = 2000;
// U+2800 is the blank Braille pattern.
export const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;
export const PAGE_SIZE = 30;

const PREVIEW_LENGTH = 120;
const POST_RATE_LIMIT = { name: 'support-message-per-user', limit: 20, windowMs: 60_000 };

// Omits agentId, which users must not see.
function getPublicMessage({ id, sequence, userId, fromAgent, body, createdAt }) {
    return { id, sequence, userId, fromAgent, body, createdAt };
}

function assertThreadExists(thread, userId) {
    if (!thread) {
        throw new ApiError(404, 'thread-not-found', `No support thread has userId ${userId}`);
    }
}

function createMessage(thread, content) {
    return { ...content, userId: thread.userId, sequence: thread.messageCount + 1, createdAt: new Date() };
}

function summarizeMessage({ sequence, body, createdAt }) {
    return { messageCount: sequence, preview: [...body].slice(0, PREVIEW_LENGTH).join(''), updatedAt: createdAt };
}

function createQuestionRecords(thread, content) {
    const message = createMessage(thread, { ...content, fromAgent: false });
    const status = { waitingSince: thread.waitingSince ?? message.createdAt, lastUserSequence: message.sequence };
    return { message, thread: { ...thread, ...summarizeMessage(message), ...status } };
}

/** A reply answers the user's messages up to `lastSeenSequence`. A later one keeps the thread waiting. */
function createReplyRecords(thread, content, lastSeenSequence = thread.messageCount) {
    const message = createMessage(thread, { ...content, fromAgent: true });
    const isWaiting = thread.waitingSince !== null && thread.lastUserSequence > lastSeenSequence;
    const status = isWaiting ? { preview: thread.preview } : { waitingSince: null };
    return { message, thread: { ...thread, ...summarizeMessage(message), ...status } };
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
                createQuestionRecords({ ...thread, email }, { id, body }),
            );
            return getPublicMessage(message);
        },

        /** Idempotent per `id`. Never creates a thread, so a reply cannot restore records of a deleted account. */
        async postReply(agentId, { userId, id, body, lastSeenSequence }) {
            const message = await supportRepository.appendMessage(userId, id, (thread) => {
                assertThreadExists(thread, userId);
                return createReplyRecords(thread, { id, body, agentId }, lastSeenSequence);
            });
            return getPublicMessage(message);
        },

        /** Files the thread as answered without a reply, unless the user wrote after `lastSeenSequence`. */
        resolveThread({ userId, lastSeenSequence }) {
            return supportRepository.updateThread(userId, (thread) => {
                assertThreadExists(thread, userId);
                if (thread.lastUserSequence > lastSeenSequence) {
                    throw new ApiError(409, 'unseen-message', `The user wrote after sequence ${lastSeenSequence}`);
                }
                return { ...thread, waitingSince: null };
            });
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

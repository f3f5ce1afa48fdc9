import dayjs from 'dayjs';

export const MAX_MESSAGE_LENGTH = 2000;

/** Counts as the server does: code points, without surrounding whitespace. */
export function getMessageLength(text) {
    return [...text.trim()].length;
}

export function isValidMessage(text) {
    const length = getMessageLength(text);
    return length >= 1 && length <= MAX_MESSAGE_LENGTH;
}

/** Returns the union of two lists of server messages, in sequence order. */
export function mergeHistory(history, page) {
    const messagesById = new Map([...history, ...page].map((message) => [message.id, message]));
    return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns `history`, then the messages of the local queue that it does not contain. Each has a `localState`. */
export function buildThread(history, localMessages) {
    const storedIds = new Set(history.map(({ id }) => id));
    return [
        ...history.map((message) => ({ ...message, localState: 'sent' })),
        ...localMessages.filter(({ id }) => !storedIds.has(id)),
    ];
}

/** Returns the `createdAt` of support's latest message in `history`, or null. */
export function getLastReplyAt(history) {
    return history.findLast(({ fromAgent }) => fromAgent)?.createdAt ?? null;
}

/** Returns the label to show above `message`, or null when `previousMessage` has the same local date. */
export function getDayLabel(message, previousMessage, now = Date.now()) {
    const createdAt = dayjs(message.createdAt);
    if (previousMessage && createdAt.isSame(previousMessage.createdAt, 'day')) {
        return null;
    }
    if (createdAt.isSame(now, 'day')) {
        return 'Today';
    }
    if (createdAt.add(1, 'day').isSame(now, 'day')) {
        return 'Yesterday';
    }
    return createdAt.format(createdAt.isSame(now, 'year') ? 'dddd, MMMM D' : 'MMMM D, YYYY');
}

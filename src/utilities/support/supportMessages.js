import dayjs from 'dayjs';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 30;
// Up to this scroll offset, in points, the latest message is in view and the list follows new ones.
export const MAX_LATEST_OFFSET = 32;
// U+2800 is the blank Braille pattern.
export const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Counts as the server does: code points, without surrounding whitespace. */
export function getMessageLength(text) {
    return [...text.trim()].length;
}

export function isValidMessage(text) {
    return VISIBLE_CHARACTER_PATTERN.test(text) && getMessageLength(text) <= MAX_MESSAGE_LENGTH;
}

/** Returns the union of two lists of server messages, in sequence order, without those before a gap. */
export function mergeHistory(history, page) {
    const messagesById = new Map([...history, ...page].map((message) => [message.id, message]));
    const messages = [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
    // Pages load only at either end, so a gap would never be filled.
    const startIndex = messages.findLastIndex(({ sequence }, index) => messages[index - 1]?.sequence !== sequence - 1);
    return messages.slice(startIndex);
}

/** Whether the local `message` is in `history`, or on an earlier page of the thread. */
export function isInHistory(message, history) {
    return history.some(({ id, sequence }) => id === message.id || sequence > (message.sequence ?? Infinity));
}

/** Returns `history`, then the messages of the local queue that it does not contain. Each has a `localState`. */
export function buildThread(history, localMessages) {
    return [
        ...history.map((message) => ({ ...message, localState: 'sent' })),
        ...localMessages.filter((message) => !isInHistory(message, history)),
    ];
}

/** Compares two ISO times in UTC. Null is earlier than any time. */
export function isLaterTime(time, otherTime) {
    return (time ?? '') > (otherTime ?? '');
}

/** Returns the `createdAt` of support's latest message in `history`, or null. */
export function getLastReplyAt(history) {
    return history.findLast(({ fromAgent }) => fromAgent)?.createdAt ?? null;
}

/** Returns the label to show above `message`, or null when `previousMessage` has the same local date. */
export function getDayLabel(message, previousMessage, now) {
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

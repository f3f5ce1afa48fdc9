import { callFunction } from './api.js';
import { cloneTemplate, getElement, getThreadTitle } from './page.js';

const RESOLVE_ERROR_MESSAGES = {
    'unseen-message': 'A new message has just arrived. Read it before you resolve this conversation.',
    'thread-not-found': 'This account has been deleted.',
};
const DEFAULT_RESOLVE_ERROR_MESSAGE = 'The conversation wasn’t resolved. Check your connection and try again.';

function createItem({ body, fromAgent, createdAt }) {
    const item = cloneTemplate('message-template');
    const time = new Date(createdAt).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
    item.classList.toggle('from-agent', fromAgent);
    item.querySelector('p').textContent = body;
    item.querySelector('small').textContent = fromAgent ? `Support · ${time}` : time;
    return item;
}

export function createThreadView({ onClose, onResolve }) {
    const messageList = getElement('messages');
    const errorText = getElement('thread-error');
    const resolveButton = getElement('resolve-thread');
    const resolveErrorText = getElement('resolve-error');
    // `{ userId, messages }`, or null. Each opening creates a new object, which identifies late responses.
    let currentThread = null;

    const getLastSequence = () => currentThread.messages.at(-1)?.sequence ?? 0;

    // Overlapping requests return some messages twice, so only those outside the loaded range are added.
    function addMessages(page) {
        const { messages } = currentThread;
        const olderMessages = page.filter(({ sequence }) => sequence < (messages.at(0)?.sequence ?? 0));
        const newerMessages = page.filter(({ sequence }) => sequence > getLastSequence());
        currentThread.messages = [...olderMessages, ...messages, ...newerMessages];
        messageList.prepend(...olderMessages.map(createItem));
        messageList.append(...newerMessages.map(createItem));
        getElement('older-messages').hidden = (currentThread.messages.at(0)?.sequence ?? 1) === 1;
        errorText.textContent = currentThread.messages.length === 0 ? 'This account has been deleted.' : '';
    }

    async function loadMessages(cursor) {
        const thread = currentThread;
        try {
            const { messages } = await callFunction('listThreadMessages', { userId: thread.userId, ...cursor });
            if (thread === currentThread) {
                addMessages(messages);
            }
        } catch {
            if (thread === currentThread) {
                errorText.textContent = 'We can’t load the messages right now.';
            }
        }
    }

    function refreshThread() {
        if (currentThread) {
            loadMessages({ after: currentThread.messages.at(-1)?.sequence });
        }
    }

    async function resolveThread() {
        const thread = currentThread;
        resolveButton.disabled = true;
        resolveErrorText.textContent = '';
        try {
            await callFunction('resolveSupportThread', { userId: thread.userId, lastSeenSequence: getLastSequence() });
            if (thread === currentThread) {
                closeThread();
            }
            onResolve();
        } catch (error) {
            if (thread === currentThread) {
                resolveErrorText.textContent = RESOLVE_ERROR_MESSAGES[error.code] ?? DEFAULT_RESOLVE_ERROR_MESSAGE;
                resolveButton.disabled = false;
                refreshThread();
            }
        }
    }

    function openThread(thread) {
        currentThread = { userId: thread.userId, messages: [] };
        messageList.replaceChildren();
        errorText.textContent = '';
        resolveErrorText.textContent = '';
        resolveButton.disabled = false;
        getElement('older-messages').hidden = true;
        getElement('thread-title').textContent = getThreadTitle(thread);
        getElement('thread').hidden = false;
        refreshThread();
    }

    function closeThread() {
        currentThread = null;
        messageList.replaceChildren();
        getElement('thread-title').textContent = '';
        getElement('thread').hidden = true;
        onClose();
    }

    resolveButton.addEventListener('click', resolveThread);
    getElement('close-thread').addEventListener('click', closeThread);
    getElement('older-messages').addEventListener('click', () => {
        loadMessages({ before: currentThread.messages[0].sequence });
    });

    return { openThread, closeThread, refreshThread, getLastSequence };
}

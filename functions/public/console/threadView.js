import { callFunction } from './api.js';
import { cloneTemplate, getElement, getThreadTitle } from './page.js';

function createItem({ body, fromAgent, createdAt }) {
    const item = cloneTemplate('message-template');
    const time = new Date(createdAt).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
    item.classList.toggle('from-agent', fromAgent);
    item.querySelector('p').textContent = body;
    item.querySelector('small').textContent = fromAgent ? `Support · ${time}` : time;
    return item;
}

export function createThreadView({ onClose }) {
    const messageList = getElement('messages');
    const errorText = getElement('thread-error');
    // `{ userId, messages }`, or null. Each opening creates a new object, which identifies late responses.
    let currentThread = null;

    // Overlapping requests return some messages twice, so only those outside the loaded range are added.
    function addMessages(page) {
        const { messages } = currentThread;
        const olderMessages = page.filter(({ sequence }) => sequence < (messages.at(0)?.sequence ?? 0));
        const newerMessages = page.filter(({ sequence }) => sequence > (messages.at(-1)?.sequence ?? 0));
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
            errorText.textContent = 'We can’t load the messages right now.';
        }
    }

    function refreshThread() {
        if (currentThread) {
            loadMessages({ after: currentThread.messages.at(-1)?.sequence });
        }
    }

    function openThread(thread) {
        currentThread = { userId: thread.userId, messages: [] };
        messageList.replaceChildren();
        errorText.textContent = '';
        getElement('older-messages').hidden = true;
        getElement('thread-title').textContent = getThreadTitle(thread);
        getElement('thread').hidden = false;
        refreshThread();
    }

    function closeThread() {
        currentThread = null;
        getElement('thread').hidden = true;
        onClose();
    }

    getElement('close-thread').addEventListener('click', closeThread);
    getElement('older-messages').addEventListener('click', () => {
        loadMessages({ before: currentThread.messages[0].sequence });
    });

    return { openThread, closeThread, refreshThread };
}

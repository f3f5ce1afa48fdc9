import { callFunction } from './api.js';
import { getElement, settings } from './page.js';

export function createReplyForm({ onSent }) {
    const input = getElement('reply');
    const sendButton = getElement('send-reply');
    const errorText = getElement('reply-error');
    // `{ id, body }` by userId. Sending an unchanged draft again reuses its id, so a lost response makes no duplicate.
    const drafts = new Map();
    let currentUserId = null;
    let isSending = false;

    function renderForm() {
        input.value = drafts.get(currentUserId)?.body ?? '';
        const length = [...input.value.trim()].length;
        const isTooLong = length > settings.maxMessageLength;
        getElement('reply-length').textContent = `${length} of ${settings.maxMessageLength} characters`;
        getElement('reply-length').classList.toggle('error', isTooLong);
        input.readOnly = isSending;
        sendButton.disabled = isSending || length === 0 || isTooLong;
    }

    async function sendReply(userId) {
        isSending = true;
        errorText.textContent = '';
        renderForm();
        try {
            await callFunction('postSupportReply', { userId, ...drafts.get(userId) });
            drafts.delete(userId);
            onSent();
        } catch (error) {
            errorText.textContent =
                error.code === 'thread-not-found'
                    ? 'This account has been deleted, so the reply wasn’t sent.'
                    : 'The reply wasn’t sent. Check your connection and try again.';
        }
        isSending = false;
        renderForm();
    }

    input.addEventListener('input', () => {
        drafts.set(currentUserId, { id: crypto.randomUUID(), body: input.value });
        renderForm();
    });
    input.addEventListener('keydown', (event) => {
        if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
            sendButton.click();
        }
    });
    getElement('reply-form').addEventListener('submit', (event) => {
        event.preventDefault();
        sendReply(currentUserId);
    });
    window.addEventListener('beforeunload', (event) => {
        if ([...drafts.values()].some(({ body }) => body.trim() !== '')) {
            event.preventDefault();
        }
    });

    return {
        openDraft(userId) {
            currentUserId = userId;
            errorText.textContent = '';
            renderForm();
            input.focus();
        },
    };
}

import { callFunction } from './api.js';
import { getElement, settings } from './page.js';

const VISIBLE_CHARACTER_PATTERN = new RegExp(settings.visibleCharacterPattern, 'u');

function createDraft(userId) {
    return { reply: { userId, body: '' }, isSending: false, errorMessage: '' };
}

export function createReplyForm({ getLastSeenSequence, onSent }) {
    const input = getElement('reply');
    const sendButton = getElement('send-reply');
    // Keyed by userId, so that text, progress and errors stay with their thread.
    const drafts = new Map();
    let currentDraft = createDraft(null);

    function renderForm() {
        const { reply, isSending, errorMessage } = currentDraft;
        const length = [...reply.body.trim()].length;
        const isTooLong = length > settings.maxMessageLength;
        getElement('reply-length').textContent = `${length} of ${settings.maxMessageLength} characters`;
        getElement('reply-length').classList.toggle('error', isTooLong);
        getElement('reply-error').textContent = errorMessage;
        input.value = reply.body;
        input.readOnly = isSending;
        sendButton.disabled = isSending || isTooLong || !VISIBLE_CHARACTER_PATTERN.test(reply.body);
    }

    async function sendDraft(draft) {
        draft.isSending = true;
        draft.errorMessage = '';
        renderForm();
        try {
            await callFunction('postSupportReply', draft.reply);
            draft.reply.body = '';
            onSent();
        } catch (error) {
            draft.errorMessage =
                error.code === 'thread-not-found'
                    ? 'This account has been deleted, so the reply wasn’t sent.'
                    : 'The reply wasn’t sent. Check your connection and try again.';
        }
        draft.isSending = false;
        renderForm();
    }

    input.addEventListener('input', () => {
        currentDraft.reply = {
            userId: currentDraft.reply.userId,
            // Sending an unchanged draft again reuses its id, so a lost response makes no duplicate.
            id: crypto.randomUUID(),
            body: input.value,
            // The text cannot answer a message that appears after its last edit.
            lastSeenSequence: getLastSeenSequence(),
        };
        renderForm();
    });
    input.addEventListener('keydown', (event) => {
        if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
            sendButton.click();
        }
    });
    getElement('reply-form').addEventListener('submit', (event) => {
        event.preventDefault();
        sendDraft(currentDraft);
    });
    window.addEventListener('beforeunload', (event) => {
        if ([...drafts.values()].some(({ reply }) => reply.body.trim() !== '')) {
            event.preventDefault();
        }
    });

    return {
        openDraft(userId) {
            currentDraft = drafts.get(userId) ?? createDraft(userId);
            drafts.set(userId, currentDraft);
            renderForm();
            input.focus();
        },

        clearDrafts() {
            drafts.clear();
            currentDraft = createDraft(null);
            renderForm();
        },
    };
}

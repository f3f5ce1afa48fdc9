import { hasSession, sessionEvents, signOut } from './api.js';
import { createInboxView } from './inboxView.js';
import { getElement } from './page.js';
import { createReplyForm } from './replyForm.js';
import { createSignInView } from './signInView.js';
import { createThreadView } from './threadView.js';

const INBOX_POLL_INTERVAL_MS = 20_000;
const THREAD_POLL_INTERVAL_MS = 4000;

const signInView = createSignInView({ onSignIn: showSession });
const inboxView = createInboxView({
    onSelect(thread) {
        threadView.openThread(thread);
        replyForm.openDraft(thread.userId);
    },
});
const threadView = createThreadView({ onClose: () => inboxView.selectThread(null), onResolve: refreshViews });
const replyForm = createReplyForm({ getLastSeenSequence: threadView.getLastSequence, onSent: refreshViews });

function refreshViews() {
    // A request can complete after sign-out.
    if (hasSession()) {
        threadView.refreshThread();
        inboxView.refreshInbox();
    }
}

/** Shows the inbox to a signed-in agent, and otherwise the sign-in form with `errorMessage`. */
function showSession(errorMessage) {
    const isSignedIn = hasSession();
    getElement('sign-in').hidden = isSignedIn;
    getElement('sign-out').hidden = !isSignedIn;
    getElement('workspace').hidden = !isSignedIn;
    if (isSignedIn) {
        inboxView.refreshInbox();
    } else {
        threadView.closeThread();
        inboxView.clearInbox();
        replyForm.clearDrafts();
        signInView.showEmailForm(errorMessage);
    }
}

function startPolling(refreshView, intervalMs) {
    function pollIfVisible() {
        if (hasSession() && !document.hidden) {
            refreshView();
        }
    }
    setInterval(pollIfVisible, intervalMs);
    document.addEventListener('visibilitychange', pollIfVisible);
}

getElement('sign-out').addEventListener('click', () => {
    signOut();
    showSession();
});
sessionEvents.addEventListener('rejected', ({ detail: error }) => {
    showSession(
        error.status === 403 ? 'This account isn’t a support agent.' : 'Your session has ended. Sign in again.',
    );
});

startPolling(inboxView.refreshInbox, INBOX_POLL_INTERVAL_MS);
startPolling(threadView.refreshThread, THREAD_POLL_INTERVAL_MS);
showSession();

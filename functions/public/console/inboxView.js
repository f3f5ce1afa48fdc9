import { callFunction } from './api.js';
import { cloneTemplate, getElement, getThreadTitle } from './page.js';

function formatShortTime(isoTime) {
    const time = new Date(isoTime);
    const isToday = time.toDateString() === new Date().toDateString();
    return time.toLocaleString(undefined, isToday ? { timeStyle: 'short' } : { month: 'short', day: 'numeric' });
}

async function fetchInbox(pageCount) {
    // Keyed by userId, because a thread can move to a later page between two requests.
    const threads = new Map();
    let cursor;
    for (let pageIndex = 0; pageIndex < pageCount && cursor !== null; pageIndex += 1) {
        const page = await callFunction('listSupportThreads', { cursor });
        page.threads.forEach((thread) => threads.set(thread.userId, thread));
        cursor = page.nextCursor;
    }
    return { threads: [...threads.values()], hasMore: cursor !== null };
}

export function createInboxView({ onSelect }) {
    let pageCount = 1;
    let requestCount = 0;
    let selectedUserId = null;
    const getRows = () => [...document.querySelectorAll('.thread-row')];

    function selectThread(userId) {
        selectedUserId = userId;
        getRows().forEach((row) => row.setAttribute('aria-current', row.value === userId));
    }

    function createItem(thread) {
        const item = cloneTemplate('thread-template');
        const row = item.querySelector('button');
        row.value = thread.userId;
        row.querySelector('strong').textContent = getThreadTitle(thread);
        row.querySelector('time').textContent = formatShortTime(thread.waitingSince ?? thread.updatedAt);
        row.querySelector('span').textContent = thread.preview;
        row.addEventListener('click', () => {
            selectThread(thread.userId);
            onSelect(thread);
        });
        return item;
    }

    function renderInbox({ threads, hasMore }) {
        const focusedUserId = document.querySelector('.thread-row:focus')?.value;
        const unansweredThreads = threads.filter(({ waitingSince }) => waitingSince !== null);
        const answeredThreads = threads.filter(({ waitingSince }) => waitingSince === null);
        getElement('unanswered-threads').replaceChildren(...unansweredThreads.map(createItem));
        getElement('answered-threads').replaceChildren(...answeredThreads.map(createItem));
        getElement('inbox-status').textContent = threads.length === 0 ? 'No one has written to us yet.' : '';
        getElement('more-threads').hidden = !hasMore;
        selectThread(selectedUserId);
        const focusedRow = getRows().find((row) => row.value === focusedUserId);
        focusedRow?.focus({ preventScroll: true });
    }

    async function refreshInbox() {
        requestCount += 1;
        const requestNumber = requestCount;
        try {
            const inbox = await fetchInbox(pageCount);
            if (requestNumber === requestCount) {
                renderInbox(inbox);
                getElement('inbox-error').textContent = '';
            }
        } catch {
            getElement('inbox-error').textContent = 'We can’t refresh the conversations. Trying again shortly.';
        }
    }

    /** Also discards pending responses, so that the next account to sign in sees nothing of this one. */
    function clearInbox() {
        requestCount += 1;
        renderInbox({ threads: [], hasMore: false });
        getElement('inbox-status').textContent = 'Loading conversations…';
    }

    getElement('more-threads').addEventListener('click', () => {
        pageCount += 1;
        refreshInbox();
    });

    return { refreshInbox, clearInbox, selectThread };
}

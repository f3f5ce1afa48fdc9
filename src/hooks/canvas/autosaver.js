import { createTaskQueue } from '../../scheduling/taskQueue';

const AUTOSAVE_INTERVAL_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Calls `save()` five seconds after the first unsaved change in `store`, whose state is `{ revision, isDrawing }`.
 * A save that comes due during a stroke waits for its end. A failed one is retried, with a delay that doubles.
 * `onResult(error)` gets null when everything is saved.
 */
export function createAutosaver({ store, save, onResult }) {
    const enqueue = createTaskQueue();
    let savedRevision = store.getState().revision;
    let retryDelayMs = AUTOSAVE_INTERVAL_MS;
    let timer = null;
    let isDue = false;
    let isStopped = false;

    const hasUnsavedChanges = () => store.getState().revision !== savedRevision;

    function scheduleSave(delayMs) {
        if (!isStopped && hasUnsavedChanges()) {
            timer ??= setTimeout(flush, delayMs);
        }
    }

    /** Resolves to whether every change made so far is saved. Never rejects. */
    function flush() {
        clearTimeout(timer);
        timer = null;
        isDue = false;
        return enqueue(saveChanges);
    }

    async function saveChanges() {
        const { revision, isDrawing } = store.getState();
        if (isDrawing && hasUnsavedChanges()) {
            isDue = true;
            return false;
        }
        try {
            if (hasUnsavedChanges()) {
                await save();
            }
            savedRevision = revision;
            retryDelayMs = AUTOSAVE_INTERVAL_MS;
            onResult(null);
            // An undo during the save can have returned to the revision that the save replaced.
            scheduleSave(AUTOSAVE_INTERVAL_MS);
            return true;
        } catch (error) {
            onResult(error);
            scheduleSave(retryDelayMs);
            retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
            return false;
        }
    }

    const unsubscribe = store.subscribe(({ isDrawing }) => {
        if (isDue && !isDrawing) {
            flush();
        } else {
            scheduleSave(AUTOSAVE_INTERVAL_MS);
        }
    });

    return {
        hasUnsavedChanges,
        flush,
        /** Stops watching `store` and saves for the last time. */
        stop() {
            isStopped = true;
            unsubscribe();
            return flush();
        },
    };
}

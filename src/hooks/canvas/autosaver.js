import { createTaskQueue } from '../../utilities/taskQueue';

const AUTOSAVE_INTERVAL_MS = 5000;

/**
 * Calls `save()` five seconds after the first unsaved change in `store`, whose state is `{ revision, isDrawing }`.
 * A save that comes due during a stroke waits for its end. `onResult(error)` gets null after a successful save.
 */
export function createAutosaver({ store, save, onResult }) {
    const enqueue = createTaskQueue();
    let savedRevision = store.getState().revision;
    let timer = null;
    let isDue = false;

    const hasUnsavedChanges = () => store.getState().revision !== savedRevision;

    /** Resolves to whether every change made so far is saved. Never rejects. */
    function flush() {
        clearTimeout(timer);
        timer = null;
        isDue = false;
        return enqueue(saveChanges);
    }

    async function saveChanges() {
        const { revision, isDrawing } = store.getState();
        if (revision === savedRevision) {
            return true;
        }
        if (isDrawing) {
            isDue = true;
            return false;
        }
        try {
            await save();
            savedRevision = revision;
            onResult(null);
            return true;
        } catch (error) {
            onResult(error);
            return false;
        }
    }

    const unsubscribe = store.subscribe(({ isDrawing }) => {
        if (isDue && !isDrawing) {
            flush();
        } else if (hasUnsavedChanges()) {
            timer ??= setTimeout(flush, AUTOSAVE_INTERVAL_MS);
        }
    });

    return {
        hasUnsavedChanges,
        flush,
        /** Stops watching `store` and saves for the last time. */
        stop() {
            unsubscribe();
            return flush();
        },
    };
}

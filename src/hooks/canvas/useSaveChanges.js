import { useLifecycle } from '../useLifecycle';

/** Returns `saveChanges()`, which resolves to whether everything is saved. It also runs when the app is backgrounded. */
export function useSaveChanges(painting, autosaver) {
    function saveChanges() {
        painting.finishStroke();
        return autosaver.flush();
    }

    useLifecycle((isForeground) => {
        if (!isForeground) {
            saveChanges();
        }
    });
    return saveChanges;
}

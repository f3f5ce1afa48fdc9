const MAX_UNDO_COUNT = 50;
// Eight snapshots of an A4 page that share no tile.
const DEFAULT_BYTE_BUDGET = 140e6;
const CHECKPOINT_INTERVAL = 10;

/**
 * Undo and redo for `colorLayer`. Each step keeps a snapshot while the tiles fit in `byteBudget`. Beyond that, only
 * every tenth step is sure to keep one, and the steps in between are rebuilt by replaying their operations.
 */
export function createHistory(colorLayer, byteBudget = DEFAULT_BYTE_BUDGET) {
    // steps[0] is always a checkpoint, because old steps are removed one interval at a time.
    const steps = [{ replay: null, snapshot: colorLayer.takeSnapshot() }];
    let currentIndex = 0;

    function releaseStep(step) {
        if (step.snapshot) {
            colorLayer.releaseSnapshot(step.snapshot);
            step.snapshot = null;
        }
    }

    function evictSnapshots() {
        const getDistance = (index) => Math.abs(index - currentIndex);
        const isEvictable = (index) =>
            steps[index].snapshot && index !== currentIndex && index % CHECKPOINT_INTERVAL > 0;
        const indexes = steps.map((_, index) => index).filter(isEvictable);
        indexes.sort((first, second) => getDistance(first) - getDistance(second));
        while (indexes.length > 0 && colorLayer.getTileByteCount() > byteBudget) {
            releaseStep(steps[indexes.pop()]);
        }
    }

    function restoreStep(targetIndex) {
        currentIndex = targetIndex;
        while (!steps[currentIndex].snapshot) {
            currentIndex -= 1;
        }
        colorLayer.restoreSnapshot(steps[currentIndex].snapshot);
        while (currentIndex < targetIndex) {
            currentIndex += 1;
            steps[currentIndex].replay();
            steps[currentIndex].snapshot = colorLayer.takeSnapshot();
            evictSnapshots();
        }
    }

    const canUndo = () => currentIndex > Math.max(0, steps.length - 1 - MAX_UNDO_COUNT);
    const canRedo = () => currentIndex < steps.length - 1;

    return {
        canUndo,
        canRedo,

        /** Records the operation that just changed the layer. `replay()` must reproduce its pixels exactly. */
        addStep(replay) {
            steps.splice(currentIndex + 1).forEach(releaseStep);
            steps.push({ replay, snapshot: colorLayer.takeSnapshot() });
            if (steps.length > MAX_UNDO_COUNT + CHECKPOINT_INTERVAL) {
                steps.splice(0, CHECKPOINT_INTERVAL).forEach(releaseStep);
            }
            currentIndex = steps.length - 1;
            evictSnapshots();
        },

        undo: () => restoreStep(currentIndex - 1),
        redo: () => restoreStep(currentIndex + 1),
        dispose: () => steps.forEach(releaseStep),
    };
}

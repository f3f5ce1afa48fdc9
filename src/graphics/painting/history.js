const MAX_UNDO_COUNT = 50;

/**
 * Undo and redo for `colorLayer`. Each step is a snapshot, and nothing is replayed: whatever the history holds, a move
 * costs at most reading one page of tiles back from the swap file of `tileStore`.
 */
export function createHistory(colorLayer, tileStore) {
    const steps = [{ id: 0, snapshot: colorLayer.takeSnapshot() }];
    let currentIndex = 0;

    const releaseStep = (step) => colorLayer.releaseSnapshot(step.snapshot);

    function limitMemory() {
        try {
            tileStore.swapOut();
        } catch {
            // When the swap file cannot be written, coloring continues with fewer undo steps.
            while (tileStore.isOverBudget() && steps.length > 2) {
                releaseStep(steps.shift());
            }
        }
    }

    function restoreStep(index) {
        colorLayer.restoreSnapshot(steps[index].snapshot);
        currentIndex = index;
        tileStore.unloadWrittenTiles();
    }

    return {
        canUndo: () => currentIndex > 0,
        canRedo: () => currentIndex < steps.length - 1,
        /** Identifies the current pixels. It is 0 for the layer as it was opened. */
        getStepId: () => steps[currentIndex].id,

        /** Records the change that was just made to the layer. */
        addStep() {
            const id = steps.at(-1).id + 1;
            steps.splice(currentIndex + 1).forEach(releaseStep);
            steps.push({ id, snapshot: colorLayer.takeSnapshot() });
            if (steps.length > MAX_UNDO_COUNT + 1) {
                releaseStep(steps.shift());
            }
            limitMemory();
            currentIndex = steps.length - 1;
        },

        undo: () => restoreStep(currentIndex - 1),
        redo: () => restoreStep(currentIndex + 1),
        dispose: () => steps.forEach(releaseStep),
    };
}

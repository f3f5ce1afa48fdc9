import { useState } from 'react';

/** Undo and redo for a list of edits that the caller holds. `lastEdit` is the one that Undo removes, if any. */
export function useEditHistory({ lastEdit, onAdd, onRemove }) {
    const [undoneEdits, setUndoneEdits] = useState([]);

    return {
        canUndo: Boolean(lastEdit),
        canRedo: undoneEdits.length > 0,
        addEdit(edit) {
            onAdd(edit);
            setUndoneEdits([]);
        },
        undoEdit() {
            if (lastEdit) {
                onRemove(lastEdit);
                setUndoneEdits([...undoneEdits, lastEdit]);
            }
        },
        redoEdit() {
            onAdd(undoneEdits.at(-1));
            setUndoneEdits(undoneEdits.slice(0, -1));
        },
    };
}

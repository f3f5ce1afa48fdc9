const startsWith = (edits, prefix) => prefix.every((edit, index) => edit === edits[index]);

/**
 * Returns `getDrawing(edits)`, which equals `applyEdits(baseDrawing, edits)`. It continues from the result for the
 * longest earlier prefix of `edits`, so the cost of one more edit, or of an undo, does not grow with their number.
 */
export function createEditCache(baseDrawing, applyEdits) {
    const results = [{ edits: [], drawing: baseDrawing }];
    const getLastResult = () => results[results.length - 1];

    return function getDrawing(edits) {
        while (!startsWith(edits, getLastResult().edits)) {
            results.pop();
        }
        const newEdits = edits.slice(getLastResult().edits.length);
        if (newEdits.length > 0) {
            results.push({ edits, drawing: applyEdits(getLastResult().drawing, newEdits) });
        }
        return getLastResult().drawing;
    };
}

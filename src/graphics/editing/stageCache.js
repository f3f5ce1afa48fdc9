const areEqual = (first, second) =>
    first.length === second.length && first.every((item, index) => item === second[index]);

/** Keeps the latest result of each named stage, and calls a result's optional `dispose()` when it is dropped. */
export function createStageCache() {
    const entries = new Map();

    function dropResult(stageName) {
        entries.get(stageName)?.result.dispose?.();
        entries.delete(stageName);
    }

    return {
        /** Calls `computeResult()` unless `inputs` are identical to those of the last call. Null is not cached. */
        async getResult(stageName, inputs, computeResult) {
            const entry = entries.get(stageName);
            if (entry && areEqual(entry.inputs, inputs)) {
                return entry.result;
            }
            dropResult(stageName);
            const result = await computeResult();
            if (result) {
                entries.set(stageName, { inputs, result });
            }
            return result;
        },
        dropResult,
        dropAllResults: () => [...entries.keys()].reverse().forEach(dropResult),
    };
}

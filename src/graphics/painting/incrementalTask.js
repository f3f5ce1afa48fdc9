const TIME_SLICE_MS = 16;

/** Runs `steps`, a generator that yields wherever its work may pause and returns the result. */
export function createIncrementalTask(steps) {
    let lastStep = { done: false };

    function runUntil(deadline) {
        while (!lastStep.done && Date.now() < deadline) {
            lastStep = steps.next();
        }
    }

    return {
        /** Runs the steps in time slices, between which the thread handles input. Returns a function that stops this. */
        runInBackground() {
            let timer = setTimeout(function runSlice() {
                runUntil(Date.now() + TIME_SLICE_MS);
                if (!lastStep.done) {
                    timer = setTimeout(runSlice);
                }
            });
            return () => clearTimeout(timer);
        },

        /** Runs any remaining steps at once. */
        getResult() {
            runUntil(Infinity);
            return lastStep.value;
        },
    };
}

/** `items.map(transform)`, with a pause before each item. */
export function* mapInSteps(items, transform) {
    const results = [];
    for (const item of items) {
        yield;
        results.push(transform(item));
    }
    return results;
}

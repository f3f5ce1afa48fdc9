/** Returns `enqueue(task)`, which starts each task after the previous one has settled and returns its result. */
export function createTaskQueue() {
    let lastTask = Promise.resolve();
    return function enqueue(task) {
        lastTask = Promise.allSettled([lastTask]).then(() => task());
        return lastTask;
    };
}

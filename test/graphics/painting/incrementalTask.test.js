import { createIncrementalTask, mapInSteps } from '../../../src/graphics/painting/incrementalTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A task that doubles five numbers and takes 10 ms for each. */
function createDoublingTask() {
    const doubleNumber = jest.fn((number) => {
        jest.setSystemTime(Date.now() + 10);
        return 2 * number;
    });
    return { task: createIncrementalTask(mapInSteps([1, 2, 3, 4, 5], doubleNumber)), doubleNumber };
}

test('returns to the event loop when a time slice is used up', () => {
    const { task, doubleNumber } = createDoublingTask();

    task.runInBackground();
    jest.runOnlyPendingTimers();

    expect(doubleNumber).toHaveBeenCalledTimes(2);
});

test('finishes in the background', () => {
    const { task, doubleNumber } = createDoublingTask();

    task.runInBackground();
    jest.runAllTimers();

    expect(doubleNumber).toHaveBeenCalledTimes(5);
});

test('getResult runs only the steps that remain', () => {
    const { task, doubleNumber } = createDoublingTask();
    task.runInBackground();
    jest.runOnlyPendingTimers();

    expect(task.getResult()).toEqual([2, 4, 6, 8, 10]);
    expect(doubleNumber).toHaveBeenCalledTimes(5);
});

test('runs no step after it is stopped', () => {
    const { task, doubleNumber } = createDoublingTask();

    const stopTask = task.runInBackground();
    stopTask();
    jest.runAllTimers();

    expect(doubleNumber).not.toHaveBeenCalled();
});

import { createStore } from 'zustand/vanilla';
import { createAutosaver } from '../../../src/hooks/canvas/autosaver';

function startAutosaver() {
    const store = createStore(() => ({ revision: 0, isDrawing: false }));
    const save = jest.fn(async () => {});
    const onResult = jest.fn();
    const makeChange = () => store.setState(({ revision }) => ({ revision: revision + 1 }));
    return { store, save, onResult, makeChange, autosaver: createAutosaver({ store, save, onResult }) };
}

const saveSlowly = () => new Promise((resolve) => setTimeout(resolve, 1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saves every 5 seconds while changes continue', async () => {
    const { save, makeChange } = startAutosaver();

    for (let second = 0; second < 14; second += 1) {
        makeChange();
        await jest.advanceTimersByTimeAsync(1000);
    }

    expect(save).toHaveBeenCalledTimes(2);
});

test('does not save without a change', async () => {
    const { autosaver, save } = startAutosaver();

    await jest.advanceTimersByTimeAsync(60_000);
    await autosaver.flush();

    expect(save).not.toHaveBeenCalled();
});

test('holds a due save until the stroke ends', async () => {
    const { store, save, makeChange } = startAutosaver();
    makeChange();
    store.setState({ isDrawing: true });
    await jest.advanceTimersByTimeAsync(20_000);
    expect(save).not.toHaveBeenCalled();

    store.setState({ isDrawing: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(save).toHaveBeenCalledTimes(1);
});

test('starts a save only after a slow earlier one has ended', async () => {
    const { autosaver, save, makeChange } = startAutosaver();
    save.mockImplementation(saveSlowly);
    makeChange();
    autosaver.flush();
    await jest.advanceTimersByTimeAsync(0);

    makeChange();
    autosaver.flush();

    await jest.advanceTimersByTimeAsync(999);
    expect(save).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(save).toHaveBeenCalledTimes(2);
});

test('a change made during a save stays unsaved', async () => {
    const { autosaver, save, makeChange } = startAutosaver();
    save.mockImplementation(async () => makeChange());
    makeChange();

    await autosaver.flush();

    expect(autosaver.hasUnsavedChanges()).toBe(true);
});

test('flush resolves to false after a failed save', async () => {
    const { autosaver, save, makeChange } = startAutosaver();
    save.mockRejectedValue(new Error('Disk full'));
    makeChange();

    await expect(autosaver.flush()).resolves.toBe(false);
});

test('reports a failure and then the success of its retry', async () => {
    const { autosaver, save, onResult, makeChange } = startAutosaver();
    const error = new Error('Disk full');
    save.mockRejectedValueOnce(error);
    makeChange();

    await autosaver.flush();
    await autosaver.flush();

    expect(onResult.mock.calls).toEqual([[error], [null]]);
});

test('stop saves the last change', async () => {
    const { autosaver, save, makeChange } = startAutosaver();
    makeChange();

    await autosaver.stop();

    expect(save).toHaveBeenCalledTimes(1);
});

test('retries a failed save on its own, after 5, 10 and 20 seconds', async () => {
    const { save, makeChange } = startAutosaver();
    const startTime = Date.now();
    const saveSeconds = [];
    save.mockImplementation(async () => {
        if (saveSeconds.push((Date.now() - startTime) / 1000) < 4) {
            throw new Error('Disk full');
        }
    });

    makeChange();
    await jest.advanceTimersByTimeAsync(300_000);

    expect(saveSeconds).toEqual([5, 10, 20, 40]);
});

test('does not retry after it has stopped', async () => {
    const { autosaver, save, makeChange } = startAutosaver();
    save.mockRejectedValue(new Error('Disk full'));
    makeChange();

    await autosaver.stop();
    await jest.advanceTimersByTimeAsync(300_000);

    expect(save).toHaveBeenCalledTimes(1);
});

test('saves again after an undo during a save', async () => {
    const { store, save, makeChange } = startAutosaver();
    save.mockImplementationOnce(async () => store.setState({ revision: 0 }));

    makeChange();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(save).toHaveBeenCalledTimes(2);
});

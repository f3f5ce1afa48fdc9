import { createDoubleTapStore } from '../../src/components/doubleTapStore';

const POSITION = { x: 100, y: 700 };

let store;
let actions;
beforeEach(() => {
    jest.useFakeTimers();
    store = createDoubleTapStore();
    actions = store.getState();
});
afterEach(() => jest.useRealTimers());

test('blocks the position of a tap that changed the view', () => {
    actions.recordTap(POSITION);

    actions.recordViewChange();

    expect(store.getState()).toMatchObject({ isBlocking: true, tapPosition: { x: 100, y: 700 } });
});

test('does not block repeated taps on an unchanged view', () => {
    actions.recordTap(POSITION);

    actions.recordTap(POSITION);

    expect(store.getState().isBlocking).toBe(false);
});

test('ignores a view change after the double-tap interval', () => {
    actions.recordTap(POSITION);
    jest.advanceTimersByTime(450);

    actions.recordViewChange();

    expect(store.getState().isBlocking).toBe(false);
});

test('a blocked tap does not extend the interval', () => {
    actions.recordTap(POSITION);
    actions.recordViewChange();
    jest.advanceTimersByTime(300);

    actions.recordTap({ x: 105, y: 695 });
    jest.advanceTimersByTime(150);

    expect(store.getState()).toMatchObject({ isBlocking: false, tapPosition: null });
});

test('a tap elsewhere ends the block', () => {
    actions.recordTap(POSITION);
    actions.recordViewChange();

    actions.recordTap({ x: 100, y: 300 });

    expect(store.getState().isBlocking).toBe(false);
});

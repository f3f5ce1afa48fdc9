import { createPointerTracker } from '../../../src/hooks/canvas/pointerTracker';

const STYLUS_DATA = { pressure: 0.4, altitudeAngle: Math.PI / 2 };
const createTouchEvent = (id, x = 0) => ({ changedTouches: [{ id, x, y: 0 }] });

function createRecordingTracker() {
    const tracker = createPointerTracker();
    const calls = [];
    const points = [];
    const recordPoint = (name, point) => {
        calls.push(`${name} ${point.x}`);
        points.push(point);
    };
    tracker.setCallbacks({
        isOnPaper: ({ x }) => x >= 0,
        beginAction(firstPoint) {
            recordPoint('begin', firstPoint);
            return {
                move: (point) => recordPoint('move', point),
                finish: () => calls.push('finish'),
                cancel: () => calls.push('cancel'),
            };
        },
        onTwoFingerTap: () => calls.push('tap'),
        onTouchesDown() {},
        onReserveTouches() {},
    });
    return { tracker, calls, points };
}

function putFirstPointerDown(tracker, x, stylusData) {
    tracker.handleBegin({ x, y: 0, absoluteX: x, stylusData });
    tracker.handleTouchesDown(createTouchEvent(0, x));
}

function liftFirstPointer(tracker) {
    tracker.handleTouchesUp(createTouchEvent(0));
    tracker.handleFinalize(true);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('follows one finger from down to up', () => {
    const { tracker, calls } = createRecordingTracker();

    putFirstPointerDown(tracker, 10);
    tracker.handleTouchesMove(createTouchEvent(0, 20));
    liftFirstPointer(tracker);

    expect(calls).toEqual(['begin 10', 'move 20', 'finish']);
});

test('finishes a tap on iOS, where the touch precedes begin and the pan fails', () => {
    const { tracker, calls } = createRecordingTracker();

    tracker.handleTouchesDown(createTouchEvent(0, 10));
    tracker.handleBegin({ x: 10, y: 0 });
    tracker.handleTouchesUp(createTouchEvent(0, 10));
    tracker.handleFinalize(false);

    expect(calls).toEqual(['begin 10', 'finish']);
});

test('a second finger cancels a stroke that has just begun, for the rest of the gesture', () => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, 10);

    tracker.handleTouchesDown(createTouchEvent(1));
    tracker.handleTouchesUp(createTouchEvent(1));
    tracker.handleTouchesMove(createTouchEvent(0, 40));
    liftFirstPointer(tracker);

    expect(calls).toEqual(['begin 10', 'cancel']);
});

test.each([
    ['rested', { distance: 20, delayMs: 3000 }, 'cancel'],
    ['slid briefly', { distance: 90, delayMs: 200 }, 'cancel'],
    ['drawn slowly', { distance: 30, delayMs: 300 }, 'finish'],
    ['drawn quickly', { distance: 110, delayMs: 100 }, 'finish'],
])('when a finger has %s (%j), a second one leads to %s', (_, { distance, delayMs }, expectedCall) => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, 0);
    tracker.handleTouchesMove(createTouchEvent(0, distance));
    jest.advanceTimersByTime(delayMs);

    tracker.handleTouchesDown(createTouchEvent(1, 300));
    liftFirstPointer(tracker);

    expect(calls.slice(2)).toEqual([expectedCall]);
});

test('a finger draws stroke after stroke while a thumb rests beside the paper', () => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, -10);

    for (const x of [50, 70]) {
        tracker.handleTouchesDown(createTouchEvent(1, x));
        tracker.handleTouchesUp(createTouchEvent(1, x));
    }

    expect(calls).toEqual(['begin -10', 'cancel', 'begin 50', 'finish', 'begin 70', 'finish']);
});

test('a thumb that lands beside the paper does not cancel a stroke that has just begun', () => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, 50);

    tracker.handleTouchesDown(createTouchEvent(1, -10));
    liftFirstPointer(tracker);

    expect(calls).toEqual(['begin 50', 'finish']);
});

test('a thumb beside the paper that moves at once is part of a pinch', () => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, -5);
    tracker.handleTouchesDown(createTouchEvent(1, 50));

    tracker.handleTouchesMove(createTouchEvent(0, -20));

    expect(calls.slice(2)).toEqual(['begin 50', 'cancel']);
});

test.each([
    [400, ['begin 10', 'cancel', 'tap']],
    [401, ['begin 10', 'cancel']],
])('two fingers that land in one iOS event and lift after %i ms give %j', (delayMs, expectedCalls) => {
    const { tracker, calls } = createRecordingTracker();
    const event = { changedTouches: [10, 60].map((x, id) => ({ id, x, y: 0 })) };
    tracker.handleTouchesDown(event);
    tracker.handleBegin({});

    jest.advanceTimersByTime(delayMs);
    tracker.handleTouchesUp(event);

    expect(calls).toEqual(expectedCalls);
});

test('ignores a palm that lands beside a stylus', () => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, 10, STYLUS_DATA);

    tracker.handleTouchesDown(createTouchEvent(1, 300));
    tracker.handleTouchesMove(createTouchEvent(1, 310));
    tracker.handleTouchesUp(createTouchEvent(1, 310));
    tracker.handleTouchesMove(createTouchEvent(0, 20));
    liftFirstPointer(tracker);

    expect(calls).toEqual(['begin 10', 'move 20', 'finish']);
});

test('a stylus takes over from a palm that landed first', () => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, 300);

    tracker.handleTouchesDown(createTouchEvent(1, 10));
    tracker.handleUpdate({ stylusData: STYLUS_DATA });
    tracker.handleTouchesMove(createTouchEvent(1, 20));
    tracker.handleTouchesUp(createTouchEvent(1));
    liftFirstPointer(tracker);

    expect(calls).toEqual(['begin 300', 'cancel', 'begin 10', 'move 20', 'finish']);
});

test('a stylus draws a second stroke while the palm stays down', () => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, 10, STYLUS_DATA);
    tracker.handleTouchesDown(createTouchEvent(1, 300));
    tracker.handleTouchesUp(createTouchEvent(0));

    tracker.handleTouchesDown(createTouchEvent(0, 50));
    tracker.handleUpdate({ stylusData: STYLUS_DATA });
    liftFirstPointer(tracker);

    expect(calls).toEqual(['begin 10', 'finish', 'begin 50', 'finish']);
});

test.each([
    [699, []],
    [700, ['begin 300']],
])('a finger %i ms after a stylus lifts gives the calls %j', (delayMs, expectedCalls) => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, 10, STYLUS_DATA);
    liftFirstPointer(tracker);

    jest.advanceTimersByTime(delayMs);
    putFirstPointerDown(tracker, 300);

    expect(calls.slice(2)).toEqual(expectedCalls);
});

test('cancels a stroke that the system takes over as it begins', () => {
    const { tracker, calls } = createRecordingTracker();
    putFirstPointerDown(tracker, 4);

    tracker.handleFinalize(false);

    expect(calls).toEqual(['begin 4', 'cancel']);
});

test.each([
    [undefined, 0.7],
    [{ pressure: 0.25 }, 0.25],
    [{ pressure: 1.4 }, 1],
    [{ pressure: NaN }, 0.7],
    [{ pressure: Infinity }, 0.7],
])('stylusData %p gives pressure %d', (stylusData, expectedPressure) => {
    const { tracker, points } = createRecordingTracker();

    putFirstPointerDown(tracker, 10, stylusData);

    expect(points[0].pressure).toBe(expectedPressure);
});

test('tilt is the angle from upright', () => {
    const { tracker, points } = createRecordingTracker();

    putFirstPointerDown(tracker, 10, { pressure: 1, altitudeAngle: Math.PI / 6 });

    expect(points[0].tilt).toBeCloseTo(Math.PI / 3);
});

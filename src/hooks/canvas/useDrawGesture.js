import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { isInsideRect } from '../../graphics/photo/rects';
import { getPagePoint } from '../../utilities/canvas/viewport';
import { createPointerTracker } from './pointerTracker';
import { TOUCH_SLOP } from './trackedTouch';

// Android takes over a swipe that starts this near a side of the screen, and sends Back when the finger lifts.
const BACK_GESTURE_EDGE_WIDTH = 48;
const BACK_GESTURE_TIMEOUT_MS = 2000;

/**
 * The gesture that drives the current tool, together with that of `viewport`. It runs on the JavaScript thread, which
 * owns the pixels. `beginAction(point, { tapSlop })` takes page pixels and returns `{ move(point), finish(), cancel() }`.
 * `onMove`, called after each move of the action, and `onTwoFingerTap` are optional.
 */
export function useDrawGesture({ viewport, beginAction, onMove, onTwoFingerTap }) {
    const windowWidth = useWindowDimensions().width;
    const [tracker] = useState(createPointerTracker);
    // Reading a shared value waits for the UI thread, so the transform is read only when a touch lands.
    const transformRef = useRef(null);

    useLayoutEffect(() => {
        const convertPoint = (point) => ({ ...point, ...getPagePoint(transformRef.current, point) });
        tracker.setCallbacks({
            onTouchesDown() {
                transformRef.current = viewport.pageTransform.get();
            },
            isOnPaper: (position) => isInsideRect({ ...viewport.pageSize, x: 0, y: 0 }, convertPoint(position)),
            beginAction(firstPoint) {
                const action = beginAction(convertPoint(firstPoint), {
                    tapSlop: TOUCH_SLOP / transformRef.current.scale,
                });
                return {
                    ...action,
                    move(point) {
                        action.move(convertPoint(point));
                        onMove?.();
                    },
                };
            },
            onReserveTouches: (touchIds) => viewport.reservedTouchIds.set(touchIds),
            onTwoFingerTap: () => onTwoFingerTap?.(),
        });
    });

    const drawGesture = Gesture.Pan()
        .withTestId('canvas-draw')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(tracker.handleBegin)
        .onUpdate(tracker.handleUpdate)
        .onTouchesDown(tracker.handleTouchesDown)
        .onTouchesMove(tracker.handleTouchesMove)
        .onTouchesUp(tracker.handleTouchesUp)
        .onTouchesCancelled(tracker.handleTouchesCancelled)
        .onFinalize((event, isSuccessful) => tracker.handleFinalize(isSuccessful));

    function shouldIgnoreBack() {
        const interruption = tracker.takeInterruption();
        if (!interruption || Date.now() - interruption.time > BACK_GESTURE_TIMEOUT_MS) {
            return false;
        }
        return Math.min(interruption.startX, windowWidth - interruption.startX) < BACK_GESTURE_EDGE_WIDTH;
    }

    return { gesture: Gesture.Simultaneous(drawGesture, viewport.gesture), shouldIgnoreBack };
}

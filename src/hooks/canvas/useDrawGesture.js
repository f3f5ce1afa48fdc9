import { useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { getPagePoint } from '../../utilities/canvas/viewport';
import { createPointerTracker } from './pointerTracker';

// Android takes over a swipe that starts this near a side of the screen, and sends Back when the finger lifts.
const BACK_GESTURE_EDGE_WIDTH = 48;
const BACK_GESTURE_TIMEOUT_MS = 2000;

/**
 * The one-pointer gesture that drives the current tool. It runs on the JavaScript thread, which owns the pixels.
 * The optional `onMove` is called after each move of the action that `beginAction` returns.
 */
export function useDrawGesture({ viewport, beginAction, onMove }) {
    const windowWidth = useWindowDimensions().width;
    const [tracker] = useState(createPointerTracker);

    useLayoutEffect(() => {
        tracker.setActionFactory((firstPoint, { isStylus }) => {
            // Reading a shared value waits for the UI thread, so it is read once for each stroke.
            const pageTransform = viewport.pageTransform.get();
            const convertPoint = (point) => ({ ...point, ...getPagePoint(pageTransform, point) });
            const action = beginAction(convertPoint(firstPoint));
            // A palm beside the stylus would otherwise count as the second finger of a pinch.
            viewport.isLocked.set(isStylus);
            return {
                ...action,
                move(point) {
                    action.move(convertPoint(point));
                    onMove?.();
                },
            };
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
        .onFinalize((event, isSuccessful) => {
            tracker.handleFinalize(isSuccessful);
            viewport.isLocked.set(false);
        });

    function shouldIgnoreBack() {
        const interruption = tracker.takeInterruption();
        if (!interruption || Date.now() - interruption.time > BACK_GESTURE_TIMEOUT_MS) {
            return false;
        }
        return Math.min(interruption.startX, windowWidth - interruption.startX) < BACK_GESTURE_EDGE_WIDTH;
    }

    return { gesture: Gesture.Simultaneous(drawGesture, viewport.gesture), shouldIgnoreBack };
}

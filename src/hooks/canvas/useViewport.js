import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
    applyPinch,
    getFitViewport,
    getPageTransform,
    hasPinchMoved,
    measurePinch,
    MIN_ZOOM,
} from '../../utilities/canvas/viewport';

const FIT_TIMING = { duration: 220 };

/** Pinch zoom and two-finger pan, entirely on the UI thread. Touches in `reservedTouchIds` take no part. */
export function useViewport(pageSize) {
    const fitViewport = getFitViewport(pageSize);
    const layout = useSharedValue({ viewSize: { width: 0, height: 0 }, pageSize });
    const zoom = useSharedValue(fitViewport.zoom);
    const centerX = useSharedValue(fitViewport.centerX);
    const centerY = useSharedValue(fitViewport.centerY);
    const lastPinch = useSharedValue(null);
    const isMoving = useSharedValue(false);
    const reservedTouchIds = useSharedValue([]);
    const [isZoomed, setIsZoomed] = useState(false);

    const pageTransform = useDerivedValue(() =>
        getPageTransform(layout.get(), { zoom: zoom.get(), centerX: centerX.get(), centerY: centerY.get() }),
    );
    useAnimatedReaction(
        () => zoom.get() > MIN_ZOOM,
        (isZoomedNow, wasZoomed) => {
            if (isZoomedNow !== Boolean(wasZoomed)) {
                scheduleOnRN(setIsZoomed, isZoomedNow);
            }
        },
    );

    const movePinch = ({ allTouches }) => {
        'worklet';
        const touches = allTouches.filter(({ id }) => !reservedTouchIds.get().includes(id));
        if (touches.length !== 2) {
            return;
        }
        const pinch = measurePinch(touches);
        const previousPinch = lastPinch.get() ?? pinch;
        if (!isMoving.get() && !hasPinchMoved(previousPinch, pinch)) {
            lastPinch.set(previousPinch);
            return;
        }
        const viewport = { zoom: zoom.get(), centerX: centerX.get(), centerY: centerY.get() };
        const nextViewport = applyPinch(layout.get(), viewport, previousPinch, pinch);
        lastPinch.set(pinch);
        isMoving.set(true);
        zoom.set(nextViewport.zoom);
        centerX.set(nextViewport.centerX);
        centerY.set(nextViewport.centerY);
    };
    const stopMoving = () => {
        'worklet';
        lastPinch.set(null);
        isMoving.set(false);
    };

    // Raw touches give zoom and pan in one step.
    const gesture = Gesture.Pan()
        .withTestId('canvas-pinch')
        .onTouchesMove(movePinch)
        .onTouchesUp(stopMoving)
        .onFinalize(stopMoving);

    return {
        pageSize,
        pageTransform,
        isMoving,
        reservedTouchIds,
        isZoomed,
        gesture,
        setViewSize: ({ width, height }) => layout.set({ viewSize: { width, height }, pageSize }),
        fitPage() {
            isMoving.set(true);
            zoom.set(withTiming(fitViewport.zoom, FIT_TIMING, stopMoving));
            centerX.set(withTiming(fitViewport.centerX, FIT_TIMING));
            centerY.set(withTiming(fitViewport.centerY, FIT_TIMING));
        },
    };
}

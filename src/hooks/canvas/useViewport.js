import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getFitViewport, getPageTransform, MIN_ZOOM, panViewport, zoomViewport } from '../../utilities/viewport';

const FIT_TIMING = { duration: 220 };

/** Pinch zoom and two-finger pan, entirely on the UI thread. Setting `isLocked` suspends both. */
export function useViewport(pageSize) {
    const fitViewport = getFitViewport(pageSize);
    const layout = useSharedValue({ viewSize: { width: 0, height: 0 }, pageSize });
    const zoom = useSharedValue(fitViewport.zoom);
    const centerX = useSharedValue(fitViewport.centerX);
    const centerY = useSharedValue(fitViewport.centerY);
    const isMoving = useSharedValue(false);
    const isLocked = useSharedValue(false);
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

    const moveViewport = (getNextViewport, movement) => {
        'worklet';
        if (isLocked.get()) {
            return;
        }
        const viewport = { zoom: zoom.get(), centerX: centerX.get(), centerY: centerY.get() };
        const nextViewport = getNextViewport(layout.get(), viewport, movement);
        isMoving.set(true);
        zoom.set(nextViewport.zoom);
        centerX.set(nextViewport.centerX);
        centerY.set(nextViewport.centerY);
    };
    const stopMoving = () => {
        'worklet';
        isMoving.set(false);
    };

    const pinchGesture = Gesture.Pinch()
        .withTestId('canvas-pinch')
        .onChange(({ scaleChange, focalX, focalY }) =>
            moveViewport(zoomViewport, { factor: scaleChange, focalPoint: { x: focalX, y: focalY } }),
        )
        .onFinalize(stopMoving);
    const panGesture = Gesture.Pan()
        .minPointers(2)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => moveViewport(panViewport, { x: changeX, y: changeY }))
        .onFinalize(stopMoving);

    return {
        pageTransform,
        isMoving,
        isLocked,
        isZoomed,
        gestures: [pinchGesture, panGesture],
        setViewSize: ({ width, height }) => layout.set({ viewSize: { width, height }, pageSize }),
        fitPage() {
            isMoving.set(true);
            zoom.set(withTiming(fitViewport.zoom, FIT_TIMING, stopMoving));
            centerX.set(withTiming(fitViewport.centerX, FIT_TIMING));
            centerY.set(withTiming(fitViewport.centerY, FIT_TIMING));
        },
    };
}

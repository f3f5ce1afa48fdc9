import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { createDoubleTapStore, DOUBLE_TAP_SLOP } from './doubleTapStore';

// One store serves the app's window and each modal's, because a double tap can start in one and end in the other.
const store = createDoubleTapStore();

/** Call when a screen, dialog or sheet opens or closes. */
export const { recordViewChange } = store.getState();

/** Records a view change when the calling component mounts and when it unmounts. */
export function useViewChange() {
    useLayoutEffect(() => {
        recordViewChange();
        return recordViewChange;
    }, []);
}

function observeTouch({ nativeEvent }) {
    store.getState().recordTap({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    return false;
}

/**
 * Fills a window. When the first tap of a double tap changes the view, it covers that position so that the second tap
 * cannot reach the new view. Repeated taps on an unchanged view, and taps elsewhere, are not affected.
 */
export default function DoubleTapGuard({ children }) {
    const blockedPosition = useStore(store, (state) => (state.isBlocking ? state.tapPosition : null));

    return (
        <View onStartShouldSetResponderCapture={observeTouch} style={styles.window}>
            {children}
            {blockedPosition && (
                // On Android, gestures pass through a transparent view that has no gesture of its own.
                <GestureDetector gesture={Gesture.Tap()}>
                    <View style={[styles.blocker, { left: blockedPosition.x, top: blockedPosition.y }]} />
                </GestureDetector>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1 },
    blocker: {
        position: 'absolute',
        width: 2 * DOUBLE_TAP_SLOP,
        height: 2 * DOUBLE_TAP_SLOP,
        margin: -DOUBLE_TAP_SLOP,
    },
});

import { useEffect } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import DoubleTapGuard, { useViewChange } from './DoubleTapGuard';

// The default on iPhone is portrait only.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
const FADE_TIMING = { duration: 160 };

/**
 * A transparent modal, visible while mounted. Android Back and VoiceOver's escape gesture call `onDismiss`.
 * It has no native transition, because iOS refuses to present a modal while the previous one is fading out.
 */
export default function AppModal({ children, onDismiss }) {
    const opacity = useSharedValue(0);
    useEffect(() => opacity.set(withTiming(1, FADE_TIMING)), [opacity]);
    useViewChange();

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={ORIENTATIONS}
            onRequestClose={onDismiss}
        >
            {/* An Android modal is a window of its own, outside the app's gesture root. */}
            <GestureHandlerRootView>
                <DoubleTapGuard>
                    <Animated.View aria-modal onAccessibilityEscape={onDismiss} style={[styles.content, { opacity }]}>
                        {children}
                    </Animated.View>
                </DoubleTapGuard>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});

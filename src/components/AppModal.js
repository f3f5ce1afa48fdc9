import { useEffect, useId, useLayoutEffect } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { create } from 'zustand';
import DoubleTapGuard, { useViewChange } from './DoubleTapGuard';

// The default on iPhone is portrait only.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
const FADE_TIMING = { duration: 160 };

// The mounted modals, oldest first.
const useModalQueue = create(() => ({ modalIds: [] }));

/** Returns a function that removes `modalId` from the queue. */
function enqueueModal(modalId) {
    useModalQueue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => useModalQueue.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
}

/**
 * A transparent modal, visible while mounted. Android Back and VoiceOver's escape gesture call `onDismiss`.
 * It waits for earlier modals to close, because iOS never shows one that was presented while another was open.
 */
export default function AppModal(props) {
    const modalId = useId();
    const isFirst = useModalQueue(({ modalIds }) => modalIds[0] === modalId);
    useLayoutEffect(() => enqueueModal(modalId), [modalId]);

    return isFirst ? <PresentedModal {...props} /> : null;
}

/** It has no native transition, because iOS also refuses a modal while the previous one is fading out. */
function PresentedModal({ children, onDismiss }) {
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

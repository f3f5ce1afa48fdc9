import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import ProgressBar from '../ProgressBar';

/** Quicker work, such as one step of a slider, ends before the card shows. */
const FADE_DELAY_MS = 200;
const FADE_TIMING = { duration: 120 };

/** Floats at the bottom of its parent, where it covers no face. */
export default function ProgressCard({ label, progress }) {
    const opacity = useSharedValue(0);
    useEffect(() => opacity.set(withDelay(FADE_DELAY_MS, withTiming(1, FADE_TIMING))), [opacity]);

    return (
        <View style={styles.overlay}>
            <Animated.View style={[styles.card, { opacity }]}>
                <ActivityIndicator aria-hidden color={colors.primary} />
                <ProgressBar label={label} progress={progress} style={styles.bar} />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        inset: spacing.xl,
        alignItems: 'center',
        justifyContent: 'flex-end',
        pointerEvents: 'none',
    },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.option,
        backgroundColor: colors.surface,
        ...shadows.paper,
    },
    bar: { flexShrink: 1, minWidth: 150 },
});

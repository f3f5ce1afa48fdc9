import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, opacities, radii, shadows, sizes } from '../styles/theme';
import AppPressable from './AppPressable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export default function Toggle({ label, value, onChange, isDisabled }) {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
    }));
    return (
        <AppPressable
            role="switch"
            aria-label={label}
            aria-checked={value}
            disabled={isDisabled}
            onPress={() => onChange(!value)}
            style={[styles.target, isDisabled && styles.disabled]}
        >
            <View style={[styles.track, value && styles.activeTrack]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill, backgroundColor: colors.control },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        ...shadows.control,
    },
    disabled: { opacity: opacities.disabled },
});

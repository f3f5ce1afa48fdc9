import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, shadows, sizes } from '../styles/theme';
import { clamp } from '../utilities/clamp';

const THUMB_SIZE = 26;
const SCREEN_READER_STEP_COUNT = 20;

/** An integer slider. The thumb follows the finger on the UI thread, also while JavaScript is busy. */
export default function Slider({ label, value, minimum, maximum, onChange, style }) {
    const [travelWidth, setTravelWidth] = useState(1);
    const dragValue = useSharedValue(null);
    const range = maximum - minimum;

    const getValueAt = (x) => {
        'worklet';
        const fraction = clamp((x - THUMB_SIZE / 2) / travelWidth, 0, 1);
        return Math.round(minimum + fraction * range);
    };
    const changeValue = (nextValue) => {
        if (nextValue !== value) {
            onChange(nextValue);
        }
    };
    const releaseThumb = () => dragValue.set(null);
    const dragThumb = ({ x }) => {
        'worklet';
        const nextValue = getValueAt(x);
        if (nextValue !== (dragValue.get() ?? value)) {
            dragValue.set(nextValue);
            scheduleOnRN(onChange, nextValue);
        }
    };

    const pan = Gesture.Pan()
        .withTestId(label)
        .activeOffsetX([-4, 4])
        .onStart(dragThumb)
        .onUpdate(dragThumb)
        .onFinalize(() => scheduleOnRN(releaseThumb));
    const tap = Gesture.Tap().onEnd(({ x }) => scheduleOnRN(changeValue, getValueAt(x)));

    const fillStyle = useAnimatedStyle(() => ({
        width: THUMB_SIZE + (((dragValue.get() ?? value) - minimum) / range) * travelWidth,
    }));

    function handleAccessibilityAction({ nativeEvent }) {
        const step = Math.ceil(range / SCREEN_READER_STEP_COUNT) * (nativeEvent.actionName === 'increment' ? 1 : -1);
        changeValue(clamp(value + step, minimum, maximum));
    }

    return (
        <GestureDetector gesture={Gesture.Race(pan, tap)}>
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label={label}
                aria-valuemin={minimum}
                aria-valuemax={maximum}
                aria-valuenow={value}
                // Without a text, VoiceOver speaks the value as a percentage.
                aria-valuetext={`${value} of ${maximum}`}
                accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                onAccessibilityAction={handleAccessibilityAction}
                onLayout={({ nativeEvent }) => setTravelWidth(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
                style={[styles.target, style]}
            >
                <View style={styles.track}>
                    <Animated.View style={[styles.fill, fillStyle]}>
                        <View style={styles.thumb} />
                    </Animated.View>
                </View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    target: { flexGrow: 1, minWidth: 96, height: sizes.touchTarget, justifyContent: 'center' },
    track: { height: sizes.track, borderRadius: radii.pill, backgroundColor: colors.border },
    fill: {
        height: sizes.track,
        alignItems: 'flex-end',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        ...shadows.control,
    },
});

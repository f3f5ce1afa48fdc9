import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';
import Star from './Star';
import { useChildLayout } from './useChildLayout';

const GROW_SPRING = { duration: 400, dampingRatio: 0.5 };
const STARS = [
    { scale: 1.1, rotate: '-16deg', delayMs: 100 },
    { scale: 1.6, rotate: '0deg', delayMs: 0 },
    { scale: 1.1, rotate: '16deg', delayMs: 200 },
];

function GrowingStar({ scale, rotate, delayMs }) {
    const { controlSize } = useChildLayout();
    const progress = useSharedValue(0);
    useEffect(() => progress.set(withDelay(delayMs, withSpring(1, GROW_SPRING))), [delayMs, progress]);
    const growStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }, { rotate }] }));

    return (
        <Animated.View style={growStyle}>
            <Star size={scale * controlSize} />
        </Animated.View>
    );
}

export default function RewardStars() {
    return (
        <View accessible role="img" aria-label="Three stars. Well done!" style={styles.row}>
            {STARS.map((star) => (
                <GrowingStar key={star.rotate} {...star} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end' },
});

import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../styles/theme';
import { createRandom } from '../../utilities/createRandom';

const PIECE_COUNT = 36;
const BURST_DURATION_MS = 1100;
const PIECE_COLORS = [colors.reward, colors.orange, colors.sky, colors.lavender, colors.pink];
// The center of the burst, as a fraction of the window height.
const CENTER_Y = 0.27;

const getRandom = createRandom(7);
// `x` and `y` are the final offsets from the center, as fractions of the window size.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / PIECE_COUNT;
    const distance = 0.7 + 0.45 * getRandom();
    return {
        x: 0.48 * distance * Math.cos(angle),
        y: 0.2 * distance * Math.sin(angle),
        rotation: 720 * (getRandom() - 0.5),
        color: PIECE_COLORS[index % PIECE_COLORS.length],
        isRound: index % 3 === 0,
    };
});

/** Bursts once and stays in place. With reduced motion, Reanimated jumps to the final position. */
export default function Confetti() {
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
    }, [progress]);

    return (
        <View aria-hidden style={styles.confetti}>
            {PIECES.map((piece, index) => (
                <ConfettiPiece key={index} progress={progress} {...piece} />
            ))}
        </View>
    );
}

function ConfettiPiece({ progress, x, y, rotation, color, isRound }) {
    const { width, height } = useWindowDimensions();
    const positionStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: progress.get() * x * width },
            { translateY: progress.get() * y * height },
            { rotate: `${progress.get() * rotation}deg` },
        ],
    }));
    return (
        <Animated.View
            style={[styles.piece, isRound && styles.roundPiece, { backgroundColor: color }, positionStyle]}
        />
    );
}

const styles = StyleSheet.create({
    confetti: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
    piece: {
        position: 'absolute',
        left: '50%',
        top: `${CENTER_Y * 100}%`,
        width: 8,
        height: 18,
        borderRadius: radii.pill,
    },
    roundPiece: { width: 11, height: 11 },
});

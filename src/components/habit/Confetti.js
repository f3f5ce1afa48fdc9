import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../styles/theme';
import { createRandom } from '../../utilities/createRandom';

const PIECE_COUNT = 28;
const BURST_DURATION_MS = 900;
const PIECE_COLORS = [colors.reward, colors.orange, colors.sky, colors.lavender, colors.pink];
const MIN_EDGE_DISTANCE = 14;
const MAX_EDGE_DISTANCE = 90;

const getRandom = createRandom(7);
// `side` is -1 for left and 1 for right. `y` is a fraction of the artwork's height, from its center.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
    side: index % 2 === 0 ? -1 : 1,
    edgeDistance: MIN_EDGE_DISTANCE + (MAX_EDGE_DISTANCE - MIN_EDGE_DISTANCE) * getRandom() ** 2,
    y: index / PIECE_COUNT - 0.5,
    rotation: 720 * (getRandom() - 0.5),
    color: PIECE_COLORS[index % PIECE_COLORS.length],
    isRound: index % 3 === 0,
}));

/**
 * Bursts from the center of its parent, whose size is `width` by `height`, and settles on both sides of it.
 * With reduced motion, Reanimated skips to the final position.
 */
export default function Confetti({ width, height }) {
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
    }, [progress]);

    return PIECES.map(({ side, edgeDistance, y, ...appearance }, index) => (
        <ConfettiPiece
            key={index}
            progress={progress}
            x={side * (width / 2 + edgeDistance)}
            y={y * height}
            {...appearance}
        />
    ));
}

function ConfettiPiece({ progress, x, y, rotation, color, isRound }) {
    const positionStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: progress.get() * x },
            { translateY: progress.get() * y },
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
    piece: { position: 'absolute', left: '50%', top: '50%', width: 7, height: 16, borderRadius: radii.pill },
    roundPiece: { width: 10, height: 10 },
});

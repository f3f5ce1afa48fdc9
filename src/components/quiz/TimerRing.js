import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { colors, sizes } from '../../styles/theme';
import { QUESTION_TIME_LIMIT_MS } from '../../utilities/quiz/quizAttempt';
import AppText from '../AppText';

const SIZE = 58;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// Smooths the steps between updates of `remainingMs`.
const TIMING_CONFIG = { duration: 250, easing: Easing.linear };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export default function TimerRing({ remainingMs }) {
    const seconds = Math.ceil(remainingMs / 1000);
    const dashOffset = CIRCUMFERENCE * (1 - remainingMs / QUESTION_TIME_LIMIT_MS);
    const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: withTiming(dashOffset, TIMING_CONFIG) }));

    return (
        <View accessible role="timer" aria-label={`${seconds} seconds left`} style={styles.ring}>
            <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
                <G transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`} strokeWidth={STROKE_WIDTH}>
                    <Circle r={RADIUS} fill={colors.surface} stroke={colors.border} />
                    <AnimatedCircle
                        r={RADIUS}
                        fill="none"
                        stroke={colors.primary}
                        strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
                        animatedProps={animatedProps}
                    />
                </G>
            </Svg>
            <AppText variant="heading" maxFontSizeMultiplier={sizes.maxBarFontScale}>
                {seconds}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});

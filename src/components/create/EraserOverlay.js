import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '../../styles/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Tracks a drag over a page shown at `scale`, and reports it as an erasure `{ radius, points }` in line-art units. */
export default function EraserOverlay({ scale, diameter, onErase }) {
    const trail = useSharedValue([]);

    const addPoint = ({ x, y }) => {
        'worklet';
        trail.set([...trail.get(), { x, y }]);
    };
    const pan = Gesture.Pan()
        .withTestId('erase-lines')
        .minDistance(0)
        .maxPointers(1)
        .onBegin(addPoint)
        .onUpdate(addPoint)
        .onFinalize(({ numberOfPointers }, isSuccessful) => {
            const points = trail.get().map(({ x, y }) => ({ x: x / scale, y: y / scale }));
            // A tap fails the pan, as a second finger or a cancellation by the system does.
            const isTap = points.length === 1 && numberOfPointers <= 1;
            if (isSuccessful || isTap) {
                scheduleOnRN(onErase, { radius: diameter / 2 / scale, points });
            }
            trail.set([]);
        });

    const trailProps = useAnimatedProps(() => {
        const coordinates = trail.get().map(({ x, y }) => `${x} ${y}`);
        return { d: coordinates.length > 0 ? `M${coordinates[0]}L${coordinates.join(' ')}` : 'M0 0' };
    });

    return (
        <GestureDetector gesture={pan}>
            <View style={StyleSheet.absoluteFill}>
                <Svg width="100%" height="100%">
                    <AnimatedPath
                        animatedProps={trailProps}
                        fill="none"
                        stroke={colors.primary}
                        strokeOpacity={0.35}
                        strokeWidth={diameter}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                </Svg>
            </View>
        </GestureDetector>
    );
}

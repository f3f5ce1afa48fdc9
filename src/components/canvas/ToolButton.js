import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { sizes } from '../../styles/theme';
import { TOOLS } from '../../utilities/canvas/canvasTools';
import AppPressable from '../AppPressable';
import ToolIllustration, { ILLUSTRATION_SIZE } from './ToolIllustration';

const RISE_DISTANCE = 18;
const RISE_TIMING = { duration: 160 };

/** `isSideways` lays the tool down with its tip to the left. */
export default function ToolButton({ tool, color, isSelected, isSideways, onPress }) {
    const riseStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: withTiming(isSelected ? 0 : RISE_DISTANCE, RISE_TIMING) }],
    }));

    return (
        <AppPressable
            role="radio"
            aria-label={TOOLS[tool].label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.button, isSideways ? styles.sidewaysButton : styles.uprightButton]}
        >
            <View style={isSideways && styles.sideways}>
                <Animated.View style={riseStyle}>
                    <ToolIllustration tool={tool} color={color} />
                </Animated.View>
            </View>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    uprightButton: { flexGrow: 1, minWidth: sizes.touchTarget, height: ILLUSTRATION_SIZE.height },
    sidewaysButton: {
        flexGrow: 1,
        width: ILLUSTRATION_SIZE.height,
        height: sizes.button,
        maxHeight: ILLUSTRATION_SIZE.height,
    },
    sideways: { transform: [{ rotate: '-90deg' }] },
});

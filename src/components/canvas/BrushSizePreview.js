import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii, shadows } from '../../styles/theme';

/** The brush at its true size over the page. `diameter` is in page pixels; `opacity` is a shared value. */
export default function BrushSizePreview({ diameter, opacity, pageTransform }) {
    const sizeStyle = useAnimatedStyle(() => {
        const size = opacity.get() > 0 ? diameter * pageTransform.get().scale : 0;
        return { width: size, height: size, opacity: opacity.get() };
    });

    return (
        <View style={[StyleSheet.absoluteFill, styles.center]}>
            <Animated.View style={[styles.circle, sizeStyle]} />
        </View>
    );
}

const styles = StyleSheet.create({
    center: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
    circle: {
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.surface,
        backgroundColor: colors.scrim,
        ...shadows.control,
    },
});

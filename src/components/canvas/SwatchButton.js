import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../styles/theme';
import AppPressable from '../AppPressable';

const RING_WIDTH = 2;

/** A radio button that draws a ring around its children while selected. */
export default function SwatchButton({ label, isSelected, isSquare, onPress, children }) {
    return (
        <AppPressable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.target}>
            <View style={[styles.ring, isSquare && styles.squareRing, isSelected && styles.selected]}>{children}</View>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    target: { width: sizes.touchTarget, height: sizes.touchTarget },
    ring: {
        flex: 1,
        padding: RING_WIDTH,
        borderRadius: radii.pill,
        borderWidth: RING_WIDTH,
        borderColor: colors.surface,
    },
    squareRing: { margin: 3, borderRadius: radii.field - 1 },
    selected: { borderColor: colors.text },
});

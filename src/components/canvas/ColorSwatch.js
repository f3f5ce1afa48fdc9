import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../styles/theme';
import { getColorName } from '../../utilities/canvas/palettes';
import AppPressable from '../AppPressable';

const RING_WIDTH = 2;

export default function ColorSwatch({ color, isSelected, onSelect }) {
    return (
        <AppPressable
            role="radio"
            aria-label={getColorName(color)}
            aria-checked={isSelected}
            onPress={() => onSelect(color)}
            style={[styles.ring, isSelected && styles.selected]}
        >
            <View style={[styles.swatch, { backgroundColor: color }]} />
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    ring: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        padding: RING_WIDTH,
        borderRadius: radii.pill,
        borderWidth: RING_WIDTH,
        borderColor: colors.surface,
    },
    selected: { borderColor: colors.text },
    swatch: { flex: 1, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.pressedOverlay },
});

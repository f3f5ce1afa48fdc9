import { Pressable, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes } from '../../styles/theme';
import { getColorName } from '../../utilities/palettes';

const RING_WIDTH = 2;

export default function ColorSwatch({ color, isSelected, onSelect }) {
    return (
        <Pressable
            role="radio"
            aria-label={getColorName(color)}
            aria-checked={isSelected}
            onPress={() => onSelect(color)}
            style={({ pressed }) => [styles.ring, isSelected && styles.selected, pressed && styles.pressed]}
        >
            <View style={[styles.swatch, { backgroundColor: color }]} />
        </Pressable>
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
    pressed: { opacity: opacities.pressed },
});

import { Pressable, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../styles/theme';
import AppText from './AppText';

/** `isStretched` makes the chips of one row share its width. */
export default function Chip({ label, isSelected, isStretched, onPress }) {
    return (
        <Pressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={({ pressed }) => [styles.target, isStretched && styles.stretchedTarget, pressed && styles.pressed]}
        >
            <View style={[styles.chip, isStretched && styles.stretchedChip, isSelected && styles.selected]}>
                <AppText variant="label" color={isSelected ? colors.onPrimary : colors.text} isCentered>
                    {label}
                </AppText>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
    stretchedTarget: { flexGrow: 1 },
    chip: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    stretchedChip: { paddingHorizontal: spacing.xs },
    selected: { backgroundColor: colors.text, borderColor: colors.text },
    pressed: { opacity: opacities.pressed },
});

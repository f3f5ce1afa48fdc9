import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';

/** `isStretched` makes the chips of one row share its width. */
export default function Chip({ label, isSelected, isStretched, onPress }) {
    return (
        <AppPressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.target, isStretched && styles.stretchedTarget]}
        >
            <View style={[styles.chip, isStretched && styles.stretchedChip, isSelected && styles.selected]}>
                <AppText variant="label" color={isSelected ? colors.onPrimary : colors.text} isCentered>
                    {label}
                </AppText>
            </View>
        </AppPressable>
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
});

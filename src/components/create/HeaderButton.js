import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';

/** The main action of an editor, as a white pill in its Header. `shortLabel` replaces the visible text. */
export default function HeaderButton({ label, shortLabel, isDisabled, onPress }) {
    return (
        <AppPressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.target}
        >
            <View style={[styles.pill, isDisabled && styles.disabled]}>
                <AppText
                    variant="label"
                    color={colors.link}
                    numberOfLines={1}
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                >
                    {shortLabel || label}
                </AppText>
            </View>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingRight: spacing.xs },
    pill: {
        minWidth: 68,
        alignItems: 'center',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    disabled: { opacity: opacities.disabled },
});

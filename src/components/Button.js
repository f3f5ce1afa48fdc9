import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../styles/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

const LABEL_COLORS = {
    primary: colors.onPrimary,
    secondary: colors.text,
    accent: colors.text,
    danger: colors.onPrimary,
    text: colors.link,
    header: colors.onPrimary,
};

/** `variant` is a key of LABEL_COLORS. A loading button ignores presses. */
export default function Button({
    label,
    icon,
    variant = 'primary',
    isCompact,
    isLoading,
    isDisabled,
    maxFontSizeMultiplier,
    style,
    ...pressableProps
}) {
    const color = LABEL_COLORS[variant];
    return (
        <AppPressable
            role="button"
            aria-label={label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            style={[styles.button, isCompact && styles.compact, styles[variant], isDisabled && styles.disabled, style]}
            {...pressableProps}
        >
            {isLoading && <ActivityIndicator color={color} />}
            {icon && !isLoading && <Icon name={icon} size={isCompact ? 20 : 22} color={color} />}
            <AppText
                variant={isCompact ? 'label' : 'bodyBold'}
                color={color}
                isCentered
                maxFontSizeMultiplier={variant === 'header' ? sizes.maxBarFontScale : maxFontSizeMultiplier}
                style={styles.label}
            >
                {label}
            </AppText>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.button,
        minWidth: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    accent: { backgroundColor: colors.accent },
    danger: { backgroundColor: colors.danger },
    text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
    header: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
    label: { flexShrink: 1 },
    disabled: { opacity: opacities.disabled },
});

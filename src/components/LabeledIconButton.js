import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../styles/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** An icon in a circle, above its label. Other props go to the Pressable. */
export default function LabeledIconButton({ icon, label, isActive, isDisabled, style, ...pressableProps }) {
    return (
        <AppPressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            style={[styles.button, isDisabled && styles.disabled, style]}
            {...pressableProps}
        >
            <View style={[styles.circle, isActive && styles.activeCircle]}>
                <Icon name={icon} size={22} />
            </View>
            <AppText variant="badge" isCentered maxFontSizeMultiplier={sizes.maxBarFontScale}>
                {label}
            </AppText>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', gap: spacing.xs },
    circle: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    activeCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
    disabled: { opacity: opacities.disabled },
});

import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';

/** An icon above its label, in a row of buttons that share its width by `flex`. Other props go to the Pressable. */
export default function ToolbarButton({ icon, label, flex = 1, isSelected, isDisabled, ...pressableProps }) {
    const color = isSelected ? colors.link : colors.text;
    return (
        <AppPressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            style={[styles.button, { flex }, isDisabled && styles.disabled]}
            {...pressableProps}
        >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={icon} size={22} color={color} />
            </View>
            <AppText
                variant="badge"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={sizes.maxBarFontScale}
            >
                {label}
            </AppText>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: sizes.touchTarget, alignItems: 'center', gap: spacing.xxs },
    indicator: {
        width: 52,
        maxWidth: '100%',
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    selectedIndicator: { backgroundColor: colors.selectedTint },
    disabled: { opacity: opacities.disabled },
});

import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';

/** A switch that floats in a bottom corner of a preview, on its 'left' or 'right' `side`. */
export default function CornerButton({ icon, label, side = 'left', isOn, onChange }) {
    const color = isOn ? colors.onPrimary : colors.text;
    return (
        <AppPressable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            style={[styles.button, { [side]: spacing.sm }, isOn && styles.activeButton]}
        >
            <Icon name={icon} size={20} color={color} />
            <AppText variant="badge" color={color} maxFontSizeMultiplier={sizes.maxBarFontScale}>
                {label}
            </AppText>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        bottom: spacing.sm,
        minWidth: sizes.button,
        minHeight: sizes.button,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.xs,
        borderRadius: radii.option,
        backgroundColor: colors.surface,
        ...shadows.control,
    },
    activeButton: { backgroundColor: colors.text },
});

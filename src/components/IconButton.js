import { StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes } from '../styles/theme';
import AppPressable from './AppPressable';
import Icon from './Icon';

/** `isFilled` puts the icon on a white circle. */
export default function IconButton({ icon, label, onPress, color = colors.text, size, isFilled, isDisabled, style }) {
    return (
        <AppPressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, isFilled && styles.filled, style]}
        >
            <Icon name={icon} size={size} color={color} style={isDisabled && styles.disabled} />
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    filled: { backgroundColor: colors.surface },
    disabled: { opacity: opacities.disabled },
});

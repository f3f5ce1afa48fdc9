import { Pressable, StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes } from '../styles/theme';
import Icon from './Icon';

/** `isFilled` puts the icon on a white circle. */
export default function IconButton({ icon, label, onPress, color = colors.text, size, isFilled, isDisabled, style }) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={({ pressed }) => [styles.button, isFilled && styles.filled, style, pressed && styles.pressed]}
        >
            <Icon name={icon} size={size} color={color} style={isDisabled && styles.disabled} />
        </Pressable>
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
    pressed: { backgroundColor: colors.pressedOverlay },
    disabled: { opacity: opacities.disabled },
});

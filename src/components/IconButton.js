import { StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes } from '../styles/theme';
import AppPressable from './AppPressable';
import Icon from './Icon';
import MarkerDot from './MarkerDot';

/** `isFilled` puts the icon on a white circle. `marker` is the spoken meaning of a dot on the icon. */
export default function IconButton({
    icon,
    label,
    marker,
    onPress,
    color = colors.text,
    size,
    isFilled,
    isDisabled,
    style,
}) {
    return (
        <AppPressable
            role="button"
            aria-label={marker ? `${label}, ${marker}` : label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, isFilled && styles.filled, style]}
        >
            <Icon name={icon} size={size} color={color} style={isDisabled && styles.disabled} />
            {marker && <MarkerDot color={colors.reward} style={styles.marker} />}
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
    marker: { top: 5, right: 4 },
    disabled: { opacity: opacities.disabled },
});

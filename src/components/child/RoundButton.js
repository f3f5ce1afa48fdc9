import { StyleSheet } from 'react-native';
import { colors, opacities, radii, shadows } from '../../styles/theme';
import Icon from '../Icon';
import ChildPressable from './ChildPressable';
import { useChildLayout } from './useChildLayout';

/** A large icon button. `label` is only for screen readers, and other props go to the Pressable. */
export default function RoundButton({
    icon,
    label,
    scale = 1,
    color = colors.text,
    backgroundColor = colors.surface,
    isDisabled,
    style,
    ...pressableProps
}) {
    const size = useChildLayout().controlSize * scale;
    return (
        <ChildPressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            style={[styles.button, { width: size, height: size, backgroundColor }, style]}
            {...pressableProps}
        >
            <Icon name={icon} size={Math.round(0.58 * size)} color={color} style={isDisabled && styles.disabled} />
        </ChildPressable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, ...shadows.card },
    disabled: { opacity: opacities.disabled },
});

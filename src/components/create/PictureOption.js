import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';

/** One choice of a PictureOptionList. `children` is its picture, which is centered in and cut to `size`. */
export default function PictureOption({ label, size, isSelected, isDisabled, onPress, children }) {
    return (
        <AppPressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.option, isDisabled && styles.disabled]}
        >
            <View style={[styles.outline, isSelected && styles.selectedOutline]}>
                <View style={[styles.picture, size]}>{children}</View>
                {isSelected && (
                    <View style={styles.checkMark}>
                        <Icon name="check-bold" size={14} color={colors.onPrimary} />
                    </View>
                )}
            </View>
            <AppText
                variant="badge"
                color={isSelected ? colors.link : colors.text}
                maxFontSizeMultiplier={sizes.maxBarFontScale}
            >
                {label}
            </AppText>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    option: { alignItems: 'center', gap: spacing.xs },
    outline: { overflow: 'hidden', borderRadius: radii.field, borderWidth: 2, borderColor: colors.border },
    selectedOutline: { borderColor: colors.primary },
    picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    checkMark: {
        position: 'absolute',
        top: 0,
        right: 0,
        padding: spacing.xs,
        borderBottomLeftRadius: radii.field,
        backgroundColor: colors.primary,
    },
    disabled: { opacity: opacities.disabled },
});

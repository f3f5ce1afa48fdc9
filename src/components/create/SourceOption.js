import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';

export default function SourceOption({ icon, label, description, isPrimary, onPress }) {
    return (
        <AppPressable
            role="button"
            aria-label={label}
            accessibilityHint={description}
            onPress={onPress}
            style={styles.option}
        >
            <View style={[styles.iconCircle, isPrimary && styles.primaryCircle]}>
                <Icon name={icon} size={28} color={isPrimary ? colors.onPrimary : colors.text} />
            </View>
            <AppText variant="heading" maxFontSizeMultiplier={sizes.maxBarFontScale}>
                {label}
            </AppText>
            <AppText variant="caption" color={colors.secondaryText} isCentered>
                {description}
            </AppText>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    option: {
        flex: 1,
        alignItems: 'center',
        paddingVertical: spacing.lg,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        ...shadows.card,
    },
    iconCircle: {
        marginBottom: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
    primaryCircle: { backgroundColor: colors.primary },
});

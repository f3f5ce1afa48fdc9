import { Pressable, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, shadows, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';

export default function SourceOption({ icon, label, description, isPrimary, onPress }) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            accessibilityHint={description}
            onPress={onPress}
            style={({ pressed }) => [styles.option, pressed && styles.pressed]}
        >
            <View style={[styles.iconCircle, isPrimary && styles.primaryCircle]}>
                <Icon name={icon} size={36} color={isPrimary ? colors.onPrimary : colors.text} />
            </View>
            <AppText variant="heading">{label}</AppText>
            <AppText variant="caption" color={colors.secondaryText} isCentered>
                {description}
            </AppText>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    option: {
        flexGrow: 1,
        minWidth: '45%',
        alignItems: 'center',
        paddingVertical: spacing.xl,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        ...shadows.card,
    },
    iconCircle: {
        marginBottom: spacing.md,
        padding: spacing.xl,
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
    primaryCircle: { backgroundColor: colors.primary },
    pressed: { opacity: opacities.pressed },
});

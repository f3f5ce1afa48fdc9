import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';
import AlertText from './AlertText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

const TONES = {
    info: { backgroundColor: colors.accentTint, icon: 'information-outline' },
    warning: { backgroundColor: colors.rewardTint, icon: 'lightbulb-on-outline' },
    error: { backgroundColor: colors.dangerTint, icon: 'alert-circle-outline' },
};

/** `tone` is a key of TONES. */
export default function Banner({
    message,
    tone = 'info',
    icon,
    actionLabel,
    onAction,
    onDismiss,
    maxFontSizeMultiplier,
    style,
}) {
    const { isNarrow } = useWindowLayout();
    const isActionBelow = isNarrow || Boolean(onDismiss);

    return (
        <View style={[styles.banner, { backgroundColor: TONES[tone].backgroundColor }, style]}>
            <Icon name={icon ?? TONES[tone].icon} size={22} />
            <View style={[styles.content, !isActionBelow && styles.contentRow]}>
                <AlertText
                    message={message}
                    variant="caption"
                    maxFontSizeMultiplier={maxFontSizeMultiplier}
                    style={styles.message}
                />
                {actionLabel && (
                    <Button
                        variant="text"
                        isCompact
                        label={actionLabel}
                        onPress={onAction}
                        style={[styles.action, isActionBelow && styles.actionBelow]}
                    />
                )}
            </View>
            {onDismiss && (
                <IconButton icon="close" size={20} label="Dismiss" onPress={onDismiss} style={styles.action} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.option,
    },
    content: { flex: 1, alignItems: 'flex-start' },
    contentRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
    message: { flexShrink: 1, paddingVertical: spacing.md },
    action: { marginHorizontal: -spacing.sm },
    actionBelow: { marginTop: -spacing.lg },
});

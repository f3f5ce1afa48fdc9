import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

const TONES = {
    info: { backgroundColor: colors.accentTint, icon: 'information-outline' },
    warning: { backgroundColor: colors.rewardTint, icon: 'lightbulb-on-outline' },
    error: { backgroundColor: colors.dangerTint, icon: 'alert-circle-outline' },
};

/** `tone` is a key of TONES. */
export default function Banner({ message, tone = 'info', icon, actionLabel, onAction, onDismiss, style }) {
    return (
        <View style={[styles.banner, { backgroundColor: TONES[tone].backgroundColor }, style]}>
            <Icon name={icon ?? TONES[tone].icon} size={22} />
            <View style={styles.content}>
                <AppText role="alert" aria-live="polite" variant="caption" style={styles.message}>
                    {message}
                </AppText>
                {actionLabel && (
                    <Button variant="text" isCompact label={actionLabel} onPress={onAction} style={styles.action} />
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
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: spacing.md },
    action: { marginHorizontal: -spacing.sm },
});

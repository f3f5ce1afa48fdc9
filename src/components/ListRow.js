import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A row of a `<Card isList>`. `leading` replaces the icon; with `onPress` the row is a button with a chevron. */
export default function ListRow({ icon, leading, title, subtitle, trailing, onPress, isDestructive, hasDivider }) {
    const rowStyle = [styles.row, hasDivider && styles.divider];
    const content = (
        <>
            {leading}
            {icon && (
                <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
                    <Icon name={icon} size={22} color={isDestructive ? colors.danger : colors.link} />
                </View>
            )}
            <View style={styles.labels}>
                <AppText variant="bodyBold" color={isDestructive ? colors.danger : colors.text}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" color={colors.secondaryText}>
                        {subtitle}
                    </AppText>
                )}
            </View>
            {trailing}
        </>
    );

    if (!onPress) {
        return <View style={rowStyle}>{content}</View>;
    }
    return (
        <Pressable role="button" onPress={onPress} style={({ pressed }) => [rowStyle, pressed && styles.pressed]}>
            {content}
            <Icon name="chevron-right" color={colors.secondaryText} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    divider: { borderTopWidth: 1, borderTopColor: colors.background },
    iconTile: { padding: spacing.sm, borderRadius: radii.field, backgroundColor: colors.selectedTint },
    destructiveTile: { backgroundColor: colors.dangerTint },
    labels: { flex: 1 },
    pressed: { backgroundColor: colors.pressedOverlay },
});

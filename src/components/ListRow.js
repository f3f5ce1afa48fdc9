import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';

/** A row of a `<Card isList>`. `leading` replaces the icon; with `onPress` the row is a button with a chevron. */
export default function ListRow({ icon, leading, title, subtitle, trailing, onPress, isDestructive, hasDivider }) {
    // Large text needs the icon's width to keep long words whole.
    const hasRoomForIcon = useWindowDimensions().fontScale <= sizes.maxBarFontScale;
    const rowStyle = [styles.row, hasDivider && styles.divider];
    const content = (
        <>
            {leading}
            {icon && hasRoomForIcon && <IconTile icon={icon} isDestructive={isDestructive} />}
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
    labels: { flex: 1 },
    pressed: { backgroundColor: colors.pressedOverlay },
});

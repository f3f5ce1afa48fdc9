import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';

/** A small card with an `icon` element and a title, above a `caption` or its children. */
export default function HabitTile({ icon, title, caption, children }) {
    return (
        <Card style={styles.tile}>
            <View style={styles.titleRow}>
                {icon}
                <AppText variant="label" maxFontSizeMultiplier={sizes.maxBarFontScale} style={styles.title}>
                    {title}
                </AppText>
            </View>
            {children || (
                <AppText variant="footnote" color={colors.secondaryText} maxFontSizeMultiplier={sizes.maxBarFontScale}>
                    {caption}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, alignItems: 'flex-start', gap: spacing.xs, padding: spacing.md, paddingRight: spacing.xs },
    titleRow: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    title: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../styles/theme';

/** The white sheet at the bottom of a screen. It clears the home bar. */
export default function Panel({ children, style, contentStyle }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <View style={[styles.panel, { paddingBottom: Math.max(bottom, spacing.lg) }, style]}>
            <View style={[styles.content, contentStyle]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        alignItems: 'center',
        paddingTop: spacing.md,
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.surface,
        borderTopLeftRadius: radii.panel,
        borderTopRightRadius: radii.panel,
        ...shadows.panel,
    },
    content: { flexShrink: 1, width: '100%', maxWidth: sizes.contentWidth, gap: spacing.sm },
});

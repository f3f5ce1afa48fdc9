import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';

export default function PageBar({ staysInLines, onStaysInLinesChange, onPrint, onShare }) {
    return (
        <View style={styles.bar}>
            <AppPressable
                role="switch"
                aria-label="Stay in the lines"
                aria-checked={staysInLines}
                onPress={() => onStaysInLinesChange(!staysInLines)}
                style={[styles.toggle, staysInLines && styles.checked]}
            >
                <Icon name={staysInLines ? 'check-circle' : 'circle-outline'} size={20} />
                <AppText variant="label" maxFontSizeMultiplier={sizes.maxBarFontScale} style={styles.label}>
                    Stay in the lines
                </AppText>
            </AppPressable>
            <IconButton icon="printer-outline" label="Print" isFilled onPress={onPrint} />
            <IconButton icon="export-variant" label="Share" isFilled onPress={onShare} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
    },
    toggle: {
        flexShrink: 1,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginRight: 'auto',
        paddingLeft: spacing.md,
        paddingRight: spacing.lg,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    checked: { backgroundColor: colors.accent },
    label: { flexShrink: 1 },
});

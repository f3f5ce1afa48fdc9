import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import LabeledIconButton from '../LabeledIconButton';

const TOGGLE_LABEL = 'Stay in the lines';

/** A row below the page, or with `isVertical` a column beside it. "Clear selection" replaces the page's actions. */
export default function PageBar({ isVertical, tools, onPrint, onShare, onHandToChild }) {
    const { isNarrow } = useWindowLayout();
    const { staysInLines, selection } = tools;
    const toggleIcon = staysInLines ? 'check-circle' : 'circle-outline';
    const toggleProps = {
        role: 'switch',
        'aria-checked': staysInLines,
        onPress: () => tools.setStaysInLines(!staysInLines),
    };
    const printProps = { icon: 'printer-outline', label: 'Print', onPress: onPrint };
    const shareProps = { icon: 'export-variant', label: 'Share', onPress: onShare };
    const childProps = { icon: 'teddy-bear', label: 'Hand to a child', onPress: onHandToChild };
    const clearProps = { icon: 'selection-remove', label: 'Clear selection', onPress: tools.clearSelection };

    if (isVertical) {
        return (
            <ScrollView
                alwaysBounceVertical={false}
                style={styles.scroller}
                contentContainerStyle={[styles.column, isNarrow && styles.tightColumn]}
            >
                <LabeledIconButton icon={toggleIcon} label={TOGGLE_LABEL} isActive={staysInLines} {...toggleProps} />
                {(selection ? [clearProps] : [printProps, shareProps, childProps]).map((buttonProps) => (
                    <LabeledIconButton key={buttonProps.label} {...buttonProps} />
                ))}
            </ScrollView>
        );
    }
    return (
        <View style={styles.bar}>
            <AppPressable
                aria-label={TOGGLE_LABEL}
                style={[styles.toggle, staysInLines && styles.checked]}
                {...toggleProps}
            >
                <Icon name={toggleIcon} size={20} />
                <AppText variant="label" maxFontSizeMultiplier={sizes.maxBarFontScale} style={styles.label}>
                    {TOGGLE_LABEL}
                </AppText>
            </AppPressable>
            {selection ? (
                <Button
                    variant="secondary"
                    isCompact
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                    style={styles.clearButton}
                    {...clearProps}
                />
            ) : (
                <>
                    <IconButton isFilled {...childProps} />
                    <IconButton isFilled {...printProps} />
                    <IconButton isFilled {...shareProps} />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, width: 68 },
    column: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
    tightColumn: { gap: spacing.xxs },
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
    clearButton: { flexShrink: 1, borderWidth: 0 },
    checked: { backgroundColor: colors.accent },
    label: { flexShrink: 1 },
});

import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';
import Card from './Card';
import OverflowScrollView from './OverflowScrollView';
import Panel from './Panel';
import Screen from './Screen';

// Of the window's height, so that an open keyboard takes its room from the preview first.
const MAX_PANEL_FRACTION = 0.55;
const HEADER_HEIGHT = sizes.headerRow + sizes.track;

/**
 * A Screen with `preview` above a panel of `children` and `footer`. In landscape the panel is a card at the side.
 * In a short window the children scroll, to leave the preview `minPreviewHeight`, or less with large text.
 */
export default function EditorLayout({ preview, minPreviewHeight = 0, children, footer, ...screenProps }) {
    const { height, fontScale } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const { isLandscape, isPhoneLandscape } = useWindowLayout();
    const homeBarPadding = { paddingBottom: Math.max(bottom, spacing.md) };
    const reservedHeight = top + HEADER_HEIGHT + minPreviewHeight / Math.max(1, fontScale);
    const maxPanelHeight = Math.min(height * MAX_PANEL_FRACTION, height - reservedHeight);

    const controls = (
        <>
            <OverflowScrollView>{children}</OverflowScrollView>
            {footer}
        </>
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Screen {...screenProps}>
                <View style={[styles.fill, isLandscape && styles.row]}>
                    <View style={[styles.preview, isLandscape && homeBarPadding]}>{preview}</View>
                    {isLandscape ? (
                        <View style={[styles.sideColumn, homeBarPadding]}>
                            <Card style={[styles.sideCard, isPhoneLandscape && styles.shortSideCard]}>{controls}</Card>
                        </View>
                    ) : (
                        <Panel style={[styles.bottomPanel, { maxHeight: maxPanelHeight }]}>{controls}</Panel>
                    )}
                </View>
            </Screen>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    preview: { flex: 1, gap: spacing.sm, overflow: 'hidden', paddingVertical: spacing.md },
    bottomPanel: { flexShrink: 1 },
    sideColumn: {
        width: sizes.sidePanelWidth,
        maxWidth: '60%',
        justifyContent: 'center',
        padding: spacing.md,
        borderLeftWidth: 1,
        borderLeftColor: colors.border,
    },
    sideCard: { flexShrink: 1, gap: spacing.md },
    shortSideCard: { gap: spacing.xs, paddingVertical: spacing.sm },
});

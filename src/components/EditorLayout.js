import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../styles/theme';
import Panel from './Panel';
import Screen from './Screen';

/** A Screen with `preview` above a panel of `children` and `footer`. In landscape the panel is at the side. */
export default function EditorLayout({ preview, children, footer, ...screenProps }) {
    const { width, height } = useWindowDimensions();
    const isLandscape = width > height;
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Screen {...screenProps}>
                <View style={[styles.fill, isLandscape && styles.row]}>
                    <View style={[styles.preview, isLandscape && styles.sidePreview]}>{preview}</View>
                    <Panel style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
                        <ScrollView
                            alwaysBounceVertical={false}
                            persistentScrollbar
                            keyboardShouldPersistTaps="handled"
                        >
                            {children}
                        </ScrollView>
                        {footer}
                    </Panel>
                </View>
            </Screen>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    preview: { flex: 1, gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
    sidePreview: { paddingTop: spacing.xl, paddingBottom: spacing.xxl },
    bottomPanel: { maxHeight: '56%' },
    sidePanel: {
        width: sizes.sidePanelWidth,
        maxWidth: '55%',
        justifyContent: 'center',
        borderTopLeftRadius: 0,
        borderTopRightRadius: 0,
    },
});

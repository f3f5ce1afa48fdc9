import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import ExitButton from './ExitButton';
import RoundButton from './RoundButton';
import { useChildLayout } from './useChildLayout';

/** A row above the page, or in landscape a column beside it. `editor` is `{ canUndo, undo, markFinished }` or absent. */
export default function ChildBar({ editor, onBack, onExit }) {
    const { isLandscape } = useChildLayout();
    return (
        <View style={[styles.bar, !isLandscape && styles.row]}>
            <RoundButton icon="arrow-left-bold" label="Choose another picture" onPress={onBack} />
            {editor && (
                <RoundButton icon="undo-variant" label="Undo" isDisabled={!editor.canUndo} onPress={editor.undo} />
            )}
            <View style={[styles.exit, !isLandscape && styles.row, !editor && styles.trailingExit]}>
                <ExitButton onExit={onExit} />
            </View>
            {editor && (
                <RoundButton
                    icon="check-bold"
                    label="I’m finished"
                    color={colors.onPrimary}
                    backgroundColor={colors.primary}
                    onPress={editor.markFinished}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    row: { flexDirection: 'row', paddingBottom: 0 },
    exit: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    trailingExit: { justifyContent: 'flex-end' },
});

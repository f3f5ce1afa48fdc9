import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import Button from '../Button';
import IconButton from '../IconButton';

/** Without `editor`, which is `{ canUndo, canRedo, undo, redo, markFinished }`, the bar has only Back. */
export default function TopBar({ onBack, editor }) {
    return (
        <View style={styles.bar}>
            <IconButton icon="arrow-left" label="Back" isFilled onPress={onBack} />
            {editor && (
                <>
                    <IconButton icon="undo" label="Undo" isFilled isDisabled={!editor.canUndo} onPress={editor.undo} />
                    <IconButton icon="redo" label="Redo" isFilled isDisabled={!editor.canRedo} onPress={editor.redo} />
                    <Button
                        label="Mark finished"
                        icon="check-bold"
                        isCompact
                        maxFontSizeMultiplier={sizes.maxBarFontScale}
                        onPress={editor.markFinished}
                        style={styles.finishButton}
                    />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.xs,
        paddingBottom: spacing.sm,
    },
    finishButton: { flexShrink: 1, marginLeft: 'auto', paddingLeft: spacing.md },
});

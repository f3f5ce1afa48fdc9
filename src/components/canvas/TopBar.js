import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import Badge from '../Badge';
import Button from '../Button';
import IconButton from '../IconButton';

/**
 * Without `editor`, which is `{ canUndo, canRedo, undo, redo, isFinished, markFinished }`, the bar has only Back.
 * Any `children` go in a pill at its center.
 */
export default function TopBar({ onBack, editor, children }) {
    return (
        <View style={styles.bar}>
            <IconButton icon="arrow-left" label="Back" isFilled onPress={onBack} />
            {editor && (
                <>
                    <IconButton icon="undo" label="Undo" isFilled isDisabled={!editor.canUndo} onPress={editor.undo} />
                    <IconButton icon="redo" label="Redo" isFilled isDisabled={!editor.canRedo} onPress={editor.redo} />
                    <View style={styles.center}>{children && <View style={styles.pill}>{children}</View>}</View>
                    {editor.isFinished ? (
                        <View>
                            <Badge icon="check-bold" label="Finished" />
                        </View>
                    ) : (
                        <Button
                            label="Mark finished"
                            icon="check-bold"
                            isCompact
                            maxFontSizeMultiplier={sizes.maxBarFontScale}
                            onPress={editor.markFinished}
                            style={styles.finishButton}
                        />
                    )}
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
    center: { flex: 1, alignItems: 'center', marginRight: -spacing.xs },
    pill: {
        width: '94%',
        maxWidth: 360,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    finishButton: { flexShrink: 1, paddingLeft: spacing.md },
});

import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { BRUSH_SIZE_RANGE, EDIT_TOOLS, PEN_THICKNESS_RANGE } from '../../utilities/create/editTools';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Slider from '../Slider';

/** `tools` comes from useLineEditor, and `history` from useEditHistory. */
export default function EditToolOptions({ tools, history }) {
    const { label, hint } = EDIT_TOOLS[tools.tool];
    const sliderProps =
        tools.tool === 'pen'
            ? { ...PEN_THICKNESS_RANGE, value: tools.penThickness, onChange: tools.setPenThickness }
            : { ...BRUSH_SIZE_RANGE, value: tools.brushSize, onChange: tools.setBrushSize };

    return (
        <>
            <AppText variant="caption" color={colors.secondaryText} isCentered style={styles.hint}>
                {hint}
            </AppText>
            <View style={styles.row}>
                <AppText variant="caption" aria-hidden>
                    Size
                </AppText>
                <Slider label={`${label} size`} {...sliderProps} style={styles.slider} />
                <IconButton icon="undo" label="Undo" isDisabled={!history.canUndo} onPress={history.undoEdit} />
                <IconButton icon="redo" label="Redo" isDisabled={!history.canRedo} onPress={history.redoEdit} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    hint: { paddingVertical: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center' },
    slider: { marginHorizontal: spacing.md },
});

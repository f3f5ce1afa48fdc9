import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { COLORING_TOOLS, MAX_TOOL_SIZE, MIN_TOOL_SIZE, TOOLS } from '../../utilities/canvas/canvasTools';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Slider from '../Slider';

const EYEDROPPER = { label: 'Eyedropper', hint: 'Tap a color to use it.' };
const MIN_PREVIEW_DIAMETER = 5;
const MAX_PREVIEW_DIAMETER = 32;

/** The current tool's name with its size or a hint, and the eyedropper. */
export default function ToolOptions({ tools }) {
    const { tool, size, color, isPickingColor } = tools;
    const { label, hint } = isPickingColor ? EYEDROPPER : TOOLS[tool];

    return (
        <View style={styles.row}>
            <AppText variant="label" maxFontSizeMultiplier={sizes.maxBarFontScale} style={styles.label}>
                {label}
            </AppText>
            {hint ? (
                <AppText
                    variant="caption"
                    color={colors.secondaryText}
                    numberOfLines={2}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                    style={styles.hint}
                >
                    {hint}
                </AppText>
            ) : (
                <>
                    <Slider
                        label={`${label} size`}
                        value={size}
                        minimum={MIN_TOOL_SIZE}
                        maximum={MAX_TOOL_SIZE}
                        onChange={tools.setSize}
                    />
                    <SizePreview size={size} color={COLORING_TOOLS.includes(tool) ? color : colors.surface} />
                </>
            )}
            <IconButton
                icon={isPickingColor ? 'close' : 'eyedropper-variant'}
                label={isPickingColor ? 'Close eyedropper' : 'Eyedropper'}
                onPress={tools.toggleColorPicking}
            />
        </View>
    );
}

function SizePreview({ size, color }) {
    const diameter = MIN_PREVIEW_DIAMETER + ((MAX_PREVIEW_DIAMETER - MIN_PREVIEW_DIAMETER) * size) / MAX_TOOL_SIZE;
    return (
        <View style={styles.preview}>
            <View style={[styles.dot, { width: diameter, height: diameter, backgroundColor: color }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.sm },
    label: { marginRight: spacing.xs },
    hint: { flex: 1 },
    preview: { width: MAX_PREVIEW_DIAMETER, alignItems: 'center', marginLeft: spacing.xs },
    dot: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.control },
});

import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import { SIZE_RANGE, TOOLS } from '../../utilities/canvas/canvasTools';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Slider from '../Slider';
import ToolRow from './ToolRow';
import VariantPicker from './VariantPicker';

const EYEDROPPER = { label: 'Eyedropper', hint: 'Tap a color to use it.' };

/** The current tool's name with its main option or a hint, then any `children` and the eyedropper. */
export default function ToolOptions({ tools, children }) {
    const { isNarrow } = useWindowLayout();
    const { tool, size, variant, isPickingColor } = tools;
    const { label, hint, brush, variants } = isPickingColor ? EYEDROPPER : TOOLS[tool];

    return (
        <ToolRow label={label} caption={!isNarrow && variants?.[variant].label} hasSlider={Boolean(brush)}>
            {brush && <Slider label={`${label} size`} value={size} {...SIZE_RANGE} onChange={tools.setSize} />}
            {hint && (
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
            )}
            <View style={styles.buttons}>
                {variants && !brush && <VariantPicker tools={tools} />}
                {!hint && children}
                <IconButton
                    icon={isPickingColor ? 'close' : 'eyedropper-variant'}
                    label={isPickingColor ? 'Close eyedropper' : 'Eyedropper'}
                    onPress={tools.toggleColorPicking}
                />
            </View>
        </ToolRow>
    );
}

const styles = StyleSheet.create({
    hint: { flex: 1, marginLeft: spacing.xs },
    buttons: { flexDirection: 'row', marginLeft: 'auto' },
});

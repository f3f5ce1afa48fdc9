import { StyleSheet } from 'react-native';
import { sizes } from '../../styles/theme';
import { OPACITY_RANGE, TOOLS } from '../../utilities/canvas/canvasTools';
import AppText from '../AppText';
import Slider from '../Slider';
import ToolRow from './ToolRow';
import VariantPicker from './VariantPicker';

/** The opacity of the current brush, then its variants or else the percentage. Other tools show nothing. */
export default function BrushOptions({ tools }) {
    const { label, brush, variants } = TOOLS[tools.tool];
    if (!brush) {
        return null;
    }

    return (
        <ToolRow label="Opacity" hasSlider>
            <Slider label={`${label} opacity`} value={tools.opacity} {...OPACITY_RANGE} onChange={tools.setOpacity} />
            {variants ? (
                <VariantPicker tools={tools} />
            ) : (
                <AppText
                    aria-hidden
                    variant="caption"
                    isCentered
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                    style={styles.value}
                >
                    {tools.opacity}%
                </AppText>
            )}
        </ToolRow>
    );
}

const styles = StyleSheet.create({
    value: { width: 2 * sizes.touchTarget },
});

import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: sizes.maxBarFontScale };

/** A label with an optional `caption`, and its controls. `hasSlider` aligns the sliders of all rows. */
export default function ToolRow({ label, caption, hasSlider, children }) {
    return (
        <View style={styles.row}>
            <View style={[styles.text, hasSlider && styles.sliderText]}>
                <AppText variant="label" {...TEXT_PROPS}>
                    {label}
                </AppText>
                {Boolean(caption) && (
                    <AppText variant="footnote" color={colors.secondaryText} {...TEXT_PROPS}>
                        {caption}
                    </AppText>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.sm },
    text: { flexShrink: 1 },
    sliderText: { minWidth: 80 },
});

import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';

/** A label and its controls. With `hasSlider` the label has a fixed width, so that the sliders of all rows align. */
export default function ToolRow({ label, hasSlider, children }) {
    return (
        <View style={styles.row}>
            <AppText variant="label" maxFontSizeMultiplier={sizes.maxBarFontScale} style={hasSlider && styles.label}>
                {label}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.sm },
    label: { minWidth: 80 },
});

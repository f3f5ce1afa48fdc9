import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import AppText from './AppText';
import Slider from './Slider';

/** A Slider between its label and its value. It takes the Slider's props. */
export default function SliderRow(sliderProps) {
    return (
        <View style={styles.row}>
            <AppText variant="caption" aria-hidden style={styles.label}>
                {sliderProps.label}
            </AppText>
            <View style={styles.control}>
                <Slider {...sliderProps} />
                <AppText variant="bodyBold" aria-hidden style={styles.value}>
                    {sliderProps.value}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    label: { minWidth: 104 },
    // Without a basis, Yoga measures this row at the full width and always wraps it below the label.
    control: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    value: { minWidth: 30, textAlign: 'right' },
});

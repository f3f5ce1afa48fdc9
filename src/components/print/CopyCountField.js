import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, typography } from '../../styles/theme';
import { MAX_SHEET_COUNT } from '../../utilities/print/printJob';
import IconButton from '../IconButton';

const INPUT_WIDTH = 52;

/** A stepper whose number can also be typed. An empty field counts as one copy. */
export default function CopyCountField({ value, onChange }) {
    const [isEmpty, setIsEmpty] = useState(false);
    const { fontScale } = useWindowDimensions();

    function changeCount(count) {
        setIsEmpty(count === 0);
        onChange(Math.max(1, count));
    }

    return (
        <View style={styles.stepper}>
            <IconButton
                icon="minus-circle-outline"
                size={30}
                label="Fewer copies"
                isDisabled={value <= 1}
                onPress={() => changeCount(value - 1)}
            />
            <TextInput
                aria-label="Copies of each"
                value={isEmpty ? '' : String(value)}
                onChangeText={(text) => changeCount(Number(text.replace(/\D/g, '')))}
                onBlur={() => setIsEmpty(false)}
                inputMode="numeric"
                returnKeyType="done"
                maxLength={3}
                selectTextOnFocus
                style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
            />
            <IconButton
                icon="plus-circle-outline"
                size={30}
                label="More copies"
                isDisabled={value >= MAX_SHEET_COUNT}
                onPress={() => changeCount(value + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    input: {
        minHeight: sizes.touchTarget,
        borderRadius: radii.field,
        backgroundColor: colors.background,
        color: colors.text,
        fontFamily: typography.bodyBold.fontFamily,
        fontSize: typography.bodyBold.fontSize,
        textAlign: 'center',
    },
});

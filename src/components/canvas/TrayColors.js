import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import ColorList from './ColorList';
import ColorSheet from './ColorSheet';
import ColorWheelButton from './ColorWheelButton';

/** The width at which the last visible swatch is cut in half, which shows that the row scrolls. */
function getSlotWidth(rowWidth) {
    const listWidth = rowWidth - sizes.touchTarget - spacing.xs;
    return listWidth / (Math.floor(listWidth / sizes.touchTarget - 0.5) + 0.5);
}

/** A phone's row of colors, and the button that opens the ColorSheet. */
export default function TrayColors({ tools, photoColors, isPickerOpen, onPickerOpenChange }) {
    const { color, recentColors, selectColor } = tools;
    const [slotWidth, setSlotWidth] = useState(sizes.touchTarget);
    const closeSheet = () => onPickerOpenChange(false);

    function selectSheetColor(nextColor) {
        selectColor(nextColor);
        closeSheet();
    }

    return (
        <View onLayout={({ nativeEvent }) => setSlotWidth(getSlotWidth(nativeEvent.layout.width))} style={styles.row}>
            <ColorList color={color} recentColors={recentColors} slotWidth={slotWidth} onSelect={selectColor} />
            <View style={styles.wheel}>
                <ColorWheelButton onPress={() => onPickerOpenChange(true)} />
            </View>
            {isPickerOpen && (
                <ColorSheet tools={tools} photoColors={photoColors} onSelect={selectSheetColor} onClose={closeSheet} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    wheel: { marginLeft: spacing.xs },
});

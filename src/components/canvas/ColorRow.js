import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import ColorList from './ColorList';
import ColorWheelButton from './ColorWheelButton';

/** The width at which the last visible swatch is cut in half, which shows that the row scrolls. */
function getSlotWidth(windowWidth) {
    const listWidth = Math.min(windowWidth - 2 * spacing.sm, sizes.contentWidth) - sizes.touchTarget - spacing.xs;
    return listWidth / (Math.floor(listWidth / sizes.touchTarget - 0.5) + 0.5);
}

/** A ColorList, which takes the other props, and the button that opens the picker. */
export default function ColorRow({ onOpenPicker, ...listProps }) {
    const slotWidth = getSlotWidth(useWindowDimensions().width);

    return (
        <View style={styles.row}>
            <ColorList slotWidth={slotWidth} {...listProps} />
            <ColorWheelButton onPress={onOpenPicker} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
});

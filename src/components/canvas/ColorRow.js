import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { getTrayColors } from '../../utilities/palettes';
import ColorSwatch from './ColorSwatch';
import ColorWheelButton from './ColorWheelButton';

/** As many recent colors as fit. They keep their positions until a color from outside the row is chosen. */
export default function ColorRow({ color, recentColors, onSelect, onOpenPicker }) {
    const rowWidth = Math.min(useWindowDimensions().width - 2 * spacing.sm, sizes.contentWidth);
    const swatchCount = Math.max(1, Math.floor(rowWidth / sizes.touchTarget) - 1);
    const [trayColors, setTrayColors] = useState(() => getTrayColors(recentColors));
    const visibleColors = trayColors.slice(0, swatchCount);
    if (!visibleColors.includes(color)) {
        setTrayColors(getTrayColors([color, ...recentColors]));
    }

    return (
        <View style={styles.row}>
            {visibleColors.map((trayColor) => (
                <ColorSwatch key={trayColor} color={trayColor} isSelected={trayColor === color} onSelect={onSelect} />
            ))}
            <ColorWheelButton onPress={onOpenPicker} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-between' },
});

import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { getTrayColors, PALETTES } from '../../utilities/canvas/palettes';
import ColorSwatch from './ColorSwatch';
import ColorWheelButton from './ColorWheelButton';

const PALETTE_COLORS = Object.values(PALETTES).flatMap(Object.keys);

/** The width at which the last visible swatch is cut in half, which shows that the row scrolls. */
function getSlotWidth(windowWidth) {
    const listWidth = Math.min(windowWidth - 2 * spacing.sm, sizes.contentWidth) - sizes.touchTarget - spacing.xs;
    return listWidth / (Math.floor(listWidth / sizes.touchTarget - 0.5) + 0.5);
}

/** The recent colors, then every palette. They keep their positions until a color is chosen outside this row. */
export default function ColorRow({ color, recentColors, onSelect, onOpenPicker }) {
    const slotWidth = getSlotWidth(useWindowDimensions().width);
    const listColors = () => getTrayColors([color, ...recentColors, ...PALETTE_COLORS]);
    const [row, setRow] = useState(() => ({ colors: listColors(), selectedColor: color, revision: 0 }));
    if (color !== row.selectedColor) {
        setRow({ colors: listColors(), selectedColor: color, revision: row.revision + 1 });
    }

    function selectColor(selectedColor) {
        setRow({ ...row, selectedColor });
        onSelect(selectedColor);
    }

    return (
        <View style={styles.row}>
            <FlatList
                key={row.revision}
                role="radiogroup"
                aria-label="Colors"
                horizontal
                data={row.colors}
                keyExtractor={(rowColor) => rowColor}
                renderItem={({ item }) => (
                    <View style={{ width: slotWidth }}>
                        <ColorSwatch color={item} isSelected={item === color} onSelect={selectColor} />
                    </View>
                )}
                windowSize={3}
                showsHorizontalScrollIndicator={false}
            />
            <ColorWheelButton onPress={onOpenPicker} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
});

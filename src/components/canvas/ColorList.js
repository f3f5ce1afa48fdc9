import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { getTrayColors } from '../../utilities/canvas/palettes';
import ColorSwatch from './ColorSwatch';

/**
 * The recent colors, then every palette. They keep their positions until a color is chosen outside this list.
 * With a `slotWidth` the list is a row, and otherwise a column.
 */
export default function ColorList({ color, recentColors, slotWidth, onSelect }) {
    const listColors = () => getTrayColors([color, ...recentColors]);
    const [list, setList] = useState(() => ({ colors: listColors(), selectedColor: color, revision: 0 }));
    if (color !== list.selectedColor) {
        setList({ colors: listColors(), selectedColor: color, revision: list.revision + 1 });
    }

    function selectColor(selectedColor) {
        setList({ ...list, selectedColor });
        onSelect(selectedColor);
    }

    return (
        <FlatList
            key={list.revision}
            role="radiogroup"
            aria-label="Colors"
            horizontal={Boolean(slotWidth)}
            data={list.colors}
            keyExtractor={(listColor) => listColor}
            renderItem={({ item }) => (
                <View style={{ width: slotWidth }}>
                    <ColorSwatch color={item} isSelected={item === color} onSelect={selectColor} />
                </View>
            )}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            showsVerticalScrollIndicator={false}
        />
    );
}

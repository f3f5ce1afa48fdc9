import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/theme';
import { getColorName } from '../../utilities/canvas/palettes';
import SwatchButton from './SwatchButton';

export default function ColorSwatch({ color, isSelected, onSelect }) {
    return (
        <SwatchButton label={getColorName(color)} isSelected={isSelected} onPress={() => onSelect(color)}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
        </SwatchButton>
    );
}

const styles = StyleSheet.create({
    swatch: { flex: 1, borderRadius: radii.pill, borderWidth: 1, borderColor: colors.pressedOverlay },
});

import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { PALETTES } from '../../utilities/palettes';
import AppText from '../AppText';
import ColorSwatch from './ColorSwatch';

export default function PaletteList({ color, recentColors, onSelect }) {
    const palettes = [
        { name: 'Recent', swatchColors: recentColors },
        ...Object.entries(PALETTES).map(([name, palette]) => ({ name, swatchColors: Object.keys(palette) })),
    ].filter(({ swatchColors }) => swatchColors.length > 0);

    return palettes.map(({ name, swatchColors }) => (
        <View key={name} role="radiogroup" aria-label={name} style={styles.palette}>
            <AppText role="heading" variant="label" color={colors.secondaryText} style={styles.name}>
                {name}
            </AppText>
            <View style={styles.grid}>
                {swatchColors.map((swatchColor) => (
                    <View key={swatchColor} style={styles.cell}>
                        <ColorSwatch color={swatchColor} isSelected={swatchColor === color} onSelect={onSelect} />
                    </View>
                ))}
            </View>
        </View>
    ));
}

const styles = StyleSheet.create({
    palette: { gap: spacing.xs },
    name: { paddingHorizontal: spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
    cell: { width: '16.6%', alignItems: 'center' },
});

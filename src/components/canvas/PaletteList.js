import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { PALETTES } from '../../utilities/canvas/palettes';
import AppText from '../AppText';
import ColorSwatch from './ColorSwatch';

const COLUMN_COUNT = 6;
const EMPTY_SLOT_SIZE = 36;

export default function PaletteList({ color, recentColors, onSelect }) {
    const palettes = [
        // Always one full row, so that choosing a color does not move the palettes below it.
        { name: 'Recent', slots: Array.from({ length: COLUMN_COUNT }, (_, index) => recentColors[index]) },
        ...Object.entries(PALETTES).map(([name, palette]) => ({ name, slots: Object.keys(palette) })),
    ];

    return palettes.map(({ name, slots }) => (
        <View key={name} role="radiogroup" aria-label={name} style={styles.palette}>
            <AppText role="heading" variant="label" color={colors.secondaryText} style={styles.name}>
                {name}
            </AppText>
            <View style={styles.grid}>
                {slots.map((slotColor, index) => (
                    <View key={slotColor ?? index} style={styles.cell}>
                        {slotColor ? (
                            <ColorSwatch color={slotColor} isSelected={slotColor === color} onSelect={onSelect} />
                        ) : (
                            <View style={styles.emptySlot} />
                        )}
                    </View>
                ))}
            </View>
        </View>
    ));
}

const styles = StyleSheet.create({
    palette: { gap: spacing.xs },
    name: { paddingHorizontal: spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
    cell: {
        width: `${Math.floor(100 / COLUMN_COUNT)}%`,
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
    },
    emptySlot: {
        width: EMPTY_SLOT_SIZE,
        height: EMPTY_SLOT_SIZE,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.control,
    },
});

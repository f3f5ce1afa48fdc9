import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import ColorSwatch from './ColorSwatch';
import SwatchGrid from './SwatchGrid';

/** The swatches of `palette`, which is `{ name, colors }`. `action` goes beside the name, and `children` after them. */
export default function PaletteSection({ palette, selectedColor, onSelect, action, children }) {
    return (
        <View style={styles.section}>
            <View style={styles.header}>
                <AppText role="heading" variant="label" color={colors.secondaryText} style={styles.name}>
                    {palette.name}
                </AppText>
                {action}
            </View>
            <SwatchGrid role="radiogroup" aria-label={palette.name}>
                {palette.colors.map((color) => (
                    <ColorSwatch key={color} color={color} isSelected={color === selectedColor} onSelect={onSelect} />
                ))}
                {children}
            </SwatchGrid>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.xs },
    header: { flexDirection: 'row', alignItems: 'center' },
    name: { flex: 1, paddingHorizontal: spacing.sm },
});

import { StyleSheet, View } from 'react-native';
import { TOOLS } from '../../utilities/canvas/canvasTools';
import SwatchButton from './SwatchButton';
import VariantSample from './VariantSample';

/** The variants of the current tool, each shown in the current color. */
export default function VariantPicker({ tools }) {
    const { label, variants } = TOOLS[tools.tool];

    return (
        <View role="radiogroup" aria-label={`${label} style`} style={styles.row}>
            {Object.keys(variants).map((variant) => (
                <SwatchButton
                    key={variant}
                    label={variants[variant].label}
                    isSelected={variant === tools.variant}
                    isSquare
                    onPress={() => tools.setVariant(variant)}
                >
                    <VariantSample variant={variant} color={tools.color} />
                </SwatchButton>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/theme';

const SLOT_SIZE = 36;

/** The dashed outline of a swatch. */
export default function EmptySlot() {
    return <View style={styles.slot} />;
}

const styles = StyleSheet.create({
    slot: {
        width: SLOT_SIZE,
        height: SLOT_SIZE,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.control,
    },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../styles/theme';

/** A dot over the corner of an icon. `style` positions it, and the control's label must say what it means. */
export default function MarkerDot({ color = colors.primary, style }) {
    return <View style={[styles.dot, { backgroundColor: color }, style]} />;
}

const styles = StyleSheet.create({
    dot: {
        position: 'absolute',
        width: 14,
        height: 14,
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: radii.pill,
    },
});

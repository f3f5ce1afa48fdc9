import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../styles/theme';

/** `isList` removes the padding, for ListRow children. */
export default function Card({ isList, style, ...viewProps }) {
    return <View style={[styles.card, isList ? styles.list : styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radii.card, ...shadows.card },
    padded: { padding: spacing.lg },
    list: { overflow: 'hidden' },
});

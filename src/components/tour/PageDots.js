import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, spacing } from '../../styles/theme';

export default function PageDots({ count, currentIndex }) {
    return (
        <View accessible role="progressbar" aria-label={`Step ${currentIndex + 1} of ${count}`} style={styles.row}>
            {Array.from({ length: count }, (_, index) => (
                <View key={index} style={[styles.dot, index === currentIndex && styles.current]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
    dot: {
        width: spacing.sm,
        height: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
        opacity: opacities.disabled,
    },
    current: { width: spacing.xl, opacity: 1 },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import AppText from './AppText';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ label, progress, style }) {
    const percent = Math.round(progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.container, style]}
        >
            <AppText variant="label" isCentered>
                {label}
            </AppText>
            <View style={styles.track}>
                <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { justifyContent: 'center', gap: spacing.sm },
    track: { borderRadius: radii.pill, backgroundColor: colors.border },
    fill: { height: sizes.track, minWidth: spacing.md, borderRadius: radii.pill, backgroundColor: colors.primary },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Banner from '../Banner';
import FitButton from './FitButton';

/** The overlays of the page: the save status, and the button that resets the zoom. */
export default function CanvasNotices({ isSaving, hasSaveFailed, onRetrySave, isZoomed, onFitPage }) {
    return (
        <>
            {isSaving && (
                <View aria-live="polite" style={styles.savingNotice}>
                    <ActivityIndicator color={colors.onPrimary} />
                    <AppText variant="label" color={colors.onPrimary}>
                        Saving…
                    </AppText>
                </View>
            )}
            {hasSaveFailed && !isSaving && (
                <Banner
                    tone="error"
                    message="Your latest coloring isn’t saved. Your device may be full."
                    actionLabel="Try again"
                    onAction={onRetrySave}
                    maxFontSizeMultiplier={sizes.maxBarFontScale}
                    style={styles.banner}
                />
            )}
            {isZoomed && <FitButton onPress={onFitPage} />}
        </>
    );
}

const styles = StyleSheet.create({
    savingNotice: {
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginTop: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
    },
    banner: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth, ...shadows.control },
});

import { ScrollView, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';
import IllustratedCard from '../IllustratedCard';

/** One page of the tour, `width` wide. */
export default function TourCard({ title, message, Scene, tint, width, isCurrent, isCompact }) {
    return (
        <ScrollView
            aria-hidden={!isCurrent}
            style={{ width }}
            contentContainerStyle={styles.page}
            alwaysBounceVertical={false}
        >
            <IllustratedCard Scene={Scene} tint={tint} style={styles.card}>
                <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
                    {title}
                </AppText>
                <AppText color={colors.secondaryText} isCentered>
                    {message}
                </AppText>
            </IllustratedCard>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    card: { width: '100%', maxWidth: sizes.contentWidth },
});

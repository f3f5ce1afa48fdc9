import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { colors, sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';

/** One page of the tour, `width` wide. `Scene` draws in a 320 by 300 view box. */
export default function TourCard({ title, message, Scene, tint, width, isCurrent, isCompact }) {
    return (
        <ScrollView
            aria-hidden={!isCurrent}
            style={{ width }}
            contentContainerStyle={styles.page}
            alwaysBounceVertical={false}
        >
            <Card isList style={styles.card}>
                <View aria-hidden style={[styles.illustration, { backgroundColor: tint }]}>
                    <View style={styles.scene}>
                        <Svg width="100%" height="100%" viewBox="0 0 320 300">
                            <G strokeLinecap="round" strokeLinejoin="round">
                                <Scene />
                            </G>
                        </Svg>
                    </View>
                </View>
                <View style={styles.text}>
                    <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
                        {title}
                    </AppText>
                    <AppText color={colors.secondaryText} isCentered>
                        {message}
                    </AppText>
                </View>
            </Card>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    card: { flexGrow: 1, width: '100%', maxWidth: sizes.contentWidth },
    illustration: { flexGrow: 1, minHeight: 170 },
    scene: { position: 'absolute', inset: spacing.sm },
    text: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});

import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Card from '../Card';
import PaperStage from '../daily/PaperStage';

/** A page at the top of Home. `isWide` puts the text beside the page, where `message` has room too. */
export default function FeatureCard({ label, title, message, tints, paperHeight, isWide, onPress, children }) {
    const { isNarrow } = useWindowLayout();
    const textProps = { maxFontSizeMultiplier: sizes.maxBarFontScale, numberOfLines: isWide ? 2 : 1 };
    return (
        <AppPressable role="button" aria-label={`${label}, ${title}`} onPress={onPress} style={styles.target}>
            <Card isList style={[styles.card, isWide && styles.wideCard]}>
                <PaperStage paperHeight={paperHeight} tints={tints} style={isWide && styles.wideStage}>
                    {children}
                </PaperStage>
                <View aria-hidden style={isWide ? styles.wideText : styles.text}>
                    <AppText variant="label" color={colors.link} {...textProps}>
                        {label}
                    </AppText>
                    <AppText variant={isWide && !isNarrow ? 'heading' : 'label'} {...textProps}>
                        {title}
                    </AppText>
                    {isWide && (
                        <AppText variant="caption" color={colors.secondaryText} {...textProps} numberOfLines={3}>
                            {message}
                        </AppText>
                    )}
                </View>
            </Card>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    target: { flex: 1 },
    card: { flexGrow: 1 },
    wideCard: { flexDirection: 'row' },
    wideStage: { minWidth: '44%' },
    text: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
    wideText: {
        flex: 1,
        justifyContent: 'center',
        gap: spacing.xxs,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
});

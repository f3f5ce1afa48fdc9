import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { QUESTION_COUNT } from '../../utilities/quiz/quizAttempt';
import { formatRank } from '../../utilities/quiz/quizFormat';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

const TILE_COLORS = [colors.orange, colors.sky, colors.accent, colors.lavender];

function getSummary(hasPlayed, result) {
    if (result) {
        return `Played · ${formatRank(result)}`;
    }
    return hasPlayed ? 'Played today' : `${QUESTION_COUNT} colors, 1 minute`;
}

export default function QuizCard({ hasPlayed, result, onPress }) {
    const summary = getSummary(hasPlayed, result);
    return (
        <AppPressable
            role="button"
            aria-label={`Today’s Color Quiz, ${hasPlayed ? summary : 'not played yet'}`}
            onPress={onPress}
        >
            <Card style={styles.card}>
                <View style={styles.tiles}>
                    {TILE_COLORS.map((backgroundColor) => (
                        <View key={backgroundColor} style={[styles.tile, { backgroundColor }]} />
                    ))}
                </View>
                <View style={styles.text}>
                    <AppText variant="bodyBold">Today’s Color Quiz</AppText>
                    <AppText variant="caption" color={colors.secondaryText}>
                        {summary}
                    </AppText>
                </View>
                {hasPlayed ? (
                    <View style={styles.check}>
                        <Icon name="check-bold" size={16} />
                    </View>
                ) : (
                    <AppText variant="bodyBold" color={colors.link} maxFontSizeMultiplier={sizes.maxBarFontScale}>
                        Play
                    </AppText>
                )}
            </Card>
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
    tiles: {
        width: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        overflow: 'hidden',
        borderRadius: radii.field,
    },
    tile: { width: '50%', height: sizes.touchTarget / 2 },
    text: { flex: 1 },
    check: {
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
});

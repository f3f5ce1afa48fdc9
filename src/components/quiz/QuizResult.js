import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { formatCountdown, formatRankWithPercentile } from '../../utilities/quiz/quizFormat';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconText from '../IconText';
import AnswerList from './AnswerList';
import Podium from './Podium';

function getRankNote({ playerCount }, hasRefreshFailed) {
    if (hasRefreshFailed) {
        return 'We couldn’t update your place.';
    }
    return playerCount === 1 ? 'You’re the first to play today.' : 'Your place can change as more people play.';
}

export default function QuizResult({ result, nextQuizInMs, canRefresh, isRefreshing, hasRefreshFailed, onRefresh }) {
    return (
        <>
            <Card style={styles.summary}>
                <AppText variant="label" color={colors.secondaryText}>
                    Today’s top scores
                </AppText>
                <Podium leaders={result.leaders} />
                <View>
                    <AppText role="heading" variant="display" isCentered maxFontSizeMultiplier={sizes.maxBarFontScale}>
                        {result.score} points
                    </AppText>
                    <AppText color={colors.secondaryText} isCentered>
                        You named {result.correct} of {result.answers.length} colors
                    </AppText>
                </View>
                <View style={styles.rank}>
                    <AppText variant="bodyBold" isCentered>
                        {formatRankWithPercentile(result)}
                    </AppText>
                </View>
                <AppText
                    aria-live="polite"
                    variant="footnote"
                    color={hasRefreshFailed ? colors.danger : colors.secondaryText}
                    isCentered
                >
                    {getRankNote(result, hasRefreshFailed)}
                </AppText>
                <Button
                    variant="text"
                    isCompact
                    icon="refresh"
                    label="Refresh"
                    isDisabled={!canRefresh}
                    isLoading={isRefreshing}
                    onPress={() => onRefresh()}
                    style={styles.refreshButton}
                />
            </Card>
            <Card>
                <IconText icon="clock-outline">
                    Next quiz in <AppText variant="bodyBold">{formatCountdown(nextQuizInMs)}</AppText>
                </IconText>
            </Card>
            <AnswerList title="Answers" answers={result.answers} />
        </>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: spacing.md },
    rank: {
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.accent,
    },
    refreshButton: { marginTop: -spacing.md, marginBottom: -spacing.sm },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { formatCountdown, formatRankWithPercentile } from '../../utilities/quiz/quizFormat';
import AppText from '../AppText';
import Card from '../Card';
import IconText from '../IconText';
import AnswerList from './AnswerList';
import Podium from './Podium';

export default function QuizResult({ result, nextQuizInMs }) {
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
                <AppText variant="footnote" color={colors.secondaryText} isCentered>
                    Your place can change as more people play.
                </AppText>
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
});

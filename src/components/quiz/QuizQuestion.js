import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import { QUESTION_COUNT } from '../../utilities/quiz/quizAttempt';
import AlertText from '../AlertText';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import TimerRing from './TimerRing';

/** `answer` is undefined until the user chooses an option or the time runs out. */
export default function QuizQuestion({ question, questionIndex, remainingMs, answer, onChoose }) {
    const { isPhoneLandscape } = useWindowLayout();
    return (
        <>
            <View style={styles.progress}>
                {Array.from({ length: QUESTION_COUNT }, (_, index) => (
                    <View key={index} style={[styles.segment, index <= questionIndex && styles.reachedSegment]} />
                ))}
            </View>
            <View style={styles.headingRow}>
                <View style={styles.heading}>
                    <AlertText
                        message={`Question ${questionIndex + 1} of ${QUESTION_COUNT}`}
                        variant="caption"
                        color={colors.secondaryText}
                    />
                    <AppText role="heading" variant="title" maxFontSizeMultiplier={sizes.maxBarFontScale}>
                        {answer?.choiceIndex === null ? 'Time’s up' : 'Name this color'}
                    </AppText>
                </View>
                <TimerRing key={questionIndex} remainingMs={remainingMs} />
            </View>
            <View style={[styles.body, isPhoneLandscape && styles.row]}>
                <Card style={styles.swatchCard}>
                    <View
                        accessible
                        role="img"
                        aria-label="The color to name"
                        style={[styles.swatch, { backgroundColor: question.hex }]}
                    />
                </Card>
                <View style={[styles.options, isPhoneLandscape && styles.sideOptions]}>
                    {question.options.map((name, index) => (
                        <Button
                            key={name}
                            label={name}
                            isCompact={isPhoneLandscape}
                            variant={answer?.choiceIndex === index ? 'primary' : 'secondary'}
                            isDisabled={answer !== undefined && answer.choiceIndex !== index}
                            onPress={() => onChoose(index)}
                        />
                    ))}
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    progress: { flexDirection: 'row', gap: spacing.sm },
    segment: { flex: 1, height: sizes.track, borderRadius: radii.pill, backgroundColor: colors.border },
    reachedSegment: { backgroundColor: colors.primary },
    headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    heading: { flex: 1 },
    body: { flexGrow: 1, gap: spacing.md },
    row: { flexDirection: 'row' },
    swatchCard: { flexGrow: 1, padding: spacing.sm },
    swatch: { flexGrow: 1, minHeight: 96, borderRadius: radii.field },
    options: { gap: spacing.sm },
    sideOptions: { width: '50%' },
});

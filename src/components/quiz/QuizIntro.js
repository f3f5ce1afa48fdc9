import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { QUESTION_COUNT, QUESTION_TIME_LIMIT_MS } from '../../utilities/quiz/quizAttempt';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconText from '../IconText';
import SwatchFan from './SwatchFan';

const RULES = [
    { icon: 'timer-outline', text: `${QUESTION_COUNT} colors, ${QUESTION_TIME_LIMIT_MS / 1000} seconds each` },
    { icon: 'lightning-bolt', text: '100 points for the right name, and up to 50 more for speed' },
    { icon: 'podium', text: 'One try a day, ranked with everyone who plays' },
];
const ILLUSTRATION_HEIGHT_RATIO = 0.2;

export default function QuizIntro({ isStarting, onStart }) {
    const { height } = useWindowDimensions();
    return (
        <>
            <Card style={styles.hero}>
                <SwatchFan height={height * ILLUSTRATION_HEIGHT_RATIO} />
                <AppText role="heading" variant="title" isCentered>
                    Know your colors?
                </AppText>
                <AppText color={colors.secondaryText} isCentered>
                    Name today’s swatches. Each one is a little harder than the last.
                </AppText>
                <Button label="Start quiz" isLoading={isStarting} onPress={() => onStart()} style={styles.button} />
            </Card>
            <Card style={styles.rules}>
                {RULES.map(({ icon, text }) => (
                    <IconText key={icon} icon={icon}>
                        {text}
                    </IconText>
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    hero: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
    button: { alignSelf: 'stretch', marginTop: spacing.md },
    rules: { gap: spacing.lg, padding: spacing.xl },
});

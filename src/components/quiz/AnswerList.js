import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

function getOutcome({ options, answerIndex, choiceIndex }) {
    if (choiceIndex === answerIndex) {
        return { icon: 'check-circle', color: colors.success, text: 'Correct' };
    }
    if (choiceIndex === null) {
        return { icon: 'minus-circle', color: colors.secondaryText, text: 'No answer' };
    }
    return { icon: 'close-circle', color: colors.danger, text: `You chose ${options[choiceIndex]}` };
}

export default function AnswerList({ title, answers }) {
    return (
        <Card style={styles.list}>
            <AppText role="heading" variant="heading">
                {title}
            </AppText>
            {answers.map((answer) => {
                const outcome = getOutcome(answer);
                return (
                    <View key={answer.hex} accessible style={styles.row}>
                        <View style={[styles.swatch, { backgroundColor: answer.hex }]} />
                        <View style={styles.text}>
                            <AppText variant="bodyBold">{answer.options[answer.answerIndex]}</AppText>
                            <View style={styles.outcome}>
                                <Icon name={outcome.icon} size={16} color={outcome.color} />
                                <AppText variant="caption" color={outcome.color} style={styles.text}>
                                    {outcome.text}
                                </AppText>
                            </View>
                        </View>
                        <AppText variant="bodyBold" color={answer.points > 0 ? colors.text : colors.secondaryText}>
                            +{answer.points}
                        </AppText>
                    </View>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    swatch: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.pressedOverlay,
    },
    text: { flex: 1 },
    outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import { QUESTION_COUNT } from '../../utilities/quiz/quizAttempt';
import { formatRank } from '../../utilities/quiz/quizFormat';
import AppPressable from '../AppPressable';
import HabitTile from '../home/HabitTile';
import Icon from '../Icon';

const SWATCH_COLORS = [colors.orange, colors.sky, colors.accent, colors.lavender];
const SWATCH_SIZE = 9;

function getSummary({ hasPlayed, isStartedElsewhere, result }) {
    if (result) {
        return `Played · ${formatRank(result)}`;
    }
    if (isStartedElsewhere) {
        return 'Started elsewhere';
    }
    return hasPlayed ? 'Played today' : `Play ${QUESTION_COUNT} new colors`;
}

export default function QuizCard({ hasPlayed, isStartedElsewhere, result, onPress, style }) {
    const { isNarrow } = useWindowLayout();
    const summary = getSummary({ hasPlayed, isStartedElsewhere, result });
    const swatches = (
        <View style={styles.swatches}>
            {SWATCH_COLORS.map((backgroundColor) => (
                <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
            ))}
        </View>
    );

    return (
        <AppPressable
            role="button"
            aria-label={`Today’s Color Quiz, ${hasPlayed || isStartedElsewhere ? summary : 'not played yet'}`}
            onPress={onPress}
            style={style}
        >
            <HabitTile icon={swatches} title="Color Quiz" caption={summary} />
            {!isNarrow && (
                <Icon
                    name={hasPlayed ? 'check-circle' : 'chevron-right'}
                    size={20}
                    color={hasPlayed ? colors.success : colors.link}
                    style={styles.status}
                />
            )}
        </AppPressable>
    );
}

const styles = StyleSheet.create({
    swatches: {
        width: 2 * SWATCH_SIZE,
        marginRight: spacing.xxs,
        flexDirection: 'row',
        flexWrap: 'wrap',
        overflow: 'hidden',
        borderRadius: radii.paper,
    },
    swatch: { width: '50%', height: SWATCH_SIZE },
    status: { position: 'absolute', top: spacing.md, right: spacing.sm },
});

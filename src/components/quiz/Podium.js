import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { formatOrdinal } from '../../utilities/quiz/quizFormat';
import AppText from '../AppText';
import Icon from '../Icon';

// From left to right: second, first and third.
const STEPS = [
    { leaderIndex: 1, height: 62, backgroundColor: colors.lavender },
    { leaderIndex: 0, height: 84, backgroundColor: colors.reward },
    { leaderIndex: 2, height: 46, backgroundColor: colors.pink },
];

function describeLeaders(leaders) {
    const descriptions = leaders.map(
        ({ rank, score, isOwn }) => `${formatOrdinal(rank)}${isOwn ? ' (you)' : ''}, ${score} points`,
    );
    return `Top scores: ${descriptions.join('; ')}`;
}

/** `leaders` are the day's best results, at most three. */
export default function Podium({ leaders }) {
    return (
        <View accessible role="img" aria-label={describeLeaders(leaders)} style={styles.podium}>
            {STEPS.map(({ leaderIndex, ...stepStyle }) => {
                const leader = leaders[leaderIndex];
                return (
                    <View key={leaderIndex} style={styles.column}>
                        {leader?.isOwn && (
                            <AppText variant="label" color={colors.link}>
                                You
                            </AppText>
                        )}
                        <View style={[styles.circle, !leader && styles.vacant, leader?.isOwn && styles.ownCircle]}>
                            <AppText variant="heading" maxFontSizeMultiplier={sizes.maxBarFontScale}>
                                {leader?.rank ?? leaderIndex + 1}
                            </AppText>
                        </View>
                        <View style={[styles.step, stepStyle, !leader && styles.vacant]}>
                            {leaderIndex === 0 && <Icon name="crown" />}
                            <AppText variant="bodyBold" maxFontSizeMultiplier={sizes.maxBarFontScale}>
                                {leader?.score ?? '–'}
                            </AppText>
                        </View>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    podium: {
        width: '100%',
        maxWidth: 320,
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        borderBottomWidth: 3,
        borderBottomColor: colors.text,
    },
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    circle: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
    ownCircle: { borderWidth: 3, borderColor: colors.primary },
    step: {
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        borderTopLeftRadius: radii.field,
        borderTopRightRadius: radii.field,
    },
    vacant: { backgroundColor: colors.workspace },
});

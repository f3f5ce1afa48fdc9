import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Banner from '../Banner';
import Card from '../Card';
import Icon from '../Icon';
import WeekStrip from './WeekStrip';

function getPrompt({ hasStreak, areAppsLocked }) {
    if (areAppsLocked) {
        return 'Finish a page to unlock your apps.';
    }
    return hasStreak ? 'Finish a page today to keep it going.' : 'Finish a page today to start one.';
}

export default function StreakCard({
    dayCount,
    bestDayCount,
    isColoredToday,
    weekDays,
    areAppsLocked,
    hasLoadFailed,
    hasSaveFailed,
    onRetryLoad,
    onRetrySave,
    style,
}) {
    if (hasLoadFailed) {
        return (
            <Banner tone="error" message="Your streak didn’t load." actionLabel="Try again" onAction={onRetryLoad} />
        );
    }

    const hasStreak = dayCount > 0;
    return (
        <Card style={[styles.card, style]}>
            <View style={styles.header}>
                <View style={styles.title}>
                    <Icon name="fire" size={28} color={hasStreak ? colors.orange : colors.control} />
                    <AppText role="heading" variant="heading" style={styles.count}>
                        {dayCount}-day streak
                    </AppText>
                </View>
                {isColoredToday && <Badge icon="check-bold" label="Colored today" />}
                {!isColoredToday && bestDayCount > dayCount && (
                    <Badge icon="trophy-outline" label={`Best: ${bestDayCount}`} backgroundColor={colors.rewardTint} />
                )}
            </View>
            <WeekStrip weekDays={weekDays} />
            {!isColoredToday && (
                <AppText variant="caption" color={colors.secondaryText} isCentered>
                    {getPrompt({ hasStreak, areAppsLocked })}
                </AppText>
            )}
            {hasSaveFailed && (
                <Banner
                    tone="error"
                    message="Your streak isn’t saved yet."
                    actionLabel="Try again"
                    onAction={onRetrySave}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { justifyContent: 'center', gap: spacing.sm },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
    },
    title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    count: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import StreakNotices from './StreakNotices';
import WeekStrip from './WeekStrip';

export default function StreakCard({ dayCount, isColoredToday, weekDays, style, ...noticeProps }) {
    if (noticeProps.hasLoadFailed) {
        return <StreakNotices {...noticeProps} />;
    }

    return (
        <Card style={[styles.card, style]}>
            <View style={styles.header}>
                <View style={styles.title}>
                    <Icon name="fire" size={28} color={colors.orange} />
                    <AppText role="heading" variant="heading" style={styles.count}>
                        {dayCount}-day streak
                    </AppText>
                </View>
                {isColoredToday && <Badge icon="check-bold" label="Colored today" />}
            </View>
            <WeekStrip weekDays={weekDays} />
            <StreakNotices {...noticeProps} />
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

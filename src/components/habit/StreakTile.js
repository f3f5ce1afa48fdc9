import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import Badge from '../Badge';
import HabitTile from '../home/HabitTile';
import Icon from '../Icon';

function getPrompt({ dayCount, bestDayCount, areAppsLocked }) {
    if (areAppsLocked) {
        return 'Finish a page to unlock your apps.';
    }
    return dayCount === 0 && bestDayCount > 1 ? `Your best is ${bestDayCount} days` : 'Finish a page today';
}

export default function StreakTile({ dayCount, bestDayCount, isColoredToday, areAppsLocked, hasLoadFailed }) {
    const idleTitle = hasLoadFailed ? 'Your streak' : 'Start a streak';
    return (
        <HabitTile
            icon={<Icon name="fire" size={20} color={colors.orange} />}
            title={dayCount > 0 ? `${dayCount}-day streak` : idleTitle}
            caption={getPrompt({ dayCount, bestDayCount, areAppsLocked })}
        >
            {isColoredToday && <Badge icon="check-bold" label="Colored today" style={styles.badge} />}
        </HabitTile>
    );
}

const styles = StyleSheet.create({
    // The badge takes no more room than the caption that it replaces.
    badge: { margin: -spacing.xxs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});

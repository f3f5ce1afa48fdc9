import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import Banner from '../Banner';
import Button from '../Button';
import ListRow from '../ListRow';
import Toggle from '../Toggle';

export default function ReminderRows({
    hasPremium,
    isEnabled,
    time,
    timeLabel,
    isPermissionDenied,
    hasFailed,
    TimePicker,
    onChangeEnabled,
    onChangeTime,
    onOpenSettings,
    onRetry,
}) {
    const rowProps = { icon: 'bell-outline', title: 'Daily reminder' };
    if (!hasPremium) {
        return <ListRow {...rowProps} subtitle="Needs Premium" />;
    }
    return (
        <>
            <ListRow
                {...rowProps}
                subtitle="Skipped once you’ve colored"
                trailing={<Toggle label="Daily reminder" value={isEnabled} onChange={onChangeEnabled} />}
            />
            {isPermissionDenied && (
                <Banner
                    tone="warning"
                    icon="bell-off-outline"
                    message="Notifications are off for Linnet. Allow them to get your reminder."
                    actionLabel="Open settings"
                    onAction={onOpenSettings}
                    style={styles.banner}
                />
            )}
            {hasFailed && (
                <Banner
                    tone="error"
                    message="Your reminder couldn’t be updated."
                    actionLabel="Try again"
                    onAction={onRetry}
                    style={styles.banner}
                />
            )}
            {isEnabled && <TimeRow time={time} timeLabel={timeLabel} TimePicker={TimePicker} onChange={onChangeTime} />}
        </>
    );
}

function TimeRow({ time, timeLabel, TimePicker, onChange }) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    return (
        <>
            <ListRow
                hasDivider
                icon="clock-outline"
                title="Time"
                trailing={
                    <Button
                        isCompact
                        variant={isPickerOpen ? 'accent' : 'secondary'}
                        label={timeLabel}
                        aria-label={`Reminder time, ${timeLabel}`}
                        aria-expanded={isPickerOpen}
                        onPress={() => setIsPickerOpen(!isPickerOpen)}
                    />
                }
            />
            {isPickerOpen && (
                <View style={styles.picker}>
                    <TimePicker time={time} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
    picker: { alignItems: 'center' },
});

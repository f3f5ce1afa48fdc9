import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';

const RING_WIDTH = 2;

function getDayLabel({ name, isToday, isColored }) {
    return `${isToday ? 'Today' : name}, ${isColored ? 'colored' : 'not colored'}`;
}

export default function WeekStrip({ weekDays }) {
    return (
        <View style={styles.strip}>
            {weekDays.map((day) => (
                <View
                    key={day.date}
                    accessible
                    role="img"
                    aria-label={getDayLabel(day)}
                    style={[styles.ring, day.isToday && styles.todayRing]}
                >
                    <View style={[styles.day, day.isColored && styles.coloredDay]}>
                        <AppText variant="label" maxFontSizeMultiplier={sizes.maxBarFontScale}>
                            {day.name[0]}
                        </AppText>
                    </View>
                    {day.isColored && (
                        <View style={styles.checkMark}>
                            <Icon name="check-bold" size={9} color={colors.surface} />
                        </View>
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    ring: {
        flex: 1,
        maxWidth: sizes.touchTarget,
        aspectRatio: 1,
        padding: RING_WIDTH,
        borderWidth: RING_WIDTH,
        borderColor: colors.surface,
        borderRadius: radii.pill,
    },
    todayRing: { borderColor: colors.text },
    day: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.background,
    },
    coloredDay: { backgroundColor: colors.reward },
    checkMark: {
        position: 'absolute',
        right: -RING_WIDTH,
        bottom: -RING_WIDTH,
        width: 17,
        height: 17,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: RING_WIDTH,
        borderColor: colors.surface,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
    },
});

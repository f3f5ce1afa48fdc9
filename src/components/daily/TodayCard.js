import dayjs from 'dayjs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import { LEVEL_LABELS } from '../../utilities/daily/dailyItems';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import SegmentedControl from '../SegmentedControl';
import PaperStage, { DAILY_TINTS } from './PaperStage';

const LEVEL_OPTIONS = Object.entries(LEVEL_LABELS).map(([value, label]) => ({ value, label }));
const ACTION_LABELS = { draft: 'Continue coloring', finished: 'Open your page' };
/** The height of the header and of the controls below the page. */
const RESERVED_HEIGHT = 340;

export default function TodayCard({ item, image, isOpening, onOpen, onChangeLevel }) {
    const { height } = useWindowDimensions();
    const { isLandscape } = useWindowLayout();
    const paperHeight = isLandscape ? 0.52 * height : Math.min(0.44 * height, height - RESERVED_HEIGHT);

    return (
        <Card isList style={isLandscape && styles.row}>
            <View accessible role="img" aria-label={item.title} style={isLandscape && styles.half}>
                <PaperStage paperHeight={paperHeight} tints={DAILY_TINTS} style={styles.stage}>
                    {image}
                    {item.status === 'finished' && <Badge label="Finished" style={styles.badge} />}
                </PaperStage>
            </View>
            <View style={[styles.details, isLandscape && styles.half]}>
                <View>
                    <AppText variant="caption" color={colors.secondaryText} isCentered>
                        {dayjs(item.date).format('dddd, MMMM D')}
                    </AppText>
                    <AppText role="heading" variant="title" isCentered>
                        {item.title}
                    </AppText>
                </View>
                <SegmentedControl label="Detail" options={LEVEL_OPTIONS} value={item.level} onChange={onChangeLevel} />
                <Button
                    icon="brush"
                    label={ACTION_LABELS[item.status] ?? 'Start coloring'}
                    isLoading={isOpening}
                    onPress={onOpen}
                    style={styles.button}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    half: { flex: 1 },
    stage: { flexGrow: 1, padding: spacing.lg },
    badge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
    details: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
    button: { width: '100%', maxWidth: 340 },
});

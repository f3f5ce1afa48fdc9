import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { clamp } from '../../utilities/clamp';
import DailyImage from '../daily/DailyImage';
import { DAILY_TINTS, DRAFT_TINTS } from '../daily/PaperStage';
import StoredThumbnail from '../pages/StoredThumbnail';
import FeatureCard from './FeatureCard';

const MIN_TWO_WIDE_CARDS_WIDTH = 640;
const TODAY_MESSAGES = { draft: 'You’ve made a start.', finished: 'Finished! A new one comes tomorrow.' };

/** The latest `draft`, if there is one, beside Today's page. They shrink with the window, so that My Pages shows. */
export default function FeaturedPages({ draft, todayItem, mediaStore, onContinue, onOpenToday }) {
    const { width, height } = useWindowDimensions();
    const layout = {
        isWide: !draft || width >= MIN_TWO_WIDE_CARDS_WIDTH,
        paperHeight: clamp(Math.min(0.27 * height - 60, 0.46 * width), 92, 240),
    };

    return (
        <View style={styles.row}>
            {draft && (
                <FeatureCard
                    {...layout}
                    label="Continue"
                    title={draft.title}
                    message="Pick up where you left off."
                    tints={DRAFT_TINTS}
                    onPress={() => onContinue(draft)}
                >
                    <StoredThumbnail mediaStore={mediaStore} path={draft.thumbPath} />
                </FeatureCard>
            )}
            <FeatureCard
                {...layout}
                label="Today’s page"
                title={todayItem.title}
                message={TODAY_MESSAGES[todayItem.status] ?? 'A new one every day.'}
                tints={DAILY_TINTS}
                onPress={onOpenToday}
            >
                <DailyImage item={todayItem} mediaStore={mediaStore} />
            </FeatureCard>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
});

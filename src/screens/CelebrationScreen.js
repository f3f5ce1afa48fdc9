import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Backdrop from '../components/Backdrop';
import Button from '../components/Button';
import FinishedArtwork from '../components/habit/FinishedArtwork';
import StreakCard from '../components/habit/StreakCard';
import Panel from '../components/Panel';
import { useLockStatus } from '../hooks/habit/useLockStatus';
import { useStreakSummary } from '../hooks/habit/useStreakSummary';
import { useSharePage } from '../hooks/print/useSharePage';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { sizes, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

function getSubtitle(lockStatus, { dayCount, bestDayCount }) {
    if (lockStatus === 'unlocked') {
        return 'Your apps are open until midnight.';
    }
    return dayCount > 1 && dayCount === bestDayCount ? 'That’s your best streak yet.' : 'It’s saved in My Pages.';
}

export default function CelebrationScreen({ navigation, route }) {
    const { pageId } = route.params;
    const { mediaStore } = useServices();
    const page = useStoreState('pages', ({ pages }) => pages.find(({ id }) => id === pageId));
    const streakSummary = useStreakSummary();
    const lockStatus = useLockStatus();
    const sharePage = useSharePage();
    const { isShort } = useWindowLayout();

    return (
        <Backdrop>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.body}>
                <ScrollView contentContainerStyle={styles.content}>
                    {page && <FinishedArtwork page={page} mediaStore={mediaStore} />}
                    <View>
                        <AppText role="heading" variant="title" isCentered>
                            Page finished!
                        </AppText>
                        <AppText isCentered>{getSubtitle(lockStatus, streakSummary)}</AppText>
                    </View>
                    <StreakCard {...streakSummary} />
                </ScrollView>
            </SafeAreaView>
            <Panel>
                <View style={styles.actionRow}>
                    <Button
                        variant="secondary"
                        isCompact={isShort}
                        icon="printer-outline"
                        label="Print"
                        onPress={() => navigation.navigate('Print', { pageIds: [pageId], isColored: true })}
                        style={styles.action}
                    />
                    <Button
                        variant="secondary"
                        isCompact={isShort}
                        icon="export-variant"
                        label="Share"
                        onPress={() => sharePage(pageId)}
                        style={styles.action}
                    />
                    <Button
                        isCompact={isShort}
                        label="Done"
                        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
                        style={isShort ? styles.action : styles.wideAction}
                    />
                </View>
            </Panel>
        </Backdrop>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
    content: {
        flexGrow: 1,
        width: '100%',
        maxWidth: sizes.contentWidth,
        alignSelf: 'center',
        gap: spacing.md,
        padding: spacing.lg,
    },
    actionRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xs },
    action: { flexGrow: 1 },
    wideAction: { width: '100%' },
});

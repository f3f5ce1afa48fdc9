import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Button from '../components/Button';
import FinishedArtwork from '../components/habit/FinishedArtwork';
import StreakCard from '../components/habit/StreakCard';
import { useFinishedPicture } from '../hooks/canvas/useFinishedPicture';
import { useLockStatus } from '../hooks/habit/useLockStatus';
import { useStreakSummary } from '../hooks/habit/useStreakSummary';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { colors, sizes, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

// In a shorter window the text below the artwork scrolls.
const MIN_ARTWORK_HEIGHT_FRACTION = 0.52;

function getSubtitle(lockStatus, isBestStreak) {
    if (lockStatus === 'unlocked') {
        return 'Your apps are open until midnight.';
    }
    return isBestStreak ? 'That’s your best streak yet.' : 'It’s saved in My Pages.';
}

export default function CelebrationScreen({ navigation, route }) {
    const { pageId, isBestStreak } = route.params;
    const { mediaStore } = useServices();
    const page = useStoreState('pages', ({ pages }) => pages.find(({ id }) => id === pageId));
    const streakSummary = useStreakSummary();
    const lockStatus = useLockStatus();
    const artwork = useFinishedPicture(pageId);
    const isFocused = useIsFocused();
    const { isLandscape, isNarrow } = useWindowLayout();
    const minHeight = useWindowDimensions().height * MIN_ARTWORK_HEIGHT_FRACTION;
    const artworkProps = { page, artwork, mediaStore };

    return (
        <SafeAreaView style={[styles.screen, isLandscape && styles.row]}>
            {isFocused && <StatusBar style="dark" />}
            {page && isLandscape && <FinishedArtwork {...artworkProps} style={styles.sideArtwork} />}
            <View style={isLandscape ? styles.sideColumn : styles.column}>
                <ScrollView
                    alwaysBounceVertical={false}
                    style={isLandscape && styles.sideScroller}
                    contentContainerStyle={styles.content}
                >
                    {page && !isLandscape && (
                        <FinishedArtwork {...artworkProps} style={[styles.artwork, { minHeight }]} />
                    )}
                    <View>
                        <AppText role="heading" variant="title" isCentered>
                            Page finished!
                        </AppText>
                        <AppText isCentered>{getSubtitle(lockStatus, isBestStreak)}</AppText>
                    </View>
                    <StreakCard {...streakSummary} style={styles.limitedWidth} />
                </ScrollView>
                <View style={[styles.actionRow, styles.limitedWidth]}>
                    <Button
                        variant="secondary"
                        isCompact
                        icon={!isNarrow && 'printer-outline'}
                        label="Print"
                        onPress={() => navigation.navigate('Print', { pageIds: [pageId], isColored: true })}
                        style={styles.action}
                    />
                    <Button
                        variant="secondary"
                        isCompact
                        icon={!isNarrow && 'export-variant'}
                        label="Share"
                        onPress={() => navigation.navigate('Share', { pageId })}
                        style={styles.action}
                    />
                    <Button
                        isCompact
                        label="Done"
                        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
                        style={styles.action}
                    />
                </View>
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.workspace },
    row: { flexDirection: 'row' },
    column: { flex: 1 },
    sideColumn: { width: sizes.sidePanelWidth, maxWidth: '58%', justifyContent: 'center', marginRight: '3%' },
    sideScroller: { flexGrow: 0 },
    content: {
        flexGrow: 1,
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        paddingBottom: spacing.xs,
    },
    artwork: { marginHorizontal: spacing.sm },
    sideArtwork: { margin: spacing.xl },
    limitedWidth: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
    actionRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    action: { flexGrow: 1 },
});

import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import HandToChildButton from '../components/child/HandToChildButton';
import AppLockBanner from '../components/habit/AppLockBanner';
import StreakNotices from '../components/habit/StreakNotices';
import StreakTile from '../components/habit/StreakTile';
import FeaturedPages from '../components/home/FeaturedPages';
import PageGrid from '../components/pages/PageGrid';
import PageNotices from '../components/pages/PageNotices';
import RenameDialog from '../components/pages/RenameDialog';
import StoredThumbnail from '../components/pages/StoredThumbnail';
import QuizCard from '../components/quiz/QuizCard';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import TrialOfferDialog from '../components/tour/TrialOfferDialog';
import { useBooksEntry } from '../hooks/books/useBooksEntry';
import { useHandToChild } from '../hooks/child/useHandToChild';
import { usePendingPhoto } from '../hooks/create/usePendingPhoto';
import { useDailyItems } from '../hooks/daily/useDailyItems';
import { useAppLockBanner } from '../hooks/habit/useAppLockBanner';
import { useLockStatus } from '../hooks/habit/useLockStatus';
import { useStreakSummary } from '../hooks/habit/useStreakSummary';
import { useDeletePages } from '../hooks/pages/useDeletePages';
import { usePageActions } from '../hooks/pages/usePageActions';
import { usePageNotices } from '../hooks/pages/usePageNotices';
import { useSelection } from '../hooks/pages/useSelection';
import { useQuizCard } from '../hooks/quiz/useQuizCard';
import { useTrialOffer } from '../hooks/tour/useTrialOffer';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { sizes, spacing } from '../styles/theme';
import { findLatestDraft } from '../utilities/pages/progress';

const MIN_SIDE_BY_SIDE_WIDTH = 1000;
/** In a shorter window the empty state's illustration would push its action off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 960;

/** Everything above My Pages. */
function Overview({ navigation, draft, onContinue }) {
    const { mediaStore } = useServices();
    const { todayItem } = useDailyItems();
    const appLockBanner = useAppLockBanner();
    const lockStatus = useLockStatus();
    const streakSummary = useStreakSummary();
    const quizCard = useQuizCard();
    const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;

    return (
        <>
            <AppLockBanner {...appLockBanner} />
            <StreakNotices {...streakSummary} />
            <View style={isSideBySide ? styles.row : styles.column}>
                <View style={isSideBySide && styles.stretched}>
                    <FeaturedPages
                        draft={draft}
                        todayItem={todayItem}
                        mediaStore={mediaStore}
                        onContinue={onContinue}
                        onOpenToday={() => navigation.navigate('Daily')}
                    />
                </View>
                <View style={[styles.column, isSideBySide && styles.sideColumn]}>
                    <Button icon="camera-plus" label="New from photo" onPress={() => navigation.navigate('Source')} />
                    <View style={isSideBySide ? [styles.column, styles.grown] : styles.row}>
                        <View style={isSideBySide ? styles.grown : styles.stretched}>
                            <StreakTile {...streakSummary} areAppsLocked={lockStatus === 'locked'} />
                        </View>
                        <QuizCard {...quizCard} style={isSideBySide ? styles.grown : styles.stretched} />
                    </View>
                </View>
            </View>
        </>
    );
}

export default function HomeScreen({ navigation }) {
    const { mediaStore } = useServices();
    const { status, pages, load, renamePage } = useStoreState('pages');
    const { height } = useWindowDimensions();
    const pageNotices = usePageNotices();
    const booksEntry = useBooksEntry();
    const handToChild = useHandToChild();
    const trialOffer = useTrialOffer();
    const selection = useSelection();
    const [pageToRename, setPageToRename] = useState(null);
    const showPageActions = usePageActions({ onRename: setPageToRename });
    const confirmDeletion = useDeletePages(selection.stopSelecting);
    usePendingPhoto();

    const openPage = (page) => navigation.navigate('Canvas', { pageId: page.id });
    // After a deletion that failed partway, the selection still names pages that are gone.
    const selectedIds = selection.selectedIds.filter((pageId) => pages.some(({ id }) => id === pageId));

    const header = (
        <View style={styles.header}>
            <Overview navigation={navigation} draft={findLatestDraft(pages)} onContinue={openPage} />
            <View style={styles.sectionTitle}>
                <AppText role="heading" variant="heading" style={styles.sectionHeading}>
                    My Pages
                </AppText>
                {!selection.isSelecting && <Button variant="text" {...booksEntry} />}
                {pages.length > 0 && !selection.isSelecting && (
                    <Button variant="text" label="Select" onPress={() => selection.selectIds([])} />
                )}
            </View>
            <PageNotices {...pageNotices} />
        </View>
    );

    const emptyState =
        status === 'error' ? (
            <StateView
                icon="folder-alert-outline"
                title="We couldn’t load your pages"
                message="They are still on this device."
                actionLabel="Try again"
                onAction={load}
            />
        ) : (
            <StateView
                icon={height >= MIN_ILLUSTRATED_HEIGHT ? 'flower-tulip-outline' : undefined}
                title="Make your first page"
                message="Start from a photo you love, or pick a ready-made page."
            >
                <Button variant="text" label="Browse the Library" onPress={() => navigation.navigate('Library')} />
            </StateView>
        );

    return (
        <Screen
            title="Linnet"
            action={
                selection.isSelecting ? (
                    <Button variant="header" label="Cancel" onPress={selection.stopSelecting} />
                ) : (
                    <HandToChildButton onPress={() => handToChild()} />
                )
            }
        >
            <PageGrid
                items={pages}
                renderImage={(page) => <StoredThumbnail mediaStore={mediaStore} path={page.thumbPath} />}
                selection={{ ...selection, selectedIds }}
                onOpen={openPage}
                onShowActions={showPageActions}
                onPrint={(pageIds) => navigation.navigate('Print', { pageIds })}
                onDelete={(pageIds) => confirmDeletion(pages.filter(({ id }) => pageIds.includes(id)))}
                header={header}
                emptyState={emptyState}
            />
            {pageToRename && (
                <RenameDialog
                    initialTitle={pageToRename.title}
                    onRename={(title) => renamePage(pageToRename.id, title)}
                    onClose={() => setPageToRename(null)}
                />
            )}
            {trialOffer && <TrialOfferDialog {...trialOffer} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.sm, paddingTop: spacing.sm, marginBottom: -spacing.sm },
    row: { flexDirection: 'row', gap: spacing.md },
    column: { gap: spacing.md },
    sideColumn: { width: 280 },
    stretched: { flex: 1 },
    grown: { flexGrow: 1 },
    sectionHeading: { flexGrow: 1 },
    sectionTitle: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
});

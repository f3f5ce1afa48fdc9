import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import AppLockBanner from '../components/habit/AppLockBanner';
import StreakCard from '../components/habit/StreakCard';
import PageGrid from '../components/pages/PageGrid';
import PageNotices from '../components/pages/PageNotices';
import RenameDialog from '../components/pages/RenameDialog';
import StoredThumbnail from '../components/pages/StoredThumbnail';
import QuizCard from '../components/quiz/QuizCard';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import { useBooksEntry } from '../hooks/books/useBooksEntry';
import { usePendingPhoto } from '../hooks/create/usePendingPhoto';
import { useAppLockBanner } from '../hooks/habit/useAppLockBanner';
import { useLockStatus } from '../hooks/habit/useLockStatus';
import { useStreakSummary } from '../hooks/habit/useStreakSummary';
import { usePageActions } from '../hooks/pages/usePageActions';
import { usePageNotices } from '../hooks/pages/usePageNotices';
import { useSelection } from '../hooks/pages/useSelection';
import { useQuizCard } from '../hooks/quiz/useQuizCard';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { sizes, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';

function DailyCards({ onNewPage }) {
    const appLockBanner = useAppLockBanner();
    const lockStatus = useLockStatus();
    const streakSummary = useStreakSummary();
    const quizCard = useQuizCard();

    return (
        <>
            <AppLockBanner {...appLockBanner} />
            <View style={styles.cards}>
                <View style={styles.cardColumn}>
                    <StreakCard {...streakSummary} areAppsLocked={lockStatus === 'locked'} style={styles.streakCard} />
                </View>
                <View style={styles.cardColumn}>
                    <Button icon="camera-plus" label="New from photo" onPress={onNewPage} />
                    <QuizCard {...quizCard} />
                </View>
            </View>
        </>
    );
}

export default function HomeScreen({ navigation }) {
    const { mediaStore } = useServices();
    const { status, pages, load, renamePage } = useStoreState('pages');
    const { isShort } = useWindowLayout();
    const pageNotices = usePageNotices();
    const booksEntry = useBooksEntry();
    const selection = useSelection();
    const [pageToRename, setPageToRename] = useState(null);
    const showPageActions = usePageActions({ onRename: setPageToRename });
    usePendingPhoto();

    const header = (
        <View style={styles.header}>
            <DailyCards onNewPage={() => navigation.navigate('Source')} />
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
                // In a short window the illustration would push the title off the screen.
                icon={isShort ? undefined : 'flower-tulip-outline'}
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
                selection.isSelecting && <Button variant="header" label="Cancel" onPress={selection.stopSelecting} />
            }
        >
            <PageGrid
                items={pages}
                renderImage={(page) => <StoredThumbnail mediaStore={mediaStore} path={page.thumbPath} />}
                selection={selection}
                onOpen={(page) => navigation.navigate('Canvas', { pageId: page.id })}
                onShowActions={showPageActions}
                onPrint={(pageIds) => navigation.navigate('Print', { pageIds })}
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
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.sm, paddingTop: spacing.sm, marginBottom: -spacing.sm },
    cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    cardColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: spacing.md },
    streakCard: { flexGrow: 1 },
    sectionHeading: { flexGrow: 1 },
    sectionTitle: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
});

import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import BookFooter from '../components/books/BookFooter';
import BookPages from '../components/books/BookPages';
import CoverEditor from '../components/books/CoverEditor';
import PageSources from '../components/books/PageSources';
import SaveFailureBanner from '../components/books/SaveFailureBanner';
import Button from '../components/Button';
import Card from '../components/Card';
import Panel from '../components/Panel';
import Screen from '../components/Screen';
import ToggleRow from '../components/ToggleRow';
import { useBook } from '../hooks/books/useBook';
import { usePhotoQueue } from '../hooks/books/usePhotoQueue';
import { useSelectedItem } from '../hooks/books/useSelectedItem';
import { useChoiceSheet } from '../hooks/useChoiceSheet';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { colors, sizes, spacing } from '../styles/theme';
import { addItems, MAX_PICKED_PHOTO_COUNT } from '../utilities/books/book';
import { getFailedPhotosMessage } from '../utilities/books/bookMessages';
import { clamp } from '../utilities/clamp';
import { formatCount } from '../utilities/formatCount';

const MIN_TILE_WIDTH = 140;
const MAX_CONTENT_WIDTH = 900;

export default function BookScreen({ navigation, route }) {
    const { bookId } = route.params;
    const { mediaStore } = useServices();
    const { hasSaveFailed, save } = useStoreState('books');
    const { book, items, freeCount, changeBook } = useBook(bookId);
    const queue = usePhotoQueue({
        freeCount,
        hasScenes: book.hasPageScenes,
        onPageSaved: (pageId) => changeBook((current) => addItems(current, [pageId])),
    });
    const selection = useSelectedItem({ items, changeBook });
    const showChoices = useChoiceSheet();
    const columnCount = clamp(Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH), 3, 5);
    const isEmpty = items.length === 0;

    const openPicker = (source) => navigation.navigate('AddBookPages', { bookId, source });
    const sourceChoices = [
        {
            label: 'Photos',
            description: `Pick up to ${MAX_PICKED_PHOTO_COUNT} at once`,
            icon: 'image-multiple-outline',
            onSelect: queue.addPhotos,
        },
        {
            label: 'My Pages',
            description: 'Pages you have made',
            icon: 'palette-outline',
            onSelect: () => openPicker('pages'),
        },
        {
            label: 'Library',
            description: 'Ready-made pages',
            icon: 'book-open-page-variant-outline',
            onSelect: () => openPicker('library'),
        },
    ];

    return (
        <Screen title="Coloring book" onBack={navigation.goBack}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                automaticallyAdjustKeyboardInsets
                contentContainerStyle={styles.content}
            >
                {hasSaveFailed && <SaveFailureBanner onRetry={save} />}
                <CoverEditor book={book} onChange={(changes) => changeBook(() => changes)} />
                <View style={styles.sectionTitle}>
                    <AppText role="heading" variant="heading">
                        {isEmpty ? 'Add pages' : formatCount(items.length, 'page')}
                    </AppText>
                    {!isEmpty && (
                        <Button
                            variant="text"
                            icon="plus"
                            label={freeCount > 0 ? 'Add pages' : 'Book is full'}
                            isDisabled={freeCount === 0 || queue.isPending}
                            onPress={() => showChoices('Add pages from', sourceChoices)}
                        />
                    )}
                </View>
                {queue.failedPhotos.length > 0 && (
                    <Banner
                        tone="error"
                        message={getFailedPhotosMessage(queue.failedPhotos)}
                        actionLabel={queue.isPending ? undefined : 'Try again'}
                        onAction={queue.retryFailedPhotos}
                        onDismiss={queue.dismissFailedPhotos}
                    />
                )}
                {isEmpty && queue.waitingPhotos.length === 0 ? (
                    <PageSources choices={sourceChoices} />
                ) : (
                    <BookPages
                        items={items}
                        waitingPhotos={queue.waitingPhotos}
                        columnCount={columnCount}
                        selectedId={selection.selectedId}
                        onToggle={selection.toggleId}
                        mediaStore={mediaStore}
                    />
                )}
                {!isEmpty && (
                    <AppText variant="caption" color={colors.secondaryText} isCentered>
                        Tap a page to move, adjust or remove it.
                    </AppText>
                )}
                <Card style={styles.sceneOption}>
                    <ToggleRow
                        label="Scenes around new photos"
                        value={book.hasPageScenes}
                        isDisabled={queue.isPending}
                        onChange={(hasPageScenes) => changeBook(() => ({ hasPageScenes }))}
                    />
                </Card>
            </ScrollView>
            <Panel>
                <BookFooter
                    pageActions={selection.actions}
                    queue={queue}
                    isEmpty={isEmpty}
                    onPrint={() => navigation.navigate('Print', { bookId })}
                />
            </Panel>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: spacing.md, padding: spacing.lg },
    sceneOption: { paddingVertical: spacing.xs },
    sectionTitle: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginBottom: -spacing.sm,
    },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../components/Banner';
import ItemImage from '../components/books/ItemImage';
import Button from '../components/Button';
import PageGrid from '../components/pages/PageGrid';
import Panel from '../components/Panel';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import StateView from '../components/StateView';
import { useBook } from '../hooks/books/useBook';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { spacing } from '../styles/theme';
import { addItems } from '../utilities/books/book';
import { formatCount } from '../utilities/formatCount';
import { listLibraryItems } from '../utilities/pages/library';
import { toggleValue } from '../utilities/toggleValue';

const SOURCE_OPTIONS = [
    { value: 'pages', label: 'My Pages' },
    { value: 'library', label: 'Library' },
];

function listSourceItems(source, pages) {
    return source === 'pages'
        ? pages.map((page) => ({ id: page.id, title: page.title, page }))
        : listLibraryItems('all').map((libraryItem) => ({ id: libraryItem.id, title: libraryItem.title, libraryItem }));
}

export default function AddBookPagesScreen({ navigation, route }) {
    const { mediaStore } = useServices();
    const pages = useStoreState('pages', (state) => state.pages);
    const { book, freeCount, changeBook } = useBook(route.params.bookId);
    const [source, setSource] = useState(route.params.source);
    const [selectedIds, setSelectedIds] = useState([]);
    const isOverLimit = selectedIds.length > freeCount;

    const toggleId = (id) => setSelectedIds((ids) => toggleValue(ids, id));

    function addPages() {
        changeBook((current) => addItems(current, selectedIds));
        navigation.goBack();
    }

    return (
        <Screen title="Add pages" onBack={navigation.goBack}>
            <SegmentedControl
                label="Source"
                options={SOURCE_OPTIONS}
                value={source}
                onChange={setSource}
                style={styles.sources}
            />
            <PageGrid
                key={source}
                items={listSourceItems(source, pages).filter(({ id }) => !book.itemIds.includes(id))}
                renderImage={(item) => <ItemImage item={item} mediaStore={mediaStore} />}
                selection={{ isSelecting: true, selectedIds, toggleId, selectIds: (ids) => ids.forEach(toggleId) }}
                emptyState={
                    <StateView
                        icon="flower-tulip-outline"
                        title="No other pages yet"
                        message="Pages that you make or color will show here."
                        actionLabel="Browse the Library"
                        onAction={() => setSource('library')}
                    />
                }
            />
            <Panel>
                {isOverLimit && (
                    <Banner tone="error" message={`This book has room for ${formatCount(freeCount, 'more page')}.`} />
                )}
                <Button
                    label={selectedIds.length > 0 ? `Add ${formatCount(selectedIds.length, 'page')}` : 'Choose pages'}
                    isDisabled={selectedIds.length === 0 || isOverLimit}
                    onPress={addPages}
                />
            </Panel>
        </Screen>
    );
}

const styles = StyleSheet.create({
    sources: { alignSelf: 'center', marginTop: spacing.md, marginBottom: spacing.xs },
});

import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../styles/theme';
import PageTile from './PageTile';
import SelectionBar from './SelectionBar';

const MIN_TILE_WIDTH = 210;
const CELL_PADDING = spacing.md / 2;
const NO_SELECTION = { isSelecting: false, selectedIds: [] };

/**
 * A grid of `items` (`{ id, title, caption, status, startedPage }`) that mounts only the rows near the viewport.
 * `selection` is the result of useSelection, `onPrint` and `onDelete` receive the selected ids, and `onContinue` an
 * item's `startedPage`. All four are optional.
 */
export default function PageGrid({
    items,
    renderImage,
    selection = NO_SELECTION,
    onOpen,
    onShowActions,
    onContinue,
    onPrint,
    onDelete,
    header,
    footer,
    emptyState,
}) {
    const listRef = useRef(null);
    useScrollToTop(listRef);
    const columnCount = Math.max(2, Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH));
    const { isSelecting, selectedIds, selectIds, toggleId } = selection;
    const itemIds = items.map(({ id }) => id);
    const areAllSelected = itemIds.every((id) => selectedIds.includes(id));

    const renderItem = ({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <PageTile
                title={item.title}
                caption={item.caption}
                image={renderImage(item)}
                isFinished={item.status === 'finished'}
                isSelecting={isSelecting}
                isSelected={selectedIds.includes(item.id)}
                onPress={() => (isSelecting ? toggleId(item.id) : onOpen(item))}
                onLongPress={selectIds && (() => selectIds([item.id]))}
                onContinue={item.startedPage && (() => onContinue(item.startedPage))}
                onShowActions={onShowActions && (() => onShowActions(item))}
            />
        </View>
    );

    return (
        <>
            <FlatList
                ref={listRef}
                key={columnCount}
                testID="page-grid"
                data={items}
                renderItem={renderItem}
                numColumns={columnCount}
                initialNumToRender={4}
                windowSize={5}
                ListHeaderComponent={header}
                ListHeaderComponentStyle={styles.cell}
                ListFooterComponent={footer}
                ListEmptyComponent={emptyState}
                contentContainerStyle={styles.content}
            />
            {isSelecting && onPrint && (
                <SelectionBar
                    selectedCount={selectedIds.length}
                    areAllSelected={areAllSelected}
                    onToggleAll={() => (areAllSelected ? itemIds.forEach(toggleId) : selectIds(itemIds))}
                    onPrint={() => onPrint(selectedIds)}
                    onDelete={onDelete && (() => onDelete(selectedIds))}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.md },
    cell: { padding: CELL_PADDING },
});

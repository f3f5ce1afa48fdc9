import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { removeItem, swapItems } from '../../utilities/books/book';
import { useBackHandler } from '../useBackHandler';

/** The selected one of a book's `items`. `actions` is null without a selection, and holds null where one does not apply. */
export function useSelectedItem({ items, changeBook }) {
    const navigation = useNavigation();
    const { replacement } = useRoute().params;
    const [selectedId, selectId] = useState(null);
    const index = items.findIndex(({ id }) => id === selectedId);
    useBackHandler(index >= 0, () => selectId(null));

    // Adjust saves a new page and returns here with both ids.
    const replacePage = useEffectEvent(({ oldPageId, newPageId }) => {
        changeBook((book) => swapItems(book, oldPageId, newPageId));
        navigation.setParams({ replacement: undefined });
    });
    useEffect(() => {
        if (replacement) {
            replacePage(replacement);
        }
    }, [replacement]);

    function adjustPage({ id: pageId, photoPath, recipePath }) {
        if (photoPath && recipePath) {
            navigation.navigate('Adjust', { pageId, returnTo: 'Book' });
        } else {
            navigation.navigate('EditLines', { pageId });
        }
    }

    const createMove = (neighbor) =>
        neighbor ? () => changeBook((book) => swapItems(book, selectedId, neighbor.id)) : null;
    const page = items[index]?.page;
    const actions = {
        onMoveEarlier: createMove(items[index - 1]),
        onMoveLater: createMove(items[index + 1]),
        onAdjust: page ? () => adjustPage(page) : null,
        onRemove() {
            changeBook((book) => removeItem(book, selectedId));
            selectId(null);
        },
        onDone: () => selectId(null),
    };
    return {
        selectedId,
        toggleId: (id) => selectId(id === selectedId ? null : id),
        actions: index >= 0 ? actions : null,
    };
}

import { useNavigation } from '@react-navigation/native';
import { useStoreState } from '../useStoreState';
import { useNewBook } from './useNewBook';

/** Returns the `{ label, onPress }` of the control that opens the user's books, or their first one. */
export function useBooksEntry() {
    const navigation = useNavigation();
    const openNewBook = useNewBook();
    const hasNoBooks = useStoreState('books', ({ books, hasLoadFailed }) => books.length === 0 && !hasLoadFailed);
    return hasNoBooks
        ? { label: 'Make a book', onPress: openNewBook }
        : { label: 'My Books', onPress: () => navigation.navigate('Books') };
}

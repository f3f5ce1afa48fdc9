import { View } from 'react-native';
import CoverImage from '../components/books/CoverImage';
import ItemImage from '../components/books/ItemImage';
import SaveFailureBanner from '../components/books/SaveFailureBanner';
import Button from '../components/Button';
import PageGrid from '../components/pages/PageGrid';
import Panel from '../components/Panel';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import { useNewBook } from '../hooks/books/useNewBook';
import { useAction } from '../hooks/useAction';
import { useChoiceSheet } from '../hooks/useChoiceSheet';
import { useDialog } from '../hooks/useDialog';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { listBookItems } from '../utilities/books/book';
import { getBookTitle } from '../utilities/books/bookTitle';

const RESET_QUESTION = {
    title: 'Start again without these books?',
    message: 'Their pages stay in My Pages. If you have a backup, restore it afterwards to get the books back.',
    confirmLabel: 'Start again',
    isDestructive: true,
};

function UnreadableBooks() {
    const { isRecordDamaged, load, reset } = useStoreState('books');
    const { confirm } = useDialog();
    const [resetBooks] = useAction(async () => (await confirm(RESET_QUESTION)) && reset());
    return (
        <StateView
            icon="book-alert-outline"
            title="We couldn’t load your books"
            message="Their pages are safe in My Pages."
            actionLabel="Try again"
            onAction={load}
        >
            {isRecordDamaged && <Button variant="text" label="Remove the damaged books" onPress={() => resetBooks()} />}
        </StateView>
    );
}

export default function BooksScreen({ navigation }) {
    const { mediaStore } = useServices();
    const { books, hasLoadFailed, hasSaveFailed, save, deleteBook } = useStoreState('books');
    const pages = useStoreState('pages', (state) => state.pages);
    const { confirm } = useDialog();
    const showChoices = useChoiceSheet();
    const openNewBook = useNewBook();

    async function confirmDeletion({ id, title }) {
        const message = `“${title}” will be gone for good. Its pages stay in My Pages.`;
        if (await confirm({ title: 'Delete this book?', message, confirmLabel: 'Delete book', isDestructive: true })) {
            deleteBook(id);
        }
    }

    function showActions(book) {
        const printChoice = {
            label: 'Print',
            icon: 'printer-outline',
            onSelect: () => navigation.navigate('Print', { bookId: book.id }),
        };
        showChoices(book.title, [
            ...(book.firstItem ? [printChoice] : []),
            { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onSelect: () => confirmDeletion(book) },
        ]);
    }

    const renderImage = (book) =>
        book.coverSceneId ? (
            <CoverImage book={book} />
        ) : (
            book.firstItem && <ItemImage item={book.firstItem} mediaStore={mediaStore} />
        );

    return (
        <Screen title="My Books" onBack={navigation.goBack}>
            <PageGrid
                items={books.map((book) => ({
                    ...book,
                    title: getBookTitle(book),
                    firstItem: listBookItems(book, pages)[0],
                }))}
                renderImage={renderImage}
                onOpen={({ id }) => navigation.navigate('Book', { bookId: id })}
                onShowActions={showActions}
                header={<View>{hasSaveFailed && <SaveFailureBanner onRetry={save} />}</View>}
                emptyState={
                    hasLoadFailed ? (
                        <UnreadableBooks />
                    ) : (
                        <StateView
                            icon="book-heart-outline"
                            title="No books yet"
                            message="Turn a handful of photos into a coloring book with its own cover."
                        />
                    )
                }
            />
            {!hasLoadFailed && (
                <Panel>
                    <Button icon="book-plus-outline" label="Make a book" onPress={openNewBook} />
                </Panel>
            )}
        </Screen>
    );
}

import { getBookWarning } from '../../utilities/books/bookMessages';
import { useAction } from '../useAction';
import { useDialog } from '../useDialog';
import { useStoreState } from '../useStoreState';

const FAILURE_MESSAGE = { title: 'We couldn’t finish deleting', message: 'Please try again.' };

function getQuestion(pages) {
    if (pages.length === 1) {
        const message = `“${pages[0].title}” and its coloring will be gone for good.`;
        return { title: 'Delete this page?', message, confirmLabel: 'Delete page' };
    }
    const message = 'These pages and their coloring will be gone for good.';
    return { title: `Delete ${pages.length} pages?`, message, confirmLabel: `Delete ${pages.length} pages` };
}

/** Returns `confirmDeletion(pages)`, which asks first, and calls the optional `onDeleted` once all are gone. */
export function useDeletePages(onDeleted) {
    const { confirm } = useDialog();
    const books = useStoreState('books', (state) => state.books);
    const deletePage = useStoreState('pages', (state) => state.deletePage);
    const [deletePages] = useAction(
        async (pageIds) => {
            await Promise.all(pageIds.map(deletePage));
            onDeleted?.();
        },
        { failureMessage: FAILURE_MESSAGE },
    );

    return async function confirmDeletion(pages) {
        const pageIds = pages.map(({ id }) => id);
        const question = getQuestion(pages);
        const message = `${question.message} ${getBookWarning(books, pageIds)}`.trim();
        if (await confirm({ ...question, message, isDestructive: true })) {
            deletePages(pageIds);
        }
    };
}

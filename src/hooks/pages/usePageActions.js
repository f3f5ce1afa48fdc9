import { useNavigation } from '@react-navigation/native';
import { getBookWarning } from '../../utilities/books/bookMessages';
import { useAction } from '../useAction';
import { useChoiceSheet } from '../useChoiceSheet';
import { useDialog } from '../useDialog';
import { useStoreState } from '../useStoreState';

/** Returns `showPageActions(page)`, the action sheet of one saved page. */
export function usePageActions({ onRename }) {
    const navigation = useNavigation();
    const showChoices = useChoiceSheet();
    const { confirm } = useDialog();
    const books = useStoreState('books', (state) => state.books);
    const [deletePage] = useAction(
        useStoreState('pages', (state) => state.deletePage),
        { failureMessage: { title: 'We couldn’t delete this page', message: 'Please try again.' } },
    );

    async function confirmDeletion(page) {
        const isConfirmed = await confirm({
            title: 'Delete this page?',
            message: `“${page.title}” and its coloring will be gone for good. ${getBookWarning(books, page.id)}`.trim(),
            confirmLabel: 'Delete page',
            isDestructive: true,
        });
        if (isConfirmed) {
            await deletePage(page.id);
        }
    }

    return (page) =>
        showChoices(page.title, [
            { label: 'Rename', icon: 'pencil-outline', onSelect: () => onRename(page) },
            {
                label: 'Edit lines',
                icon: 'draw',
                onSelect: () => navigation.navigate('EditLines', { pageId: page.id }),
            },
            ...(page.photoPath && page.recipePath
                ? [
                      {
                          label: 'Adjust a copy',
                          icon: 'tune-variant',
                          onSelect: () => navigation.navigate('Adjust', { pageId: page.id }),
                      },
                  ]
                : []),
            {
                label: 'Print',
                icon: 'printer-outline',
                onSelect: () => navigation.navigate('Print', { pageIds: [page.id] }),
            },
            {
                label: 'Share',
                icon: 'export-variant',
                onSelect: () => navigation.navigate('Share', { pageId: page.id }),
            },
            { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onSelect: () => confirmDeletion(page) },
        ]);
}

import { useNavigation } from '@react-navigation/native';
import { useSharePage } from '../print/useSharePage';
import { useAction } from '../useAction';
import { useChoiceSheet } from '../useChoiceSheet';
import { useDialog } from '../useDialog';
import { useStoreState } from '../useStoreState';

/** Returns `showPageActions(page)`, the action sheet of one saved page. */
export function usePageActions({ onRename }) {
    const navigation = useNavigation();
    const showChoices = useChoiceSheet();
    const sharePage = useSharePage();
    const { confirm } = useDialog();
    const [deletePage] = useAction(
        useStoreState('pages', (state) => state.deletePage),
        { failureMessage: { title: 'We couldn’t delete this page', message: 'Please try again.' } },
    );

    async function confirmDeletion(page) {
        const isConfirmed = await confirm({
            title: 'Delete this page?',
            message: `“${page.title}” and its coloring will be gone for good.`,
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
                label: 'Print',
                icon: 'printer-outline',
                onSelect: () => navigation.navigate('Print', { pageIds: [page.id] }),
            },
            { label: 'Share', icon: 'export-variant', onSelect: () => sharePage(page.id) },
            { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onSelect: () => confirmDeletion(page) },
        ]);
}

import { useNavigation } from '@react-navigation/native';
import { useChoiceSheet } from '../useChoiceSheet';
import { useStoreState } from '../useStoreState';
import { useDeletePages } from './useDeletePages';
import { useOpenCopy } from './useOpenCopy';

const COPY_FAILURE = {
    title: 'We couldn’t make a copy',
    message: 'This page may be damaged, or your device may be low on storage.',
};

/** Returns `showPageActions(page)`, the action sheet of one saved page. */
export function usePageActions({ onRename }) {
    const navigation = useNavigation();
    const showChoices = useChoiceSheet();
    const confirmDeletion = useDeletePages();
    const { readLineArt, readPhoto, readRecipe } = useStoreState('pages');
    const [openBlankCopy] = useOpenCopy(
        async ({ id, title, source, libraryItemId, filter }) => ({
            title,
            source,
            libraryItemId,
            filter,
            lineArt: await readLineArt(id),
            photo: await readPhoto(id),
            recipe: await readRecipe(id),
        }),
        COPY_FAILURE,
    );

    return (page) =>
        showChoices(page.title, [
            { label: 'Color again', icon: 'palette-outline', onSelect: () => openBlankCopy(page) },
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
            {
                label: 'Delete',
                icon: 'trash-can-outline',
                isDestructive: true,
                onSelect: () => confirmDeletion([page]),
            },
        ]);
}

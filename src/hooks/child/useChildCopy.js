import { useCreatePage } from '../pages/useCreatePage';
import { useStores } from '../useStores';

/** Returns `getChildCopy(picture)`, which resolves to the child's page for a picture, and creates it if necessary. */
export function useChildCopy() {
    const { childMode, pages } = useStores();
    const createPage = useCreatePage();

    async function loadFields({ id, title, libraryItem, page }) {
        if (libraryItem) {
            return { title, source: 'library', libraryItemId: id, lineArt: libraryItem.loadLineArt() };
        }
        const { source, libraryItemId, filter } = page;
        return { title, source, libraryItemId, filter, lineArt: await pages.getState().readLineArt(page.id) };
    }

    return async function getChildCopy(picture) {
        if (picture.copy) {
            return picture.copy;
        }
        const copy = await createPage(await loadFields(picture));
        await childMode.getState().addCopy(copy, picture.id);
        return copy;
    };
}

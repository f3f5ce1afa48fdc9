import * as skia from '@shopify/react-native-skia';
import { encodeSource } from '../../graphics/editing/encodeSource';
import { normalizeLettering } from '../../graphics/lettering';
import { formatPhotoTitle } from '../../utilities/create/photoTitle';
import { useCreatePage } from '../pages/useCreatePage';

/** Returns `saveDraft(drafter, recipe)`, which drafts the page if necessary and resolves to its new record. */
export function useSaveDraft() {
    const createPage = useCreatePage();

    return async function saveDraft(drafter, recipe) {
        const { lineArt, layout } = await drafter.draftPage(recipe);
        return createPage({
            title: normalizeLettering(recipe.lettering) || formatPhotoTitle(new Date()),
            source: 'photo',
            filter: recipe.filter,
            lineArt,
            ...(await encodeSource(skia, drafter.photo, { recipe, layout })),
        });
    };
}

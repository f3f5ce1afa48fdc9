import { useMemo, useState } from 'react';
import { hasUnsavedWork } from '../../utilities/create/recipe';
import { useDraftedPage } from './useDraftedPage';
import { useDraftSource } from './useDraftSource';

/**
 * The unsaved page made from `source`, which is `{ photo }` or `{ pageId }`: its recipe and the page that this gives.
 * It neither navigates nor saves, and a picked photo needs no signed-in user.
 */
export function usePageDraft(source) {
    const { status, drafter, initialRecipe } = useDraftSource(source);
    const [changes, setChanges] = useState({});
    const recipe = useMemo(() => ({ ...initialRecipe, ...changes }), [initialRecipe, changes]);
    const { hasFailed, ...draftedPage } = useDraftedPage(drafter, recipe);

    return {
        ...draftedPage,
        status: hasFailed ? 'unconvertible' : status,
        drafter,
        image: drafter?.photo.image,
        recipe,
        hasUnsavedWork: hasUnsavedWork(recipe, initialRecipe),
        /** `getChanges(recipe)` returns the fields to replace. */
        updateRecipe: (getChanges) =>
            setChanges((current) => ({ ...current, ...getChanges({ ...initialRecipe, ...current }) })),
    };
}

import * as skia from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { createDrafter } from '../../graphics/editing/drafter';
import { decodeImage } from '../../graphics/page/decodeImage';
import { loadPhoto } from '../../graphics/photo/loadPhoto';
import { isPhotoTooLarge } from '../../utilities/create/photoLimits';
import { DEFAULT_RECIPE } from '../../utilities/create/recipe';
import { storedRecipeSchema } from '../../utilities/create/storedRecipeSchema';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useLoadedResource } from './useLoadedResource';

function createAppDrafter({ inference, crashReporter }, photo) {
    return createDrafter(skia, photo, { inference, onInferenceError: crashReporter.reportError });
}

/** Resolves to a drafter that the caller disposes of. Rejects if `pickedPhoto` is too large or unreadable. */
export async function openDrafter(services, pickedPhoto) {
    if (isPhotoTooLarge(pickedPhoto)) {
        throw new RangeError(`pickedPhoto is too large: ${pickedPhoto.width} x ${pickedPhoto.height} pixels`);
    }
    return createAppDrafter(services, await loadPhoto(skia, services.photoDecoder, pickedPhoto));
}

async function openPickedPhoto(services, pickedPhoto) {
    const drafter = await openDrafter(services, pickedPhoto);
    return { drafter, recipe: DEFAULT_RECIPE, dispose: drafter.dispose };
}

async function openStoredPhoto(services, { readPhoto, readRecipe }, pageId) {
    const recipe = { ...DEFAULT_RECIPE, ...storedRecipeSchema.parse(await readRecipe(pageId)) };
    const drafter = createAppDrafter(services, { image: decodeImage(skia, await readPhoto(pageId)) });
    return { drafter, recipe, dispose: drafter.dispose };
}

/**
 * Opens the picked `photo`, or the photo and recipe stored with the page `pageId`. `status` is loading, ready,
 * tooLarge, unreadable or unreadableCopy.
 */
export function useDraftSource({ photo, pageId }) {
    const services = useServices();
    const { pages } = useStores();
    const loadSource = useCallback(
        () => (photo ? openPickedPhoto(services, photo) : openStoredPhoto(services, pages.getState(), pageId)),
        [services, pages, photo, pageId],
    );
    const { status, resource } = useLoadedResource(loadSource);

    function getFailureStatus() {
        if (!photo) {
            return 'unreadableCopy';
        }
        return isPhotoTooLarge(photo) ? 'tooLarge' : 'unreadable';
    }

    return {
        status: status === 'failed' ? getFailureStatus() : status,
        drafter: resource?.drafter,
        initialRecipe: resource?.recipe ?? DEFAULT_RECIPE,
    };
}

import * as skia from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { parseLineArt } from '../../graphics/drawing/parseLineArt';
import { applyLineEdits } from '../../graphics/editing/applyLineEdits';
import { createEditCache } from '../../graphics/editing/editCache';
import { decodeImage } from '../../graphics/page/decodeImage';
import { storedRecipeSchema } from '../../utilities/create/storedRecipeSchema';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useLoadedResource } from './useLoadedResource';

async function readSource({ readRecipe, readPhoto }, pageId) {
    const storedRecipe = await readRecipe(pageId);
    if (!storedRecipe) {
        return null;
    }
    return { recipe: storedRecipeSchema.parse(storedRecipe), image: decodeImage(skia, await readPhoto(pageId)) };
}

async function readEditablePage(pagesState, pageId, onSourceError) {
    const lineArt = await pagesState.readLineArt(pageId);
    const savedDrawing = parseLineArt(lineArt);
    const colorLayerBytes = await pagesState.readColorLayer(pageId);
    const colorLayer = colorLayerBytes && decodeImage(skia, colorLayerBytes);
    // The lines can be edited without the photo.
    const source = await readSource(pagesState, pageId).catch(onSourceError);
    return {
        id: pageId,
        isInverted: pagesState.pages.find(({ id }) => id === pageId).filter.invert,
        getDrawing: createEditCache(savedDrawing, (drawing, edits) =>
            applyLineEdits(drawing, edits, source?.recipe.layout.frame),
        ),
        colorLayer,
        recipe: source?.recipe,
        image: source?.image,
        dispose: () => [colorLayer, source?.image].forEach((image) => image?.dispose()),
    };
}

/** Loads a saved page for Edit lines, as useLoadedResource does. Only a photo page has a `recipe` and an `image`. */
export function useEditablePage(pageId) {
    const { crashReporter } = useServices();
    const { pages } = useStores();
    const loadPage = useCallback(
        () => readEditablePage(pages.getState(), pageId, crashReporter.reportError),
        [pages, pageId, crashReporter],
    );
    return useLoadedResource(loadPage);
}

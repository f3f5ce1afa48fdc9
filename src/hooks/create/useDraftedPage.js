import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../useServices';

/** Lettering is drawn after a pause in typing, because drawing it blocks the JavaScript thread. */
const TYPING_DEBOUNCE_MS = 300;

/** Drafts a page each time `recipe` changes. While `isUpdating`, `page` is that of an earlier recipe, or null. */
export function useDraftedPage(drafter, recipe) {
    const { crashReporter } = useServices();
    const [lastResult, setLastResult] = useState(null);
    const [progress, setProgress] = useState(0);
    const [hasFailed, setHasFailed] = useState(false);
    const result = lastResult?.drafter === drafter ? lastResult : null;
    const getDelayMs = useEffectEvent(() =>
        result && result.recipe.lettering !== recipe.lettering ? TYPING_DEBOUNCE_MS : 0,
    );

    useEffect(() => {
        if (!drafter || hasFailed) {
            return undefined;
        }
        const abortController = new AbortController();
        const { signal } = abortController;

        async function updatePage() {
            try {
                const page = await drafter.draftPage(recipe, { signal, onProgress: setProgress });
                // Results arrive in order, so a superseded one is still the newest while a slider moves.
                if (page) {
                    setLastResult({ drafter, recipe, page });
                }
            } catch (error) {
                crashReporter.reportError(error);
                setHasFailed(true);
            }
        }

        const timer = setTimeout(updatePage, getDelayMs());
        return () => {
            clearTimeout(timer);
            abortController.abort();
        };
    }, [drafter, recipe, hasFailed, crashReporter]);

    return {
        page: result?.page ?? null,
        isUpdating: result?.recipe !== recipe,
        progress,
        hasFailed,
        retryConversion: () => setHasFailed(false),
    };
}

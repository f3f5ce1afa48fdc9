import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { yieldToEventLoop } from '../../scheduling/yieldToEventLoop';
import { useCancellableAction } from '../useCancellableAction';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';
import { createShareFormats } from './shareFormats';

// `style` and `hasFrame` apply to the cut file.
const DEFAULT_OPTIONS = { format: 'picture', style: 'lines', hasFrame: true };
const FAILURE_MESSAGE = { title: 'We couldn’t share this page', message: 'Your page is safe. Please try again.' };

/** The options, the preview query and the action of sharing one saved page. */
export function useShare(pageId) {
    const { imageEncoder, sharing } = useServices();
    const pagesState = useStoreState('pages');
    const { paper } = useStoreState('printSettings');
    const [page] = useState(() => pagesState.pages.find(({ id }) => id === pageId));
    const [formats] = useState(() => createShareFormats({ page, pagesState, paper, imageEncoder }));
    const [options, setOptions] = useState(DEFAULT_OPTIONS);
    const format = formats[options.format];

    const preview = useQuery({
        queryKey: ['sharePreview', useId(), options],
        queryFn: () => yieldToEventLoop().then(() => format.loadPreview(options)),
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
    });

    const [startSharing, preparation] = useCancellableAction(
        async (_input, { reportProgress }) => {
            await reportProgress(0);
            const { fileName, bytes } = await format.createFile(options, reportProgress);
            await reportProgress(1);
            await sharing.shareFile(fileName, bytes);
        },
        { failureMessage: FAILURE_MESSAGE },
    );

    function changeOptions(changes) {
        // Only the file that the preview shows may be shared.
        preparation.cancelAction();
        setOptions({ ...options, ...changes });
    }

    return { page, options, changeOptions, preview, preparation, shareFile: () => startSharing() };
}

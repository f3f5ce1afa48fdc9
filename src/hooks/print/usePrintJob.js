import * as skia from '@shopify/react-native-skia';
import { useCallback, useState } from 'react';
import { createJobPdf, createSheetPreview } from '../../graphics/print/printOutput';
import { getFileName } from '../../utilities/print/fileName';
import { listSheets } from '../../utilities/print/listSheets';
import { DEFAULT_COPY_OPTIONS, DEFAULT_SHEET_OPTIONS, getLimitMessage } from '../../utilities/print/printJob';
import { useCancellableAction } from '../useCancellableAction';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useStoreState } from '../useStoreState';
import { getJobContents } from './printSources';

const FAILURE_MESSAGE = { title: 'We couldn’t prepare your pages', message: 'Nothing was printed. Please try again.' };

/**
 * The options and actions of one print job. `params` holds `pageIds`, `libraryItemIds` or `bookId`, and may
 * preset `isColored`.
 */
export function usePrintJob(params) {
    const { printer, sharing } = useServices();
    const stores = useStores();
    const { paper, setPaper, countSentJob } = useStoreState('printSettings');
    const [{ title, sources }] = useState(() => getJobContents(stores, params));
    const [sheetOptions, setSheetOptions] = useState({
        ...DEFAULT_SHEET_OPTIONS,
        isColored: Boolean(params.isColored),
        isPortraitOnly: 'bookId' in params,
    });
    const [copyOptions, setCopyOptions] = useState(DEFAULT_COPY_OPTIONS);

    const options = { ...sheetOptions, ...copyOptions, paper };
    const sheets = listSheets(sources.length, options);
    const coloredPageCount = sources.filter(({ hasColor }) => options.isColored && hasColor).length;

    const loadPreview = useCallback(
        (sheetSources) => createSheetPreview(skia, sheetSources, { ...sheetOptions, paper }),
        [sheetOptions, paper],
    );

    const [runJob, preparation] = useCancellableAction(
        async (sendFile, { reportProgress }) => {
            const bytes = await createJobPdf(skia, { title, sources, options }, reportProgress);
            await reportProgress(1);
            await sendFile(getFileName(title, 'pdf'), bytes);
            countSentJob();
        },
        { failureMessage: FAILURE_MESSAGE },
    );

    return {
        sources,
        sheets,
        options,
        setPaper,
        changeSheetOptions: (changes) => setSheetOptions((currentOptions) => ({ ...currentOptions, ...changes })),
        changeCopyOptions: (changes) => setCopyOptions((currentOptions) => ({ ...currentOptions, ...changes })),
        limitMessage: getLimitMessage({ sheetCount: sheets.length, coloredPageCount }),
        loadPreview,
        preparation,
        print: () => runJob(printer.print),
        savePdf: () => runJob(sharing.shareFile),
    };
}

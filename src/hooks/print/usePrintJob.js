import { useMemo, useState } from 'react';
import { buildPrintDocument } from '../../graphics/print/printDocument';
import { getFileName } from '../../utilities/print/fileName';
import { getLimitMessage } from '../../utilities/print/printJob';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useStoreState } from '../useStoreState';
import { createLibrarySource, createPageSource } from './printSources';

const waitForRender = () => new Promise((resolve) => setTimeout(resolve));

/** The options and actions of one print job, for either `pageIds` or `libraryItemIds`. `isColored` is the initial style. */
export function usePrintJob({ pageIds, libraryItemIds, isColored = false }) {
    const { printer } = useServices();
    const { pages } = useStores();
    const { paper, setPaper } = useStoreState('printSettings');
    const [jobOptions, setJobOptions] = useState({ isColored, copyCount: 1, hasNameLine: false });
    const [preparedCount, setPreparedCount] = useState(0);
    const sources = useMemo(
        () => libraryItemIds?.map(createLibrarySource) ?? pageIds.map((id) => createPageSource(pages.getState(), id)),
        [libraryItemIds, pageIds, pages],
    );

    const options = { ...jobOptions, paper };
    const title = sources.length === 1 ? sources[0].title : 'Coloring pages';
    const sheetCount = sources.length * options.copyCount;
    const coloredPageCount = sources.filter(({ hasColor }) => hasColor).length;

    const [runJob, { isPending: isPreparing }] = useAction(
        async (sendDocument) => {
            const printPages = [];
            for (const source of sources) {
                setPreparedCount(printPages.length);
                await waitForRender();
                printPages.push(await source.load(options));
            }
            await sendDocument(buildPrintDocument(printPages, { ...options, title }));
        },
        {
            failureMessage: {
                title: 'We couldn’t prepare your pages',
                message: 'Nothing was printed. Please try again.',
            },
        },
    );

    return {
        sources,
        options,
        setPaper,
        changeOptions: (changes) => setJobOptions((currentOptions) => ({ ...currentOptions, ...changes })),
        sheetCount,
        limitMessage: getLimitMessage({ sheetCount, coloredPageCount: options.isColored ? coloredPageCount : 0 }),
        isPreparing,
        preparedCount,
        print: () => runJob((document) => printer.print(document)),
        savePdf: () => runJob((document) => printer.exportPdf(document, getFileName(title, 'pdf'))),
    };
}

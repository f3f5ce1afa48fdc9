import { yieldToEventLoop } from '../../scheduling/yieldToEventLoop';

/** Awaits `processPage(item)` for each of `items` until `signal` aborts. Progress can render between two calls. */
export async function forEachPage(items, { step, signal, onProgress }, processPage) {
    for (const [pageIndex, item] of items.entries()) {
        onProgress({ step, pageIndex, pageCount: items.length });
        await yieldToEventLoop();
        if (signal.aborted) {
            return;
        }
        await processPage(item);
    }
}

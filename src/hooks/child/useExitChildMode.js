import { listChildPages } from '../../utilities/child/childPictures';
import { useServices } from '../useServices';
import { useStores } from '../useStores';

/** Returns `exitChildMode()`, which also removes the copies that the child opened but never colored. */
export function useExitChildMode() {
    const { crashReporter } = useServices();
    const { childMode, pages } = useStores();

    return function exitChildMode() {
        // There is no pages store once the session has ended.
        const childPages = listChildPages(pages?.getState().pages ?? [], childMode.getState().copies);
        childMode.getState().exit(childPages.filter(({ colorLayerPath }) => colorLayerPath !== null));
        for (const { id } of childPages.filter(({ colorLayerPath }) => colorLayerPath === null)) {
            pages.getState().deletePage(id).catch(crashReporter.reportError);
        }
    };
}

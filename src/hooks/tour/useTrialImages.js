import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

/** The `{ pageUri, photoUri }` of the user's trial page, or null. */
export function useTrialImages() {
    const { mediaStore } = useServices();
    const page = useStoreState('trialPage', (state) => state.page);
    return page && { pageUri: mediaStore.getUri(page.thumbPath), photoUri: mediaStore.getUri(page.photoPath) };
}

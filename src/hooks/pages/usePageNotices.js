import { useStoreState } from '../useStoreState';

/** Returns the props of PageNotices. */
export function usePageNotices() {
    const { status, pages, damagedIds, load } = useStoreState('pages');
    const { dismissedIds, dismissNotice } = useStoreState('damageNotice');

    return {
        isListIncomplete: status === 'error' && pages.length > 0,
        damagedCount: damagedIds.filter((pageId) => !dismissedIds.includes(pageId)).length,
        onRetryLoad: load,
        onDismissDamage: () => dismissNotice(damagedIds),
    };
}

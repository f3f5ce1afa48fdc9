import { useAction } from '../useAction';
import { useDialog } from '../useDialog';
import { useStores } from '../useStores';
import { useStoreState } from '../useStoreState';

const SETTING_LABELS = {
    reminder: 'daily reminder',
    appLock: 'app lock',
    palette: 'colors and tools',
    printSettings: 'printing',
    books: 'saved books',
};

const selectHasLoadFailed = (state) => state.hasLoadFailed;

/** `retryLoad` reads the unreadable settings again, and offers to reset those that still cannot be read. */
export function useUnreadableSettings() {
    const stores = useStores();
    const { confirm } = useDialog();
    const loadFailures = [
        useStoreState('reminder', selectHasLoadFailed),
        useStoreState('appLock', selectHasLoadFailed),
        useStoreState('palette', selectHasLoadFailed),
        useStoreState('printSettings', selectHasLoadFailed),
        useStoreState('books', selectHasLoadFailed),
    ];
    const listUnreadable = () => Object.keys(SETTING_LABELS).filter((name) => stores[name].getState().hasLoadFailed);

    async function reloadSettings() {
        await Promise.all(listUnreadable().map((name) => stores[name].getState().load()));
        const labels = listUnreadable().map((name) => SETTING_LABELS[name]);
        if (labels.length === 0) {
            return;
        }
        const isResetConfirmed = await confirm({
            title: 'Reset these settings?',
            message: `We still can’t read your settings for: ${labels.join(', ')}. Your pages are safe.`,
            confirmLabel: 'Reset settings',
            isDestructive: true,
        });
        if (isResetConfirmed) {
            await Promise.all(listUnreadable().map((name) => stores[name].getState().reset()));
        }
    }

    const [retryLoad] = useAction(reloadSettings, {
        failureMessage: { title: 'We couldn’t reset your settings', message: 'Please try again.' },
    });
    return { hasUnreadableSettings: loadFailures.includes(true), retryLoad };
}

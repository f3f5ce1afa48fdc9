import { isRefusal } from '../../utilities/backup/backupMessages';
import { useAction } from '../useAction';
import { useStoreState } from '../useStoreState';

/** Returns `[startBackup, dialogProps]`, where `dialogProps` are those of BackupDialog. */
export function useBackup() {
    const { progress, createBackup, cancelTask } = useStoreState('backup');
    const [startBackup, creation] = useAction(createBackup, { isExpectedError: isRefusal });
    const [shareBackup, sharing] = useAction(({ file }) => file.share());

    function closeDialog() {
        if (sharing.isIdle) {
            creation.data?.file.remove();
        }
        creation.reset();
        sharing.reset();
    }

    return [
        startBackup,
        {
            progress: creation.isPending ? progress : null,
            backup: creation.data,
            error: creation.error,
            shareStatus: sharing.status,
            onCancel: cancelTask,
            onRetry: startBackup,
            onShare: () => shareBackup(creation.data),
            onClose: closeDialog,
        },
    ];
}

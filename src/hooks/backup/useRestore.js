import { isRefusal } from '../../utilities/backup/backupMessages';
import { useAction } from '../useAction';
import { useStoreState } from '../useStoreState';

/** Returns `[startRestore, dialogProps]`, where `dialogProps` are those of RestoreDialog. */
export function useRestore() {
    const { progress, restoreFromFile, cancelTask } = useStoreState('backup');
    const [startRestore, { isPending, data, error, reset }] = useAction(restoreFromFile, {
        isExpectedError: isRefusal,
    });

    return [
        startRestore,
        { progress: isPending ? progress : null, result: data, error, onCancel: cancelTask, onClose: reset },
    ];
}

import { describeRestore, describeRestoreError } from '../../utilities/backup/backupMessages';
import Dialog from '../Dialog';
import { getProgressDialogProps } from './progressDialogProps';

/** Shows `progress`, then `error` or `result`. */
export default function RestoreDialog({ progress, result, error, onCancel, onClose }) {
    const closeProps = { actions: [{ label: 'OK', onPress: onClose }], onDismiss: onClose };

    if (progress) {
        return <Dialog title="Restoring your pages" {...getProgressDialogProps(progress, onCancel)} />;
    }
    if (error) {
        return <Dialog icon="file-alert-outline" {...describeRestoreError(error)} {...closeProps} />;
    }
    if (result) {
        return (
            <Dialog icon={result.isCancelled ? undefined : 'check-bold'} {...describeRestore(result)} {...closeProps} />
        );
    }
    return null;
}

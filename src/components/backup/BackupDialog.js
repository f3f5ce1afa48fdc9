import { describeBackupError, formatFileSize, formatSkippedPages } from '../../utilities/backup/backupMessages';
import { formatCount } from '../../utilities/formatCount';
import Banner from '../Banner';
import Dialog from '../Dialog';
import { getProgressDialogProps } from './progressDialogProps';

/** Shows `progress`, then `error` or the finished `backup`. `shareStatus` is the status of a TanStack mutation. */
export default function BackupDialog({ progress, backup, error, shareStatus, onCancel, onRetry, onShare, onClose }) {
    if (progress) {
        return <Dialog title="Backing up your pages" {...getProgressDialogProps(progress, onCancel)} />;
    }
    if (error) {
        const actions = [
            { label: 'Try again', onPress: onRetry },
            { label: 'Close', variant: 'secondary', onPress: onClose },
        ];
        return (
            <Dialog icon="file-alert-outline" {...describeBackupError(error)} actions={actions} onDismiss={onClose} />
        );
    }
    if (!backup) {
        return null;
    }

    const { pageCount, byteCount, skippedTitles } = backup;
    // The share sheet does not report whether the file was saved, so the dialog stays open after it.
    const actions =
        shareStatus === 'success'
            ? [
                  { label: 'Done', onPress: onClose },
                  { label: 'Save somewhere else', variant: 'secondary', onPress: onShare },
              ]
            : [
                  {
                      label: 'Save backup',
                      icon: 'export-variant',
                      isLoading: shareStatus === 'pending',
                      onPress: onShare,
                  },
                  { label: 'Not now', variant: 'secondary', onPress: onClose },
              ];
    return (
        <Dialog
            icon="archive-check-outline"
            title="Your backup is ready"
            message={
                `${formatCount(pageCount, 'page')}, ${formatFileSize(byteCount)}. Keep it off this device and ` +
                'somewhere private: it includes the photos your pages came from.'
            }
            actions={actions}
            onDismiss={onClose}
        >
            {skippedTitles.length > 0 && <Banner tone="error" message={formatSkippedPages(skippedTitles)} />}
            {shareStatus === 'error' && (
                <Banner tone="error" message="We couldn’t save the backup. Please try again." />
            )}
        </Dialog>
    );
}

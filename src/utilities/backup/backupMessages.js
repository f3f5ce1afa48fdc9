import { formatCount } from '../formatCount';

const MAX_LISTED_TITLE_COUNT = 3;

const REFUSALS = {
    foreign: { title: 'That isn’t a Linnet backup', advice: 'Look for a file whose name starts with “Linnet backup”.' },
    damaged: {
        title: 'This backup is incomplete or damaged',
        advice: 'Try downloading or copying it again, or make a new one on your other device.',
    },
    'newer-version': { title: 'This backup is from a newer Linnet', advice: 'Update the app, then try again.' },
    'too-large': { title: 'This file is too large', advice: 'It holds more than a Linnet backup can.' },
    'unexpected-path': {
        title: 'This backup has been altered',
        advice: 'It holds files that Linnet didn’t put there. Use the backup exactly as it was saved.',
    },
};

export const isRefusal = (error) => error.name === 'BackupError';

export function formatFileSize(byteCount) {
    const megabytes = Math.max(byteCount / 1e6, 0.1);
    return megabytes < 1000 ? `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}

export function formatSkippedPages(titles) {
    const listedTitles = titles.slice(0, MAX_LISTED_TITLE_COUNT).map((title) => `“${title}”`);
    const ending = titles.length > listedTitles.length ? ` and ${titles.length - listedTitles.length} more` : '';
    return `We left out ${formatCount(titles.length, 'page')} that we couldn’t read: ${listedTitles.join(', ')}${ending}.`;
}

export function describeBackupError(error) {
    return {
        title: 'We couldn’t make the backup',
        message: isRefusal(error)
            ? 'A backup holds up to 4 GB. Delete some pages you no longer need, then try again.'
            : 'Your pages are safe. Check that this device has free space, then try again.',
    };
}

export function describeRestoreError(error) {
    if (isRefusal(error)) {
        const { title, advice } = REFUSALS[error.code];
        return { title, message: `${advice} Nothing was changed.` };
    }
    return {
        title: 'We couldn’t finish restoring',
        message: 'Nothing was lost. Check that this device has free space, then restore again to get the rest.',
    };
}

export function describeRestore({ restoredCount, keptCount, isCancelled }) {
    const restoredPages = `${formatCount(restoredCount, 'page')} restored`;
    if (isCancelled) {
        const message = restoredCount > 0 ? `${restoredPages}. Restore again to get the rest.` : 'Nothing was changed.';
        return { title: 'Restore stopped', message };
    }
    if (restoredCount === 0) {
        return { title: 'You’re up to date', message: 'Every page in this backup is already on this device.' };
    }
    const keptPages = keptCount > 0 ? ` We kept ${formatCount(keptCount, 'page')} you already had.` : '';
    return { title: restoredPages, message: `Your artwork is back in My Pages.${keptPages}` };
}

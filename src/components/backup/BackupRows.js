import { formatCount } from '../../utilities/formatCount';
import ListRow from '../ListRow';

/** `pageCount` is null while the pages cannot be listed. */
export default function BackupRows({ pageCount, onBackUp, onRestore }) {
    const isEmpty = pageCount === 0;
    const pagesLabel = pageCount === null ? 'them all' : formatCount(pageCount, 'page');

    return (
        <>
            <ListRow
                icon="archive-arrow-up-outline"
                title="Back up my pages"
                subtitle={isEmpty ? 'No pages to back up yet' : `Save ${pagesLabel} as one file`}
                onPress={isEmpty ? undefined : onBackUp}
            />
            <ListRow
                hasDivider
                icon="backup-restore"
                title="Restore from a backup"
                subtitle="From this or another device"
                onPress={onRestore}
            />
        </>
    );
}

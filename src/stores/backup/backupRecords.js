import { booksRecordType, mergeBooks } from '../../utilities/books/book';
import { mergeStreaks, streakRecordType } from '../../utilities/habit/streak';

/**
 * The persisted slices that a backup holds beside the pages, by their name in userStores.js.
 * `merge(localValues, backupValues)` returns the values to keep, and must give the same result when repeated.
 */
export const BACKUP_RECORDS = {
    books: { recordType: booksRecordType, merge: mergeBooks },
    streak: { recordType: streakRecordType, merge: mergeStreaks },
};

import { mergeBooks } from '../../src/utilities/books/book';
import { addPage, exportArchive, loadProfile, restoreArchive } from '../support/backupSteps';

const OLDER_BOOK = { id: 'party', title: 'Older', updatedAt: '2027-03-13T10:00:00.000Z' };
const NEWER_BOOK = { id: 'party', title: 'Newer', updatedAt: '2027-03-14T10:00:00.000Z' };

test('a backup carries a book to another device once, however often it is restored', async () => {
    const source = await loadProfile();
    const page = await addPage(source);
    const fields = { title: 'Party', coverSceneId: 'space', itemIds: ['songbird', page.id] };
    await source.getState('books').updateBook('party', () => fields);
    const archive = await exportArchive(source);
    const target = await loadProfile();

    await restoreArchive(target, archive);
    await restoreArchive(target, archive);

    expect(target.getState('books').books).toMatchObject([fields]);
});

test.each([
    ['device', NEWER_BOOK, OLDER_BOOK],
    ['backup', OLDER_BOOK, NEWER_BOOK],
])('a restore keeps the later version of a book when the %s has it', (_, localBook, backupBook) => {
    expect(mergeBooks({ books: [localBook] }, { books: [backupBook] })).toEqual({ books: [NEWER_BOOK] });
});

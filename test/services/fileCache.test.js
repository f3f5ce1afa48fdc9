// Runs on the in-memory native module that expo-file-system ships for Jest.
import { File, Paths } from 'expo-file-system';
import { createFileCache } from '../../src/services/fileCache';

afterEach(() => jest.restoreAllMocks());

function createCachedFile(path) {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true, overwrite: true });
    return file;
}

test.each([
    ['ImagePicker/photo.jpg', false],
    ['ImageManipulator/photo.jpg', false],
    ['DocumentPicker/backup.zip', false],
    ['Print/job.pdf', false],
    ['exports/Fox.png', false],
    ['ExponentAsset-font.ttf', true],
])('after removeAllFiles, the existence of %s is %s', async (path, expectedExists) => {
    const file = createCachedFile(path);

    await createFileCache().removeAllFiles();

    expect(file.exists).toBe(expectedExists);
});

test.each([
    [59, true],
    [61, false],
])('after removeOldFiles, the existence of a file %i minutes old is %s', async (ageMinutes, expectedExists) => {
    const file = createCachedFile('exports/print/Fox.pdf');
    jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + ageMinutes * 60_000);

    await createFileCache().removeOldFiles();

    expect(file.exists).toBe(expectedExists);
});

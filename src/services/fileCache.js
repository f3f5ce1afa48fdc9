import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const EXPORT_DIRECTORY = 'exports';
// Expo's packages create the capitalized directories, and swapFiles.js the last entry.
const ENTRY_NAMES = [EXPORT_DIRECTORY, 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print', 'history.swap'];
// A newer file may be in use: an export that another app is uploading, or a photo taken while Android ended this app.
const MAX_FILE_AGE_MS = 60 * 60 * 1000;

const listFiles = (entry) => (entry instanceof Directory ? entry.list().flatMap(listFiles) : [entry]);

async function removeFiles(shouldRemove) {
    Paths.cache
        .list()
        .filter((entry) => ENTRY_NAMES.includes(entry.name))
        .flatMap(listFiles)
        .filter(shouldRemove)
        .forEach((file) => file.delete());
    // expo-image decodes the picked photos, and may keep copies of them.
    await Image.clearDiskCache();
}

/** The user's content in the cache directory: picked photos and backups, PDFs and exports. */
export function createFileCache() {
    return {
        removeOldFiles: () => removeFiles((file) => Date.now() - file.lastModified > MAX_FILE_AGE_MS),
        removeAllFiles: () => removeFiles(() => true),
    };
}

/** The browser keeps picked photos and exports in memory, so there are no files to remove. */
export function createBrowserFileCache() {
    return { removeOldFiles: async () => {}, removeAllFiles: async () => {} };
}

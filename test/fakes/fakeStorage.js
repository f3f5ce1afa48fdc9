/** The part of AsyncStorage that the app uses, in memory. */
export function createFakeStorage() {
    const entries = new Map();
    return {
        entries,
        getItem: async (key) => entries.get(key) ?? null,
        getAllKeys: async () => [...entries.keys()],
        multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
        async setItem(key, value) {
            entries.set(key, value);
        },
        async removeItem(key) {
            entries.delete(key);
        },
        async multiRemove(keys) {
            keys.forEach((key) => entries.delete(key));
        },
    };
}

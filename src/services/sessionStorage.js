const getSecureKey = (key) => key.replace(/[^\w.-]/g, '_');

/**
 * The storage for Firebase Auth's persistence. It keeps the tokens in `secureStorage`, because `storage` is part of
 * the device's backups. Version 1.0.0 kept them in `storage`, and the first read moves them.
 */
export function createSessionStorage({ secureStorage, storage }) {
    async function setItem(key, value) {
        await secureStorage.setItem(getSecureKey(key), value);
        await storage.removeItem(key);
    }

    return {
        setItem,

        async getItem(key) {
            const legacyValue = await storage.getItem(key);
            if (legacyValue !== null) {
                await setItem(key, legacyValue);
            }
            return secureStorage.getItem(getSecureKey(key));
        },

        async removeItem(key) {
            await storage.removeItem(key);
            await secureStorage.removeItem(getSecureKey(key));
        },
    };
}

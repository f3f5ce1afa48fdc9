const SCHEMA_VERSION = 1;

/** Every key of one user starts with `getUserKey(uid, '')`. */
export function getUserKey(uid, name) {
    return `users/${uid}/${name}`;
}

/** Throws when `json` is malformed, has another schemaVersion or does not match the zod `schema`. */
export function parseRecord(json, schema) {
    const { schemaVersion, ...value } = JSON.parse(json);
    if (schemaVersion !== SCHEMA_VERSION) {
        throw new Error(`Stored record has schemaVersion ${schemaVersion}; expected ${SCHEMA_VERSION}`);
    }
    return schema.parse(value);
}

/** One JSON object under one storage key. `read` returns null when the key is absent. */
export function createStoredRecord(storage, key, schema) {
    return {
        async read() {
            const json = await storage.getItem(key);
            return json === null ? null : parseRecord(json, schema);
        },
        write: (value) => storage.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value })),
        remove: () => storage.removeItem(key),
    };
}

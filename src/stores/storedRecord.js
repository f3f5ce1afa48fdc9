// A record type is `{ schema, migrations }`. `schema` is the zod schema of the current version, and `migrations[0]`
// converts version 1 to version 2, `migrations[1]` version 2 to version 3, and so on.
import { DamagedDataError } from '../utilities/damagedDataError';

/** Every key of one user starts with `getUserKey(uid, '')`. */
export function getUserKey(uid, name) {
    return `users/${uid}/${name}`;
}

export function getSchemaVersion({ migrations = [] }) {
    return migrations.length + 1;
}

/** Fields of `value` that the schema does not name are left out. */
export function formatRecord(value, recordType) {
    return JSON.stringify({ schemaVersion: getSchemaVersion(recordType), ...recordType.schema.parse(value) });
}

/** Returns the value at the current version. Throws a DamagedDataError when `json` holds no known version of it. */
export function parseRecord(json, recordType) {
    const { schema, migrations = [] } = recordType;
    const currentVersion = getSchemaVersion(recordType);
    try {
        const { schemaVersion, ...storedValue } = JSON.parse(json);
        if (!(schemaVersion >= 1 && schemaVersion <= currentVersion)) {
            throw new RangeError(`schemaVersion is ${schemaVersion}; expected 1 to ${currentVersion}`);
        }
        return schema.parse(
            migrations.slice(schemaVersion - 1).reduce((value, migrate) => migrate(value), storedValue),
        );
    } catch (cause) {
        throw new DamagedDataError(`Cannot parse a stored record: ${cause.name}`, { cause });
    }
}

/** One record under one storage key. `read` resolves to null when the key is absent. */
export function createStoredRecord(storage, key, recordType) {
    return {
        async read() {
            const json = await storage.getItem(key);
            return json === null ? null : parseRecord(json, recordType);
        },
        write: async (value) => storage.setItem(key, formatRecord(value, recordType)),
        remove: () => storage.removeItem(key),
    };
}

/** Records that each have the key `keyPrefix + id`, so that a write or damage affects no other. */
export function createRecordCollection(storage, keyPrefix, recordType) {
    const listKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

    return {
        /** A damaged record stays in storage. */
        async readAll() {
            const records = [];
            const damagedIds = [];
            for (const [key, json] of await storage.multiGet(await listKeys())) {
                try {
                    records.push(parseRecord(json, recordType));
                } catch {
                    damagedIds.push(key.slice(keyPrefix.length));
                }
            }
            return { records, damagedIds };
        },
        write: async (record) => storage.setItem(keyPrefix + record.id, formatRecord(record, recordType)),
        remove: (id) => storage.removeItem(keyPrefix + id),
    };
}

import { createStoredRecord } from './storedRecord';

/**
 * The part of a store that keeps the fields of the zod `schema` under the storage `key`.
 * `load` and `save` never reject: they report the error and set `hasLoadFailed` or `hasSaveFailed`.
 */
export function createPersistedSlice({ services, key, schema, defaults }, set, get) {
    const record = createStoredRecord(services.storage, key, schema);

    return {
        ...defaults,
        hasLoadFailed: false,
        hasSaveFailed: false,

        async load() {
            try {
                set({ ...(await record.read()), hasLoadFailed: false });
            } catch (error) {
                services.crashReporter.reportError(error);
                set({ hasLoadFailed: true });
            }
        },

        /** `changes` stay in memory when the write fails, so `save()` retries it. */
        async save(changes = {}) {
            set(changes);
            try {
                // Parsing drops the state's other fields.
                await record.write(schema.parse(get()));
                set({ hasLoadFailed: false, hasSaveFailed: false });
            } catch (error) {
                services.crashReporter.reportError(error);
                set({ hasSaveFailed: true });
            }
        },
    };
}

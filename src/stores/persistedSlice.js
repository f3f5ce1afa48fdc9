import { createTaskQueue } from '../scheduling/taskQueue';
import { DamagedDataError } from '../utilities/damagedDataError';
import { createStoredRecord } from './storedRecord';

const LOADED = { hasLoadFailed: false, isRecordDamaged: false };

/**
 * The part of a store that keeps the fields of `schema` under the storage `key`. `schema` and `migrations` form a
 * record type (see storedRecord.js). `load` and `save` never reject: they set `hasLoadFailed` or `hasSaveFailed`.
 */
export function createPersistedSlice({ services, storage, key, schema, migrations, defaults }, set, get) {
    const record = createStoredRecord(storage ?? services.storage, key, { schema, migrations });
    const enqueue = createTaskQueue();
    // The changes made while the record was unreadable. They are applied again on top of the stored values.
    let pendingChanges = [];

    async function writeRecord() {
        try {
            await record.write(get());
            set({ hasSaveFailed: false });
        } catch (error) {
            services.crashReporter.reportError(error);
            set({ hasSaveFailed: true });
        }
    }

    async function readRecord() {
        try {
            set({ ...defaults, ...(await record.read()), ...LOADED });
        } catch (error) {
            services.crashReporter.reportError(error);
            const isRecordDamaged = error instanceof DamagedDataError;
            set({ hasLoadFailed: true, isRecordDamaged, hasSaveFailed: pendingChanges.length > 0 });
            return;
        }
        if (pendingChanges.length > 0) {
            pendingChanges.splice(0).forEach((changes) => set(changes));
            await writeRecord();
        }
    }

    function setStoredValues(values) {
        pendingChanges = [];
        set({ ...values, ...LOADED, hasSaveFailed: false });
    }

    return {
        ...defaults,
        ...LOADED,
        hasSaveFailed: false,

        load: () => enqueue(readRecord),

        /**
         * `changes` is an object, or `(state) => object` when it depends on stored values. It takes effect at once,
         * and is written only when the record has been read. `save()` retries a failed save.
         */
        save(changes = {}) {
            set(changes);
            if (get().hasLoadFailed) {
                pendingChanges.push(changes);
            }
            return enqueue(() => (get().hasLoadFailed ? readRecord() : writeRecord()));
        },

        /** Stores `values`, which supersede the whole record. Rejects, and changes nothing, when the write fails. */
        replace: (values) => enqueue(() => record.write(values).then(() => setStoredValues(values))),

        /** Removes the record and returns to `defaults`. Rejects, and changes nothing, when the removal fails. */
        reset: () => enqueue(() => record.remove().then(() => setStoredValues(defaults))),
    };
}

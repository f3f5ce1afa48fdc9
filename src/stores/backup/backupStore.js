import { createStore } from 'zustand/vanilla';
import { getLocalDate } from '../../utilities/localDate';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

/** Backs up and restores `stores`. `progress` is the latest task's `{ step, pageIndex, pageCount }`. */
export function createBackupStore({ services }, stores) {
    let abortController = null;

    return createStore((set) => {
        function startTask(step) {
            abortController = new AbortController();
            set({ progress: { step, pageIndex: 0, pageCount: 0 } });
            return { signal: abortController.signal, onProgress: (progress) => set({ progress }) };
        }

        return {
            progress: null,

            /** Resolves to the result of writeBackup with the export's `file`, or to null after `cancelTask`. */
            async createBackup() {
                const task = startTask('packing');
                const file = services.sharing.createExport(`Linnet backup ${getLocalDate(new Date())}.zip`);
                const summary = await writeBackup({ services, stores }, file.append, task).catch((error) => {
                    file.remove();
                    throw error;
                });
                if (task.signal.aborted) {
                    file.remove();
                    return null;
                }
                return { ...summary, file };
            },

            /** Asks for a file. Resolves to the result of restoreBackup, or to null when none is picked. */
            async restoreFromFile() {
                set({ progress: null });
                const file = await services.archivePicker.pickArchive();
                return file && restoreBackup({ services, stores }, file, startTask('checking')).finally(file.close);
            },

            cancelTask: () => abortController?.abort(),
        };
    });
}

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { getDefaultPaper, PAPER_SIZES } from '../utilities/print/printJob';
import { createStoredRecord, getUserKey } from './storedRecord';

const settingsSchema = z.object({ paper: z.enum(Object.keys(PAPER_SIZES)) });

export function createPrintSettingsStore({ services, uid }) {
    const { storage, device, crashReporter } = services;
    const record = createStoredRecord(storage, getUserKey(uid, 'printSettings'), settingsSchema);

    return createStore((set) => ({
        paper: getDefaultPaper(device.getRegionCode()),

        async load() {
            set({ ...(await record.read().catch(crashReporter.reportError)) });
        },

        setPaper(paper) {
            set({ paper });
            record.write({ paper }).catch(crashReporter.reportError);
        },
    }));
}

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { getDefaultPaper } from '../utilities/print/printJob';
import { PAPER_SIZES } from '../utilities/print/sheetGeometry';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const schema = z.object({ paper: z.enum(Object.keys(PAPER_SIZES)) });

export function createPrintSettingsStore({ services, uid }) {
    const defaults = { paper: getDefaultPaper(services.device.getRegionCode()) };

    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: getUserKey(uid, 'printSettings'), schema, defaults }, set, get),
        // Not persisted.
        sentJobCount: 0,

        setPaper: (paper) => get().save({ paper }),
        countSentJob: () => set({ sentJobCount: get().sentJobCount + 1 }),
    }));
}

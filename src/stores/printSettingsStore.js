import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { getDefaultPaper, PAPER_SIZES } from '../utilities/print/printJob';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const schema = z.object({ paper: z.enum(Object.keys(PAPER_SIZES)) });

export function createPrintSettingsStore({ services, uid }) {
    const defaults = { paper: getDefaultPaper(services.device.getRegionCode()) };

    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: getUserKey(uid, 'printSettings'), schema, defaults }, set, get),

        setPaper: (paper) => get().save({ paper }),
    }));
}

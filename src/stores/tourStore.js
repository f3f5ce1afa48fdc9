import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createPersistedSlice } from './persistedSlice';

const schema = z.object({ hasSeenTour: z.boolean() });

export function createTourStore({ services }) {
    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: 'tour', schema, defaults: { hasSeenTour: false } }, set, get),

        completeTour: () => get().save({ hasSeenTour: true }),
    }));
}

import { useStore } from 'zustand';
import { useStores } from './useStores';

/** Subscribes to the store named `storeName`. `selector` is optional and must return a stable reference. */
export function useStoreState(storeName, selector) {
    return useStore(useStores()[storeName], selector);
}

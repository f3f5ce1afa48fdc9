import { createStore } from 'zustand/vanilla';

/** The longest time from the start of the first tap to the start of the second. */
export const DOUBLE_TAP_INTERVAL_MS = 450;
/** The largest distance between the two taps along each axis, in points. */
export const DOUBLE_TAP_SLOP = 28;

const IDLE_STATE = { tapPosition: null, isBlocking: false };

/** `isBlocking` is true from a view change until the double-tap interval of the tap at `tapPosition` ends. */
export function createDoubleTapStore() {
    let timer;

    return createStore((set, get) => ({
        ...IDLE_STATE,

        recordTap({ x, y }) {
            const { tapPosition, isBlocking } = get();
            // A blocked tap does not extend the interval, or continuous tapping would never get through.
            if (isBlocking && Math.max(Math.abs(x - tapPosition.x), Math.abs(y - tapPosition.y)) <= DOUBLE_TAP_SLOP) {
                return;
            }
            set({ tapPosition: { x, y }, isBlocking: false });
            clearTimeout(timer);
            timer = setTimeout(() => set(IDLE_STATE), DOUBLE_TAP_INTERVAL_MS);
        },

        recordViewChange: () => set({ isBlocking: get().tapPosition !== null }),
    }));
}

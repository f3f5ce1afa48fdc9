import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

let listeners;

/** Call before the app renders. */
export function mockAndroidBack() {
    listeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
}

/** Calls the listeners from the newest until one handles the press, as Android does. */
export function pressAndroidBack() {
    return act(async () => [...listeners].reverse().some((listener) => listener()));
}

import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener) {
    const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, listener));
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardOpen() {
    return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

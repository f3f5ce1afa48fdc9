import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The iOS Keychain or Android Keystore, with AsyncStorage's method names. Keys match /^[\w.-]+$/. */
export function createSecureStorage() {
    return { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
}

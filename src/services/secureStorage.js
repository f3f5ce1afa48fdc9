import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// By default, iOS carries a Keychain item to another device in an encrypted backup.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS Keychain or Android Keystore, with AsyncStorage's method names. Keys match /^[\w.-]+$/. */
export function createSecureStorage() {
    return {
        getItem: getItemAsync,
        setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
        removeItem: deleteItemAsync,
    };
}

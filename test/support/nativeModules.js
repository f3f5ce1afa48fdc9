// Native modules that jest-expo does not mock. Their packages look them up on import.
import { NativeModules } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

export const keychainItems = new Map();

export const googleSignInModule = {
    getConstants: () => ({ SIGN_IN_CANCELLED: 'cancelled' }),
    configure: async () => {},
    playServicesAvailable: async () => true,
    signIn: jest.fn(),
    signOut: async () => null,
};

Object.assign(NativeModules, {
    RNGoogleSignin: googleSignInModule,
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
});

Object.assign(NativeModules.DevSettings, { addListener() {}, removeListeners() {} });

Object.assign(globalThis.expo.modules, {
    // jest-expo generates its mocks on iOS, which has no notification channels.
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
    ExpoNotificationChannelGroupManager: {},
    // Its mocks of these two resolve to undefined, which a phone never does.
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ granted: false }) },
    ExpoSecureStore: {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
        getValueWithKeyAsync: async (key) => keychainItems.get(key)?.value ?? null,
        setValueWithKeyAsync: async (value, key, options) => keychainItems.set(key, { value, ...options }),
        deleteValueWithKeyAsync: async (key) => keychainItems.delete(key),
    },
});

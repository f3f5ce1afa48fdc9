// Native modules that jest-expo does not mock. Their packages look them up on import.
import { NativeModules } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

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
    ExpoSecureStore: { getValueWithKeyAsync: async () => null, deleteValueWithKeyAsync: async () => {} },
});

// Native modules that jest-expo does not mock. Their packages look them up on import.
import { NativeModules } from 'react-native';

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

// jest-expo generates its mocks on iOS, which has no notification channels.
Object.assign(globalThis.expo.modules, {
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
    ExpoNotificationChannelGroupManager: {},
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { Platform } from 'react-native';
import App from './App';
import { loadStoreBilling } from './modules/store-billing';
import { createApi } from './src/api/api';
import { createAppleTokenApi } from './src/api/appleTokenApi';
import { createAppLock } from './src/services/appLock';
import { createAuth } from './src/services/auth';
import { createCrashReporter } from './src/services/crashReporter';
import { createDeviceInference } from './src/services/deviceInference';
import { createDeviceServices } from './src/services/deviceServices';
import { createReminders } from './src/services/reminders';
import { createSecrets } from './src/services/secrets';
import { createSecureStorage } from './src/services/secureStorage';
import { createSessionStorage } from './src/services/sessionStorage';
import { readSettings } from './src/services/settings';
import { createSocialSignIn } from './src/services/socialSignIn';
import { createSubscription } from './src/services/subscription';
import { createUserProfile } from './src/services/userProfile';

const settings = readSettings();
const crashReporter = createCrashReporter(settings.sentryDsn);

const secureStorage = createSecureStorage();
const persistence = getReactNativePersistence(createSessionStorage({ secureStorage, storage: AsyncStorage }));
const firebaseApp = initializeApp(settings.firebase);
const auth = createAuth(initializeAuth(firebaseApp, { persistence }));
const api = createApi({ baseUrl: settings.functionsUrl, getIdToken: auth.getIdToken });
const appleTokenApi = createAppleTokenApi({
    apiKey: settings.firebase.apiKey,
    bundleId: Constants.expoConfig.ios?.bundleIdentifier,
    getIdToken: auth.getIdToken,
});
const secrets = createSecrets();

const services = {
    ...createDeviceServices(),
    api,
    appLock: createAppLock(),
    auth,
    crashReporter,
    inference: createDeviceInference(),
    reminders: createReminders(),
    secrets,
    secureStorage,
    socialSignIn: createSocialSignIn({ googleClientIds: settings.google, secrets, appleTokenApi }),
    subscription: createSubscription({
        store: Platform.OS === 'ios' ? 'apple' : 'google',
        storeBilling: loadStoreBilling(),
        entitlementApi: api.entitlement,
    }),
    userProfile: createUserProfile(getFirestore(firebaseApp)),
};

registerRootComponent(() => <App services={services} />);

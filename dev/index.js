// The development entry point for Android and iOS.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import App from '../App';
import { createDeviceInference } from '../src/services/deviceInference';
import { createReminders } from '../src/services/reminders';
import { createSecureStorage } from '../src/services/secureStorage';
import { createSessionStorage } from '../src/services/sessionStorage';
import { addDevMenuItems } from './devMenu';
import { createDevServices } from './devServices';

// The backend runs on the same machine as the Expo dev server.
const [host] = Constants.expoConfig.hostUri.split(':');

const secureStorage = createSecureStorage();
const persistence = getReactNativePersistence(createSessionStorage({ secureStorage, storage: AsyncStorage }));
const services = createDevServices(
    { host, persistence },
    { inference: createDeviceInference(), reminders: createReminders(), secureStorage },
);
addDevMenuItems(services);

registerRootComponent(() => <App services={services} />);

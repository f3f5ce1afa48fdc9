import { registerRootComponent } from 'expo';
import App from './App';
import { createAppLock } from './src/services/appLock';
import { createDeviceServices } from './src/services/deviceServices';
import { createReminders } from './src/services/reminders';

const services = { ...createDeviceServices(), appLock: createAppLock(), reminders: createReminders() };

registerRootComponent(() => <App services={services} />);

import { registerRootComponent } from 'expo';
import App from '../App';
import { createReminders } from '../src/services/reminders';
import { createDevServices } from './devServices';

const services = createDevServices({ reminders: createReminders() });

registerRootComponent(() => <App services={services} />);

import { createDeviceServices } from '../src/services/deviceServices';
import { createSecrets } from '../src/services/secrets';
import { createEmulatedServices } from './emulatedServices';
import { createFakeAppLock } from './fakeAppLock';

/** The global `linnet` lets the JavaScript console and browser tests control the stand-ins. */
export function createDevServices({ host, persistence }, platformServices) {
    globalThis.linnet = {
        ...createDeviceServices(),
        ...createEmulatedServices({ host, persistence }),
        appLock: createFakeAppLock(),
        crashReporter: { reportError: console.warn },
        secrets: createSecrets(),
        ...platformServices,
    };
    return globalThis.linnet;
}

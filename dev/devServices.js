import { createDeviceServices } from '../src/services/deviceServices';
import { createFakeAppLock } from './fakeAppLock';

/** The global `linnet` lets the JavaScript console and browser tests control the stand-ins. */
export function createDevServices(platformServices) {
    globalThis.linnet = {
        ...createDeviceServices(),
        appLock: createFakeAppLock(),
        crashReporter: { reportError: console.warn },
        ...platformServices,
    };
    return globalThis.linnet;
}

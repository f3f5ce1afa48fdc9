import './nodeFetch';
import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { createEmulatedServices } from '../../dev/emulatedServices';
import { createFakeServices } from '../fakes/fakeServices';

/** Fake device services with the real Firebase SDK and HTTP client, connected to the emulators and signed out. */
export function createBackendServices({
    persistence = inMemoryPersistence,
    appName = randomUUID(),
    ...overrides
} = {}) {
    return createFakeServices({ ...createEmulatedServices({ persistence, appName }), ...overrides });
}

/** The same, signed in as `user`, which comes from createUser or createPremiumUser. */
export async function createSignedInServices(user, overrides) {
    const services = createBackendServices(overrides);
    await services.auth.signInWithCustomToken(user.customToken);
    return services;
}

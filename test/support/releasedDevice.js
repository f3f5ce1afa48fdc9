import { createFakeServices } from '../fakes/fakeServices';
import release from '../fixtures/release-1.0.0.json';

/** Services that hold what the stores of version 1.0.0 wrote: each record type, a blank page and a finished one. */
export function createReleasedServices() {
    const services = createFakeServices();
    for (const storageName of ['storage', 'secureStorage']) {
        Object.entries(release[storageName]).forEach(([key, json]) => services[storageName].entries.set(key, json));
    }
    for (const [path, base64] of Object.entries(release.files)) {
        services.mediaStore.files.set(path, new Uint8Array(Buffer.from(base64, 'base64')));
    }
    return services;
}

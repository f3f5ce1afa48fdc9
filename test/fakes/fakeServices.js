import { randomUUID } from 'node:crypto';
import { createFakeAppLock } from '../../dev/fakeAppLock';
import { createFakeReminders } from '../../dev/fakeReminders';
import { createFakeSocialSignIn } from '../../dev/fakeSocialSignIn';
import { createFakeSubscription } from '../../dev/fakeSubscription';
import { createInlineImageEncoder } from '../../dev/inlineImageEncoder';
import { createMemorySwapFiles } from '../../dev/memorySwapFiles';
import { createTimePicker } from '../../src/services/timePicker';
import { encodeSamplePhoto, SAMPLE_PHOTO } from '../support/samplePhoto';
import { createFakeApi } from './fakeApi';
import { createFakeSharing } from './fakeArchives';
import { createFakeAuth } from './fakeAuth';
import { createFakeInference } from './fakeInference';
import { createFakeMediaStore } from './fakeMediaStore';
import { createFakeSecrets } from './fakeSecrets';
import { createFakeStorage } from './fakeStorage';
import { createFakeLifecycle, createFakeNetwork } from './fakeSystemState';

/** The services of a signed-in subscriber. `api` replaces only the modules that it contains. */
export function createFakeServices({ api: apiOverrides, ...overrides } = {}) {
    const api = { ...createFakeApi(), ...apiOverrides };
    return {
        api,
        appLock: createFakeAppLock(),
        archivePicker: { pickArchive: jest.fn(async () => null) },
        auth: createFakeAuth(),
        crashReporter: { reportError: jest.fn() },
        device: { createUuid: randomUUID, getRegionCode: () => 'GB', openUrl: jest.fn(), openSettings: jest.fn() },
        fileCache: { removeOldFiles: jest.fn(async () => {}), removeAllFiles: jest.fn(async () => {}) },
        haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
        imageEncoder: createInlineImageEncoder(),
        inference: createFakeInference(),
        lifecycle: createFakeLifecycle(),
        mediaStore: createFakeMediaStore(),
        network: createFakeNetwork(),
        photoDecoder: { downsamplePhoto: jest.fn(async () => encodeSamplePhoto()) },
        photoPicker: {
            pickFromGallery: jest.fn(async () => ({ status: 'picked', photo: SAMPLE_PHOTO })),
            pickManyFromGallery: jest.fn(async () => [SAMPLE_PHOTO]),
            takePhoto: jest.fn(async () => ({ status: 'picked', photo: SAMPLE_PHOTO })),
            getPendingPhoto: jest.fn(async () => ({ status: 'cancelled' })),
        },
        printer: { print: jest.fn(async () => {}) },
        reminders: createFakeReminders(),
        secrets: createFakeSecrets(),
        secureStorage: createFakeStorage(),
        sharing: createFakeSharing(),
        socialSignIn: createFakeSocialSignIn(),
        storage: createFakeStorage(),
        subscription: createFakeSubscription({ entitlementApi: api.entitlement }),
        swapFiles: createMemorySwapFiles(),
        timePicker: createTimePicker(),
        userProfile: { getSupportReadAt: jest.fn(async () => null), setSupportReadAt: jest.fn(async () => {}) },
        ...overrides,
    };
}

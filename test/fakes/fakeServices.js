import { randomUUID } from 'node:crypto';
import { createFakeAppLock } from '../../dev/fakeAppLock';
import { createFakeReminders } from '../../dev/fakeReminders';
import { createTimePicker } from '../../src/services/timePicker';
import { encodeSamplePhoto, SAMPLE_PHOTO } from '../support/samplePhoto';
import { createFakeMediaStore } from './fakeMediaStore';
import { createFakeLifecycle, createFakeNetwork } from './fakeSystemState';
import { createFakeStorage } from './fakeStorage';

export function createFakeServices(overrides) {
    return {
        appLock: createFakeAppLock(),
        crashReporter: { reportError: jest.fn() },
        device: { createUuid: randomUUID, getRegionCode: () => 'GB', openUrl: jest.fn(), openSettings: jest.fn() },
        haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
        lifecycle: createFakeLifecycle(),
        mediaStore: createFakeMediaStore(),
        network: createFakeNetwork(),
        photoDecoder: { downsamplePhoto: jest.fn(async () => encodeSamplePhoto()) },
        photoPicker: {
            pickFromGallery: jest.fn(async () => ({ status: 'picked', photo: SAMPLE_PHOTO })),
            takePhoto: jest.fn(async () => ({ status: 'picked', photo: SAMPLE_PHOTO })),
            getPendingPhoto: jest.fn(async () => ({ status: 'cancelled' })),
        },
        printer: { print: jest.fn(async () => {}), exportPdf: jest.fn(async () => {}) },
        reminders: createFakeReminders(),
        sharing: { shareFile: jest.fn(async () => {}) },
        storage: createFakeStorage(),
        timePicker: createTimePicker(),
        ...overrides,
    };
}

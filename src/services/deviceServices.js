import AsyncStorage from '@react-native-async-storage/async-storage';
import { createArchivePicker } from './archivePicker';
import { createDevice } from './device';
import { createFileCache } from './fileCache';
import { createHaptics } from './haptics';
import { createImageEncoder } from './imageEncoder';
import { createLifecycle } from './lifecycle';
import { createMediaStore } from './mediaStore';
import { createNetwork } from './network';
import { createPhotoDecoder } from './photoDecoder';
import { createPhotoPicker } from './photoPicker';
import { createPrinter } from './printer';
import { createSharing } from './sharing';
import { createSwapFiles } from './swapFiles';
import { createTimePicker } from './timePicker';

/** The services that need neither settings nor a custom native build. */
export function createDeviceServices() {
    return {
        archivePicker: createArchivePicker(),
        device: createDevice(),
        fileCache: createFileCache(),
        haptics: createHaptics(),
        imageEncoder: createImageEncoder(),
        lifecycle: createLifecycle(),
        mediaStore: createMediaStore(),
        network: createNetwork(),
        photoDecoder: createPhotoDecoder(),
        photoPicker: createPhotoPicker(),
        printer: createPrinter(),
        sharing: createSharing(),
        storage: AsyncStorage,
        swapFiles: createSwapFiles(),
        timePicker: createTimePicker(),
    };
}

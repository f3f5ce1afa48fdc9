// The development entry point for the browser preview.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { createBrowserArchivePicker } from './browser/archivePicker';
import { createBrowserFileCache } from './browser/fileCache';
import { createBrowserInference } from './browser/inference';
import { loadBrowserMediaStore } from './browser/mediaStore';
import { createBrowserPhotoDecoder } from './browser/photoDecoder';
import { createBrowserPrinter } from './browser/printer';
import { createBrowserSharing } from './browser/sharing';
import { createBrowserTimePicker } from './browser/timePicker';
import { createDevServices } from './devServices';
import { createFakeReminders } from './fakeReminders';
import { createInlineImageEncoder } from './inlineImageEncoder';
import { createMemorySwapFiles } from './memorySwapFiles';

async function startPreview() {
    const services = createDevServices(
        { host: location.hostname, persistence: browserLocalPersistence },
        {
            archivePicker: createBrowserArchivePicker(),
            fileCache: createBrowserFileCache(),
            imageEncoder: createInlineImageEncoder(),
            inference: createBrowserInference(),
            mediaStore: await loadBrowserMediaStore(),
            photoDecoder: createBrowserPhotoDecoder(),
            printer: createBrowserPrinter(),
            reminders: createFakeReminders(),
            secureStorage: AsyncStorage,
            sharing: createBrowserSharing(),
            swapFiles: createMemorySwapFiles(),
            timePicker: createBrowserTimePicker(),
        },
    );

    // Skia reads the CanvasKit global on import, so App loads after it.
    await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
    const App = require('../App').default;
    registerRootComponent(() => <App services={services} />);
}

startPreview();

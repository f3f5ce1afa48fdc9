import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

setUpTests();

// Skia renders on the CPU here, so converting a photo or saving a page takes seconds.
configure({ asyncUtilTimeout: 30_000 });

// The library's own cleanup first yields to the event loop, where the timers of lists and queries update the app.
afterEach(cleanupAsync);

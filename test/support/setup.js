import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

setUpTests();

// Skia renders on the CPU here, so converting a photo or saving a page takes seconds.
configure({ asyncUtilTimeout: 30_000 });
